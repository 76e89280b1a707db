import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectLocationStatus} from '../../core/slices/deviceStatus.slice';
import {isOutdoorSport, type Sport} from '../../domain/sport';
import {useLocationWatch} from '../../hooks/useLocationWatch';
import {useAppSelector} from '../../hooks/useStore';
import {StatusLabel} from './StatusLabel';

const APPEARANCES = {
  ready: {icon: 'crosshairs-gps', color: 'success'},
  weak: {icon: 'crosshairs', color: 'onWarning'},
  searching: {icon: 'crosshairs', color: 'textSecondary'},
  disabled: {icon: 'crosshairs-off', color: 'danger'},
  denied: {icon: 'crosshairs-off', color: 'danger'},
  approximate: {icon: 'crosshairs-question', color: 'danger'},
  indoor: {icon: 'home-outline', color: 'textSecondary'},
} as const;

interface Props {
  sport: Sport;
}

export function GpsIndicator({sport}: Props): ReactElement {
  const {t} = useTranslation('home');
  const locationStatus = useAppSelector(selectLocationStatus);
  // Acquires satellites before Start, so that the first meters are recorded.
  useLocationWatch(isOutdoorSport(sport));

  const status = isOutdoorSport(sport) ? locationStatus : 'indoor';
  return <StatusLabel {...APPEARANCES[status]} text={t(`gps.${status}`)} />;
}
