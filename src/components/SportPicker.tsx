import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type Sport, SPORTS} from '../domain/sport';
import {SegmentedControl} from './SegmentedControl';
import {listSportOptions} from './commonOptions';

interface Props {
  value: Sport;
  onChange(sport: Sport): void;
}

export function SportPicker({value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <SegmentedControl
      label={t('sport')}
      options={listSportOptions(SPORTS)}
      value={value}
      onChange={onChange}
    />
  );
}
