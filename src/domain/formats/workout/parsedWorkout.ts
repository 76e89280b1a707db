import type {WorkoutContent} from '../../workouts/workout';

export const MAX_MESSAGE_COUNT = 500;

export interface FileMessage {
  /** From the start of the workout, in the unit of its steps: seconds or meters. NaN if unreadable. */
  offset: number;
  text: string;
}

/** What the reader of one format returns. */
export interface ParsedWorkout extends WorkoutContent {
  /** A reader stops one past `MAX_MESSAGE_COUNT`, which is enough to report the omission. */
  messages: FileMessage[];
  hasInvalidCadence?: boolean;
}
