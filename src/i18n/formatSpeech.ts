import round from 'lodash/round';
import type {Lap} from '../domain/activity/activity';
import type {Split} from '../domain/recording/splits';
import type {Sport} from '../domain/sport';
import {getDistanceUnitM, type UnitSystem} from '../domain/units';
import {splitDuration} from './formatNumber';
import {getUnitSize} from './formatQuantity';
import {i18n} from './i18n';

// Speech engines misread "5:12" and "km/h", so spoken text spells out its units.

export function formatSpokenDuration(durationS: number): string {
  const {hours, minutes, seconds} = splitDuration(durationS);
  return [
    hours > 0 && i18n.t('speech:hours', {count: hours}),
    minutes > 0 && i18n.t('speech:minutes', {count: minutes}),
    (seconds > 0 || hours + minutes === 0) &&
      i18n.t('speech:seconds', {count: seconds}),
  ]
    .filter(Boolean)
    .join(' ');
}

export function formatSpokenDistance(
  distanceM: number,
  units: UnitSystem,
): string {
  const count = round(distanceM / getDistanceUnitM(units), 1);
  return i18n.t(`speech:distance.${units}`, {count});
}

/** Returns a sentence with the pace of a run or the speed of a ride. */
function formatSpokenSpeed(
  speedMs: number,
  sport: Sport,
  units: UnitSystem,
): string {
  if (sport === 'run') {
    const duration = formatSpokenDuration(getDistanceUnitM(units) / speedMs);
    return i18n.t(`speech:pace.${units}`, {duration});
  }
  const speed = round(speedMs / getUnitSize('speed', units), 1);
  return i18n.t(`speech:speed.${units}`, {speed});
}

export function formatSpokenSplit(
  {end, avgSpeedMs}: Split,
  sport: Sport,
  units: UnitSystem,
): string {
  const totals = i18n.t('speech:split', {
    distance: formatSpokenDistance(end.distanceM, units),
    duration: formatSpokenDuration(end.movingS),
  });
  return `${totals} ${formatSpokenSpeed(avgSpeedMs, sport, units)}`;
}

export function formatSpokenLap(
  {lap, lapIndex}: {lap: Lap; lapIndex: number},
  sport: Sport,
  units: UnitSystem,
): string {
  const time = i18n.t('speech:lap', {
    lapNumber: lapIndex + 1,
    duration: formatSpokenDuration(lap.movingS),
  });
  return lap.avgSpeedMs
    ? `${time} ${formatSpokenSpeed(lap.avgSpeedMs, sport, units)}`
    : time;
}
