import type {ZoneKind} from '../domain/zones';
import {i18n} from './i18n';

export function getZoneName(kind: ZoneKind, zoneIndex: number): string {
  return i18n.t(`zoneNames.${kind}`, {returnObjects: true})[zoneIndex];
}

/** Returns "140–189", or "378+" for the last zone. */
export function formatZoneRange(
  lowerBounds: readonly number[],
  zoneIndex: number,
): string {
  const nextBound = lowerBounds.at(zoneIndex + 1);
  return nextBound === undefined
    ? `${lowerBounds[zoneIndex]}+`
    : `${lowerBounds[zoneIndex]}–${nextBound - 1}`;
}
