import {type LivePoint, POINT_INTERVAL_MS} from '../../../contract/live';
import {selectShare} from '../../core/selectors/liveTracking';
import {selectPrivacyZones} from '../../core/slices/privacyZones.slice';
import {
  createLivePoint,
  redactPoint,
} from '../../domain/liveTracking/sharedData';
import type {ControllerContext} from '../controllerContext';
import type {OutgoingChannel} from '../outgoing/outgoingChannel';
import type {RecorderState} from '../recording/recorderEvent';
import type {QueuedPoint} from './liveHandlers';

/**
 * Queues a point at each interval and each change of status. Points continue
 * during a pause, so that viewers can tell it from a lost signal.
 */
export class PointSampler {
  private previous?: {activityId: string; token: string; point: LivePoint};

  constructor(
    private readonly context: ControllerContext,
    private readonly points: OutgoingChannel<QueuedPoint>,
  ) {}

  /** Exceeds the time of every earlier point of the activity, even if the phone's clock is changed. */
  getNextTimeMs({activity, recording}: RecorderState): number {
    const timeMs = Date.parse(activity.startedAt) + recording.sample.t * 1000;
    return this.previous?.activityId === activity.id
      ? Math.max(timeMs, this.previous.point.timeMs + 1)
      : timeMs;
  }

  /** Treats the current second as sent, because the previous process may have sent it. */
  skipPoint(token: string, state: RecorderState): void {
    const point = createLivePoint(state.recording, this.getNextTimeMs(state));
    this.previous = {activityId: state.activity.id, token, point};
  }

  queuePointIfDue(state: RecorderState): void {
    const {device, store} = this.context;
    const share = selectShare(store.getState(), state.activity.id);
    if (!share?.isActive || !this.isPointDue(share.token, state)) {
      return;
    }
    const {activityId, fields, token} = share;
    const point = redactPoint(
      createLivePoint(state.recording, this.getNextTimeMs(state)),
      fields,
      selectPrivacyZones(store.getState()),
    );
    this.previous = {activityId, token, point};
    this.points
      .enqueueItem(activityId, {point, queuedAtMs: device.clock.getTimeMs()})
      .catch(error =>
        device.logger.logError('Queueing a live point failed', error),
      );
  }

  private isPointDue(token: string, state: RecorderState): boolean {
    const {previous} = this;
    const {status} = state.recording;
    if (previous?.token !== token || previous.point.status !== status) {
      return true;
    }
    const intervalMs = this.getNextTimeMs(state) - previous.point.timeMs;
    return status !== 'finished' && intervalMs >= POINT_INTERVAL_MS;
  }
}
