import clamp from 'lodash/clamp';
import {workoutsApi} from '../../core/queries/workouts.queries';
import {selectStartableSelection} from '../../core/selectors/workouts';
import {selectProfile} from '../../core/slices/profile.slice';
import {
  clearWorkoutSelection,
  setWorkoutSelection,
} from '../../core/slices/training.slice';
import {Emitter} from '../../device/emitter';
import type {ActivityHeader} from '../../domain/activity/activity';
import {
  advanceWorkout,
  endWorkout,
  rewindStep,
  skipStep,
  type WorkoutUpdate,
} from '../../domain/workouts/advanceWorkout';
import {
  type ActiveWorkout,
  createActiveWorkout,
  getCurrentStep,
  INTENSITY_RANGE_PCT,
  updateProgress,
  type WorkoutProgress,
  type WorkoutSelection,
} from '../../domain/workouts/progress';
import {getWorkoutSport, isOpenStep} from '../../domain/workouts/workout';
import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';
import type {RecorderEvent, RecorderState} from '../recording/recorderEvent';
import {WorkoutCheckpoint} from './workoutCheckpoint';

export interface WorkoutEvent extends RecorderState {
  workout: ActiveWorkout;
  /** A step began, or the last one ended. False when a step continues after a restart. */
  isStepChange: boolean;
}

/** Runs the selected workout inside a recording. */
export class WorkoutController {
  /** Fires every second, and after each command, while a workout is active. */
  readonly events = new Emitter<WorkoutEvent>();
  private readonly checkpoint: WorkoutCheckpoint;

  constructor(
    private readonly context: ControllerContext,
    private readonly controllers: BaseControllers,
  ) {
    const {recorder, snapshots} = controllers;
    this.checkpoint = new WorkoutCheckpoint(recorder);
    recorder.subscribe((event, state) => this.handleEvent(event, state));
    snapshots.addSource(() => ({workout: this.checkpoint.workout}));
  }

  /** If a recording of its sport is open, it replaces that one's workout. Otherwise it starts with the next one. */
  selectWorkout(selection: WorkoutSelection): void {
    this.context.store.dispatch(setWorkoutSelection(selection));
    this.startSelectedWorkout();
  }

  skipStep(): void {
    this.changeStep(skipStep);
  }

  rewindStep(): void {
    this.changeStep(rewindStep);
  }

  /** Skips the remaining steps. The recording continues. */
  endWorkout(): void {
    this.changeStep(endWorkout);
  }

  setIntensity(intensityPct: number): void {
    const {min, max} = INTENSITY_RANGE_PCT;
    this.changeProgress({intensityPct: clamp(intensityPct, min, max)});
  }

  setTrainerControlled(isTrainerControlled: boolean): void {
    this.changeProgress({isTrainerControlled});
  }

  private handleEvent(event: RecorderEvent, {activity}: RecorderState): void {
    switch (event.type) {
      case 'opened':
        this.checkpoint.restoreState(event.progress);
        if (!event.isRecovered) {
          this.startSelectedWorkout();
        }
        break;
      case 'updated':
        this.advanceWorkout();
        break;
      case 'lapCompleted':
        if (event.lap.trigger === 'manual') {
          this.endOpenStep();
        }
        break;
      case 'finished':
        this.storeResults(activity);
        break;
      case 'closed':
        // Covers a failed write at Finish, and a recording that was recovered as finished.
        if (event.outcome === 'saved') {
          this.storeResults(activity);
        }
        break;
    }
  }

  private startSelectedWorkout(): void {
    const {store} = this.context;
    const state = this.controllers.recorder.getState();
    const selection = selectStartableSelection(store.getState());
    if (
      state === undefined ||
      state.recording.status === 'finished' ||
      selection?.workout.sport !== getWorkoutSport(state.activity.sport)
    ) {
      return;
    }
    const profile = selectProfile(store.getState());
    const workout = createActiveWorkout(selection, profile, state.recording);
    store.dispatch(clearWorkoutSelection());
    this.checkpoint.replaceWorkout(workout);
    this.applyUpdate({workout, results: []}, true);
  }

  private advanceWorkout(): void {
    const {workout} = this.checkpoint;
    // Read again, because a listener before this one may have changed the recording.
    const state = this.controllers.recorder.getState();
    if (workout && state) {
      const update = advanceWorkout(workout, state.recording);
      const {stepIndex} = update.workout.progress;
      this.applyUpdate(update, stepIndex !== workout.progress.stepIndex);
    }
  }

  private endOpenStep(): void {
    const {workout} = this.checkpoint;
    const step = workout && getCurrentStep(workout);
    if (step && isOpenStep(step)) {
      this.skipStep();
    }
  }

  private changeStep(
    transition: (workout: ActiveWorkout) => WorkoutUpdate,
  ): void {
    const {workout} = this.checkpoint;
    if (workout) {
      this.applyUpdate(transition(workout), true);
      this.controllers.snapshots.publishSnapshot();
    }
  }

  private changeProgress(changes: Partial<WorkoutProgress>): void {
    const {workout} = this.checkpoint;
    if (workout) {
      const update = {workout: updateProgress(workout, changes), results: []};
      this.applyUpdate(update, false);
      this.controllers.snapshots.publishSnapshot();
    }
  }

  private applyUpdate(update: WorkoutUpdate, isStepChange: boolean): void {
    const {recorder} = this.controllers;
    const {workout} = update;
    const state = recorder.getState();
    if (state === undefined) {
      return;
    }
    this.checkpoint.applyUpdate(update);
    recorder.setAutoLapSuspended(getCurrentStep(workout) !== undefined);
    this.events.emit({...state, workout, isStepChange});
    if (isStepChange && state.recording.lapStatistics.movingS > 0) {
      recorder.completeLap('workoutStep');
    }
  }

  private storeResults(activity: ActivityHeader): void {
    const {device, repositories, store} = this.context;
    const results = this.checkpoint.listResults();
    if (results.length === 0) {
      return;
    }
    repositories.workouts
      .saveResults(activity, results)
      .then(() =>
        store.dispatch(
          workoutsApi.util.invalidateTags(['WorkoutResult', 'Calendar']),
        ),
      )
      .catch(error =>
        device.logger.logError(
          `Storing the workout results of activity ${activity.id} failed`,
          error,
        ),
      );
  }
}
