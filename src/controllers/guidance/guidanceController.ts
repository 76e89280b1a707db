import {observeStore} from '../../core/observeStore';
import {
  selectIsRouteMode,
  selectRouteIdForSport,
} from '../../core/selectors/guidance';
import {setRouteFailure, setRouteMode} from '../../core/slices/guidance.slice';
import {
  clearSelectedRoute,
  selectSelectedRouteId,
} from '../../core/slices/routes.slice';
import {Emitter} from '../../device/emitter';
import type {Announcement} from '../../domain/guidance/advanceGuidance';
import {
  type Guidance,
  type GuidanceStatus,
  INITIAL_GUIDANCE,
} from '../../domain/guidance/guidance';
import {getGuidanceFix} from '../../domain/guidance/guidanceFix';
import type {Navigation} from '../../domain/guidance/navigation';
import type {Route} from '../../domain/routes/route';
import {isOutdoorSport} from '../../domain/sport';
import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';
import type {RecorderEvent, RecorderState} from '../recording/recorderEvent';
import type {RouteController} from '../routes/routeController';
import {GuidanceSession} from './guidanceSession';

const PROGRESS_KEY = 'guidance';

interface GuidanceCheckpoint {
  routeId: string;
  guidance: Guidance;
}

export interface GuidanceEvent {
  navigation: Navigation;
  previousStatus: GuidanceStatus;
  announcement?: Announcement;
}

/** Follows the selected route during a recording, also in the background and in pauses. */
export class GuidanceController {
  /** Emits on each step along the route. */
  readonly events = new Emitter<GuidanceEvent>();
  /** Emits when a route stops being followed. */
  readonly stops = new Emitter<void>();
  /** The route that is being loaded or followed. */
  private routeId?: string;
  private session?: GuidanceSession;
  private checkpoint?: GuidanceCheckpoint;

  constructor(
    private readonly context: ControllerContext,
    private readonly controllers: BaseControllers,
    routes: RouteController,
  ) {
    controllers.recorder.subscribe((event, state) =>
      this.handleRecorderEvent(event, state),
    );
    controllers.snapshots.addSource(() => ({
      navigation: this.getNavigation(),
    }));
    observeStore(context.store, selectSelectedRouteId, () => this.syncRoute());
    observeStore(context.store, selectIsRouteMode, () => this.syncRoute());
    routes.subscribe(routeId => {
      if (routeId === this.routeId) {
        this.reloadRoute();
      }
    });
  }

  /** Absent while no route is followed. */
  getNavigation(): Navigation | undefined {
    return this.session?.getNavigation();
  }

  reloadRoute(): void {
    this.context.store.dispatch(setRouteFailure(false));
    if (this.routeId !== undefined) {
      this.loadRoute(this.routeId);
    }
  }

  private handleRecorderEvent(
    event: RecorderEvent,
    {activity: {sport}, recording}: RecorderState,
  ): void {
    if (event.type === 'opened') {
      this.checkpoint = event.progress[PROGRESS_KEY] as
        GuidanceCheckpoint | undefined;
      this.syncRoute();
    } else if (event.type === 'closed') {
      this.closeActivity(event.outcome === 'saved');
    } else if (event.type === 'sampleAdded' && !isOutdoorSport(sport)) {
      this.advanceSession(session => {
        session.addDistance(event.interval.distanceM);
        return undefined;
      });
    } else if (event.type === 'updated' && recording.status !== 'finished') {
      const fix = getGuidanceFix(recording);
      if (fix && fix.t !== this.session?.guidance.lastFixT) {
        this.advanceSession(session => session.addFix(fix, sport));
      }
    }
  }

  /** A completed route is deselected, so that the next activity is not sent to its start. */
  private closeActivity(isSaved: boolean): void {
    const {store} = this.context;
    if (isSaved && this.session?.guidance.status === 'arrived') {
      store.dispatch(clearSelectedRoute());
    }
    store.dispatch(setRouteMode(false));
    this.syncRoute();
  }

  private getRequestedRouteId(): string | undefined {
    const state = this.context.store.getState();
    const sport = this.controllers.recorder.getState()?.activity.sport;
    return sport && selectRouteIdForSport(state, sport);
  }

  private syncRoute(): void {
    const routeId = this.getRequestedRouteId();
    if (routeId === this.routeId) {
      return;
    }
    this.routeId = routeId;
    if (this.session) {
      this.session = undefined;
      this.saveCheckpoint(undefined);
      this.stops.emit();
      this.controllers.snapshots.publishSnapshot();
    }
    this.reloadRoute();
  }

  private async loadRoute(routeId: string): Promise<void> {
    const {device, repositories, store} = this.context;
    try {
      const route = await repositories.routes.findRoute(routeId);
      if (route && routeId === this.routeId) {
        // Immer does not traverse a frozen object, which spares it every point.
        this.applyRoute(Object.freeze(route));
      }
    } catch (error) {
      device.logger.logError(`Loading route ${routeId} failed`, error);
      if (routeId === this.routeId && this.session === undefined) {
        store.dispatch(setRouteFailure(true));
      }
    }
  }

  private applyRoute(route: Route): void {
    const {checkpoint, context} = this;
    if (this.session) {
      this.session.updateRoute(route);
    } else {
      const guidance =
        checkpoint?.routeId === route.id
          ? checkpoint.guidance
          : INITIAL_GUIDANCE;
      this.session = new GuidanceSession(context, route, guidance);
    }
    this.controllers.snapshots.publishSnapshot();
  }

  private advanceSession(
    applyStep: (session: GuidanceSession) => Announcement | undefined,
  ): void {
    const {session} = this;
    if (session === undefined) {
      return;
    }
    const previousStatus = session.guidance.status;
    const announcement = applyStep(session);
    const navigation = session.getNavigation();
    this.saveCheckpoint({
      routeId: navigation.route.id,
      guidance: session.guidance,
    });
    this.events.emit({navigation, previousStatus, announcement});
  }

  private saveCheckpoint(checkpoint: GuidanceCheckpoint | undefined): void {
    this.checkpoint = checkpoint;
    this.controllers.recorder.saveProgress(PROGRESS_KEY, checkpoint ?? null);
  }
}
