import type {Bike} from '../bike';
import type {Athlete} from '../profile';
import type {Sport} from '../sport';

export const MAX_ACTIVITY_NAME_LENGTH = 100;
export const MAX_ACTIVITY_NOTES_LENGTH = 2000;

/** One second of an activity. A missing reading is absent, never 0. */
export interface Sample {
  /** Whole seconds since the start, including pauses. */
  t: number;
  /** Cumulative distance. */
  distanceM: number;
  lat?: number;
  lon?: number;
  /** Unfiltered altitude above sea level in meters. */
  ele?: number;
  /** The vertical accuracy that the receiver reported for `ele`. */
  eleAccuracyM?: number;
  speedMs?: number;
  hr?: number;
  powerW?: number;
  estPowerW?: number;
  /** Revolutions per minute on a bike; steps per minute on a run. */
  cadence?: number;
  /** The number of cars behind. */
  radarCars?: number;
  /** The cars that passed since the previous sample. Absent without a radar. */
  passedCarCount?: number;
}

/** No sample has `startT < t <= endT`. */
export interface Pause {
  startT: number;
  endT: number;
  trigger: 'auto' | 'manual';
}

/** The results of an activity, a lap or a split. */
export interface Summary {
  movingS: number;
  distanceM: number;
  calories: number;
  ascentM?: number;
  descentM?: number;
  minEleM?: number;
  maxEleM?: number;
  avgSpeedMs?: number;
  maxSpeedMs?: number;
  avgHr?: number;
  maxHr?: number;
  avgCadence?: number;
  maxCadence?: number;
  avgPowerW?: number;
  maxPowerW?: number;
  weightedPowerW?: number;
  /** The moving time with measured power. */
  powerS?: number;
  avgEstPowerW?: number;
}

export type LapTrigger = 'manual' | 'distance' | 'workoutStep' | 'finish';

export interface Lap extends Summary {
  startT: number;
  endT: number;
  trigger: LapTrigger;
}

/** What is known about an activity when it starts. */
export interface ActivityHeader {
  id: string;
  sport: Sport;
  /** ISO 8601 in UTC. */
  startedAt: string;
  utcOffsetMin: number;
  athlete: Athlete;
  bikeId?: string;
}

/** The fields that the user edits. */
export interface ActivityDetails {
  name: string;
  notes: string;
  bikeId?: string;
}

/** A saved activity. Its samples, laps and pauses are loaded separately. */
export interface Activity extends ActivityHeader, ActivityDetails, Summary {
  /** YYYY-MM-DD at the start, in the time zone where it was recorded. */
  localDate: string;
  elapsedS: number;
  hasEstPower: boolean;
  /** The ids of the fitness services that have received it. */
  sharedTo: string[];
  /** The bike, position and surface of an estimate that was added after the ride. */
  estimateSetup?: Bike;
  /** An encoded polyline of the simplified track; empty without positions. */
  outline: string;
}
