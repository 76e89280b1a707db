import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {updateSensor} from '../../../core/slices/sensors.slice';
import {type Sensor, TIRE_POSITIONS} from '../../../domain/sensors/sensor';
import {useAppDispatch} from '../../../hooks/useStore';

interface Props {
  sensor: Sensor;
}

export function TirePositionCard({sensor}: Props): ReactElement {
  const {t} = useTranslation('sensors');
  const dispatch = useAppDispatch();
  return (
    <Card title={t('tire.position')}>
      <SegmentedControl
        label={t('tire.position')}
        options={TIRE_POSITIONS.map(value => ({
          value,
          label: t(`tire.positions.${value}`),
        }))}
        value={sensor.tirePosition ?? 'front'}
        onChange={tirePosition =>
          dispatch(updateSensor({id: sensor.id, tirePosition}))
        }
      />
      {sensor.isBroadcast && (
        <Text variant="caption" color="textSecondary">
          {t('tire.broadcastHint')}
        </Text>
      )}
    </Card>
  );
}
