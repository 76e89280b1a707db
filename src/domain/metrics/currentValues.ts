import {getGradePct} from '../activity/grade';
import {getWindowAverage} from '../activity/rollingWindow';
import type {RidingConditions} from '../estimatedPower';
import {measureBearingDeg, measureDistanceM} from '../geo/point';
import {getCurrentFix} from '../recording/gpsOdometer';
import type {Recording} from '../recording/recording';
import {getHeadwindMs, type Wind} from '../weather';
import type {MetricContext} from './metricContext';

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

/** Absent without weather or a heading. */
export function getWindComponent(
  {weather, recording}: MetricContext,
  getComponent: (wind: Wind, headingDeg: number) => number,
): number | undefined {
  const headingDeg = getCurrentHeadingDeg(recording);
  return weather && headingDeg !== undefined
    ? getComponent(weather, headingDeg)
    : undefined;
}

/** Absent without a speed. An unknown grade or wind counts as 0. */
export function getRidingConditions(
  context: MetricContext,
): RidingConditions | undefined {
  const {speedMs} = context.recording.sample;
  if (speedMs === undefined) {
    return undefined;
  }
  return {
    speedMs,
    gradePct: getCurrentGradePct(context.recording) ?? 0,
    headwindMs: getWindComponent(context, getHeadwindMs) ?? 0,
  };
}
