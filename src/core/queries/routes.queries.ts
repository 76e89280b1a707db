import type {Route, RouteSummary} from '../../domain/routes/route';
import {createLocalQuery, localApi} from './localApi';

/** `RouteController` makes all changes and invalidates these tags. */
export const routesApi = localApi
  .enhanceEndpoints({addTagTypes: ['RouteList', 'Route']})
  .injectEndpoints({
    endpoints: build => ({
      listRoutes: build.query<RouteSummary[], void>({
        queryFn: createLocalQuery((_argument, {repositories}) =>
          repositories.routes.listRoutes(),
        ),
        providesTags: ['RouteList'],
      }),
      /** The result is null if the route has been deleted. */
      getRoute: build.query<Route | null, string>({
        queryFn: createLocalQuery(async (routeId, {repositories}) => {
          const route = await repositories.routes.findRoute(routeId);
          // Immer does not traverse a frozen object, which spares it every point.
          return route ? Object.freeze(route) : null;
        }),
        providesTags: (_route, _error, id) => [{type: 'Route', id}],
        structuralSharing: false,
        keepUnusedDataFor: 0,
      }),
    }),
  });

export const {useListRoutesQuery, useGetRouteQuery} = routesApi;
