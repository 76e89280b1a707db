import clamp from 'lodash/clamp';
import round from 'lodash/round';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import {interpolateValue} from '../interpolateValue';
import type {Climb} from '../routes/climbs';
import {interpolateElevationM} from '../routes/elevationProfile';
import type {Route} from '../routes/route';
import type {Navigation, RoutePosition} from './navigation';

const GRADE_BASELINE_M = 60;

// The functions that measure need a route with a profile.

export function hasProfile({profile}: Route): boolean {
  return profile.length > 1;
}

/** The points of a profile are evenly spaced. */
function interpolateAscentM({profile}: Route, progressM: number): number {
  const lastIndex = profile.length - 1;
  const offset = clamp(progressM / profile[1].distanceM, 0, lastIndex);
  const index = Math.min(Math.floor(offset), lastIndex - 1);
  return interpolateValue(
    profile[index].ascentM,
    profile[index + 1].ascentM,
    offset - index,
  );
}

/** Returns the sum of the rises from the rider to `endM`. */
export function measureAscentM(
  {route, progressM}: RoutePosition,
  endM: number,
): number {
  return interpolateAscentM(route, endM) - interpolateAscentM(route, progressM);
}

/** Returns the elevation at `endM` relative to the rider's. */
export function measureRiseM(
  {route: {profile}, progressM}: RoutePosition,
  endM: number,
): number {
  return (
    interpolateElevationM(profile, endM) -
    interpolateElevationM(profile, progressM)
  );
}

/** Returns the average grade from the rider to `endM` or the finish. Absent at the finish. */
export function measureAvgGradePct(
  position: RoutePosition,
  endM: number,
): number | undefined {
  const runM = Math.min(endM, position.route.distanceM) - position.progressM;
  return runM > 0 ? (100 * measureRiseM(position, endM)) / runM : undefined;
}

export function measureRouteGradePct({
  route,
  progressM,
}: RoutePosition): number | undefined {
  return measureAvgGradePct(
    {route, progressM: Math.max(0, progressM - GRADE_BASELINE_M / 2)},
    progressM + GRADE_BASELINE_M / 2,
  );
}

/** Indoors, the road is flat after the finish and on a route without a profile. */
export function getSimulatedGradePct(navigation: Navigation): number {
  return navigation.status === 'onRoute' && hasProfile(navigation.route)
    ? round(measureRouteGradePct(navigation) ?? 0, 1)
    : 0;
}

/** It is also the index of the climb that the rider is on or reaches next. */
export function countCompletedClimbs({
  route,
  progressM,
}: RoutePosition): number {
  return sortedLastIndexBy<Pick<Climb, 'endM'>>(
    route.climbs,
    {endM: progressM},
    'endM',
  );
}

/** Returns the climb that the rider is on, or that starts within `leadM`. */
export function findCurrentClimb(
  position: RoutePosition,
  leadM = 0,
): Climb | undefined {
  const climb = position.route.climbs.at(countCompletedClimbs(position));
  return climb && climb.startM <= position.progressM + leadM
    ? climb
    : undefined;
}

/** Returns the first climb that the rider has not started. */
export function findNextClimb(position: RoutePosition): Climb | undefined {
  const startedCount =
    countCompletedClimbs(position) + (findCurrentClimb(position) ? 1 : 0);
  return position.route.climbs.at(startedCount);
}
