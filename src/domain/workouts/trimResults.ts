import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import type {Sample} from '../activity/activity';
import {
  findOrigin,
  measureRange,
  type SampleRange,
  type Track,
} from '../activity/sampleRange';
import {type StepResult, summarizeReadings, type WorkoutResult} from './result';
import {addReadings, type StepReadings} from './stepReadings';

/** Returns the samples of `result`. The range is empty for a rest during an auto-pause. */
function findStepRange(
  {samples}: Track,
  {startT, endT}: StepResult,
): SampleRange {
  const countSamplesUpTo = (t: number): number =>
    sortedLastIndexBy<Pick<Sample, 't'>>(samples, {t}, sample => sample.t);
  return {
    startIndex: countSamplesUpTo(startT),
    endIndex: countSamplesUpTo(endT) - 1,
  };
}

/** The target of each second is not stored, so the step no longer counts as on or off target. */
function remeasureStep(
  result: StepResult,
  track: Track,
  {startIndex, endIndex}: SampleRange,
): StepResult {
  let readings: StepReadings = {};
  let elapsedS = 0;
  for (let index = startIndex; index <= endIndex; index++) {
    const sample = track.samples[index];
    const durationS = sample.t - findOrigin(track, index).t;
    readings = addReadings(readings, sample, durationS);
    elapsedS += durationS;
  }
  return {
    ...result,
    ...summarizeReadings(readings, result.step.target),
    elapsedS,
    distanceM: measureRange(track, {startIndex, endIndex}).distanceM,
    comparedS: 0,
    onTargetS: 0,
  };
}

function containsRange(outer: SampleRange, inner: SampleRange): boolean {
  return (
    inner.startIndex >= outer.startIndex && inner.endIndex <= outer.endIndex
  );
}

function trimStep(
  result: StepResult,
  track: Track,
  range: SampleRange,
): StepResult[] {
  const stepRange = findStepRange(track, result);
  if (containsRange(range, stepRange)) {
    return [result];
  }
  const startIndex = Math.max(stepRange.startIndex, range.startIndex);
  const endIndex = Math.min(stepRange.endIndex, range.endIndex);
  return startIndex <= endIndex
    ? [remeasureStep(result, track, {startIndex, endIndex})]
    : [];
}

function trimResult(
  result: WorkoutResult,
  track: Track,
  range: SampleRange,
): WorkoutResult {
  const originT = findOrigin(track, range.startIndex).t;
  const isTestIntact = result.steps
    .filter(({step}) => step.mode === 'free')
    .every(step => containsRange(range, findStepRange(track, step)));
  return {
    ...result,
    steps: result.steps
      .flatMap(step => trimStep(step, track, range))
      .map(step => ({
        ...step,
        startT: step.startT - originT,
        endT: step.endT - originT,
      })),
    testedFtpW: isTestIntact ? result.testedFtpW : undefined,
  };
}

/** Returns what remains of `results` when `track` is trimmed to `range`. */
export function trimResults(
  results: WorkoutResult[],
  track: Track,
  range: SampleRange,
): WorkoutResult[] {
  return results
    .map(result => trimResult(result, track, range))
    .filter(({steps}) => steps.length > 0);
}
