import sumBy from 'lodash/sumBy';

/**
 * The flat distance that takes as long as 1 m of ascent. Running follows
 * Naismith's rule as restated by Scarf (2007); for cycling, the descent is included.
 */
const FLAT_METERS_PER_ASCENT_METER = {ride: 20, run: 7.92};
const DEFAULT_FLAT_SPEEDS_MS = {ride: 7, run: 2.8};

type OutdoorSport = keyof typeof DEFAULT_FLAT_SPEEDS_MS;

interface Course {
  distanceM: number;
  ascentM?: number;
}

function getFlatDistanceM(course: Course, sport: OutdoorSport): number {
  const {distanceM, ascentM = 0} = course;
  return distanceM + FLAT_METERS_PER_ASCENT_METER[sport] * ascentM;
}

/** Estimates the moving time from `activities`, or from a typical speed if there are none. */
export function estimateDurationS(
  route: Course,
  sport: OutdoorSport,
  activities: (Course & {movingS: number})[],
): number {
  const flatSpeedMs =
    activities.length === 0
      ? DEFAULT_FLAT_SPEEDS_MS[sport]
      : sumBy(activities, activity => getFlatDistanceM(activity, sport)) /
        sumBy(activities, 'movingS');
  return getFlatDistanceM(route, sport) / flatSpeedMs;
}
