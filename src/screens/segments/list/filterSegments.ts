import sortBy from 'lodash/sortBy';
import {NEARBY_RADIUS_M} from '../../../../contract/segments';
import {type GeoPoint, measureDistanceM} from '../../../domain/geo/point';
import type {CachedSegment} from '../../../domain/segments/segment';

export const SEGMENT_FILTERS = ['nearby', 'starred', 'own'] as const;
export type SegmentFilter = (typeof SEGMENT_FILTERS)[number];

interface FilterOptions {
  filter: SegmentFilter;
  starredIds: readonly string[];
  position?: GeoPoint;
}

/** Returns the nearest start first, or sorts by name without a position. */
export function filterSegments(
  segments: readonly CachedSegment[],
  {filter, starredIds, position}: FilterOptions,
): CachedSegment[] {
  function measureDistanceToStartM({start}: CachedSegment): number {
    return position ? measureDistanceM(position, start) : Infinity;
  }

  function matchesFilter(segment: CachedSegment): boolean {
    switch (filter) {
      case 'nearby':
        return measureDistanceToStartM(segment) <= NEARBY_RADIUS_M;
      case 'starred':
        return starredIds.includes(segment.id);
      case 'own':
        return segment.source !== 'community';
    }
  }

  return sortBy(
    segments.filter(matchesFilter),
    measureDistanceToStartM,
    'name',
  );
}
