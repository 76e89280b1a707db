import {publishSnapshot} from '../../core/slices/live.slice';
import type {MetricContext} from '../../domain/metrics/metricContext';
import type {ControllerContext} from '../controllerContext';
import type {RecordingController} from './recordingController';

/** Returns a feature's part of the snapshot. The store freezes it, so it must be immutable. */
type SnapshotSource = () => Partial<MetricContext>;

/** Publishes the values that tiles show: one action a second, in the foreground only. */
export class SnapshotPublisher {
  private readonly sources: SnapshotSource[] = [];

  constructor(
    private readonly context: ControllerContext,
    private readonly recorder: RecordingController,
  ) {}

  addSource(source: SnapshotSource): void {
    this.sources.push(source);
  }

  /** Call after the sources have subscribed to the recorder, so that they advance first. */
  startPublishing(): void {
    this.context.device.appState.subscribe(() => this.publishSnapshot());
    this.recorder.subscribe(event => {
      if (event.type === 'updated') {
        this.publishSnapshot();
      }
    });
  }

  /** Also works in the background. Absent without an open activity. */
  createSnapshot(): MetricContext | undefined {
    const {clock, logger} = this.context.device;
    const state = this.recorder.getState();
    if (state === undefined) {
      return undefined;
    }
    const snapshot = {...state, timeMs: clock.getTimeMs()};
    for (const source of this.sources) {
      try {
        Object.assign(snapshot, source());
      } catch (error) {
        logger.logError('A snapshot source failed', error);
      }
    }
    return snapshot;
  }

  publishSnapshot(): void {
    const {device, store} = this.context;
    const snapshot = device.appState.isInForeground() && this.createSnapshot();
    if (snapshot) {
      store.dispatch(publishSnapshot(snapshot));
    }
  }
}
