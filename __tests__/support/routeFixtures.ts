import {
  analyzeRoute,
  type RouteDraft,
} from '../../src/domain/routes/analyzeRoute';
import type {RoutePoint} from '../../src/domain/routes/routePath';
import {completeTask} from '../../src/domain/task';

// The length of a degree at the equator on the WGS84 ellipsoid.
const METERS_PER_LATITUDE_DEGREE = 110_574.3;
const METERS_PER_LONGITUDE_DEGREE = 111_319.5;

export function createPoint(eastM: number, northM: number, ele?: number) {
  return {
    lat: northM / METERS_PER_LATITUDE_DEGREE,
    lon: 10 + eastM / METERS_PER_LONGITUDE_DEGREE,
    ...(ele !== undefined && {ele}),
  };
}

export function createPoints(...offsets: [number, number, number?][]) {
  return offsets.map(offset => createPoint(...offset));
}

/** 1 km north, a right turn, and 2 km east, with 30 m of ascent. */
export const CORNER_POINTS = createPoints(
  [0, 0, 100],
  [0, 1000, 110],
  [2000, 1000, 130],
);

export function createRouteDraft(
  name = 'Corner',
  points = CORNER_POINTS,
): RouteDraft {
  return {
    ...completeTask(analyzeRoute(points)),
    name,
    source: 'gpx',
    routingProfile: 'gravel',
  };
}

export function formatPoints(
  element: string,
  points: RoutePoint[],
  content = '',
) {
  return points
    .map(({lat, lon, ele}) => {
      const elevation = ele === undefined ? '' : `<ele>${ele}</ele>`;
      return `<${element} lat="${lat}" lon="${lon}">${elevation}${content}</${element}>`;
    })
    .join('\n');
}

export function formatTrack(points = CORNER_POINTS, name = '') {
  return `<trk><name>${name}</name><trkseg>${formatPoints('trkpt', points)}</trkseg></trk>`;
}

export function formatGpx(...elements: string[]) {
  return `<?xml version="1.0"?>\n<gpx version="1.1">${elements.join('\n')}</gpx>`;
}
