import {getGradePct} from '../activity/grade';
import {getWindowAverage} from '../activity/rollingWindow';
import {measureBearingDeg, measureDistanceM} from '../geo/point';
import {getCurrentFix} from '../recording/gpsOdometer';
import type {Recording} from '../recording/recording';

/** The direction of a shorter displacement is mostly position noise. */
const MIN_HEADING_DISTANCE_M = 5;

// Rolling windows do not advance during a pause, so the latest reading replaces their average.

export function getSmoothedSpeedMs(
  {status, sample, stream}: Recording,
  windowS: number,
): number | undefined {
  return status === 'recording'
    ? getWindowAverage(stream.speedWindow, windowS)
    : sample.speedMs;
}

export function getSmoothedPowerW(
  {status, sample, stream}: Recording,
  windowS: number,
): number | undefined {
  return status === 'recording'
    ? getWindowAverage(stream.powerWindow, windowS)
    : sample.powerW;
}

export function getCurrentGradePct({
  sample,
  stream,
}: Recording): number | undefined {
  return sample.ele === undefined ? undefined : getGradePct(stream.gradeWindow);
}

/** Returns the receiver's heading, or else the direction of the recent fixes. */
export function getCurrentHeadingDeg({
  odometer,
  sample,
}: Recording): number | undefined {
  const fix = getCurrentFix(odometer, sample.t);
  if (fix === undefined || fix.headingDeg !== undefined) {
    return fix?.headingDeg;
  }
  const [oldestFix] = odometer.recentFixes;
  return measureDistanceM(oldestFix, fix) < MIN_HEADING_DISTANCE_M
    ? undefined
    : measureBearingDeg(oldestFix, fix);
}
