import round from 'lodash/round';
import uniq from 'lodash/uniq';
import {
  convertSpeedToPace,
  getDistanceUnitM,
  type Quantity,
  type UnitSystem,
} from '../domain/units';
import {type Compliance, getOnTargetPct} from '../domain/workouts/progress';
import {
  getEffortZoneIndex,
  isRamp,
  resolveRange,
  type TargetBand,
  type TargetStatus,
  type Thresholds,
} from '../domain/workouts/targets';
import type {TimelineStep, WorkoutSummary} from '../domain/workouts/timeline';
import type {
  CadenceRange,
  Effort,
  Step,
  TargetType,
} from '../domain/workouts/workout';
import {formatDuration} from './formatNumber';
import {formatValue, getUnitLabel} from './formatQuantity';
import {i18n} from './i18n';
import {joinDetails} from './joinDetails';
import {getZoneName} from './zoneText';

const MAX_TRACK_DISTANCE_M = 3000;

export const TARGET_QUANTITIES: Record<TargetType, Quantity> = {
  power: 'power',
  hr: 'heartRate',
  pace: 'pace',
};

/** Returns "50 min" or "1 h 10 min". */
function formatHoursAndMinutes(durationS: number): string {
  const totalMin = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMin / 60);
  const minutes = totalMin % 60;
  return [
    hours > 0 && i18n.t('training:hours', {hours}),
    minutes > 0 && i18n.t('training:minutes', {minutes}),
  ]
    .filter(Boolean)
    .join(' ');
}

export function formatWorkoutSummary({
  durationS,
  isDurationExact,
  load,
}: WorkoutSummary): string {
  const duration = formatHoursAndMinutes(durationS);
  return joinDetails([
    isDurationExact ? duration : i18n.t('training:about', {duration}),
    i18n.t('training:loadValue', {load}),
  ]);
}

/** Track distances are known by their meters in every unit system. */
export function isTrackDistance(distanceM: number): boolean {
  return distanceM <= MAX_TRACK_DISTANCE_M && distanceM % 50 === 0;
}

export function formatStepLength(
  {durS, distM}: Pick<Step, 'durS' | 'distM'>,
  units: UnitSystem,
): string {
  if (distM === undefined) {
    return durS === undefined
      ? i18n.t('training:step.untilLap')
      : formatDuration(durS);
  }
  return isTrackDistance(distM)
    ? `${distM} ${i18n.t('units:meter')}`
    : `${round(distM / getDistanceUnitM(units), 2)} ${getUnitLabel('distance', units)}`;
}

/** `value` is in watts, beats per minute or meters per second. */
export function formatTargetValue(
  target: TargetType,
  value: number | undefined,
  units: UnitSystem,
): string {
  return formatValue(
    TARGET_QUANTITIES[target],
    target === 'pace' ? convertSpeedToPace(value) : value,
    units,
  );
}

/** Returns "238–262 W", or "150 to 80 W" for a ramp. A pace range starts with the faster pace. */
export function formatTargetBand(
  effort: Pick<Effort, 'target' | 'mode'>,
  {low, high}: TargetBand,
  units: UnitSystem,
): string {
  const {target, mode} = effort;
  const values =
    target === 'pace' && mode === 'steady' ? [high, low] : [low, high];
  const texts = values.map(value => formatTargetValue(target, value, units));
  return `${joinRange(effort, texts)} ${getUnitLabel(TARGET_QUANTITIES[target], units)}`;
}

function joinRange(effort: Pick<Effort, 'mode'>, texts: string[]): string {
  const [from, to] = effort.mode === 'rampDown' ? [texts[1], texts[0]] : texts;
  return isRamp(effort)
    ? i18n.t('training:step.ramp', {from, to})
    : uniq(texts).join('–');
}

/** Shows percentages while the threshold is unknown. */
export function formatEffort(
  effort: Effort,
  thresholds: Thresholds,
  units: UnitSystem,
): string {
  if (effort.mode === 'free') {
    return i18n.t('training:step.byFeel');
  }
  const band = resolveRange(effort, thresholds);
  if (band) {
    return formatTargetBand(effort, band, units);
  }
  const texts = [effort.low, effort.high].map(value => String(round(value)));
  return i18n.t(`training:step.percentOf.${effort.target}`, {
    range: joinRange(effort, texts),
  });
}

/** Returns "90" or "85–95". */
export function formatCadenceRange({low, high}: CadenceRange): string {
  return uniq([low, high]).join('–');
}

export function formatCadenceTarget(cadence: CadenceRange): string {
  return i18n.t('training:step.cadence', {range: formatCadenceRange(cadence)});
}

export function formatTargetStatus(
  target: TargetType,
  status: TargetStatus,
): string {
  return target === 'pace'
    ? i18n.t(`training:paceStatuses.${status}`)
    : i18n.t(`training:statuses.${status}`);
}

/** Absent if nothing could be compared with a target. */
export function formatCompliance(compliance: Compliance): string | undefined {
  const onTargetPct = getOnTargetPct(compliance);
  return onTargetPct === undefined
    ? undefined
    : i18n.t('training:result.onTarget', {percent: round(onTargetPct)});
}

export function getEffortZoneName(effort: Effort): string {
  return getZoneName(
    effort.target === 'hr' ? 'hr' : 'power',
    getEffortZoneIndex(effort),
  );
}

/** Returns "Warm-up" or "Interval 2 of 4". */
export function formatStepTitle({
  role,
  repetition,
}: Pick<TimelineStep, 'role' | 'repetition'>): string {
  return repetition && (role === 'work' || role === 'rest')
    ? i18n.t(`training:step.repetitions.${role}`, {
        number: repetition.number,
        total: repetition.count,
      })
    : i18n.t(`training:step.roles.${role}`);
}
