import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useRuntime} from '../../hooks/useRuntime';
import {AccountCard} from './AccountCard';
import {DataCard} from './DataCard';
import {PreferencesCard} from './PreferencesCard';
import {SettingsGrid} from './SettingsGrid';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const {device} = useRuntime();
  return (
    <Screen title={t('title')}>
      <AccountCard />
      <SettingsGrid />
      <PreferencesCard />
      <DataCard />
      <Text variant="caption" color="textSecondary" align="center">
        {t('version', {version: device.deviceInfo.getAppVersion()})}
      </Text>
    </Screen>
  );
}
