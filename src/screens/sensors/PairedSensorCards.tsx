import {useNavigation} from '@react-navigation/native';
import partition from 'lodash/partition';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {selectTrainer} from '../../core/slices/sensorStatus.slice';
import {selectSensors} from '../../core/slices/sensors.slice';
import type {Sensor} from '../../domain/sensors/sensor';
import {useAppSelector} from '../../hooks/useStore';
import {SensorRow} from './SensorRow';
import {TrainerControls} from './trainer/TrainerControls';

export function PairedSensorCards(): ReactElement {
  const {t} = useTranslation('sensors');
  const sensors = useAppSelector(selectSensors);
  const trainer = useAppSelector(selectTrainer);

  if (sensors.length === 0) {
    return (
      <Card>
        <ListRow
          title={t('empty.title')}
          subtitle={t('empty.message')}
          leading={<IconBadge icon="bluetooth" size={56} />}
        />
      </Card>
    );
  }
  const [trainerSensors, otherSensors] = partition(
    sensors,
    ({id}) => id === trainer?.sensorId,
  );
  return (
    <>
      {otherSensors.length > 0 && (
        <Card>
          <SensorRows sensors={otherSensors} />
        </Card>
      )}
      {trainer && (
        <Card>
          <SensorRows sensors={trainerSensors} />
          <TrainerControls trainer={trainer} />
        </Card>
      )}
    </>
  );
}

function SensorRows({sensors}: {sensors: Sensor[]}): ReactElement {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {sensors.map(sensor => (
        <SensorRow
          key={sensor.id}
          sensor={sensor}
          onPress={() =>
            navigation.navigate('SensorDetail', {sensorId: sensor.id})
          }
        />
      ))}
    </RowGroup>
  );
}
