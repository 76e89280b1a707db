import {v4 as createUuid} from 'uuid';
import {routesApi} from '../../core/queries/routes.queries';
import {
  clearSelectedRoute,
  selectSelectedRouteId,
  setSelectedRoute,
} from '../../core/slices/routes.slice';
import {Emitter, type Listener, type Unsubscribe} from '../../device/emitter';
import type {TaskOptions} from '../../device/runTask';
import type {RouteCues, RouteDraft} from '../../domain/routes/analyzeRoute';
import type {ControllerContext} from '../controllerContext';

/** Makes every change to the stored routes, and keeps queries and the selection consistent. */
export class RouteController {
  private readonly changes = new Emitter<string>();

  constructor(private readonly context: ControllerContext) {}

  /** The listener receives the id of a route that was added, renamed, deleted or given other cues. */
  subscribe(listener: Listener<string>): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  /** Resolves to the id of the new route. */
  async addRoute(draft: RouteDraft, options?: TaskOptions): Promise<string> {
    const {device, repositories} = this.context;
    const route = {
      ...draft,
      id: createUuid(),
      createdAt: new Date(device.clock.getTimeMs()).toISOString(),
    };
    await repositories.routes.insertRoute(route, device.clock, options);
    this.publishChange(route.id);
    return route.id;
  }

  /** Resolves to the id of the replacement, which takes over the selection. */
  async replaceRoute(routeId: string, draft: RouteDraft): Promise<string> {
    const replacementId = await this.addRoute(draft);
    if (this.isSelected(routeId)) {
      this.context.store.dispatch(setSelectedRoute(replacementId));
    }
    await this.deleteRoute(routeId);
    return replacementId;
  }

  async renameRoute(routeId: string, name: string): Promise<void> {
    await this.context.repositories.routes.renameRoute(routeId, name);
    this.publishChange(routeId);
  }

  async replaceCues(routeId: string, cues: RouteCues): Promise<void> {
    await this.context.repositories.routes.replaceCues(routeId, cues);
    this.publishChange(routeId);
  }

  async deleteRoute(routeId: string): Promise<void> {
    await this.context.repositories.routes.deleteRoute(routeId);
    if (this.isSelected(routeId)) {
      this.context.store.dispatch(clearSelectedRoute());
    }
    this.publishChange(routeId);
  }

  private isSelected(routeId: string): boolean {
    return selectSelectedRouteId(this.context.store.getState()) === routeId;
  }

  private publishChange(id: string): void {
    this.context.store.dispatch(
      routesApi.util.invalidateTags(['RouteList', {type: 'Route', id}]),
    );
    this.changes.emit(id);
  }
}
