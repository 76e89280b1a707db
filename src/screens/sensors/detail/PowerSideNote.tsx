import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/Text';
import {selectSensors} from '../../../core/slices/sensors.slice';
import {isPowerPair} from '../../../domain/sensors/powerPair';
import type {Sensor} from '../../../domain/sensors/sensor';
import {useAppSelector} from '../../../hooks/useStore';

interface Props {
  sensor: Sensor;
}

export function PowerSideNote({sensor}: Props): ReactElement | null {
  const {t} = useTranslation('sensors');
  const counterpart = useAppSelector(state =>
    selectSensors(state).find(other => isPowerPair(sensor, other)),
  );

  if (sensor.powerSide === undefined) {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary">
      {counterpart
        ? t(`powerSide.paired.${sensor.powerSide}`, {name: counterpart.name})
        : t('powerSide.unpaired')}
    </Text>
  );
}
