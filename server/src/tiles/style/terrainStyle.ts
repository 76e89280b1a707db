import type {LandKind} from '../mapLayers';
import {
  type StyleContext,
  type StylePass,
  createFill,
  createStroke,
  scaleWidth,
} from './styleElements';

/** From bottom to top. */
const LAND_KINDS: LandKind[] = [
  'farmland',
  'urban',
  'grass',
  'rock',
  'park',
  'forest',
  'glacier',
];

export function listLandPasses({palette}: StyleContext): StylePass[] {
  const fills = LAND_KINDS.map(kind => ({
    kind,
    symbolizer: createFill(palette[kind]),
  }));
  return [
    ...fills.map((fill): StylePass => ({
      ...fill,
      layer: 'largeLand',
      minZoom: 8,
    })),
    ...fills.map((fill): StylePass => ({
      ...fill,
      layer: 'smallLand',
      minZoom: 12,
    })),
  ];
}

export function listWaterPasses({palette, zoom}: StyleContext): StylePass[] {
  const fill = createFill(palette.water);
  const streamWidth = Math.max(0.6, scaleWidth(1.3, zoom));
  return [
    {layer: 'sea', symbolizer: fill},
    {
      layer: 'streams',
      minZoom: 12,
      symbolizer: createStroke(palette.water, streamWidth),
    },
    {
      layer: 'rivers',
      minZoom: 8,
      symbolizer: createStroke(palette.water, scaleWidth(5, zoom)),
    },
    {layer: 'largeWater', symbolizer: fill},
    {layer: 'smallWater', minZoom: 12, symbolizer: fill},
  ];
}
