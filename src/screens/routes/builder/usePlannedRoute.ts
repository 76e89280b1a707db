import {useEffect, useEffectEvent, useMemo} from 'react';
import type {RoutingProfile} from '../../../../contract/geo';
import {runTask} from '../../../device/runTask';
import type {GeoPoint} from '../../../domain/geo/point';
import {
  analyzeRoute,
  measureGeometry,
  type RouteDraft,
  type RouteGeometry,
} from '../../../domain/routes/analyzeRoute';
import {connectWaypoints} from '../../../domain/routes/routePlan';
import {completeTask} from '../../../domain/task';
import {useRuntime} from '../../../hooks/useRuntime';
import {useGetRoadRouteQuery} from '../../../services/routing.api';

export interface PlannedRoute {
  geometry: RouteGeometry;
  isSnapping: boolean;
  /** Why the last request failed. New legs are then straight lines. */
  errorCode?: string;
  snapToRoads(): void;
  createDraft(name: string): Promise<RouteDraft>;
}

/** Follows roads through `waypoints`. Legs that were snapped before a failure stay snapped. */
export function usePlannedRoute(
  waypoints: GeoPoint[],
  profile: RoutingProfile,
): PlannedRoute {
  const {clock, connectivity} = useRuntime().device;
  const {
    data: lastRoadRoute,
    currentData: roadRoute,
    error,
    isFetching,
    refetch,
  } = useGetRoadRouteQuery({profile, waypoints}, {skip: waypoints.length < 2});
  const geometry = useMemo(() => {
    const points =
      roadRoute?.points ?? connectWaypoints(waypoints, lastRoadRoute);
    return completeTask(measureGeometry(points));
  }, [roadRoute, lastRoadRoute, waypoints]);

  const handleConnectivity = useEffectEvent((isOnline: boolean) => {
    if (isOnline && error) {
      refetch();
    }
  });
  useEffect(
    () => connectivity.subscribe(isOnline => handleConnectivity(isOnline)),
    [connectivity],
  );

  async function createDraft(name: string): Promise<RouteDraft> {
    const analysis = roadRoute
      ? {...geometry, cues: roadRoute.cues, cueSource: 'roads' as const}
      : await runTask(analyzeRoute(geometry.points), clock);
    return {
      ...analysis,
      name,
      source: 'built',
      routingProfile: profile,
      plan: {waypoints, isSnapped: roadRoute !== undefined},
    };
  }

  return {
    geometry,
    isSnapping: isFetching,
    errorCode: error && !isFetching ? (error.code ?? 'unreachable') : undefined,
    snapToRoads: refetch,
    createDraft,
  };
}
