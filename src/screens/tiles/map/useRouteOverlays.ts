import {useMemo} from 'react';
import type {MapMarker, MapPolyline} from '../../../components/map/mapContent';
import {selectNavigation} from '../../../core/selectors/guidance';
import {slicePath} from '../../../domain/guidance/course';
import {useAppSelector} from '../../../hooks/useStore';

const ROUTE_STYLE = {color: 'primary', width: 7} as const;
const WAY_BACK_STYLE = {color: 'track', width: 5} as const;
/** This much of the route is drawn over the ridden track, which covers it on a return leg. */
const UPCOMING_LENGTH_M = 1500;
const UPCOMING_STEP_M = 20;

interface RouteOverlays {
  polylines: MapPolyline[];
  markers: MapMarker[];
}

/** Adds the route and the way back to the lines of the ridden track, which turns gray. */
export function useRouteOverlays(trackLines: MapPolyline[]): RouteOverlays {
  const navigation = useAppSelector(selectNavigation);
  const {route, progressM = 0, wayBack, detour} = navigation ?? {};
  const startM = UPCOMING_STEP_M * Math.floor(progressM / UPCOMING_STEP_M);
  const upcomingPoints = useMemo(
    () =>
      route ? slicePath(route, {startM, endM: startM + UPCOMING_LENGTH_M}) : [],
    [route, startM],
  );
  const directPoints = useMemo(
    () => (wayBack ? [wayBack.origin, wayBack.target] : []),
    [wayBack],
  );

  if (route === undefined) {
    return {polylines: trackLines, markers: []};
  }
  const {points} = route;
  return {
    polylines: [
      {id: 'route', points, ...ROUTE_STYLE},
      ...trackLines.map((line): MapPolyline => ({...line, color: 'ridden'})),
      {id: 'upcoming', points: upcomingPoints, ...ROUTE_STYLE},
      detour
        ? {id: 'detour', points: detour.course.points, ...WAY_BACK_STYLE}
        : {
            id: 'direct',
            points: directPoints,
            isDashed: true,
            ...WAY_BACK_STYLE,
          },
    ],
    markers: [{id: 'end', kind: 'end', point: points[points.length - 1]}],
  };
}
