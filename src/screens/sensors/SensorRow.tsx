import type {ReactElement} from 'react';
import {Figure} from '../../components/Figure';
import {ListRow} from '../../components/ListRow';
import {selectSensorStatus} from '../../core/slices/sensorStatus.slice';
import type {Sensor} from '../../domain/sensors/sensor';
import {useAppSelector} from '../../hooks/useStore';
import {useUnits} from '../../i18n/unitsContext';
import {SensorBadge} from './SensorBadge';
import {SensorStatusText} from './SensorStatusText';
import {getSensorFigure} from './sensorReadouts';

interface Props {
  sensor: Sensor;
  onPress(): void;
}

export function SensorRow({sensor, onPress}: Props): ReactElement {
  const units = useUnits();
  const status = useAppSelector(state => selectSensorStatus(state, sensor.id));
  const figure = getSensorFigure(sensor, status.values, units);
  return (
    <ListRow
      title={sensor.name}
      subtitle={<SensorStatusText sensor={sensor} status={status} />}
      leading={
        <SensorBadge type={sensor.type} connection={status.connection} />
      }
      trailing={figure && <Figure {...figure} />}
      onPress={onPress}
    />
  );
}
