import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {IconButton} from '../../../components/IconButton';
import {NameSheet} from '../../../components/NameSheet';
import {Screen} from '../../../components/Screen';
import {
  selectSensorStatus,
  selectTrainer,
} from '../../../core/slices/sensorStatus.slice';
import {
  forgetSensor,
  selectSensor,
  updateSensor,
} from '../../../core/slices/sensors.slice';
import {MAX_SENSOR_NAME_LENGTH} from '../../../domain/sensors/sensor';
import {useSensorStatusWatch} from '../../../hooks/useSensorStatusWatch';
import {useSheet} from '../../../hooks/useSheet';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import type {RootScreenProps} from '../../../navigation/types';
import {BluetoothBanner} from '../BluetoothBanner';
import {TrainerControls} from '../trainer/TrainerControls';
import {CalibrationCard} from './CalibrationCard';
import {DeviceInformationCard} from './DeviceInformationCard';
import {GearTeethCard, WheelSizeCard} from './DrivetrainCards';
import {GlassesCard} from './GlassesCard';
import {LiveValuesCard} from './LiveValuesCard';
import {RadarAlertsCard} from './RadarAlertsCard';
import {TirePositionCard} from './TirePositionCard';

export function SensorDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SensorDetail'>): ReactElement {
  const {sensorId} = route.params;
  const {t} = useTranslation(['sensors', 'common']);
  const dispatch = useAppDispatch();
  const sensor = useAppSelector(state => selectSensor(state, sensorId));
  const status = useAppSelector(state => selectSensorStatus(state, sensorId));
  const trainer = useAppSelector(selectTrainer);
  const renameSheet = useSheet();
  const forgetSheet = useSheet();
  useSensorStatusWatch();

  function handleForget(): void {
    navigation.goBack();
    dispatch(forgetSensor(sensorId));
  }

  if (sensor === undefined) {
    return <Screen onBack={navigation.goBack}>{null}</Screen>;
  }
  const {name, type, roles} = sensor;
  return (
    <Screen
      title={name}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('common:rename')}
          variant="header"
          onPress={renameSheet.openSheet}
        />
      }>
      <BluetoothBanner />
      <LiveValuesCard sensor={sensor} status={status} />
      {trainer?.sensorId === sensorId && (
        <Card title={t('trainer.mode')}>
          <TrainerControls trainer={trainer} />
        </Card>
      )}
      {type === 'power' && (
        <CalibrationCard sensorId={sensorId} status={status} />
      )}
      {roles.includes('speed') && type !== 'trainer' && <WheelSizeCard />}
      {type === 'shifting' && <GearTeethCard position={status.values.gears} />}
      {type === 'tire' && <TirePositionCard sensor={sensor} />}
      {type === 'radar' && <RadarAlertsCard />}
      {type === 'glasses' && <GlassesCard />}
      <DeviceInformationCard sensor={sensor} connection={status.connection} />
      <Button
        label={t('forget.action')}
        variant="danger"
        onPress={forgetSheet.openSheet}
      />
      <NameSheet
        {...renameSheet.sheetProps}
        title={t('rename')}
        initialName={name}
        maxLength={MAX_SENSOR_NAME_LENGTH}
        onSave={newName =>
          dispatch(updateSensor({id: sensorId, name: newName}))
        }
      />
      <ConfirmSheet
        {...forgetSheet.sheetProps}
        title={t('forget.title', {name})}
        message={t('forget.message')}
        confirmLabel={t('forget.confirm')}
        onConfirm={handleForget}
      />
    </Screen>
  );
}
