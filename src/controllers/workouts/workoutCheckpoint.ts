import type {WorkoutUpdate} from '../../domain/workouts/advanceWorkout';
import type {
  ActiveWorkout,
  WorkoutProgress,
  WorkoutSession,
} from '../../domain/workouts/progress';
import {
  createWorkoutResult,
  type StepResult,
  type WorkoutResult,
} from '../../domain/workouts/result';
import type {Progress} from '../../storage/recordingRepository';
import type {RecordingController} from '../recording/recordingController';

/** Separate keys, so that only the constant-size `workoutProgress` is written every second. */
interface StoredState {
  workoutSession?: WorkoutSession;
  workoutProgress?: WorkoutProgress;
  workoutStepResults?: StepResult[];
  earlierWorkoutResults?: WorkoutResult[];
}

/** The workout state of one recording. Each change is stored with the current sample. */
export class WorkoutCheckpoint {
  private state: StoredState = {};

  constructor(private readonly recorder: RecordingController) {}

  get workout(): ActiveWorkout | undefined {
    const {workoutSession: session, workoutProgress: progress} = this.state;
    return session && progress && {session, progress};
  }

  restoreState(progress: Progress): void {
    this.state = {...progress};
  }

  /** Keeps the result of the workout that it replaces. */
  replaceWorkout({session, progress}: ActiveWorkout): void {
    this.saveState({
      earlierWorkoutResults: this.listResults(),
      workoutSession: session,
      workoutProgress: progress,
      workoutStepResults: [],
    });
  }

  applyUpdate({workout, results}: WorkoutUpdate): void {
    this.saveState({workoutProgress: workout.progress});
    if (results.length > 0) {
      const {workoutStepResults = []} = this.state;
      this.saveState({workoutStepResults: [...workoutStepResults, ...results]});
    }
  }

  /** Returns one result per workout in which at least a second was recorded. */
  listResults(): WorkoutResult[] {
    const {workoutStepResults = [], earlierWorkoutResults = []} = this.state;
    const result =
      this.workout && createWorkoutResult(this.workout, workoutStepResults);
    return result && result.steps.length > 0
      ? [...earlierWorkoutResults, result]
      : earlierWorkoutResults;
  }

  private saveState(changes: StoredState): void {
    Object.assign(this.state, changes);
    for (const [key, value] of Object.entries(changes)) {
      this.recorder.saveProgress(key, value);
    }
  }
}
