import type {Segment} from '../../../contract/segments';
import type {PrivacyZone} from '../privacyZones';
import {entersPrivacyZone} from './cutSegment';

/** Returns the account's own public segments that enter one of `zones`. */
export function listExposedSegments(
  segments: readonly Segment[],
  zones: readonly PrivacyZone[],
): Segment[] {
  if (zones.length === 0) {
    return [];
  }
  return segments.filter(
    segment =>
      segment.source === 'own' &&
      segment.visibility === 'public' &&
      entersPrivacyZone(segment, zones),
  );
}
