import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {getWeatherCondition} from '../../components/weatherConditions';
import {selectCurrentWeather} from '../../core/slices/weather.slice';
import {useLocationWatch} from '../../hooks/useLocationWatch';
import {useRuntime} from '../../hooks/useRuntime';
import {useSheet} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import {
  formatQuantity,
  formatValue,
  MISSING_VALUE_TEXT,
} from '../../i18n/formatQuantity';
import {useUnits} from '../../i18n/unitsContext';
import {SPACING, TOUCH_TARGET_SIZE} from '../../theme/sizes';
import {WeatherSheet} from './WeatherSheet';

export function WeatherLine(): ReactElement {
  const {t} = useTranslation(['weather', 'home']);
  const runtime = useRuntime();
  const units = useUnits();
  const weather = useAppSelector(selectCurrentWeather);
  const {openSheet, sheetProps} = useSheet();
  useLocationWatch(true, fix => runtime.weather.updatePosition(fix));

  const windSpeed = formatQuantity('windSpeed', weather?.windSpeedMs, units);
  const label = weather
    ? t('summary', {
        temperature: formatQuantity('temperature', weather.temperatureC, units),
        windSpeed,
        direction: formatValue('compassPoint', weather.windDirectionDeg, units),
      })
    : t('home:noWeather');
  return (
    <View style={styles.container}>
      <Touchable aria-label={label} onPress={openSheet} style={styles.line}>
        {weather ? (
          <>
            <Reading
              icon={getWeatherCondition(weather.conditionCode).icon}
              text={`${formatValue('temperature', weather.temperatureC, units)}°`}
            />
            {/* With north at the top, wind from 0° blows downward. */}
            <Reading
              icon="arrow-down"
              rotationDeg={weather.windDirectionDeg}
              text={windSpeed}
            />
          </>
        ) : (
          <Reading icon="weather-partly-cloudy" text={MISSING_VALUE_TEXT} />
        )}
      </Touchable>
      <WeatherSheet weather={weather} {...sheetProps} />
    </View>
  );
}

function Reading({
  icon,
  rotationDeg = 0,
  text,
}: {
  icon: IconName;
  rotationDeg?: number;
  text: string;
}): ReactElement {
  return (
    <View style={styles.reading}>
      <View style={{transform: [{rotate: `${rotationDeg}deg`}]}}>
        <Icon name={icon} size={20} color="onGradient" />
      </View>
      <Text variant="control" color="onGradient" allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1},
  line: {
    alignContent: 'center',
    columnGap: SPACING.s,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
  },
  reading: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs},
});
