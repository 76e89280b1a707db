import {JUNCTIONS} from '../../../dev/region/junctions';
import {
  convertToGeoPoint,
  traceCourse,
  warpPosition,
} from '../../../dev/region/plane';
import type {Road} from '../../../dev/region/roads';

export const PARIS = {lat: 48.857, lon: 2.352};

export function getJunction(name: keyof typeof JUNCTIONS) {
  return convertToGeoPoint(warpPosition(JUNCTIONS[name]));
}

export function listRoadPoints(road: Road) {
  return traceCourse(road).map(convertToGeoPoint);
}
