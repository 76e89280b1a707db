import type {RoutingProfile} from '../../../contract/geo';
import {
  advanceByDistance,
  advanceGuidance,
  type Announcement,
} from '../../domain/guidance/advanceGuidance';
import {
  indexCourse,
  type IndexedCourse,
} from '../../domain/guidance/courseIndex';
import {type Guidance, needsWayBack} from '../../domain/guidance/guidance';
import type {GuidanceFix} from '../../domain/guidance/guidanceFix';
import type {Navigation} from '../../domain/guidance/navigation';
import {findWayBack, type WayBack} from '../../domain/guidance/wayBack';
import type {Route} from '../../domain/routes/route';
import type {Sport} from '../../domain/sport';
import type {ControllerContext} from '../controllerContext';
import {DetourPlanner} from './detourPlanner';

function getDetourProfile(route: Route, sport: Sport): RoutingProfile {
  if (sport === 'run') {
    return 'foot';
  }
  return route.routingProfile === 'foot' ? 'gravel' : route.routingProfile;
}

/** Follows one route, and the way back to it. */
export class GuidanceSession {
  private course: IndexedCourse;
  private wayBack?: WayBack;
  private detourPlanner?: DetourPlanner;

  constructor(
    private readonly context: ControllerContext,
    private route: Route,
    public guidance: Guidance,
  ) {
    this.course = indexCourse(route);
  }

  getNavigation(): Navigation {
    return {
      route: this.route,
      status: this.guidance.status,
      progressM: this.guidance.progressM,
      wayBack: this.wayBack,
      detour: this.detourPlanner?.getDetour(),
    };
  }

  /** For another name or other cues. The points of a route never change. */
  updateRoute(route: Route): void {
    this.route = route;
    this.course = {...this.course, cues: route.cues};
  }

  addDistance(distanceM: number): void {
    this.guidance = advanceByDistance(this.guidance, this.course, distanceM);
  }

  /** Returns the turn that is due to be spoken. */
  addFix(fix: GuidanceFix, sport: Sport): Announcement | undefined {
    const {context, course, route} = this;
    const {guidance, announcement} = advanceGuidance(
      this.guidance,
      course,
      fix,
    );
    this.guidance = guidance;
    if (!needsWayBack(guidance.status)) {
      this.wayBack = undefined;
      this.detourPlanner = undefined;
      return announcement;
    }
    this.wayBack = findWayBack(guidance, course, fix.position);
    this.detourPlanner ??= new DetourPlanner(
      context,
      getDetourProfile(route, sport),
    );
    const detourAnnouncement = this.detourPlanner.followDetour(fix);
    this.detourPlanner.planDetour(this.wayBack, guidance.headingDeg, fix.t);
    return detourAnnouncement;
  }
}
