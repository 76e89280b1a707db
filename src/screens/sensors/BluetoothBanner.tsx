import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {selectBluetoothStatus} from '../../core/selectors/sensors';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';

export function BluetoothBanner(): ReactElement | null {
  const {t} = useTranslation(['sensors', 'common']);
  const {permissions} = useRuntime();
  const status = useAppSelector(selectBluetoothStatus);

  if (status === 'ready' || status === 'starting') {
    return null;
  }
  const settingsAction = {
    label: t('common:openSettings'),
    onPress: () => permissions.requestOrOpenSettings('bluetooth'),
  };
  return (
    <Banner
      icon="bluetooth-off"
      title={t(`bluetooth.${status}.title`)}
      message={t(`bluetooth.${status}.message`)}
      action={status === 'denied' ? settingsAction : undefined}
    />
  );
}
