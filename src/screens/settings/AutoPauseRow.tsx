import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ListRowProps} from '../../components/ListRow';
import {ToggleRow} from '../../components/ToggleRow';
import {useSettings} from '../../hooks/useSettings';

export function AutoPauseRow({
  leading,
}: Pick<ListRowProps, 'leading'>): ReactElement {
  const {t} = useTranslation('settings');
  const [settings, updateSettings] = useSettings();
  return (
    <ToggleRow
      leading={leading}
      title={t('autoPause.title')}
      subtitle={t('autoPause.subtitle')}
      isOn={settings.isAutoPauseEnabled}
      onChange={isAutoPauseEnabled => updateSettings({isAutoPauseEnabled})}
    />
  );
}
