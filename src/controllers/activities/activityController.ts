import {guardListener} from '../../core/guardListener';
import {activitiesApi} from '../../core/queries/activities.queries';
import {workoutsApi} from '../../core/queries/workouts.queries';
import {Emitter, type Listener, type Unsubscribe} from '../../device/emitter';
import {runTask, type TaskOptions} from '../../device/runTask';
import type {ActivityDetails} from '../../domain/activity/activity';
import type {
  ActivityData,
  SavedActivityData,
} from '../../domain/activity/activityData';
import type {SampleRange} from '../../domain/activity/sampleRange';
import {trimActivity} from '../../domain/activity/trimActivity';
import {pickThresholds} from '../../domain/analysis/activityLoad';
import {analyzeActivity} from '../../domain/analysis/analysis';
import {replaceEstimatedPower} from '../../domain/analysis/estimateActivityPower';
import type {Bike} from '../../domain/bike';
import type {WorkoutResult} from '../../domain/workouts/result';
import {trimResults} from '../../domain/workouts/trimResults';
import type {ControllerContext} from '../controllerContext';
import {OperationQueue} from '../operationQueue';
import type {RecordingController} from '../recording/recordingController';

/** Fires after the change is stored. `edited` leaves time and position untouched. */
interface ActivityEvent {
  type: 'saved' | 'imported' | 'trimmed' | 'edited' | 'deleted';
  activityId: string;
}

/**
 * Makes every change to saved activities, one at a time. A method that rejects,
 * or is canceled through its `TaskOptions`, has changed nothing.
 */
export class ActivityController {
  private readonly events = new Emitter<ActivityEvent>();
  private readonly queue = new OperationQueue();

  constructor(
    private readonly context: ControllerContext,
    recorder: RecordingController,
  ) {
    recorder.subscribe((event, {activity}) => {
      if (event.type === 'closed' && event.outcome === 'saved') {
        this.completeAnalyses();
        this.events.emit({type: 'saved', activityId: activity.id});
      }
    });
  }

  subscribe(listener: Listener<ActivityEvent>): Unsubscribe {
    const {logger} = this.context.device;
    return this.events.subscribe(guardListener(logger, 'activities', listener));
  }

  /** Stores an activity that was not recorded here, replacing one with the same id. */
  importActivity(data: ActivityData, options?: TaskOptions): Promise<void> {
    const activityId = data.activity.id;
    return this.applyChange({type: 'imported', activityId}, () =>
      this.storeActivity(data, options),
    );
  }

  /** Tells listeners about activities that a restore has stored. */
  announceImports(activityIds: string[]): void {
    for (const activityId of activityIds) {
      this.events.emit({type: 'imported', activityId});
    }
  }

  trimActivity(
    activityId: string,
    range: SampleRange,
    options?: TaskOptions,
  ): Promise<void> {
    const {repositories, store} = this.context;
    return this.applyChange({type: 'trimmed', activityId}, async () => {
      const data = await this.loadActivity(activityId);
      const results = await repositories.workouts.listResults(activityId);
      await this.storeActivity(
        trimActivity(data, range),
        options,
        trimResults(results, data, range),
      );
      store.dispatch(
        workoutsApi.util.invalidateTags(['WorkoutResult', 'Calendar']),
      );
    });
  }

  /** An absent `setup` removes the estimate. */
  setEstimatedPower(
    activityId: string,
    setup: Bike | undefined,
    options?: TaskOptions,
  ): Promise<void> {
    const {device, repositories} = this.context;
    return this.applyChange({type: 'edited', activityId}, async () => {
      const savedData = await this.loadActivity(activityId);
      const task = replaceEstimatedPower(savedData, setup);
      const change = await runTask(task, device.clock, options);
      await repositories.activityData.saveActivityData(
        change,
        device.clock,
        options?.signal,
      );
    });
  }

  updateDetails(activityId: string, details: ActivityDetails): Promise<void> {
    return this.applyChange({type: 'edited', activityId}, () =>
      this.context.repositories.activities.updateDetails(activityId, details),
    );
  }

  deleteActivity(activityId: string): Promise<void> {
    return this.applyChange({type: 'deleted', activityId}, () =>
      this.context.repositories.activities.deleteActivity(activityId),
    );
  }

  /**
   * Analyzes each saved activity that has no analysis yet. It runs after Save, not
   * as part of it, and resolves to false on a failure, which the next call retries.
   */
  async completeAnalyses(): Promise<boolean> {
    const {analyses} = this.context.repositories;
    try {
      await this.queue.enqueueOperation(async () => {
        for (const activityId of await analyses.listUnanalyzedActivityIds()) {
          await this.storeAnalysis(activityId);
        }
      });
      return true;
    } catch (error) {
      this.context.device.logger.logError(
        'Analyzing saved activities failed',
        error,
      );
      return false;
    }
  }

  private loadActivity(activityId: string): Promise<SavedActivityData> {
    return this.context.repositories.activityData.getActivityData(activityId);
  }

  private async storeActivity(
    data: ActivityData,
    options?: TaskOptions,
    workoutResults?: WorkoutResult[],
  ): Promise<void> {
    const {device, repositories} = this.context;
    const task = analyzeActivity(data);
    const derivedData = await runTask(task, device.clock, options);
    await repositories.activityData.saveActivityData(
      {data, derivedData, workoutResults},
      device.clock,
      options?.signal,
    );
  }

  private async storeAnalysis(activityId: string): Promise<void> {
    const {device, repositories} = this.context;
    const data = await this.loadActivity(activityId);
    const derivedData = await runTask(analyzeActivity(data), device.clock);
    await repositories.activities.fillMissingThresholds(
      pickThresholds(data.activity.athlete),
    );
    await repositories.analyses.saveAnalysis(activityId, derivedData);
    this.invalidateTag('ActivityList');
    this.invalidateTag('Activity');
  }

  private async applyChange(
    event: ActivityEvent,
    operation: () => Promise<void>,
  ): Promise<void> {
    await this.queue.enqueueOperation(operation);
    this.invalidateTag('ActivityList');
    // The screen of a deleted activity is still open, and would fail to reload it.
    if (event.type !== 'deleted') {
      this.invalidateTag('Activity');
    }
    this.events.emit(event);
  }

  private invalidateTag(tag: 'Activity' | 'ActivityList'): void {
    this.context.store.dispatch(activitiesApi.util.invalidateTags([tag]));
  }
}
