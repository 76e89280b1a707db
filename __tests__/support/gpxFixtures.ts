import {movePoint} from '../../src/domain/geo/point';
import {ORIGIN} from './origin';

const START_MS = Date.parse('2026-09-10T08:00:00Z');

/** Returns a `trkpt` that lies `northM` from the origin, `t` seconds after 08:00 UTC. */
export function formatTimedPoint(t: number, northM: number, content = '') {
  const {lat, lon} = movePoint(ORIGIN, northM, 0);
  const time = new Date(START_MS + t * 1000).toISOString();
  return `<trkpt lat="${lat}" lon="${lon}"><time>${time}</time>${content}</trkpt>`;
}

/** Returns the points of `durationS` at a constant speed, one per second. */
export function formatTimedPoints({
  startT = 0,
  startM = 0,
  durationS = 60,
  speedMs = 8,
  content = '',
} = {}) {
  return Array.from({length: durationS + 1}, (_, second) =>
    formatTimedPoint(startT + second, startM + second * speedMs, content),
  ).join('');
}

export function formatActivityGpx(
  segments = [formatTimedPoints()],
  header = '',
) {
  const content = segments.map(points => `<trkseg>${points}</trkseg>`).join('');
  return `<gpx><trk>${header}${content}</trk></gpx>`;
}
