import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import type {Sport} from '../sport';

/** The limit applies after repeat groups are expanded. */
export const MAX_STEP_COUNT = 500;
export const MAX_WORKOUT_NAME_LENGTH = 80;
export const MAX_WORKOUT_DESCRIPTION_LENGTH = 2000;
export const STEP_DURATION_RANGE_S = {min: 1, max: 12 * 3600};
export const STEP_DISTANCE_RANGE_M = {min: 10, max: 300_000};

export const WORKOUT_SPORTS = ['ride', 'run'] as const;

export const WORKOUT_GOALS = {
  ride: [
    'recovery',
    'endurance',
    'tempo',
    'sweetSpot',
    'threshold',
    'overUnders',
    'vo2Max',
    'anaerobic',
    'sprints',
    'pyramids',
    'ftpTest',
  ],
  run: ['easy', 'long', 'progression', 'tempo', 'track', 'fartlek', 'hills'],
} as const;

export const STEP_ROLES = ['warmup', 'work', 'rest', 'cooldown'] as const;
export const STEP_MODES = ['steady', 'rampUp', 'rampDown', 'free'] as const;

/** A ride workout applies outdoors and indoors. */
export type WorkoutSport = (typeof WORKOUT_SPORTS)[number];
export type WorkoutGoal = (typeof WORKOUT_GOALS)[WorkoutSport][number];
export type StepRole = (typeof STEP_ROLES)[number];
export type StepMode = (typeof STEP_MODES)[number];
export type TargetType = 'power' | 'hr' | 'pace';

export const TARGET_TYPES: Record<WorkoutSport, TargetType[]> = {
  ride: ['power', 'hr'],
  run: ['pace', 'hr'],
};

export const TARGET_RANGES_PCT = {
  power: {min: 0, max: 1000},
  hr: {min: 30, max: 100},
  pace: {min: 30, max: 200},
};

export interface Effort {
  target: TargetType;
  /** Percent of FTP, maximum heart rate or threshold speed. At most `high`. */
  low: number;
  high: number;
  /** A `free` step is self-paced: its range serves only the graph and the load. */
  mode: StepMode;
}

/** Crank revolutions or steps per minute. */
export interface CadenceRange {
  low: number;
  high: number;
}

export interface StepMessage {
  text: string;
  /** The part of the step that is done when it appears, so that it survives an edit of the length. */
  startFraction: number;
  /** The only repetition of the step in which it appears. It starts at 1. */
  repetitionNumber: number;
}

/** A step with neither `durS` nor `distM` ends with the lap button. */
export interface Step extends Effort {
  role: StepRole;
  durS?: number;
  distM?: number;
  cadence?: CadenceRange;
  /** In order of appearance. */
  messages?: StepMessage[];
}

export interface RepeatGroup {
  repeat: number;
  steps: Step[];
}

export type WorkoutItem = Step | RepeatGroup;

export interface WorkoutContent {
  name: string;
  description: string;
  sport: WorkoutSport;
  steps: WorkoutItem[];
}

export interface Workout extends WorkoutContent {
  id: string;
  builtIn: boolean;
  goal?: WorkoutGoal;
  /** Marks an FTP test: FTP is this fraction of the average power of the free steps. */
  ftpFactor?: number;
}

export function isRepeatGroup(item: WorkoutItem): item is RepeatGroup {
  return 'repeat' in item;
}

export function isOpenStep({durS, distM}: Step): boolean {
  return durS === undefined && distM === undefined;
}

export function countSteps(items: readonly WorkoutItem[]): number {
  return sumBy(items, item =>
    isRepeatGroup(item) ? item.repeat * item.steps.length : 1,
  );
}

export function listTargetTypes(items: readonly WorkoutItem[]): TargetType[] {
  const steps = items.flatMap(item =>
    isRepeatGroup(item) ? item.steps : item,
  );
  return uniq(steps.map(step => step.target));
}

export function getWorkoutSport(sport: Sport): WorkoutSport {
  return sport === 'run' ? 'run' : 'ride';
}
