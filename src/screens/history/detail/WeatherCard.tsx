import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {StatisticGrid} from '../../../components/StatisticGrid';
import {Text} from '../../../components/Text';
import {getWeatherCondition} from '../../../components/weatherConditions';
import type {WeatherRecord} from '../../../domain/weather';
import {formatCompassPoint} from '../../../i18n/formatCompassPoint';

interface Props {
  /** At least one. */
  records: WeatherRecord[];
}

export function WeatherCard({records}: Props): ReactElement {
  const {t} = useTranslation(['history', 'weather']);
  const start = records[0];
  const finish = records[records.length - 1];
  const {name, icon} = getWeatherCondition(start.conditionCode);
  const direction = formatCompassPoint(start.windDirectionDeg);
  return (
    <Card
      title={t('weather:title')}
      accessory={<Chip icon={icon} label={t(`weather:conditions.${name}`)} />}>
      <StatisticGrid
        statistics={[
          {
            label: t('weather.startTemperature'),
            quantity: 'temperature',
            value: start.temperatureC,
          },
          {
            label: t('weather.apparentTemperature'),
            quantity: 'temperature',
            value: start.apparentTemperatureC,
          },
          {
            label: t('weather.finishTemperature'),
            quantity: 'temperature',
            value: finish.temperatureC,
          },
          {
            label: t('weather:windFrom', {direction}),
            quantity: 'windSpeed',
            value: start.windSpeedMs,
          },
          {
            label: t('weather.maxGust'),
            quantity: 'windSpeed',
            value: Math.max(...records.map(({windGustMs}) => windGustMs)),
          },
          {
            label: t('weather:humidity'),
            quantity: 'percent',
            value: start.humidityPct,
          },
        ]}
      />
      <Text variant="caption" color="textSecondary">
        {t('weather:attribution')}
      </Text>
    </Card>
  );
}
