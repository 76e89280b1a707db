import type {Cue, RoutingProfile} from '../../../contract/geo';
import type {GeoPoint} from '../geo/point';
import type {Climb} from './climbs';
import type {RouteProfilePoint} from './elevationProfile';
import type {RoutePath} from './routePath';

export const MAX_ROUTE_NAME_LENGTH = 100;

/**
 * `file`: embedded in the GPX file. `roads`: from the backend. `geometry`: from
 * the bends of the line, until the backend replaces them. `unmatched`: from the
 * bends, because the line follows no road that the backend knows.
 */
type CueSource = 'file' | 'roads' | 'geometry' | 'unmatched';

/** What a list shows. */
export interface RouteSummary {
  /** The points of an id never change: editing or reversing creates another route. */
  id: string;
  name: string;
  source: 'gpx' | 'built' | 'activity';
  createdAt: string;
  distanceM: number;
  /** Absent if the points have no elevation. */
  ascentM?: number;
  /** The encoded line that thumbnails draw. */
  outline: string;
}

/** The taps that a built route came from. */
export interface RoutePlan {
  waypoints: GeoPoint[];
  /** False if any two waypoints are joined by a straight line instead of roads. */
  isSnapped: boolean;
}

export interface Route extends RouteSummary, RoutePath {
  routingProfile: RoutingProfile;
  plan?: RoutePlan;
  /** Ordered by `index`; the last is `arrive`. `text` can be empty: use `formatCue`. */
  cues: Cue[];
  cueSource: CueSource;
  /** Empty if the points have no elevation. */
  profile: RouteProfilePoint[];
  climbs: Climb[];
}

export function countTurns(cues: readonly Cue[]): number {
  return cues.filter(({turn}) => turn !== 'arrive').length;
}
