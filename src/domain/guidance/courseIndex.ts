import Flatbush from 'flatbush';
import clamp from 'lodash/clamp';
import sortedIndex from 'lodash/sortedIndex';
import {convertToDegrees, wrapAngleDeg} from '../geo/angle';
import {type GeoPoint, measureDistanceM} from '../geo/point';
import {projectOntoSegment} from '../geo/projectOntoSegment';
import {
  type PlanePoint,
  projectBounds,
  projectDistance,
  projectPoint,
} from '../geo/projection';
import type {RoutePath} from '../routes/routePath';
import type {Course, ProgressRange} from './course';

const SEGMENTS_PER_SECTION = 32;
/** The nearest bounding box does not always hold the nearest segment. */
const NEAREST_SECTION_COUNT = 6;
/** Covers the difference between the projection's sphere and the ellipsoid. */
const SEARCH_RADIUS_FACTOR = 1.02;
const ORIGIN = {x: 0, y: 0};

export interface IndexedCourse extends Course {
  /** The Web Mercator bounds of each run of `SEGMENTS_PER_SECTION` segments. */
  sections: Flatbush;
}

/** The point of one segment that is nearest to a position. */
export interface Projection {
  progressM: number;
  /** From the position. */
  offsetM: number;
  /** The direction of the segment, from -180 to 180. */
  bearingDeg: number;
}

function addSection(sections: Flatbush, points: GeoPoint[]): void {
  const {minX, minY, maxX, maxY} = projectBounds(points);
  sections.add(minX, minY, maxX, maxY);
}

export function indexCourse({points, distancesM, cues}: Course): IndexedCourse {
  const segmentCount = points.length - 1;
  const sections = new Flatbush(Math.ceil(segmentCount / SEGMENTS_PER_SECTION));
  for (let start = 0; start < segmentCount; start += SEGMENTS_PER_SECTION) {
    addSection(sections, points.slice(start, start + SEGMENTS_PER_SECTION + 1));
  }
  sections.finish();
  return {points, distancesM, cues, sections};
}

function findSectionIndex({distancesM}: RoutePath, progressM: number): number {
  const endIndex = clamp(
    sortedIndex(distancesM, progressM),
    1,
    distancesM.length - 1,
  );
  return Math.floor((endIndex - 1) / SEGMENTS_PER_SECTION);
}

/** Works in a plane of meters east (x) and north (y) of the position. */
function projectOntoSection(
  {points, distancesM}: RoutePath,
  sectionIndex: number,
  {lat, lon}: GeoPoint,
): Projection[] {
  const xScale = measureDistanceM({lat, lon: 0}, {lat, lon: 1});
  const yScale = measureDistanceM({lat: lat - 0.5, lon}, {lat: lat + 0.5, lon});
  const convertToPlane = (point: GeoPoint): PlanePoint => ({
    x: wrapAngleDeg(point.lon - lon) * xScale,
    y: (point.lat - lat) * yScale,
  });
  const first = sectionIndex * SEGMENTS_PER_SECTION;
  const last = Math.min(first + SEGMENTS_PER_SECTION, points.length - 1);
  const projections: Projection[] = [];
  for (let index = first; index < last; index++) {
    const lengthM = distancesM[index + 1] - distancesM[index];
    if (lengthM > 0) {
      const from = convertToPlane(points[index]);
      const to = convertToPlane(points[index + 1]);
      const {fraction, distance} = projectOntoSegment(ORIGIN, from, to);
      projections.push({
        progressM: distancesM[index] + clamp(fraction, 0, 1) * lengthM,
        offsetM: distance,
        bearingDeg: convertToDegrees(Math.atan2(to.x - from.x, to.y - from.y)),
      });
    }
  }
  return projections;
}

/** Returns a projection for each segment within `radiusM` of `position`. */
export function listProjectionsWithin(
  course: IndexedCourse,
  position: GeoPoint,
  radiusM: number,
): Projection[] {
  const {x, y} = projectPoint(position);
  const radius = projectDistance(SEARCH_RADIUS_FACTOR * radiusM, position.lat);
  return course.sections
    .search(x - radius, y - radius, x + radius, y + radius)
    .flatMap(sectionIndex => projectOntoSection(course, sectionIndex, position))
    .filter(({offsetM}) => offsetM <= radiusM);
}

export function filterByProgress(
  projections: Projection[],
  {startM, endM}: ProgressRange,
): Projection[] {
  return projections.filter(
    ({progressM}) => progressM >= startM && progressM <= endM,
  );
}

/** Returns projections onto the part of `range` that is nearest to `position`, at any distance. */
export function listNearestProjections(
  course: IndexedCourse,
  position: GeoPoint,
  range: ProgressRange,
): Projection[] {
  const {x, y} = projectPoint(position);
  const first = findSectionIndex(course, range.startM);
  const last = findSectionIndex(course, range.endM);
  // A search for more sections than the range has would visit the whole index.
  const count = Math.min(NEAREST_SECTION_COUNT, last - first + 1);
  const projections = course.sections
    .neighbors(x, y, count, Infinity, index => index >= first && index <= last)
    .flatMap(sectionIndex =>
      projectOntoSection(course, sectionIndex, position),
    );
  return filterByProgress(projections, range);
}
