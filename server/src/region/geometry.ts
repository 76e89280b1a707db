import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';
import range from 'lodash/range';
import {
  type BoundingBox,
  MAX_ROUTE_DISTANCE_M,
  MAX_TRACK_POINT_COUNT,
} from '../../../contract/geo';
import {createGeoError} from './geoError';

export type Position = [lon: number, lat: number];

export const EMPTY_BBOX: BoundingBox = [
  Infinity,
  Infinity,
  -Infinity,
  -Infinity,
];

export function createRuler([, lat]: Position): CheapRuler {
  return new CheapRuler(lat, 'meters');
}

export function containsPosition(
  [west, south, east, north]: BoundingBox,
  [lon, lat]: Position,
): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function joinBoundingBoxes(
  first: BoundingBox,
  second: BoundingBox,
): BoundingBox {
  return [
    Math.min(first[0], second[0]),
    Math.min(first[1], second[1]),
    Math.max(first[2], second[2]),
    Math.max(first[3], second[3]),
  ];
}

export function hasOverlap(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first[0] <= second[2] &&
    second[0] <= first[2] &&
    first[1] <= second[3] &&
    second[1] <= first[3]
  );
}

/** Returns the distance along `line` of each of its positions. */
export function accumulateDistancesM(line: Position[]): number[] {
  let distanceM = 0;
  return line.map(
    (position, index) =>
      (distanceM += createRuler(position).distance(
        line[index - 1] ?? position,
        position,
      )),
  );
}

/** Returns evenly spaced positions from `from` up to, but without, `to`. */
export function divideSegment(
  from: Position,
  to: Position,
  maxSpacingM: number,
): Position[] {
  const count =
    Math.ceil(createRuler(from).distance(from, to) / maxSpacingM) || 1;
  return range(count).map(step => [
    from[0] + ((to[0] - from[0]) * step) / count,
    from[1] + ((to[1] - from[1]) * step) / count,
  ]);
}

export function assertLengthLimit(line: Position[]): void {
  const distanceM = Math.round(accumulateDistancesM(line).at(-1) ?? 0);
  if (distanceM > MAX_ROUTE_DISTANCE_M || line.length > MAX_TRACK_POINT_COUNT) {
    throw createGeoError(
      'routeTooLong',
      `A route must have at most ${MAX_ROUTE_DISTANCE_M} m and ${MAX_TRACK_POINT_COUNT} points, received ${distanceM} m and ${line.length} points`,
    );
  }
}

export function decodeLine(encodedLine: string, precision = 5): Position[] {
  return polyline
    .decode(encodedLine, precision)
    .map(([lat, lon]) => [lon, lat]);
}
