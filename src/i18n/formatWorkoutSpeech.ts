import round from 'lodash/round';
import {getDistanceUnitM, type UnitSystem} from '../domain/units';
import {
  getEffortZoneIndex,
  getTargetPct,
  getThreshold,
  isRamp,
  type Thresholds,
} from '../domain/workouts/targets';
import type {TimelineStep} from '../domain/workouts/timeline';
import type {Step, TargetType} from '../domain/workouts/workout';
import {formatSpokenDuration} from './formatSpeech';
import {formatStepTitle, isTrackDistance} from './formatWorkout';
import {i18n} from './i18n';

function formatSpokenLength({durS, distM}: Step, units: UnitSystem): string {
  if (distM === undefined) {
    return durS === undefined
      ? i18n.t('training:speech.untilLap')
      : formatSpokenDuration(durS);
  }
  return isTrackDistance(distM)
    ? i18n.t('training:speech.meters', {distM})
    : i18n.t(`speech:distance.${units}`, {
        count: round(distM / getDistanceUnitM(units), 2),
      });
}

function formatSpokenTarget(
  target: TargetType,
  value: number,
  units: UnitSystem,
): string {
  return target === 'pace'
    ? i18n.t(`training:speech.pace.${units}`, {
        duration: formatSpokenDuration(getDistanceUnitM(units) / value),
      })
    : i18n.t(`training:speech.${target}`, {value: Math.round(value)});
}

/** Returns "Interval 2 of 4. 8 minutes at 250 watts." */
export function formatSpokenStep(
  step: TimelineStep,
  thresholds: Thresholds,
  units: UnitSystem,
): string {
  const title = formatStepTitle(step);
  const length = formatSpokenLength(step, units);
  const threshold = getThreshold(step.target, thresholds);
  if (step.mode === 'free' || threshold === undefined) {
    const efforts = i18n.t('training:speech.efforts', {returnObjects: true});
    const effort = efforts[getEffortZoneIndex(step)];
    return i18n.t('training:speech.free', {title, length, effort});
  }
  const [from, to] = [0, 1].map(fraction =>
    formatSpokenTarget(
      step.target,
      (threshold * getTargetPct(step, fraction)) / 100,
      units,
    ),
  );
  return isRamp(step)
    ? i18n.t('training:speech.ramp', {title, length, from, to})
    : i18n.t('training:speech.steady', {title, length, target: from});
}
