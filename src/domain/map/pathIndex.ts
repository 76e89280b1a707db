import type {GeoPoint} from '../geo/point';
import {
  getBoundsCenter,
  measurePlaneBounds,
  type PlaneBounds,
  type PlanePoint,
  projectBounds,
  projectPath,
} from '../geo/projection';

const CHUNK_SEGMENT_COUNT = 128;

/** Consecutive points and their bounding circle. It starts at the last point of the previous chunk. */
export interface PathChunk {
  points: GeoPoint[];
  center: PlanePoint;
  radius: number;
}

interface PathIndex {
  bounds: PlaneBounds;
  chunks: PathChunk[];
}

const indexCache = new WeakMap<readonly GeoPoint[], PathIndex>();

function measureChunkBounds(points: GeoPoint[]): PlaneBounds {
  const bounds = projectBounds(points);
  const crossesAntimeridian = bounds.maxX - bounds.minX > 0.5;
  return crossesAntimeridian ? measurePlaneBounds(projectPath(points)) : bounds;
}

function createPathIndex(path: readonly GeoPoint[]): PathIndex {
  const chunks: PathChunk[] = [];
  const corners = projectPath(path.slice(0, 1));
  for (let start = 0; start < path.length - 1; start += CHUNK_SEGMENT_COUNT) {
    const points = path.slice(start, start + CHUNK_SEGMENT_COUNT + 1);
    const bounds = measureChunkBounds(points);
    const center = getBoundsCenter(bounds);
    const radius = Math.hypot(bounds.maxX - center.x, bounds.maxY - center.y);
    chunks.push({points, center, radius});
    // Past the antimeridian, x continues beyond 0 or 1.
    const offsetX = Math.round(corners[corners.length - 1].x - center.x);
    corners.push(
      {x: bounds.minX + offsetX, y: bounds.minY},
      {x: bounds.maxX + offsetX, y: bounds.maxY},
    );
  }
  return {bounds: measurePlaneBounds(corners), chunks};
}

/** Returns `points` in chunks, cached by the identity of the array. */
export function getPathIndex(points: readonly GeoPoint[]): PathIndex {
  const index = indexCache.get(points) ?? createPathIndex(points);
  indexCache.set(points, index);
  return index;
}
