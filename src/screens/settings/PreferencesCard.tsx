import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {DropdownRow} from '../../components/DropdownRow';
import {RowGroup} from '../../components/RowGroup';
import {updateProfile} from '../../core/slices/profile.slice';
import {APPEARANCES} from '../../domain/settings';
import {UNIT_SYSTEMS} from '../../domain/units';
import {useSettings} from '../../hooks/useSettings';
import {useAppDispatch} from '../../hooks/useStore';
import {useUnits} from '../../i18n/unitsContext';
import {AutoPauseRow} from './AutoPauseRow';

export function PreferencesCard(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const units = useUnits();
  const [settings, updateSettings] = useSettings();
  return (
    <Card>
      <RowGroup>
        <AutoPauseRow />
        <DropdownRow
          label={t('common:units')}
          options={UNIT_SYSTEMS.map(value => ({
            value,
            label: t(`common:unitSystems.${value}`),
          }))}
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
