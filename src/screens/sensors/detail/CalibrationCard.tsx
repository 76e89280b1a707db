import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import type {Calibration} from '../../../controllers/sensors/calibratePowerMeter';
import type {SensorStatus} from '../../../core/slices/sensorStatus.slice';
import {useRuntime} from '../../../hooks/useRuntime';

interface Props {
  sensorId: string;
  status: SensorStatus;
}

export function CalibrationCard({sensorId, status}: Props): ReactElement {
  const {t} = useTranslation('sensors');
  const {sensors} = useRuntime();
  const [calibration, setCalibration] = useState<Calibration | 'running'>();

  async function handleCalibrate(): Promise<void> {
    setCalibration('running');
    setCalibration(await sensors.calibratePowerMeter(sensorId));
  }

  return (
    <Card title={t('calibration.title')}>
      <Text color="textSecondary">{t('calibration.instructions')}</Text>
      {calibration === undefined && status.values.needsCalibration && (
        <Banner icon="alert" title={t('calibration.required')} />
      )}
      {calibration && calibration !== 'running' && (
        <CalibrationResult {...calibration} />
      )}
      <Button
        label={t('calibration.action')}
        isDisabled={status.connection !== 'connected'}
        isLoading={calibration === 'running'}
        onPress={handleCalibrate}
      />
    </Card>
  );
}

function CalibrationResult({outcome, offset}: Calibration): ReactElement {
  const {t} = useTranslation('sensors');
  if (outcome === 'success') {
    return (
      <Banner
        icon="check-circle"
        variant="info"
        title={t('calibration.success')}
        message={
          offset === undefined ? undefined : t('calibration.offset', {offset})
        }
      />
    );
  }
  return (
    <Banner
      icon="alert-circle"
      variant="danger"
      title={t('calibration.failure')}
      message={t(`calibration.causes.${outcome}`)}
    />
  );
}
