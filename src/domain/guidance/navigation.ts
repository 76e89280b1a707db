import type {Route} from '../routes/route';
import {type Course, findNextCue, type UpcomingCue} from './course';
import type {GuidanceStatus} from './guidance';
import type {WayBack} from './wayBack';

export interface RoutePosition {
  route: Route;
  progressM: number;
}

/** The way back by road. */
export interface Detour {
  course: Course;
  /** Absent while the rider is not following it. */
  progressM?: number;
}

/** What the banner, the map and the tiles show of the route being followed. */
export interface Navigation extends RoutePosition {
  status: GuidanceStatus;
  /** Present while the rider is away from the route and has a fix. */
  wayBack?: WayBack;
  detour?: Detour;
}

/** Returns the next cue of the detour or the route, whichever the rider is following. */
export function findActiveCue({
  route,
  progressM,
  status,
  detour,
}: Navigation): UpcomingCue | undefined {
  if (detour?.progressM !== undefined) {
    return findNextCue(detour.course, detour.progressM);
  }
  return status === 'onRoute' ? findNextCue(route, progressM) : undefined;
}

export function getRemainingM({route, progressM}: RoutePosition): number {
  return Math.max(0, route.distanceM - progressM);
}
