import compact from 'lodash/compact';
import once from 'lodash/once';
import zip from 'lodash/zip';
import {ANAEROBIC_RIDES} from './families/anaerobicRides';
import {EASY_RUNS} from './families/easyRuns';
import {ENDURANCE_RIDES} from './families/enduranceRides';
import {FARTLEK_RUNS} from './families/fartlekRuns';
import {FTP_TESTS} from './families/ftpTests';
import {HILL_RUNS} from './families/hillRuns';
import {LONG_RUNS} from './families/longRuns';
import {OVER_UNDER_RIDES} from './families/overUnderRides';
import {PROGRESSION_RUNS} from './families/progressionRuns';
import {PYRAMID_RIDES} from './families/pyramidRides';
import {RECOVERY_RIDES} from './families/recoveryRides';
import {SPRINT_RIDES} from './families/sprintRides';
import {SWEET_SPOT_RIDES} from './families/sweetSpotRides';
import {TEMPO_RIDES} from './families/tempoRides';
import {TEMPO_RUNS} from './families/tempoRuns';
import {THRESHOLD_RIDES} from './families/thresholdRides';
import {TRACK_RUNS} from './families/trackRuns';
import {VO2_MAX_RIDES} from './families/vo2MaxRides';
import {buildFamily} from './series/series';
import type {Workout} from './workout';

const FAMILIES = [
  THRESHOLD_RIDES,
  VO2_MAX_RIDES,
  SWEET_SPOT_RIDES,
  ENDURANCE_RIDES,
  TEMPO_RIDES,
  OVER_UNDER_RIDES,
  ANAEROBIC_RIDES,
  SPRINT_RIDES,
  PYRAMID_RIDES,
  RECOVERY_RIDES,
  FTP_TESTS,
  TRACK_RUNS,
  TEMPO_RUNS,
  EASY_RUNS,
  LONG_RUNS,
  PROGRESSION_RUNS,
  FARTLEK_RUNS,
  HILL_RUNS,
];

/** Builds the library on the first call. Families alternate, so that the top of the list shows each. */
export const listBuiltInWorkouts = once((): readonly Workout[] =>
  compact(zip(...FAMILIES.map(buildFamily)).flat()),
);

const getWorkoutsById = once(
  () => new Map(listBuiltInWorkouts().map(workout => [workout.id, workout])),
);

export function findBuiltInWorkout(workoutId: string): Workout | undefined {
  return getWorkoutsById().get(workoutId);
}
