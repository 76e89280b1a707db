// Tracks along the demo region's roads. This module also runs in the browser.
import type {GeoPoint} from '../../src/domain/geo/point';
import {type ElevatedPosition, convertToGeoPoint, traceCourse} from './plane';
import {ROADS, type Road} from './roads';

export interface DemoTrack {
  name: string;
  points: (GeoPoint & {ele: number})[];
}

/** Follows `roads` from the start of the first one, each in the direction that continues the track. */
function joinRoads(name: string, roads: Road[]): DemoTrack {
  let junction = roads[0].from;
  const positions: ElevatedPosition[] = [];
  for (const road of roads) {
    const isForward = road.from === junction;
    const line = isForward ? traceCourse(road) : traceCourse(road).reverse();
    positions.push(...line.slice(positions.length === 0 ? 0 : 1));
    junction = isForward ? road.to : road.from;
  }
  const points = positions.map(position => ({
    ...convertToGeoPoint(position),
    ele: position[2],
  }));
  return {name, points};
}

const PASS_CLIMB_ROADS = [
  ROADS.marketStreet,
  ROADS.roundaboutApproach,
  ROADS.roundaboutSouth,
  ROADS.roundaboutNortheast,
  ROADS.passApproach,
  ROADS.lowerHairpins,
  ROADS.upperHairpins,
];

/** From the town up 11 hairpins to the pass: 12.7 km with 730 m of ascent. */
export function createPassClimb(): DemoTrack {
  return joinRoads('Corvo Pass', PASS_CLIMB_ROADS);
}

/** Over the pass and back to the town through two valleys: 36 km. */
export function createPassLoop(): DemoTrack {
  return joinRoads('Corvo Pass and Castüra', [
    ...PASS_CLIMB_ROADS,
    ROADS.passDescent,
    ROADS.lowerMuraun,
    ROADS.casturaStreet,
    ROADS.upperValley,
    ROADS.riversideEast,
    ROADS.riversideTown,
    ROADS.bridgeStreet,
  ]);
}

/** Around the lake from the town: 17 km with 200 m of ascent. */
export function createLakeLoop(): DemoTrack {
  return joinRoads('Lake Miral loop', [
    ROADS.lidoRoad,
    ROADS.northShoreEast,
    ROADS.miralStreet,
    ROADS.northShoreWest,
    ROADS.southShoreWest,
    ROADS.sorellaStreet,
    ROADS.belvedereClimb,
    ROADS.belvedereDescent,
    ROADS.bridge,
    ROADS.bridgeStreet,
  ]);
}

/** Through the town and back along the river: a flat 4.5 km. */
export function createTownRun(): DemoTrack {
  return joinRoads('Sarnau riverside', [
    ROADS.marketStreet,
    ROADS.millLane,
    ROADS.riversideTown,
    ROADS.bridgeStreet,
  ]);
}
