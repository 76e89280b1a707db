import {type GeoPoint, measureBearingDeg, measureDistanceM} from '../geo/point';
import {simplifyPath} from './simplifyPath';

export const MAX_HISTORY_POINT_COUNT = 2000;
const MAX_TAIL_POINT_COUNT = 100;
/** Shorter steps are mostly GPS noise, and would make the heading jitter. */
const MIN_STEP_M = 6;

/** The ridden track in bounded size. */
export interface LiveTrack {
  /** Simplified. It keeps its identity until the tail is merged into it. */
  history: readonly GeoPoint[];
  /** The newest points. It starts at the last point of `history`. */
  tail: readonly GeoPoint[];
  /** The direction of travel. It keeps its value during a stop. */
  headingDeg?: number;
}

export const EMPTY_LIVE_TRACK: LiveTrack = {history: [], tail: []};

/** Without the receiver's `headingDeg`, the heading is the bearing of the step. */
export function extendLiveTrack(
  track: LiveTrack,
  {lat, lon}: GeoPoint,
  headingDeg?: number,
): LiveTrack {
  const point = {lat, lon};
  const lastPoint = track.tail.at(-1);
  if (lastPoint === undefined) {
    return {...track, tail: [point]};
  }
  if (measureDistanceM(lastPoint, point) < MIN_STEP_M) {
    return track;
  }
  const isTailFull = track.tail.length >= MAX_TAIL_POINT_COUNT;
  return {
    history: isTailFull
      ? simplifyPath([...track.history, ...track.tail], MAX_HISTORY_POINT_COUNT)
      : track.history,
    tail: isTailFull ? [lastPoint, point] : [...track.tail, point],
    headingDeg: headingDeg ?? measureBearingDeg(lastPoint, point),
  };
}

/** Puts `storedPoints`, which were recorded before a restart, in front of `track`. */
export function restoreLiveTrack(
  track: LiveTrack,
  storedPoints: readonly GeoPoint[],
): LiveTrack {
  const history = [...storedPoints, ...track.history, ...track.tail];
  return {...track, history, tail: history.slice(-1)};
}
