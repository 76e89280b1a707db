import {
  selectHasWriteFailure,
  updateDeviceStatus,
} from '../../core/slices/deviceStatus.slice';
import type {ActivityHeader} from '../../domain/activity/activity';
import type {RecordingEvent} from '../../domain/recording/recording';
import type {RecordingChanges} from '../../storage/recordingRepository';
import type {ControllerContext} from '../controllerContext';
import {OperationQueue} from '../operationQueue';
import {writeWithReserve} from './storageReserve';

const RETRY_DELAY_MS = 5000;

/** Writes one activity's changes in order, and keeps them in memory until they are stored. */
export class RecordingWriter {
  private pendingChanges?: RecordingChanges;
  private readonly queue = new OperationQueue();
  private retryAtMs = 0;

  constructor(
    private readonly context: ControllerContext,
    private readonly activityId: string,
  ) {}

  queueHeader(header: ActivityHeader): void {
    this.getPendingChanges().header = header;
  }

  queueHeaderUpdate(header: ActivityHeader): void {
    this.getPendingChanges().updatedHeader = header;
  }

  queueEvents(events: RecordingEvent[]): void {
    this.getPendingChanges().events.push(...events);
  }

  /** Starts a write of everything that is queued before the next microtask. */
  queueProgress(key: string, value: unknown): void {
    const {clock, logger} = this.context.device;
    this.getPendingChanges().progress[key] = value;
    if (clock.getMonotonicMs() >= this.retryAtMs) {
      this.flushChanges().catch(error =>
        logger.logError(`Writing activity ${this.activityId} failed`, error),
      );
    }
  }

  /** Resolves when everything queued so far is stored. */
  flushChanges(): Promise<void> {
    return this.queue.enqueueOperation(() => this.writePendingChanges());
  }

  /** Resolves when no write is in progress. */
  waitUntilIdle(): Promise<void> {
    return this.queue.enqueueOperation(() => Promise.resolve());
  }

  private getPendingChanges(): RecordingChanges {
    this.pendingChanges ??= {events: [], progress: {}};
    return this.pendingChanges;
  }

  private async writePendingChanges(): Promise<void> {
    const {device, repositories} = this.context;
    const changes = this.pendingChanges;
    if (changes === undefined) {
      return;
    }
    this.pendingChanges = undefined;
    try {
      await writeWithReserve(this.context, () =>
        repositories.recordings.writeChanges(this.activityId, changes),
      );
    } catch (error) {
      const newerChanges = this.getPendingChanges();
      this.pendingChanges = {
        ...changes,
        ...newerChanges,
        events: changes.events.concat(newerChanges.events),
        progress: {...changes.progress, ...newerChanges.progress},
      };
      this.retryAtMs = device.clock.getMonotonicMs() + RETRY_DELAY_MS;
      this.setWriteFailure(true);
      throw error;
    }
    this.setWriteFailure(false);
  }

  private setWriteFailure(hasWriteFailure: boolean): void {
    const {store} = this.context;
    if (hasWriteFailure !== selectHasWriteFailure(store.getState())) {
      store.dispatch(updateDeviceStatus({hasWriteFailure}));
    }
  }
}
