import type {WeatherRecord} from '../weather';
import type {Sample} from './activity';
import type {ActivityData} from './activityData';

/** Both indexes are included. */
export interface SampleRange {
  startIndex: number;
  endIndex: number;
}

export type Track = Pick<ActivityData, 'samples' | 'pauses'>;

export interface RangeTotals {
  distanceM: number;
  elapsedS: number;
}

/** The nearer bound cannot pass the other one, so the range stays valid. */
export function moveNearestBound(
  {startIndex, endIndex}: SampleRange,
  index: number,
): SampleRange {
  return index < (startIndex + endIndex) / 2
    ? {startIndex: index, endIndex}
    : {startIndex, endIndex: index};
}

/** Returns where the time and distance that the sample at `index` covers begin. */
export function findOrigin(
  {samples, pauses}: Track,
  index: number,
): Pick<Sample, 't' | 'distanceM'> {
  const {t, distanceM} = samples[index - 1] ?? {t: 0, distanceM: 0};
  const pause = pauses.findLast(({endT}) => endT < samples[index].t);
  return {t: Math.max(t, pause?.endT ?? 0), distanceM};
}

export function measureRange(
  track: Track,
  {startIndex, endIndex}: SampleRange,
): RangeTotals {
  const origin = findOrigin(track, startIndex);
  const {t, distanceM} = track.samples[endIndex];
  return {distanceM: distanceM - origin.distanceM, elapsedS: t - origin.t};
}

/** Keeps the record that was in effect at the new start. */
function trimWeatherRecords(
  records: WeatherRecord[],
  originT: number,
  endT: number,
): WeatherRecord[] {
  const firstIndex = records.findLastIndex(({t}) => t <= originT);
  return records
    .filter(({t}, index) => index >= firstIndex && t <= endT)
    .map(record => ({...record, t: Math.max(0, record.t - originT)}));
}

/** Keeps the samples of the range, and counts time and distance from its start. */
export function trimActivity(
  data: ActivityData,
  {startIndex, endIndex}: SampleRange,
): ActivityData {
  const {activity, samples, pauses, laps, weatherRecords} = data;
  if (startIndex < 0 || startIndex > endIndex || endIndex >= samples.length) {
    throw new RangeError(
      `The range must lie within ${samples.length} samples, received startIndex ${startIndex} and endIndex ${endIndex}`,
    );
  }
  const origin = findOrigin(data, startIndex);
  const lastT = samples[endIndex].t;
  const startMs = Date.parse(activity.startedAt) + origin.t * 1000;
  return {
    activity: {...activity, startedAt: new Date(startMs).toISOString()},
    samples: samples.slice(startIndex, endIndex + 1).map(sample => ({
      ...sample,
      t: sample.t - origin.t,
      distanceM: sample.distanceM - origin.distanceM,
    })),
    pauses: pauses
      .filter(({startT, endT}) => startT > origin.t && endT < lastT)
      .map(({startT, endT, trigger}) => ({
        startT: startT - origin.t,
        endT: endT - origin.t,
        trigger,
      })),
    laps: laps
      .filter(({endT}) => endT > origin.t && endT < lastT)
      .map(({endT, trigger}) => ({endT: endT - origin.t, trigger})),
    weatherRecords: trimWeatherRecords(weatherRecords, origin.t, lastT),
  };
}
