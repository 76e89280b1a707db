import type {RoutingProfile} from '../../../contract/geo';
import type {Position} from '../region/geometry';
import type {Actor, Leg} from './valhalla';

const NO_MATCH_PATTERN =
  /No suitable edges|No path could be found|failed to find path|Exceeded breakage distance|Insufficient shape/i;

/** In meters. With Valhalla's defaults, GPS noise moves the match onto parallel paths. */
const TRACE_OPTIONS = {gps_accuracy: 15, sigma_z: 12};

/** The track decides where the route goes, whatever the map permits. */
const COSTING_OPTIONS = {
  ignore_access: true,
  ignore_oneways: true,
  ignore_restrictions: true,
  bicycle_type: 'mountain',
  max_hiking_difficulty: 6,
};

/** Returns one leg for each part of `line` that follows known ways. */
export async function traceLegs(
  actor: Actor,
  profile: RoutingProfile,
  line: Position[],
): Promise<Leg[]> {
  const costing = profile === 'foot' ? 'pedestrian' : 'bicycle';
  try {
    const directions = await actor.traceRoute({
      shape: line.map(([lon, lat]) => ({lat, lon})),
      shape_match: 'map_snap',
      trace_options: TRACE_OPTIONS,
      directions_type: 'maneuvers',
      costing,
      costing_options: {[costing]: COSTING_OPTIONS},
    });
    return [directions, ...(directions.alternates ?? [])].flatMap(
      ({trip}) => trip.legs,
    );
  } catch (error) {
    if (NO_MATCH_PATTERN.test((error as Error).message)) {
      return [];
    }
    throw error;
  }
}
