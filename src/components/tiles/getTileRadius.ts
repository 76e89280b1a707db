import type {Size} from '../../domain/geo/projection';
import {RADII} from '../../theme/sizes';

/** The full radius would cut into the label of a low tile. */
export function getTileRadius({height}: Size): number {
  return Math.min(RADII.tile, height / 4.5);
}
