import {type Position, interpolatePosition, measureSpanM} from './plane';
import {ROADS, type Road} from './roads';

export const BLOCK_LENGTH_M = 105;

/** A settlement lies along one road, with streets on both sides. */
export interface Settlement {
  name: string;
  place: 'town' | 'village';
  road: Road;
  /** The number of blocks to the left of the road, at its widest. */
  leftBlockCount: number;
  rightBlockCount: number;
}

function defineVillage(name: string, road: Road): Settlement {
  return {name, place: 'village', road, leftBlockCount: 2, rightBlockCount: 2};
}

export const SETTLEMENTS: Settlement[] = [
  {
    name: 'Sarnau',
    place: 'town',
    road: ROADS.marketStreet,
    leftBlockCount: 6,
    rightBlockCount: 3,
  },
  defineVillage('Miral', ROADS.miralStreet),
  defineVillage('Sorella', ROADS.sorellaStreet),
  defineVillage('Brunn', ROADS.brunnStreet),
  defineVillage('Castüra', ROADS.casturaStreet),
  defineVillage('Müraun', ROADS.muraunStreet),
  defineVillage('Pradél', ROADS.pradelStreet),
  defineVillage('Arven', ROADS.arvenStreet),
];

const CIRCLES = SETTLEMENTS.map(({road}) => ({
  center: interpolatePosition(road.from, road.to, 0.5),
  radiusM: measureSpanM(road.from, road.to) / 2,
}));

/** Returns the distance from the nearest settlement's center, in multiples of its radius. */
export function measureSettlementRadii([x, y]: Position): number {
  let minSquaredRadii = Infinity;
  for (const {center, radiusM} of CIRCLES) {
    const squaredDistance = (x - center[0]) ** 2 + (y - center[1]) ** 2;
    minSquaredRadii = Math.min(minSquaredRadii, squaredDistance / radiusM ** 2);
  }
  return Math.sqrt(minSquaredRadii);
}
