import CheapRuler from 'cheap-ruler';
import range from 'lodash/range';
import type {GeoPoint} from '../../src/domain/geo/point';

/** Meters east and north of the region's center. */
export type Position = readonly [x: number, y: number];
export type ElevatedPosition = readonly [x: number, y: number, ele: number];
type AnyPosition = Position | ElevatedPosition;

export const REGION_CENTER: GeoPoint = {lat: 46.5, lon: 10.5};

const RULER = new CheapRuler(REGION_CENTER.lat, 'meters');
const MAX_VERTEX_SPACING_M = 35;

export function convertToGeoPoint([x, y]: AnyPosition): GeoPoint {
  return {
    lat: REGION_CENTER.lat + y / RULER.ky,
    lon: REGION_CENTER.lon + x / RULER.kx,
  };
}

export function convertToPosition({lat, lon}: GeoPoint): Position {
  return [
    (lon - REGION_CENTER.lon) * RULER.kx,
    (lat - REGION_CENTER.lat) * RULER.ky,
  ];
}

export function dropElevation([x, y]: ElevatedPosition): Position {
  return [x, y];
}

export function measureSpanM(from: AnyPosition, to: AnyPosition): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

/** Returns the position at `fraction` of a segment, moved `leftM` to its left. */
export function interpolatePosition(
  from: AnyPosition,
  to: AnyPosition,
  fraction: number,
  leftM = 0,
): Position {
  const [deltaX, deltaY] = [to[0] - from[0], to[1] - from[1]];
  const leftFraction = leftM && leftM / measureSpanM(from, to);
  return [
    from[0] + deltaX * fraction - deltaY * leftFraction,
    from[1] + deltaY * fraction + deltaX * leftFraction,
  ];
}

/** One step of Chaikin's corner cutting. Both ends stay in position. */
export function roundCorners(line: Position[]): Position[] {
  const innerPositions = range(1, line.length - 1).flatMap(index => [
    interpolatePosition(line[index], line[index - 1], 0.25),
    interpolatePosition(line[index], line[index + 1], 0.25),
  ]);
  return [line[0], ...innerPositions, line[line.length - 1]];
}

function subdivideLine(line: Position[]): Position[] {
  const positions = line.slice(1).flatMap((to, index) => {
    const from = line[index];
    const count = Math.ceil(measureSpanM(from, to) / MAX_VERTEX_SPACING_M);
    return range(count).map(step =>
      interpolatePosition(from, to, step / count),
    );
  });
  return [...positions, line[line.length - 1]];
}

/** The same continuous displacement bends every line, so junctions stay joined. */
export function warpPosition([x, y]: AnyPosition): Position {
  return [
    x + 26 * Math.sin(y / 190 + x / 430) + 7 * Math.sin(y / 71 - x / 160),
    y + 26 * Math.sin(x / 230 - y / 370) + 6 * Math.sin(x / 83 + y / 150),
  ];
}

/** Returns a smooth, winding line along `controlPositions`. */
export function createCurve(controlPositions: Position[]): Position[] {
  const smoothLine = roundCorners(roundCorners(roundCorners(controlPositions)));
  return subdivideLine(smoothLine).map(warpPosition);
}

export interface Course {
  from: ElevatedPosition;
  via?: Position[];
  to: ElevatedPosition;
}

const GRADE_WAVELENGTH_M = 1500;
const GRADE_VARIATION = 0.3;

/** Returns the course's curve, with a grade that varies around its average. */
export function traceCourse({from, via = [], to}: Course): ElevatedPosition[] {
  const curve = createCurve([dropElevation(from), ...via, dropElevation(to)]);
  let lengthM = 0;
  const distancesM = curve.map(
    (position, index) =>
      (lengthM += measureSpanM(curve[index - 1] ?? position, position)),
  );
  const totalPhase = 2 * Math.PI * Math.ceil(lengthM / GRADE_WAVELENGTH_M);
  return curve.map(([x, y], index) => {
    const phase = (totalPhase * distancesM[index]) / lengthM;
    const fraction = (phase - GRADE_VARIATION * Math.sin(phase)) / totalPhase;
    return [x, y, from[2] + (to[2] - from[2]) * fraction];
  });
}
