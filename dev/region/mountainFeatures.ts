import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import seedrandom from 'seedrandom';
import {BranchTree} from './branchTree';
import {CELL_COUNT, getCellCenter, listNeighbors} from './grid';
import {createFractalNoise} from './noise';
import {type OsmFeature, createNode, createWay} from './osmFeature';
import {
  type Course,
  type Position,
  dropElevation,
  measureSpanM,
  traceCourse,
} from './plane';
import {ROADS} from './roads';
import {measureSettlementRadii} from './settlements';
import type {Terrain} from './terrain';
import {LAKE_SHORE, RIVERS} from './waters';

const STREAM_COUNT = 480;
const TRAIL_CANDIDATE_COUNT = 3400;
const MIN_ANCHOR_DISTANCE_M = 500;
/** Above the lake and the valley floor. */
const MIN_ELEVATION_M = 860;
const MIN_TRAILHEAD_SPACING_M = 500;
const TRAIL_GRADE = 0.22;
const MIN_PEAK_SPACING_M = 3500;
const PEAK_NAMES = [
  'Piz Corvo',
  'Piz Alvra',
  'Sarnhorn',
  'Piz Müraun',
  'Monte Sorella',
  'Arvenstock',
  'Piz Runa',
  'Cima Pradél',
  'Brunnspitz',
  'Piz Castüra',
  'Monte Falco',
  'Piz Lavina',
];

function listVertices(courses: Course[]): Position[] {
  return courses.flatMap(traceCourse).map(dropElevation);
}

function sampleMountainCells(
  terrain: Terrain,
  seed: string,
  count: number,
): number[] {
  const getRandom = seedrandom(seed);
  return range(count)
    .map(() => Math.floor(getRandom() * CELL_COUNT))
    .filter(
      cell =>
        terrain.anchorDistancesM[cell] > MIN_ANCHOR_DISTANCE_M &&
        terrain.elevationsM[cell] > MIN_ELEVATION_M &&
        listNeighbors(cell).length > 0,
    );
}

/** Returns a cost factor per cell that makes paths meander and avoid settlements. */
function createRoughness(): Float32Array {
  const getNoise = createFractalNoise('roughness', 900, 2);
  return Float32Array.from(range(CELL_COUNT).map(getCellCenter), position =>
    measureSettlementRadii(position) < 1.2 ? Infinity : 9 ** getNoise(position),
  );
}

function createStreams(
  terrain: Terrain,
  roughness: Float32Array,
): OsmFeature[] {
  const {elevationsM} = terrain;
  const tree = new BranchTree(
    listVertices([...RIVERS, LAKE_SHORE]),
    (fromCell, toCell, lengthM) => {
      const isUpstream = elevationsM[toCell] > elevationsM[fromCell];
      return lengthM * roughness[toCell] * (isUpstream ? 1 : 20);
    },
  );
  return tree
    .traceBranches(sampleMountainCells(terrain, 'springs', STREAM_COUNT))
    .map(line => createWay(line, {waterway: 'stream'}));
}

/** A trail joins two roads: it runs through adjacent cells whose paths lead to different trailheads. */
function createTrails(terrain: Terrain, roughness: Float32Array): OsmFeature[] {
  const {elevationsM} = terrain;
  const trailheads = listVertices(Object.values(ROADS)).filter(
    position => measureSettlementRadii(position) > 1.3,
  );
  const tree = new BranchTree(trailheads, (fromCell, toCell, lengthM) => {
    const grade = (elevationsM[toCell] - elevationsM[fromCell]) / lengthM;
    return lengthM * roughness[toCell] * (1 + (grade / TRAIL_GRADE) ** 2);
  });
  const findTrailhead = (cell: number): Position =>
    getCellCenter(tree.tracePath(cell).reverse()[0]);
  const links = sampleMountainCells(terrain, 'trails', TRAIL_CANDIDATE_COUNT)
    .map(cell => [cell, cell + 1])
    .filter(
      ([west, east]) =>
        measureSpanM(findTrailhead(west), findTrailhead(east)) >
        MIN_TRAILHEAD_SPACING_M,
    );
  return [
    ...tree.traceBranches(links.flat()),
    ...links.map(link => tree.createLine(link)),
  ].map(line =>
    createWay(line, {highway: 'path', surface: 'ground', bicycle: 'no'}),
  );
}

function createPeaks({elevationsM}: Terrain): OsmFeature[] {
  const summitCells = range(CELL_COUNT).filter(cell => {
    const neighbors = listNeighbors(cell);
    return (
      neighbors.length > 0 &&
      neighbors.every(neighbor => elevationsM[neighbor] < elevationsM[cell])
    );
  });
  const peaks: Position[] = [];
  for (const cell of sortBy(summitCells, summit => -elevationsM[summit])) {
    const position = getCellCenter(cell);
    if (
      peaks.every(peak => measureSpanM(peak, position) > MIN_PEAK_SPACING_M)
    ) {
      peaks.push(position);
    }
  }
  return peaks
    .slice(0, PEAK_NAMES.length)
    .map((position, index) =>
      createNode(position, {natural: 'peak', name: PEAK_NAMES[index]}),
    );
}

export function createMountainFeatures(terrain: Terrain): OsmFeature[] {
  const roughness = createRoughness();
  return [
    ...createStreams(terrain, roughness),
    ...createTrails(terrain, roughness),
    ...createPeaks(terrain),
  ];
}
