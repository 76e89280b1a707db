import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {QuantityFigure} from '../../components/QuantityFigure';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {getWeatherCondition} from '../../components/weatherConditions';
import type {Weather} from '../../domain/weather';
import {formatQuantity, formatValue} from '../../i18n/formatQuantity';
import {useUnits} from '../../i18n/unitsContext';

const FIGURE_SIZE = 26;

interface Props {
  weather?: Weather;
  isOpen: boolean;
  onClose(): void;
}

export function WeatherSheet({weather, ...sheetProps}: Props): ReactElement {
  const {t} = useTranslation(['weather', 'home']);
  return (
    <Sheet title={t('title')} {...sheetProps}>
      {weather ? (
        <WeatherDetails weather={weather} />
      ) : (
        <ListRow
          title={t('home:noWeather')}
          subtitle={t('unavailable')}
          leading={<IconBadge icon="cloud-off-outline" color="textSecondary" />}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {t('attribution')}
      </Text>
    </Sheet>
  );
}

function WeatherDetails({weather}: {weather: Weather}): ReactElement {
  const {t} = useTranslation('weather');
  const units = useUnits();
  const {name, icon} = getWeatherCondition(weather.conditionCode);
  return (
    <RowGroup>
      <ListRow
        title={t(`conditions.${name}`)}
        subtitle={t('feelsLike', {
          temperature: formatQuantity(
            'temperature',
            weather.apparentTemperatureC,
            units,
          ),
        })}
        leading={<IconBadge icon={icon} />}
        trailing={
          <QuantityFigure
            quantity="temperature"
            value={weather.temperatureC}
            size={FIGURE_SIZE}
          />
        }
      />
      <ListRow
        title={t('windFrom', {
          direction: formatValue(
            'compassPoint',
            weather.windDirectionDeg,
            units,
          ),
        })}
        subtitle={t('gusts', {
          speed: formatQuantity('windSpeed', weather.windGustMs, units),
        })}
        leading={<IconBadge icon="weather-windy" />}
        trailing={
          <QuantityFigure
            quantity="windSpeed"
            value={weather.windSpeedMs}
            size={FIGURE_SIZE}
          />
        }
      />
      <ListRow
        title={t('humidity')}
        leading={<IconBadge icon="water-percent" />}
        trailing={
          <QuantityFigure
            quantity="percent"
            value={weather.humidityPct}
            size={FIGURE_SIZE}
          />
        }
      />
    </RowGroup>
  );
}
