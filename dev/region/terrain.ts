import {
  COARSE_GRID_SIZE,
  encodeHgt,
} from '../../server/src/regionImport/elevationGrid';
import {CELL_COUNT, getCellCenter, sampleGrid} from './grid';
import {createFractalNoise} from './noise';
import {
  REGION_CENTER,
  type Position,
  convertToPosition,
  traceCourse,
} from './plane';
import {ROADS} from './roads';
import {measureSettlementRadii} from './settlements';
import {LAKE_SHORE, RIVERS} from './waters';

const MAX_RELIEF_M = 1900;
const RELIEF_DISTANCE_M = 2200;
const VALLEY_FLOOR_RADIUS_M = 150;
const VERTICES_PER_ANCHOR = 7;

/** One value per grid cell. */
export interface Terrain {
  elevationsM: Float32Array;
  /** From the nearest main road, river or shore. */
  anchorDistancesM: Float32Array;
}

/** Weights the anchors (x, y and elevation in sequence) by inverse distance. */
function interpolateAnchors(
  anchors: Float64Array,
  [x, y]: Position,
): {elevationM: number; distanceM: number} {
  let weightSum = 0;
  let elevationSum = 0;
  let minSquaredDistance = Infinity;
  for (let index = 0; index < anchors.length; index += 3) {
    const deltaX = anchors[index] - x;
    const deltaY = anchors[index + 1] - y;
    const squaredDistance = deltaX * deltaX + deltaY * deltaY + 1;
    const weight = 1 / (squaredDistance * squaredDistance);
    weightSum += weight;
    elevationSum += weight * anchors[index + 2];
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
    }
  }
  return {
    elevationM: elevationSum / weightSum,
    distanceM: Math.sqrt(minSquaredDistance),
  };
}

/** Raises mountains between the roads and rivers, which keep their own elevations. */
export function createTerrain(): Terrain {
  const anchors = Float64Array.from(
    [...Object.values(ROADS), ...RIVERS, LAKE_SHORE]
      .flatMap(traceCourse)
      .filter((_, index) => index % VERTICES_PER_ANCHOR === 0)
      .flat(),
  );
  const getRidgeNoise = createFractalNoise('ridges', 5200, 4);
  const elevationsM = new Float32Array(CELL_COUNT);
  const anchorDistancesM = new Float32Array(CELL_COUNT);
  for (let cell = 0; cell < CELL_COUNT; cell++) {
    const position = getCellCenter(cell);
    const {elevationM, distanceM} = interpolateAnchors(anchors, position);
    const ruralFraction = Math.min(
      1,
      (measureSettlementRadii(position) / 2) ** 2,
    );
    const slopeLengthM =
      ruralFraction * Math.max(0, distanceM - VALLEY_FLOOR_RADIUS_M);
    const rise = 1 - Math.exp(-((slopeLengthM / RELIEF_DISTANCE_M) ** 1.4));
    const ridge = 1 - 0.5 * Math.abs(getRidgeNoise(position));
    elevationsM[cell] = elevationM + MAX_RELIEF_M * rise * ridge;
    anchorDistancesM[cell] = distanceM;
  }
  return {elevationsM, anchorDistancesM};
}

/** Returns the SRTM file of the square degree around the region. */
export function createElevationFile(terrain: Terrain): {
  fileName: string;
  content: Buffer;
} {
  const [south, west] = [REGION_CENTER.lat, REGION_CENTER.lon].map(Math.floor);
  const size = COARSE_GRID_SIZE;
  const samples = new Int16Array(size ** 2).map((_, index) => {
    const position = convertToPosition({
      lat: south + 1 - Math.floor(index / size) / (size - 1),
      lon: west + (index % size) / (size - 1),
    });
    return Math.round(sampleGrid(terrain.elevationsM, position));
  });
  return {
    fileName: `N${south}E0${west}.hgt`,
    content: encodeHgt({size, samples}),
  };
}
