import type {LayerName, RoadKind} from '../mapLayers';
import {
  type StyleContext,
  type StylePass,
  createFill,
  createStroke,
  scaleWidth,
} from './styleElements';

interface RoadClass {
  layer: LayerName;
  kind: RoadKind;
  minZoom: number;
  /** At zoom 15. */
  width: number;
  color: 'street' | 'road' | 'primary' | 'motorway';
}

/** From bottom to top. */
const ROAD_CLASSES: RoadClass[] = [
  {layer: 'streets', kind: 'service', minZoom: 15, width: 1.8, color: 'street'},
  {layer: 'streets', kind: 'street', minZoom: 12, width: 3.4, color: 'street'},
  {
    layer: 'mainRoads',
    kind: 'secondary',
    minZoom: 9,
    width: 5.4,
    color: 'road',
  },
  {
    layer: 'mainRoads',
    kind: 'primary',
    minZoom: 7,
    width: 6.6,
    color: 'primary',
  },
  {
    layer: 'mainRoads',
    kind: 'motorway',
    minZoom: 6,
    width: 7.4,
    color: 'motorway',
  },
];
const CASING_WIDTH = 1.2;

function listPathPasses({palette, zoom}: StyleContext): StylePass[] {
  const width = Math.max(0.6, scaleWidth(0.9, Math.min(zoom, 16)));
  return [
    {
      layer: 'paths',
      kind: 'path',
      minZoom: 12,
      symbolizer: createStroke(palette.path, width, [3 * width, 2 * width]),
    },
    {
      layer: 'paths',
      kind: 'track',
      minZoom: 12,
      symbolizer: createStroke(palette.track, 1.4 * width, [
        6 * width,
        2 * width,
      ]),
    },
    {
      layer: 'railways',
      minZoom: 10,
      symbolizer: createStroke(palette.railway, 1.2 * width),
    },
    {
      layer: 'railways',
      minZoom: 14,
      symbolizer: createStroke(palette.railway, 4 * width, [width, 9 * width]),
    },
  ];
}

export function listRoadPasses(context: StyleContext): StylePass[] {
  const {palette, zoom} = context;
  const createPass = (
    road: RoadClass,
    color: string,
    extraWidth = 0,
  ): StylePass => ({
    layer: road.layer,
    kind: road.kind,
    minZoom: road.minZoom,
    symbolizer: createStroke(color, scaleWidth(road.width, zoom) + extraWidth),
  });
  const cyclewayWidth = Math.max(0.8, scaleWidth(1.6, zoom));
  return [
    {layer: 'buildings', minZoom: 15, symbolizer: createFill(palette.building)},
    ...listPathPasses(context),
    ...ROAD_CLASSES.map(road =>
      createPass(
        road,
        road.layer === 'streets' ? palette.streetCasing : palette.roadCasing,
        CASING_WIDTH,
      ),
    ),
    ...ROAD_CLASSES.map(road => createPass(road, palette[road.color])),
    {
      layer: 'paths',
      kind: 'cycleway',
      minZoom: 12,
      symbolizer: createStroke(palette.cycleway, cyclewayWidth),
    },
  ];
}
