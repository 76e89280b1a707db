import {contours} from 'd3-contour';
import range from 'lodash/range';
import {REGION_RADIUS_M, sampleGrid} from './grid';
import {createFractalNoise} from './noise';
import type {OsmFeature, Tags} from './osmFeature';
import type {Position} from './plane';
import {measureSettlementRadii} from './settlements';
import type {Terrain} from './terrain';

const TREE_LINE_M = 1800;
const ROCK_LINE_M = 2300;
const SNOW_LINE_M = 2750;
const SAMPLE_SPACING_M = 50;
/** Polygons are cut into blocks, because a tile parses each polygon that it touches. */
const BLOCK_SIZE_M = 4000;
/** Adjacent blocks overlap by two samples, which hides their seam. */
const BLOCK_SAMPLE_COUNT = BLOCK_SIZE_M / SAMPLE_SPACING_M + 2;
const MIN_RING_VERTEX_COUNT = 9;

/** Returns the areas where `getDepth` is positive. */
function traceAreas(
  tags: Tags,
  getDepth: (position: Position) => number,
): OsmFeature[] {
  const generator = contours().size([BLOCK_SAMPLE_COUNT, BLOCK_SAMPLE_COUNT]);
  const traceBlock = (west: number, south: number): Position[][][] => {
    const convertToBlockPosition = ([column, row]: number[]): Position => [
      west + column * SAMPLE_SPACING_M,
      south + row * SAMPLE_SPACING_M,
    ];
    const centers = range(0.5, BLOCK_SAMPLE_COUNT);
    const depths = centers.flatMap(row =>
      centers.map(column => getDepth(convertToBlockPosition([column, row]))),
    );
    return generator
      .contour(depths, 0)
      .coordinates.map(rings =>
        rings
          .filter(ring => ring.length >= MIN_RING_VERTEX_COUNT)
          .map(ring => ring.map(convertToBlockPosition)),
      );
  };
  const origins = range(-REGION_RADIUS_M, REGION_RADIUS_M, BLOCK_SIZE_M);
  return origins
    .flatMap(south => origins.flatMap(west => traceBlock(west, south)))
    .filter(rings => rings.length > 0)
    .map(rings => ({type: 'multipolygon', tags, rings}));
}

const getClearingNoise = createFractalNoise('clearings', 2300, 5);
const getEdgeNoise = createFractalNoise('edges', 1100, 4);

function getRoughElevationM(terrain: Terrain, position: Position): number {
  return (
    sampleGrid(terrain.elevationsM, position) + 260 * getEdgeNoise(position)
  );
}

/** Positive in the forest, which grows between the valley floor and the tree line. */
export function getForestDepth(terrain: Terrain, position: Position): number {
  const noise = getClearingNoise(position);
  const heightAboveFields =
    sampleGrid(terrain.elevationsM, position) / 330 - 2.5;
  const anchorDistanceTerm =
    sampleGrid(terrain.anchorDistancesM, position) / 500;
  return Math.min(
    (TREE_LINE_M - getRoughElevationM(terrain, position)) / 300,
    noise + Math.min(0.36, heightAboveFields + anchorDistanceTerm),
    measureSettlementRadii(position) - 1.4 + noise / 2,
  );
}

export function createLandcover(terrain: Terrain): OsmFeature[] {
  const traceAreasAbove = (elevationM: number, tags: Tags): OsmFeature[] =>
    traceAreas(
      tags,
      position => getRoughElevationM(terrain, position) - elevationM,
    );
  return [
    ...traceAreas({landuse: 'forest'}, position =>
      getForestDepth(terrain, position),
    ),
    ...traceAreasAbove(ROCK_LINE_M, {natural: 'bare_rock'}),
    ...traceAreasAbove(SNOW_LINE_M, {natural: 'glacier'}),
  ];
}
