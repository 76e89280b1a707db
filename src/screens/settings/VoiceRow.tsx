import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ListRowProps} from '../../components/ListRow';
import {ToggleRow} from '../../components/ToggleRow';
import {useSettings} from '../../hooks/useSettings';

export function VoiceRow({
  leading,
}: Pick<ListRowProps, 'leading'>): ReactElement {
  const {t} = useTranslation('settings');
  const [settings, updateSettings] = useSettings();
  return (
    <ToggleRow
      leading={leading}
      title={t('voice.enabled')}
      subtitle={t('voice.enabledHint')}
      isOn={settings.isVoiceEnabled}
      onChange={isVoiceEnabled => updateSettings({isVoiceEnabled})}
    />
  );
}
