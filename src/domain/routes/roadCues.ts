import sortBy from 'lodash/sortBy';
import {
  MAX_TRACK_POINT_COUNT,
  type TrackCuesResponse,
} from '../../../contract/geo';
import {downsampleEvenly} from '../downsample';
import {encodePolyline} from '../geo/polyline';
import type {Task} from '../task';
import type {RouteCues} from './analyzeRoute';
import {listShapeIndexes} from './listShapeIndexes';
import type {RoutePath} from './routePath';

const TRACK_TOLERANCE_M = 2;

/** The simplified line that the backend matches to roads. */
interface MatchingTrack {
  polyline: string;
  /** The index in the route of each point of `polyline`. */
  pointIndexes: readonly number[];
}

export function* createMatchingTrack({points}: RoutePath): Task<MatchingTrack> {
  const pointIndexes = downsampleEvenly(
    yield* listShapeIndexes(points, TRACK_TOLERANCE_M),
    MAX_TRACK_POINT_COUNT,
  );
  const polyline = encodePolyline(pointIndexes.map(index => points[index]));
  return {polyline, pointIndexes};
}

/** Takes the backend's cues where it matched roads, and keeps the geometric ones elsewhere. */
export function mergeRoadCues(
  route: RouteCues,
  {pointIndexes}: MatchingTrack,
  {cues, matchedRanges}: TrackCuesResponse,
): RouteCues {
  const roadCues = cues.map(cue => ({...cue, index: pointIndexes[cue.index]}));
  const isMatched = (index: number): boolean =>
    matchedRanges.some(
      ({startIndex, endIndex}) =>
        index >= pointIndexes[startIndex] && index < pointIndexes[endIndex],
    );
  const remainingCues = route.cues.filter(
    ({index, turn}) => turn !== 'arrive' && !isMatched(index),
  );
  return {
    cues: sortBy([...remainingCues, ...roadCues], 'index'),
    cueSource: matchedRanges.length > 0 ? 'roads' : 'unmatched',
  };
}
