import pick from 'lodash/pick';
import type {Activity, Sample} from '../activity/activity';
import type {ActivityData, SavedActivityData} from '../activity/activityData';
import {listIntervals} from '../activity/sampleStream';
import type {Interval} from '../activity/statistics';
import type {Bike} from '../bike';
import {
  createRiderModel,
  estimatePowerW,
  type RiderModel,
} from '../estimatedPower';
import {type GeoPoint, hasPosition, measureBearingDeg} from '../geo/point';
import {scaleProgress, type Task, visitItems} from '../task';
import {getHeadwindMs, type WeatherRecord} from '../weather';
import {analyzeActivity, type DerivedData} from './analysis';

/** A ride with both kinds of power lost its power meter on the way. */
export function canEstimatePower(activity: Activity): boolean {
  const {sport, distanceM, avgPowerW, hasEstPower} = activity;
  return (
    sport === 'ride' &&
    distanceM > 0 &&
    (hasEstPower || avgPowerW === undefined)
  );
}

/** The first record also stands for the time before it arrived. */
function findHeadwindMs(
  records: readonly WeatherRecord[],
  t: number,
  headingDeg: number | undefined,
): number {
  const wind = records.findLast(record => record.t <= t) ?? records.at(0);
  return wind && headingDeg !== undefined ? getHeadwindMs(wind, headingDeg) : 0;
}

/** Sets `estPowerW` in each sample that has a speed and no measured power. */
function* estimateSamples(
  intervals: readonly Interval[],
  model: RiderModel,
  weatherRecords: readonly WeatherRecord[],
): Task<Sample[]> {
  const samples: Sample[] = [];
  let position: GeoPoint | undefined;
  let headingDeg: number | undefined;
  yield* visitItems(intervals, ({sample, distanceM, gradePct = 0}) => {
    if (hasPosition(sample) && distanceM > 0) {
      headingDeg = position && measureBearingDeg(position, sample);
      position = sample;
    }
    const {t, speedMs, powerW} = sample;
    const headwindMs = findHeadwindMs(weatherRecords, t, headingDeg);
    const estPowerW =
      speedMs === undefined || powerW !== undefined
        ? undefined
        : Math.round(estimatePowerW(model, {speedMs, gradePct, headwindMs}));
    samples.push({...sample, estPowerW});
  });
  return samples;
}

function* applySetup(
  {activity, samples, pauses, weatherRecords}: ActivityData,
  setup: Bike | undefined,
): Task<Sample[]> {
  if (setup === undefined) {
    return samples.map(sample => ({...sample, estPowerW: undefined}));
  }
  const model = createRiderModel(setup, activity.athlete.weightKg);
  const replay = listIntervals(samples, pauses, activity);
  const intervals = yield* scaleProgress(replay, 0, 0.5);
  const estimation = estimateSamples(intervals, model, weatherRecords);
  return yield* scaleProgress(estimation, 0.5, 1);
}

/**
 * Adds the estimate, or removes it if `setup` is absent. The other totals stay as
 * they were saved, since a replay can differ from them where a GPS gap was bridged.
 */
export function* replaceEstimatedPower(
  savedData: SavedActivityData,
  setup: Bike | undefined,
): Task<{data: ActivityData; derivedData: DerivedData}> {
  const data = {
    ...savedData,
    activity: {...savedData.activity, estimateSetup: setup},
    samples: yield* scaleProgress(applySetup(savedData, setup), 0, 0.3),
  };
  const derivedData = yield* scaleProgress(analyzeActivity(data), 0.3, 1);
  const summary = {
    ...derivedData.summary,
    ...pick(savedData.activity, Object.keys(derivedData.summary)),
    avgEstPowerW: derivedData.summary.avgEstPowerW,
  };
  return {data, derivedData: {...derivedData, summary}};
}
