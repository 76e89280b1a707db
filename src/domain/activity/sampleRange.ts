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
