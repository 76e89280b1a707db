import {useMemo} from 'react';
import type {MapMarker, MapPolyline} from '../../../components/map/mapContent';
import {selectNavigation} from '../../../core/selectors/guidance';
import {slicePath} from '../../../domain/guidance/course';
import type {Route} from '../../../domain/routes/route';
import {useAppSelector} from '../../../hooks/useStore';

const ROUTE_STYLE = {color: 'primary', width: 6} as const;
const RIDDEN_STYLE = {color: 'ridden', width: 7} as const;
const WAY_BACK_STYLE = {color: 'track', width: 5} as const;
const NEARBY_LENGTH_M = 1500;
/** The nearby lines move in steps, so that they are not projected again every second. */
const NEARBY_STEP_M = 20;

interface RouteOverlays {
  polylines: MapPolyline[];
  markers: MapMarker[];
}

/** The part ahead is last, so that it also shows where a return leg runs over the ridden track. */
function createNearbyLines(route: Route, progressM: number): MapPolyline[] {
  const behind = {startM: progressM - NEARBY_LENGTH_M, endM: progressM};
  const ahead = {startM: progressM, endM: progressM + NEARBY_LENGTH_M};
  return [
    {id: 'behind', points: slicePath(route, behind), ...RIDDEN_STYLE},
    {id: 'ahead', points: slicePath(route, ahead), ...ROUTE_STYLE},
  ];
}

/** Adds the route and the way back to the lines of the ridden track, which turns gray. */
export function useRouteOverlays(trackLines: MapPolyline[]): RouteOverlays {
  const navigation = useAppSelector(selectNavigation);
  const {route, progressM = 0, wayBack, detour} = navigation ?? {};
  const steppedM = NEARBY_STEP_M * Math.round(progressM / NEARBY_STEP_M);
  const nearbyLines = useMemo(
    () => (route ? createNearbyLines(route, steppedM) : []),
    [route, steppedM],
  );
  const directPoints = useMemo(
    () => (wayBack ? [wayBack.origin, wayBack.target] : []),
    [wayBack],
  );

  if (route === undefined) {
    return {polylines: trackLines, markers: []};
  }
  const {points} = route;
  const wayBackLine = detour
    ? {id: 'detour', points: detour.course.points}
    : {id: 'direct', points: directPoints, isDashed: true};
  return {
    polylines: [
      {id: 'route', points, ...ROUTE_STYLE},
      ...trackLines.map(line => ({...line, ...RIDDEN_STYLE})),
      ...nearbyLines,
      {...wayBackLine, ...WAY_BACK_STYLE},
    ],
    markers: [{id: 'end', kind: 'end', point: points[points.length - 1]}],
  };
}
