import range from 'lodash/range';
import seedrandom from 'seedrandom';
import {REGION_RADIUS_M, sampleGrid} from './grid';
import {getForestDepth} from './landcover';
import {type OsmFeature, createArea, createWay} from './osmFeature';
import {
  type Position,
  dropElevation,
  interpolatePosition,
  measureSpanM,
  traceCourse,
  warpPosition,
} from './plane';
import {ROADS} from './roads';
import {createHouses} from './settlementFeatures';
import {measureSettlementRadii} from './settlements';
import type {Terrain} from './terrain';
import {LAKE_SHORE, RIVERS} from './waters';

const FIELD_WIDTH_M = 130;
const FIELD_LENGTH_M = 210;
const MAX_FIELD_ANCHOR_DISTANCE_M = 620;
const MAX_FIELD_ELEVATION_M = 1150;
const VERTICES_PER_FARM = 17;
const FARM_LANE_LENGTH_M = 110;
const MIN_WATER_DISTANCE_M = 220;

function createFields(terrain: Terrain): OsmFeature[] {
  const getRandom = seedrandom('fields');
  return range(-REGION_RADIUS_M, REGION_RADIUS_M, FIELD_WIDTH_M)
    .flatMap(x =>
      range(-REGION_RADIUS_M, REGION_RADIUS_M, FIELD_LENGTH_M).map(
        (y): Position => [x, y],
      ),
    )
    .filter(
      center =>
        sampleGrid(terrain.anchorDistancesM, center) <
          MAX_FIELD_ANCHOR_DISTANCE_M &&
        sampleGrid(terrain.elevationsM, center) < MAX_FIELD_ELEVATION_M &&
        measureSettlementRadii(center) > 1.05 &&
        getForestDepth(terrain, center) < -0.1 &&
        getRandom() < 0.7,
    )
    .map(([x, y]) => {
      const [west, east] = [x - FIELD_WIDTH_M * 0.48, x + FIELD_WIDTH_M * 0.48];
      const [south, north] = [
        y - FIELD_LENGTH_M * 0.49,
        y + FIELD_LENGTH_M * 0.49,
      ];
      const corners: Position[] = [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
      ];
      return createArea(corners.map(warpPosition), {
        landuse: getRandom() < 0.5 ? 'meadow' : 'farmland',
      });
    });
}

function createFarms(): OsmFeature[] {
  const getRandom = seedrandom('farms');
  const waterVertices = [...RIVERS, LAKE_SHORE].flatMap(traceCourse);
  const isOpenLand = (position: Position): boolean =>
    measureSettlementRadii(position) > 1.3 &&
    waterVertices.every(
      vertex => measureSpanM(vertex, position) > MIN_WATER_DISTANCE_M,
    );
  return Object.values(ROADS)
    .filter(({tags}) => ['primary', 'tertiary'].includes(tags.highway))
    .map(road => traceCourse(road).map(dropElevation))
    .flatMap(line =>
      range(VERTICES_PER_FARM, line.length - 4, VERTICES_PER_FARM).map(
        index => {
          const leftM = FARM_LANE_LENGTH_M * (getRandom() < 0.5 ? 1 : -1);
          return [
            line[index],
            interpolatePosition(line[index], line[index + 1], 0.5, leftM),
          ];
        },
      ),
    )
    .filter(([, end]) => isOpenLand(end))
    .flatMap(lane => [
      createWay(lane, {highway: 'service'}),
      ...createHouses(lane, getRandom),
    ]);
}

export function createFarmland(terrain: Terrain): OsmFeature[] {
  return [...createFields(terrain), ...createFarms()];
}
