import {
  type LivePoint,
  pickSharedValues,
  POINT_INTERVAL_MS,
} from '../../../contract/live';
import type {LiveShare} from '../../domain/liveTracking/liveShare';
import {createLivePoint} from '../../domain/liveTracking/sharedData';
import type {ControllerContext} from '../controllerContext';
import type {OutgoingChannel} from '../outgoing/outgoingChannel';
import type {RecorderState} from '../recording/recorderEvent';
import type {QueuedPoint} from './liveHandlers';
import type {VisibilityTracker} from './visibilityTracker';

/**
 * Queues a point at each interval and each change of status. Points continue
 * during a pause, so that viewers can tell it from a lost signal.
 */
export class PointSampler {
  private previous?: {share: LiveShare; point: LivePoint};

  constructor(
    private readonly context: ControllerContext,
    private readonly points: OutgoingChannel<QueuedPoint>,
    private readonly visibilityTracker: VisibilityTracker,
  ) {}

  /** Exceeds the time of every earlier point of the activity, even if the phone's clock is changed. */
  getNextTimeMs({activity, recording}: RecorderState): number {
    const timeMs = Date.parse(activity.startedAt) + recording.sample.t * 1000;
    return this.previous?.share.activityId === activity.id
      ? Math.max(timeMs, this.previous.point.timeMs + 1)
      : timeMs;
  }

  /** Treats the current second as sent, because the previous process may have sent it. */
  skipPoint(share: LiveShare, state: RecorderState): void {
    const point = this.createPoint(state);
    this.previous = point && {share, point};
  }

  queuePointIfDue(share: LiveShare, state: RecorderState): void {
    const {device} = this.context;
    const point = this.createPoint(state);
    if (!share.isActive || !point || !this.isPointDue(share, point)) {
      return;
    }
    this.previous = {share, point};
    this.points
      .enqueueItem(share.activityId, {
        point: pickSharedValues(point, share.fields),
        queuedAtMs: device.clock.getTimeMs(),
      })
      .catch(error =>
        device.logger.logError('Queueing a live point failed', error),
      );
  }

  private createPoint(state: RecorderState): LivePoint | undefined {
    return createLivePoint(
      state.recording,
      this.visibilityTracker.getVisibility(),
      this.getNextTimeMs(state),
    );
  }

  private isPointDue({token}: LiveShare, {status, timeMs}: LivePoint): boolean {
    const {previous} = this;
    if (previous?.share.token !== token || previous.point.status !== status) {
      return true;
    }
    const intervalMs = timeMs - previous.point.timeMs;
    return status !== 'finished' && intervalMs >= POINT_INTERVAL_MS;
  }
}
