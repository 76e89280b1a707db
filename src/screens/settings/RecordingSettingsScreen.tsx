import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {useSettings} from '../../hooks/useSettings';
import type {SettingsScreenProps} from '../../navigation/types';
import {SettingToggleRow} from '../shared/SettingToggleRow';
import {DistanceIntervalCard} from './DistanceIntervalCard';

export function RecordingSettingsScreen({
  navigation,
}: SettingsScreenProps<'RecordingSettings'>): ReactElement {
  const {t} = useTranslation('settings');
  const [settings, updateSettings] = useSettings();
  return (
    <Screen title={t('recording.title')} onBack={navigation.goBack}>
      <Card>
        <RowGroup>
          <SettingToggleRow name="isAutoPauseEnabled" />
          <SettingToggleRow name="isScreenKeptAwake" />
        </RowGroup>
      </Card>
      <DistanceIntervalCard
        title={t('recording.autoLap')}
        description={t('recording.autoLapHint')}
        interval={settings.autoLapInterval}
        onChange={autoLapInterval => updateSettings({autoLapInterval})}
      />
    </Screen>
  );
}
