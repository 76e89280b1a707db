import type {Cue} from '../../../contract/geo';
import {OUTLINE_POINT_COUNT} from '../activity/outline';
import {downsampleEvenly} from '../downsample';
import {encodePolyline} from '../geo/polyline';
import {scaleProgress, type Task} from '../task';
import {findClimbs} from './climbs';
import {createProfile} from './elevationProfile';
import {createGeometricCues} from './geometricCues';
import {type Instruction, locateInstructions} from './locateInstructions';
import type {Route} from './route';
import {
  getPathLengthM,
  measurePath,
  type RoutePath,
  type RoutePoint,
} from './routePath';

export type RouteGeometry = RoutePath &
  Pick<Route, 'distanceM' | 'ascentM' | 'outline' | 'profile' | 'climbs'>;
export type RouteCues = Pick<Route, 'cues' | 'cueSource'>;
/** A route before it is stored. */
export type RouteDraft = Omit<Route, 'id' | 'createdAt'>;

export function* measureGeometry(points: RoutePoint[]): Task<RouteGeometry> {
  const path = yield* scaleProgress(measurePath(points), 0, 0.7);
  const profile = yield* scaleProgress(createProfile(path), 0.7, 1);
  yield 1;
  return {
    ...path,
    distanceM: getPathLengthM(path),
    ascentM: profile.at(-1)?.ascentM,
    outline: encodePolyline(downsampleEvenly(points, OUTLINE_POINT_COUNT)),
    profile,
    climbs: findClimbs(profile),
  };
}

function* createCues(
  path: RoutePath,
  instructions: readonly Instruction[],
): Task<RouteCues> {
  const arrival: Cue = {
    index: path.points.length - 1,
    turn: 'arrive',
    text: '',
  };
  const embeddedCues = yield* locateInstructions(path, instructions);
  if (embeddedCues.length > 0) {
    return {cues: [...embeddedCues, arrival], cueSource: 'file'};
  }
  const geometricCues = yield* createGeometricCues(path);
  return {cues: [...geometricCues, arrival], cueSource: 'geometry'};
}

/** Derives everything that follows from `points` without the backend. */
export function* analyzeRoute(
  points: RoutePoint[],
  instructions: readonly Instruction[] = [],
): Task<RouteGeometry & RouteCues> {
  const geometry = yield* scaleProgress(measureGeometry(points), 0, 0.4);
  const cues = yield* scaleProgress(createCues(geometry, instructions), 0.4, 1);
  return {...geometry, ...cues};
}

/** The cues of the other direction do not apply, so the result has geometric ones. */
export function* reverseRoute(route: Route, name: string): Task<RouteDraft> {
  const {source, routingProfile, plan} = route;
  return {
    ...(yield* analyzeRoute(route.points.slice().reverse())),
    name,
    source,
    routingProfile,
    plan: plan && {...plan, waypoints: plan.waypoints.slice().reverse()},
  };
}
