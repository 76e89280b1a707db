import simplify from 'simplify-js';
import type {GeoPoint} from '../geo/point';
import {getLongitudeScale, METERS_PER_DEGREE} from '../geo/projection';
import type {Task} from '../task';

/** Douglas-Peucker is quadratic at worst, so it runs on sections of this many points. */
const SECTION_SIZE = 250;

/** Returns the indexes of the points that keep the line within `toleranceM`, with both ends. */
export function* listShapeIndexes(
  points: readonly GeoPoint[],
  toleranceM: number,
): Task<number[]> {
  const indexes = [0];
  for (let start = 0; start < points.length - 1; start += SECTION_SIZE) {
    const lonScale = getLongitudeScale(points[start].lat);
    const section = points
      .slice(start, start + SECTION_SIZE + 1)
      .map(({lat, lon}, offset) => ({
        x: lon * lonScale,
        y: lat,
        index: start + offset,
      }));
    const vertices = simplify(section, toleranceM / METERS_PER_DEGREE, true);
    for (const vertex of vertices.slice(1) as typeof section) {
      indexes.push(vertex.index);
    }
    yield start / points.length;
  }
  return indexes;
}
