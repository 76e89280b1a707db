import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {useRuntime} from '../../hooks/useRuntime';
import {useSettings} from '../../hooks/useSettings';
import type {SettingsScreenProps} from '../../navigation/types';
import {SettingToggleRow} from '../shared/SettingToggleRow';
import {DistanceIntervalCard} from './DistanceIntervalCard';
import {SpeechFailureBanner} from './SpeechFailureBanner';

export function VoiceScreen({
  navigation,
}: SettingsScreenProps<'Voice'>): ReactElement {
  const {t} = useTranslation(['settings', 'speech']);
  const {audio} = useRuntime();
  const [settings, updateSettings] = useSettings();

  function playSample(): void {
    audio.enqueueCue({
      priority: 'split',
      key: 'sample',
      text: t('speech:sample'),
    });
  }

  return (
    <Screen title={t('voice.title')} onBack={navigation.goBack}>
      <SpeechFailureBanner />
      <Card>
        <RowGroup>
          <SettingToggleRow name="isVoiceEnabled" />
          <SettingToggleRow
            name="isLapAnnounced"
            isDisabled={!settings.isVoiceEnabled}
          />
        </RowGroup>
        <Button
          icon="volume-high"
          label={t('voice.playSample')}
          variant="tinted"
          isDisabled={!settings.isVoiceEnabled}
          onPress={playSample}
        />
      </Card>
      <DistanceIntervalCard
        title={t('voice.splits')}
        description={t('voice.splitsHint')}
        interval={settings.splitInterval}
        onChange={splitInterval => updateSettings({splitInterval})}
      />
    </Screen>
  );
}
