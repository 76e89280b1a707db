import type {WeatherRecord} from '../weather';
import type {ActivityData} from './activityData';
import {findOrigin, type SampleRange} from './sampleRange';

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
