import clamp from 'lodash/clamp';
import type {BoundingBox} from '../../../contract/geo';
import {createRuler} from '../region/geometry';
import type {ElevationGrid} from './elevationGrid';

const SHADOW_RGBA = Buffer.from([4, 10, 18, 0]);
/** Steep ground is a little darker on its lit side too, so that valley floors stand out. */
const SLOPE_WEIGHT = 0.3;
const ASPECT_WEIGHT = 0.45;
/** The shading fades out over this distance inside the region's edge. */
const FADE_DISTANCE_DEG = 0.01;

/** Returns RGBA pixels whose alpha is the shadow under a light from the northwest. */
export function shadeTerrain(
  {size, samples}: ElevationGrid,
  [gridWest, , , gridNorth]: BoundingBox,
  [west, south, east, north]: BoundingBox,
): Buffer {
  const pixels = Buffer.alloc(4 * size * size, SHADOW_RGBA);
  const spacingDeg = 1 / (size - 1);
  for (let row = 0; row < size; row++) {
    const lat = gridNorth - row * spacingDeg;
    const {kx, ky} = createRuler([gridWest, lat]);
    for (let column = 0; column < size; column++) {
      const lon = gridWest + column * spacingDeg;
      const insetDeg = Math.min(
        lon - west,
        east - lon,
        lat - south,
        north - lat,
      );
      const index = clamp(row, 1, size - 2) * size + clamp(column, 1, size - 2);
      const westwardGrade =
        (samples[index - 1] - samples[index + 1]) / (2 * spacingDeg * kx);
      const northwardGrade =
        (samples[index - size] - samples[index + size]) / (2 * spacingDeg * ky);
      const shadow =
        SLOPE_WEIGHT * Math.sqrt(westwardGrade ** 2 + northwardGrade ** 2) +
        ASPECT_WEIGHT * (westwardGrade + northwardGrade);
      pixels[4 * (row * size + column) + 3] =
        255 * clamp(shadow, 0, 1) * clamp(insetDeg / FADE_DISTANCE_DEG, 0, 1);
    }
  }
  return pixels;
}
