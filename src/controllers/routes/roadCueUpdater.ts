import {observeStore} from '../../core/observeStore';
import {selectIsOnline} from '../../core/slices/deviceStatus.slice';
import {selectRoutingConsent} from '../../core/slices/routes.slice';
import {runTask} from '../../device/runTask';
import type {RouteCues} from '../../domain/routes/analyzeRoute';
import {createMatchingTrack, mergeRoadCues} from '../../domain/routes/roadCues';
import type {Route} from '../../domain/routes/route';
import {BackendError} from '../../services/backendError';
import {routingApi} from '../../services/routing.api';
import type {ControllerContext} from '../controllerContext';
import {OperationQueue} from '../operationQueue';
import {RetryTimer} from '../retryTimer';
import type {RouteController} from './routeController';

const BACKOFF = {initialDelayMs: 60_000, maxDelayMs: 30 * 60_000};

/** With the user's consent, replaces geometric cues with the backend's once it is reachable. */
export class RoadCueUpdater {
  private readonly queue = new OperationQueue();
  private readonly retryTimer: RetryTimer;

  constructor(
    private readonly context: ControllerContext,
    private readonly routes: RouteController,
  ) {
    this.retryTimer = new RetryTimer(
      context.device,
      () => this.enqueueUpdate(),
      BACKOFF,
    );
  }

  startUpdating(): void {
    const {store} = this.context;
    observeStore(store, selectRoutingConsent, () => this.enqueueUpdate());
    observeStore(store, selectIsOnline, isOnline => {
      if (isOnline) {
        this.enqueueUpdate();
      }
    });
    this.routes.subscribe(() => this.enqueueUpdate());
    this.enqueueUpdate();
  }

  private hasConsent(): boolean {
    return selectRoutingConsent(this.context.store.getState()) === 'granted';
  }

  /** Updates run one at a time, so that no track is sent twice. */
  private enqueueUpdate(): void {
    if (this.hasConsent()) {
      this.queue
        .enqueueOperation(() => this.updateRoutes())
        .catch(error =>
          this.context.device.logger.logError('Updating cues failed', error),
        );
    }
  }

  private async updateRoutes(): Promise<void> {
    const repository = this.context.repositories.routes;
    let needsRetry = false;
    for (const routeId of await repository.listRouteIdsAwaitingCues()) {
      const route = await repository.findRoute(routeId);
      const cues = route && (await this.requestCues(route));
      if (cues) {
        await this.routes.replaceCues(routeId, cues);
      } else {
        needsRetry = true;
      }
    }
    if (needsRetry) {
      this.retryTimer.scheduleRetry();
    } else {
      this.retryTimer.resetBackoff();
    }
  }

  /** Absent if a later request can succeed. */
  private async requestCues(route: Route): Promise<RouteCues | undefined> {
    const {device, store} = this.context;
    const track = await runTask(createMatchingTrack(route), device.clock);
    if (!this.hasConsent()) {
      return undefined;
    }
    const {data, error} = await store.dispatch(
      routingApi.endpoints.matchTrack.initiate(
        {profile: route.routingProfile, polyline: track.polyline},
        {track: false},
      ),
    );
    if (error instanceof BackendError && !error.isTransient) {
      return {cues: route.cues, cueSource: 'unmatched'};
    }
    return data && mergeRoadCues(route, track, data);
  }
}
