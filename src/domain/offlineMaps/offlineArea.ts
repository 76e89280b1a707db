import type {BoundingBox} from '../../../contract/geo';
import type {OfflineManifest} from '../../../contract/offlineMaps';
import {BYTES_PER_MB} from '../units';

/** A download leaves this much free, so that rides can still be recorded. */
const RESERVED_SPACE_BYTES = 100 * BYTES_PER_MB;

export type DownloadFailure =
  | 'connection'
  | 'server'
  | 'signedOut'
  | 'notEntitled'
  | 'outsideRegion'
  | 'tooLarge'
  | 'storage';

export interface OfflineArea {
  id: string;
  /** The area outlives its route. */
  routeId?: string;
  name: string;
  bbox: BoundingBox;
  state: 'queued' | 'downloading' | 'ready' | 'failed';
  /** Present while `state` is `failed`. */
  failure?: DownloadFailure;
  /** The size of the tiles that are stored. */
  sizeMb: number;
  estimatedSizeMb: number;
  tileCount: number;
  storedTileCount: number;
  /** Parts are stored in the manifest's order, so this is also the index of the next one. */
  storedPartCount: number;
  /** ISO 8601. Present once `state` is `ready`. */
  downloadedAt?: string;
}

export type AreaDetails = Pick<OfflineArea, 'name' | 'routeId'>;

export function createOfflineArea(
  id: string,
  details: AreaDetails,
  manifest: OfflineManifest,
): OfflineArea {
  return {
    ...details,
    id,
    bbox: manifest.bbox,
    state: 'queued',
    sizeMb: 0,
    estimatedSizeMb: manifest.estimatedSizeBytes / BYTES_PER_MB,
    tileCount: manifest.tileCount,
    storedTileCount: 0,
    storedPartCount: 0,
  };
}

/** Whether the download continues by itself once the cause is gone. */
export function isInterrupted({failure}: OfflineArea): boolean {
  return failure === 'connection' || failure === 'signedOut';
}

/** Returns how many bytes must be freed before `sizeBytes` can be stored. */
export function calculateMissingBytes(
  sizeBytes: number,
  freeSpaceBytes: number,
): number {
  return Math.max(0, sizeBytes + RESERVED_SPACE_BYTES - freeSpaceBytes);
}

/** Starts as the estimate and ends as the real size. */
export function predictSizeMb(area: OfflineArea): number {
  const missingFraction = 1 - area.storedTileCount / area.tileCount;
  return area.sizeMb + area.estimatedSizeMb * missingFraction;
}

export function getDownloadFraction(area: OfflineArea): number {
  return area.sizeMb / predictSizeMb(area);
}
