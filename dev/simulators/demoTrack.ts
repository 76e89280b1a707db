import range from 'lodash/range';
import {movePoint} from '../../src/domain/geo/point';
import type {TrackPoint} from './riderSimulator';

const CENTER = {lat: 46.5, lon: 10.5};
const BASE_RADIUS_M = 1700;

/** Returns a winding loop of about 16 km with 330 m of ascent. */
export function createDemoTrack(): TrackPoint[] {
  return range(0, 360.25, 0.25).map(bearingDeg => {
    const angle = (bearingDeg * Math.PI) / 180;
    const radiusM =
      BASE_RADIUS_M -
      600 * Math.cos(2 * angle) +
      300 * Math.sin(5 * angle) +
      90 * Math.sin(17 * angle);
    const ele = 720 - 130 * Math.cos(angle) + 18 * Math.sin(6 * angle);
    return {...movePoint(CENTER, radiusM, bearingDeg), ele};
  });
}
