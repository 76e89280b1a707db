import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/Text';
import {
  selectTrainer,
  type SensorStatus,
} from '../../core/slices/sensorStatus.slice';
import {isBatteryLow, type Sensor} from '../../domain/sensors/sensor';
import {useAppSelector} from '../../hooks/useStore';
import {joinDetails} from '../../i18n/joinDetails';

interface Props {
  sensor: Sensor;
  status: SensorStatus;
}

/** A line such as "Connected · Battery 82%". Render it inside a `Text`. */
export function SensorStatusText({sensor, status}: Props): ReactElement {
  const {t} = useTranslation('sensors');
  const trainer = useAppSelector(selectTrainer);

  const {connection, values, readingAgeS = 0} = status;
  const {batteryPct} = values;
  const isLow = isBatteryLow(batteryPct);
  const isControlled =
    trainer?.sensorId === sensor.id && trainer.status === 'controlling';
  const details = joinDetails([
    sensor.tirePosition && t(`tire.positions.${sensor.tirePosition}`),
    sensor.isBroadcast && connection === 'connected'
      ? t('readingAge', {count: Math.floor(readingAgeS / 60)})
      : t(`connection.${connection}`),
    isControlled && t('trainer.inControl'),
    batteryPct !== undefined && !isLow && t('battery.level', {batteryPct}),
  ]);
  return (
    <>
      {isLow ? `${details} · ` : details}
      {isLow && (
        <Text variant="captionStrong" color="danger">
          {t('battery.level', {batteryPct})}
        </Text>
      )}
    </>
  );
}
