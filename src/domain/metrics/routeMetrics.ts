import type {Navigation} from '../guidance/navigation';
import {hasProfile, measureAscentM} from '../guidance/routeTerrain';
import {estimateDurationS} from '../routes/estimateDuration';
import type {Metric, MetricDefinition} from './metric';
import type {MetricContext} from './metricContext';

/** Until the activity is this long, times are estimated from a typical speed. */
const MIN_PACE_DISTANCE_M = 500;

export interface RouteMetricDefinition extends Omit<
  MetricDefinition,
  'getValue'
> {
  getValue(navigation: Navigation, context: MetricContext): number | undefined;
}

/** What the route being followed provides to tiles. */
export interface RouteSource {
  hasProfile: boolean;
}

/** True also for a metric that needs no route. */
export function hasRouteSource(
  {family, graphic}: Metric,
  route: RouteSource | undefined,
): boolean {
  if (family === 'climb') {
    return route?.hasProfile === true;
  }
  return family !== 'navigation' || graphic === 'map' || route !== undefined;
}

/** Estimates the moving time to `endM` from the pace so far and the ascent on the way. */
export function estimateTimeToS(
  {route, progressM}: Navigation,
  {activity: {sport}, recording}: MetricContext,
  endM: number,
): number {
  const measureRouteAscentM = (fromM: number, toM: number): number =>
    hasProfile(route) ? measureAscentM({route, progressM: fromM}, toM) : 0;
  const {distanceM, movingS, ascentM} = recording.activityStatistics;
  const completed = {
    distanceM,
    movingS,
    ascentM:
      sport === 'indoorRide' ? measureRouteAscentM(0, progressM) : ascentM,
  };
  return estimateDurationS(
    {
      distanceM: endM - progressM,
      ascentM: measureRouteAscentM(progressM, endM),
    },
    sport === 'run' ? 'run' : 'ride',
    distanceM < MIN_PACE_DISTANCE_M ? [] : [completed],
  );
}
