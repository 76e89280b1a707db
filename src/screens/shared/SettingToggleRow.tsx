import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ToggleRow} from '../../components/ToggleRow';
import {useSettings} from '../../hooks/useSettings';

interface Props {
  name:
    | 'isAutoPauseEnabled'
    | 'isLapAnnounced'
    | 'isScreenKeptAwake'
    | 'isVoiceEnabled';
  leading?: ReactNode;
  isDisabled?: boolean;
}

export function SettingToggleRow({name, ...rowProps}: Props): ReactElement {
  const {t} = useTranslation('settings');
  const [settings, updateSettings] = useSettings();
  return (
    <ToggleRow
      {...rowProps}
      title={t(`toggles.${name}.title`)}
      subtitle={t(`toggles.${name}.subtitle`)}
      isOn={settings[name]}
      onChange={isOn => updateSettings({[name]: isOn})}
    />
  );
}
