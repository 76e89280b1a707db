import {analyzeActivity} from '../analysis/analysis';
import {hasPosition} from '../geo/point';
import {isInPrivacyZone, type PrivacyZone} from '../privacyZones';
import {type Task, visitItems} from '../task';
import type {Sample} from './activity';
import type {SavedActivityData} from './activityData';
import type {SampleRange} from './sampleRange';
import {trimActivity} from './trimActivity';

/** Returns all of `samples` except a start or an end that lies in a zone. */
function findVisibleRange(
  samples: Sample[],
  hiddenTimes: number[],
): SampleRange {
  const firstIndex = samples.findIndex(hasPosition);
  const lastIndex = samples.findLastIndex(hasPosition);
  return {
    startIndex: hiddenTimes[0] < samples[firstIndex].t ? firstIndex : 0,
    endIndex:
      hiddenTimes[hiddenTimes.length - 1] > samples[lastIndex].t
        ? lastIndex
        : samples.length - 1,
  };
}

/**
 * Removes position and altitude inside the zones. A hidden start or end is cut
 * off entirely, because its length would locate the address along the road.
 */
export function* applyPrivacyZones(
  data: SavedActivityData,
  zones: readonly PrivacyZone[],
): Task<SavedActivityData> {
  const samples: Sample[] = [];
  const hiddenTimes: number[] = [];
  yield* visitItems(data.samples, sample => {
    if (hasPosition(sample) && isInPrivacyZone(sample, zones)) {
      samples.push({...sample, lat: undefined, lon: undefined, ele: undefined});
      hiddenTimes.push(sample.t);
    } else {
      samples.push(sample);
    }
  });
  if (hiddenTimes.length === 0 || !samples.some(hasPosition)) {
    return {...data, samples};
  }
  const trimmedData = trimActivity(
    {...data, samples},
    findVisibleRange(samples, hiddenTimes),
  );
  const {summary, elapsedS, outline, laps} =
    yield* analyzeActivity(trimmedData);
  return {
    ...trimmedData,
    activity: {
      ...data.activity,
      ...trimmedData.activity,
      ...summary,
      elapsedS,
      outline,
    },
    laps,
  };
}
