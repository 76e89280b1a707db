import lowerCase from 'lodash/lowerCase';
import partition from 'lodash/partition';
import {normalizeSearchText} from '../searchText';
import {
  createTimeline,
  summarizeTimeline,
  type TimelineStep,
  type WorkoutSummary,
} from './timeline';
import {
  listTargetTypes,
  type TargetType,
  type Workout,
  type WorkoutGoal,
  type WorkoutSport,
} from './workout';

/** A duration matches if it is above `min` and at most `max`. */
const LENGTH_RANGES_MIN = {
  short: {min: 0, max: 45},
  medium: {min: 45, max: 60},
  long: {min: 60, max: 90},
  extraLong: {min: 90, max: Infinity},
};

type WorkoutLength = keyof typeof LENGTH_RANGES_MIN;

export const WORKOUT_LENGTHS = Object.keys(
  LENGTH_RANGES_MIN,
) as WorkoutLength[];

/** A workout with everything that a list shows or filters by. */
export interface WorkoutEntry extends WorkoutSummary {
  workout: Workout;
  timeline: TimelineStep[];
  targets: TargetType[];
  searchTitle: string;
  searchText: string;
}

/** An absent field matches every workout. */
export interface WorkoutFilter {
  query?: string;
  sport?: WorkoutSport;
  goal?: WorkoutGoal;
  length?: WorkoutLength;
  target?: TargetType;
  workoutIds?: readonly string[];
}

/** Makes "VO₂ max 5 × 3" match a typed "vo2 5x3". */
function normalizeWorkoutText(text: string): string {
  return normalizeSearchText(text).replace(/(\d)\s*[x×*]\s*/g, '$1x');
}

/** Without separators, "sweetspot" and "400m" match too. */
function createSearchTitle(text: string): string {
  return normalizeWorkoutText(text).replace(/[\s-]/g, '');
}

export function createWorkoutEntry(
  workout: Workout,
  thresholdSpeedMs?: number,
): WorkoutEntry {
  const timeline = createTimeline(workout, thresholdSpeedMs);
  const searchTitle = createSearchTitle(
    `${workout.name}/${lowerCase(workout.goal)}/${workout.sport}`,
  );
  return {
    ...summarizeTimeline(timeline, workout.sport),
    workout,
    timeline,
    targets: listTargetTypes(workout.steps),
    searchTitle,
    searchText: `${searchTitle} ${normalizeWorkoutText(workout.description)}`,
  };
}

function hasLength({durationS}: WorkoutEntry, length: WorkoutLength): boolean {
  const {min, max} = LENGTH_RANGES_MIN[length];
  return durationS > min * 60 && durationS <= max * 60;
}

/** Returns the matches in their given order, those that match by title first. */
export function searchWorkouts(
  entries: readonly WorkoutEntry[],
  {query = '', sport, goal, length, target, workoutIds}: WorkoutFilter,
): WorkoutEntry[] {
  const terms = normalizeWorkoutText(query).split(/[\s-]+/);
  const matches = entries.filter(
    entry =>
      (!sport || entry.workout.sport === sport) &&
      (!goal || entry.workout.goal === goal) &&
      (!length || hasLength(entry, length)) &&
      (!target || entry.targets.includes(target)) &&
      (!workoutIds || workoutIds.includes(entry.workout.id)) &&
      terms.every(term => entry.searchText.includes(term)),
  );
  return partition(matches, entry =>
    terms.every(term => entry.searchTitle.includes(term)),
  ).flat();
}
