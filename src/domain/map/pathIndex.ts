import type {GeoPoint} from '../geo/point';
import {
  getBoundsCenter,
  measurePlaneBounds,
  type PlaneBounds,
  type PlanePoint,
  projectPath,
} from '../geo/projection';

const CHUNK_SEGMENT_COUNT = 128;

/** Consecutive points and their bounding circle. It starts at the last point of the previous chunk. */
export interface PathChunk {
  points: PlanePoint[];
  center: PlanePoint;
  radius: number;
}

interface PathIndex {
  bounds: PlaneBounds;
  chunks: PathChunk[];
}

const indexCache = new WeakMap<readonly GeoPoint[], PathIndex>();

function createChunk(points: PlanePoint[]): PathChunk {
  const bounds = measurePlaneBounds(points);
  const center = getBoundsCenter(bounds);
  const radius = Math.hypot(bounds.maxX - center.x, bounds.maxY - center.y);
  return {points, center, radius};
}

function createPathIndex(points: readonly GeoPoint[]): PathIndex {
  const path = projectPath(points);
  const chunks: PathChunk[] = [];
  for (let start = 0; start < path.length - 1; start += CHUNK_SEGMENT_COUNT) {
    chunks.push(
      createChunk(path.slice(start, start + CHUNK_SEGMENT_COUNT + 1)),
    );
  }
  return {bounds: measurePlaneBounds(path), chunks};
}

/** Returns `points` projected and chunked, cached by the identity of the array. */
export function getPathIndex(points: readonly GeoPoint[]): PathIndex {
  const index = indexCache.get(points) ?? createPathIndex(points);
  indexCache.set(points, index);
  return index;
}
