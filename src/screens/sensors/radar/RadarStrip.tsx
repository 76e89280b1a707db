import {type ReactElement, useId} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useLayoutSize} from '../../../components/useLayoutSize';
import {selectRadar} from '../../../core/slices/sensorStatus.slice';
import {
  getThreatLevel,
  type RadarState,
  type ThreatLevel,
} from '../../../domain/sensors/radar';
import {useAppSelector} from '../../../hooks/useStore';
import {ZONE_COLORS} from '../../../theme/colors';
import {SPACING} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';
import {CarMarker} from './CarMarker';

const STRIP_WIDTH = 32;
const LABEL_LENGTH = 200;

const THREAT_COLORS: Record<ThreatLevel, string> = {
  clear: ZONE_COLORS[2],
  approaching: ZONE_COLORS[4],
  high: ZONE_COLORS[5],
};

export function RadarStrip(): ReactElement {
  const radar = useAppSelector(selectRadar);
  return radar ? <TrafficStrip cars={radar.cars} /> : <UnavailableStrip />;
}

/** The rider is at the top, and cars approach from the bottom. */
function TrafficStrip({cars}: RadarState): ReactElement {
  const {t} = useTranslation('sensors');
  const gradientId = useId();
  const [size, handleLayout] = useLayoutSize();
  const threatLevel = getThreatLevel(cars);
  const color = THREAT_COLORS[threatLevel];
  return (
    <View
      accessible
      aria-label={t(`radar.${threatLevel}`, {count: cars.length})}
      onLayout={handleLayout}
      style={styles.strip}>
      {/* react-native-svg does not resolve a percentage again after a resize. */}
      {size && (
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={color} />
              <Stop offset={1} stopColor={color} stopOpacity={0.2} />
            </LinearGradient>
          </Defs>
          <Rect {...size} fill={`url(#${gradientId})`} />
        </Svg>
      )}
      <View style={styles.icon}>
        <Icon name="navigation" color="onZone" />
      </View>
      {size &&
        cars.map(car => (
          <CarMarker key={car.id} car={car} stripHeight={size.height} />
        ))}
    </View>
  );
}

function UnavailableStrip(): ReactElement {
  const {t} = useTranslation('sensors');
  const {colors} = useTheme();
  return (
    <View style={[styles.strip, {backgroundColor: colors.inactive}]}>
      <View style={styles.icon}>
        <Icon name="access-point-off" size={20} />
      </View>
      <View style={styles.labelArea}>
        <Text
          variant="label"
          align="center"
          allowFontScaling={false}
          style={styles.label}>
          {t('radar.unavailable')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignItems: 'center',
    borderRadius: STRIP_WIDTH / 2,
    overflow: 'hidden',
    width: STRIP_WIDTH,
  },
  icon: {marginTop: SPACING.s},
  labelArea: {flex: 1, justifyContent: 'center', width: LABEL_LENGTH},
  label: {transform: [{rotate: '90deg'}]},
});
