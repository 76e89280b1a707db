import type {ReactElement} from 'react';
import {IconBadge} from '../../components/IconBadge';
import type {ConnectionStatus, SensorType} from '../../domain/sensors/sensor';
import {SENSOR_ICONS} from './sensorIcons';

interface Props {
  type: SensorType;
  connection: ConnectionStatus;
}

export function SensorBadge({type, connection}: Props): ReactElement {
  const {icon, color} = SENSOR_ICONS[type];
  return (
    <IconBadge
      icon={icon}
      color={connection === 'connected' ? color : 'textSecondary'}
    />
  );
}
