import type {Sample} from '../activity/activity';
import {getSmoothedPowerW, getSmoothedSpeedMs} from '../metrics/currentValues';
import type {Recording} from '../recording/recording';
import {type ActiveWorkout, getCurrentBand, getCurrentStep} from './progress';
import {getTargetStatus, type TargetStatus} from './targets';
import type {TargetType} from './workout';

const POWER_WINDOW_S = 3;
/** Shorter than that of the pace tile, so that it settles within a 200 m repeat. */
const SPEED_WINDOW_S = 10;

export function isPowerEstimated({powerW, estPowerW}: Sample): boolean {
  return powerW === undefined && estPowerW !== undefined;
}

/** Returns the reading that is shown and compared with the band. That of a pace target is a speed. */
export function getSmoothedReading(
  recording: Recording,
  target: TargetType,
): number | undefined {
  const {estPowerW, hr} = recording.sample;
  switch (target) {
    case 'power':
      return getSmoothedPowerW(recording, POWER_WINDOW_S) ?? estPowerW;
    case 'hr':
      return hr;
    case 'pace':
      return getSmoothedSpeedMs(recording, SPEED_WINDOW_S);
  }
}

/** Absent without a target band or a reading. */
export function getCurrentStatus(
  workout: ActiveWorkout,
  recording: Recording,
): TargetStatus | undefined {
  const step = getCurrentStep(workout);
  const band = getCurrentBand(workout);
  const reading = step && getSmoothedReading(recording, step.target);
  return step && band && reading !== undefined
    ? getTargetStatus(step.target, reading, band)
    : undefined;
}
