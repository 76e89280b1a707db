import type {RouteRequest, RoutingProfile} from '../../../contract/geo';
import {selectIsOnline} from '../../core/slices/deviceStatus.slice';
import {selectRoutingConsent} from '../../core/slices/routes.slice';
import {
  advanceGuidance,
  type Announcement,
} from '../../domain/guidance/advanceGuidance';
import {
  indexCourse,
  type IndexedCourse,
} from '../../domain/guidance/courseIndex';
import {INITIAL_GUIDANCE} from '../../domain/guidance/guidance';
import type {GuidanceFix} from '../../domain/guidance/guidanceFix';
import type {Detour} from '../../domain/guidance/navigation';
import type {WayBack} from '../../domain/guidance/wayBack';
import {measurePath} from '../../domain/routes/routePath';
import {completeTask} from '../../domain/task';
import {i18n} from '../../i18n/i18n';
import {routingApi} from '../../services/routing.api';
import type {ControllerContext} from '../controllerContext';

const MIN_REQUEST_INTERVAL_S = 15;
/** The interval doubles up to this, so that a rider who left on purpose is rarely sent back. */
const MAX_REQUEST_INTERVAL_S = 240;
const MAX_DETOUR_DISTANCE_M = 50_000;

/** Finds and follows the way back by road, for one departure from the route. */
export class DetourPlanner {
  private course?: IndexedCourse;
  private guidance = INITIAL_GUIDANCE;
  private nextRequestT = 0;
  private requestIntervalS = MIN_REQUEST_INTERVAL_S;

  constructor(
    private readonly context: ControllerContext,
    private readonly profile: RoutingProfile,
  ) {}

  getDetour(): Detour | undefined {
    const {status, progressM} = this.guidance;
    return (
      this.course && {
        course: this.course,
        progressM: status === 'onRoute' ? progressM : undefined,
      }
    );
  }

  /** Returns the turn of the detour that is due to be spoken. */
  followDetour(fix: GuidanceFix): Announcement | undefined {
    if (this.course === undefined) {
      return undefined;
    }
    const {guidance, announcement} = advanceGuidance(
      this.guidance,
      this.course,
      fix,
    );
    this.guidance = guidance;
    if (guidance.status === 'offRoute' || guidance.status === 'arrived') {
      this.course = undefined;
    }
    return announcement;
  }

  /** With the user's consent, requests a detour unless the rider is following one. */
  planDetour(
    wayBack: WayBack,
    headingDeg: number | undefined,
    t: number,
  ): void {
    const {device, store} = this.context;
    const isDue =
      this.guidance.status !== 'onRoute' &&
      t >= this.nextRequestT &&
      wayBack.distanceM <= MAX_DETOUR_DISTANCE_M &&
      selectIsOnline(store.getState()) &&
      selectRoutingConsent(store.getState()) === 'granted';
    if (!isDue) {
      return;
    }
    this.nextRequestT = t + this.requestIntervalS;
    this.requestIntervalS = Math.min(
      2 * this.requestIntervalS,
      MAX_REQUEST_INTERVAL_S,
    );
    const waypoints = [wayBack.origin, wayBack.detourTarget];
    this.requestDetour({profile: this.profile, waypoints, headingDeg}).catch(
      error => device.logger.logError('Planning a detour failed', error),
    );
  }

  /** Without a response, the straight line remains the way back. */
  private async requestDetour(request: RouteRequest): Promise<void> {
    const {data} = await this.context.store.dispatch(
      routingApi.endpoints.findDetour.initiate(request, {track: false}),
    );
    if (data === undefined || data.points.length < 2) {
      return;
    }
    const text = i18n.t('guidance:banner.joinRoute');
    const cues = data.cues.map(cue =>
      cue.turn === 'arrive' ? {...cue, text} : cue,
    );
    const path = completeTask(measurePath(data.points));
    // Immer does not traverse a frozen object, which spares it every point.
    this.course = Object.freeze(indexCourse({...path, cues}));
    this.guidance = INITIAL_GUIDANCE;
  }
}
