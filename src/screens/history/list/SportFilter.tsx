import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dropdown} from '../../../components/Dropdown';
import {type Sport, SPORTS} from '../../../domain/sport';

interface Props {
  /** Absent for all sports. */
  sport: Sport | undefined;
  onChange(sport: Sport | undefined): void;
}

export function SportFilter({sport, onChange}: Props): ReactElement {
  const {t} = useTranslation(['history', 'common']);
  return (
    <Dropdown<Sport | 'all'>
      label={t('sportFilter.label')}
      options={[
        {value: 'all', label: t('sportFilter.all')},
        ...SPORTS.map(value => ({value, label: t(`common:sports.${value}`)})),
      ]}
      value={sport ?? 'all'}
      width={140}
      onChange={value => onChange(value === 'all' ? undefined : value)}
    />
  );
}
