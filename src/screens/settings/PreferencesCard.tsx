import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {DropdownRow} from '../../components/DropdownRow';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {listUnitOptions} from '../../components/commonOptions';
import {updateProfile} from '../../core/slices/profile.slice';
import {APPEARANCES} from '../../domain/settings';
import {useSettings} from '../../hooks/useSettings';
import {useAppDispatch} from '../../hooks/useStore';
import {useUnits} from '../../i18n/unitsContext';
import type {SettingsScreenProps} from '../../navigation/types';
import {SettingToggleRow} from '../shared/SettingToggleRow';

export function PreferencesCard(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const navigation =
    useNavigation<SettingsScreenProps<'Settings'>['navigation']>();
  const dispatch = useAppDispatch();
  const units = useUnits();
  const [settings, updateSettings] = useSettings();
  return (
    <Card>
      <RowGroup>
        <SettingToggleRow name="isAutoPauseEnabled" />
        <ListRow
          title={t('recording.title')}
          subtitle={t('recording.subtitle')}
          onPress={() => navigation.navigate('RecordingSettings')}
        />
        <DropdownRow
          label={t('common:units')}
          options={listUnitOptions()}
          value={units}
          onChange={value => dispatch(updateProfile({units: value}))}
        />
        <DropdownRow
          label={t('appearance.title')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`appearance.${value}`),
          }))}
          value={settings.appearance}
          onChange={appearance => updateSettings({appearance})}
        />
      </RowGroup>
    </Card>
  );
}
