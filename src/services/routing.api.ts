import {
  GEO_PATHS,
  type PlaceSearchRequest,
  type PlaceSearchResponse,
  type RouteRequest,
  type RouteResponse,
  type TrackCuesRequest,
  type TrackCuesResponse,
} from '../../contract/geo';
import type {RoadRoute} from '../domain/routes/routePlan';
import {backendApi} from './backendApi';

/** Matching a long track takes longer than the default timeout, and nobody waits for it. */
const TRACK_CUES_TIMEOUT_MS = 60_000;

export const routingApi = backendApi.injectEndpoints({
  endpoints: build => ({
    getRoadRoute: build.query<RoadRoute, RouteRequest>({
      query: data => ({method: 'POST', url: GEO_PATHS.route, data}),
      transformResponse: (response: RouteResponse, _meta, {waypoints}) => ({
        ...response,
        waypoints,
      }),
    }),
    findDetour: build.mutation<RouteResponse, RouteRequest>({
      query: data => ({method: 'POST', url: GEO_PATHS.route, data}),
    }),
    matchTrack: build.mutation<TrackCuesResponse, TrackCuesRequest>({
      query: data => ({
        method: 'POST',
        url: GEO_PATHS.trackCues,
        data,
        timeout: TRACK_CUES_TIMEOUT_MS,
      }),
    }),
    searchPlaces: build.query<PlaceSearchResponse, PlaceSearchRequest>({
      query: params => ({url: GEO_PATHS.places, params}),
    }),
  }),
});

export const {useGetRoadRouteQuery, useSearchPlacesQuery} = routingApi;
