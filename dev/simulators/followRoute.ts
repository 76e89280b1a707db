import type {Runtime} from '../../src/controllers/createRuntime';
import {setSelectedRoute} from '../../src/core/slices/routes.slice';
import type {RouteDraft} from '../../src/domain/routes/analyzeRoute';

/** Stores and selects a route. Resolves once the open recording has loaded it. */
export async function followRoute(
  {repositories, routes, store}: Runtime,
  draft: RouteDraft,
): Promise<void> {
  const routeId = await routes.addRoute(draft);
  store.dispatch(setSelectedRoute(routeId));
  // Queries complete in order, so this one ends after the one that the selection started.
  await repositories.routes.findRoute(routeId);
}
