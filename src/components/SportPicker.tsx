import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type Sport, SPORTS} from '../domain/sport';
import {SegmentedControl} from './SegmentedControl';
import {SPORT_ICONS} from './sportIcons';

interface Props {
  value: Sport;
  onChange(sport: Sport): void;
}

export function SportPicker({value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <SegmentedControl
      label={t('sport')}
      options={SPORTS.map(sport => ({
        value: sport,
        label: t(`sports.${sport}`),
        icon: SPORT_ICONS[sport],
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
