import isEqual from 'lodash/isEqual';
import type {RouteResponse, RoutingProfile} from '../../../contract/geo';
import type {GeoPoint} from '../geo/point';
import type {RoutePlan} from './route';
import type {RoutePoint} from './routePath';

/** What the builder needs to change a saved route. */
export interface EditableRoute extends RoutePlan {
  routeId: string;
  name: string;
  routingProfile: RoutingProfile;
}

/** The backend's route, with the waypoints that it was requested for. */
export interface RoadRoute extends RouteResponse {
  waypoints: GeoPoint[];
}

function findRoadLeg(
  {waypoints, waypointIndexes, points}: RoadRoute,
  from: GeoPoint,
  to: GeoPoint,
): RoutePoint[] | undefined {
  const legIndex = waypoints.findIndex(
    (waypoint, index) =>
      waypoint.lat === from.lat &&
      waypoint.lon === from.lon &&
      isEqual(waypoints[index + 1], to),
  );
  return legIndex === -1
    ? undefined
    : points.slice(
        waypointIndexes[legIndex],
        waypointIndexes[legIndex + 1] + 1,
      );
}

/** Joins consecutive waypoints by road where `roadRoute` has that leg, and by a straight line otherwise. */
export function connectWaypoints(
  waypoints: readonly GeoPoint[],
  roadRoute: RoadRoute | undefined,
): RoutePoint[] {
  const points = waypoints.slice(1).flatMap((to, index) => {
    const from = waypoints[index];
    return (roadRoute && findRoadLeg(roadRoute, from, to)) ?? [from, to];
  });
  return points.filter((point, index) => point !== points[index - 1]);
}
