import {selectUnits} from '../../core/slices/profile.slice';
import {selectSettings} from '../../core/slices/settings.slice';
import type {CancelTimer} from '../../device/clock';
import type {Unsubscribe} from '../../device/emitter';
import type {ActivityHeader} from '../../domain/activity/activity';
import {advanceRecording} from '../../domain/recording/advanceRecording';
import type {Fix, TimedFix} from '../../domain/recording/fix';
import type {SensorReadings} from '../../domain/recording/readings';
import type {
  Recording,
  RecordingEvent,
  RecordingOptions,
  RecordingUpdate,
} from '../../domain/recording/recording';
import type {Checkpoint} from '../../domain/recording/recovery';
import {getIntervalDistanceM} from '../../domain/settings';
import {isOutdoorSport} from '../../domain/sport';
import type {ControllerContext} from '../controllerContext';
import type {LocationController} from '../location/locationController';
import {RecordingWriter} from './recordingWriter';

export const CHECKPOINT_KEY = 'recording';

export interface SessionState {
  activity: ActivityHeader;
  recording: Recording;
  elapsedS: number;
}

interface SessionDependencies {
  location: LocationController;
  readSensors(): SensorReadings;
  onUpdate(events: RecordingEvent[]): void;
  onInterruption(): void;
}

function isManualPause(event: RecordingEvent): boolean {
  return event.type === 'paused' && event.trigger === 'manual';
}

/** Drives one recording from the clock and the location watch, and stores each step. */
export class RecordingSession {
  readonly writer: RecordingWriter;
  activity: ActivityHeader;
  recording: Recording;
  isAutoLapSuspended = false;
  /** The monotonic time at which `t` was 0. */
  private readonly originMs: number;
  private pendingFix?: TimedFix;
  private cancelTimer?: CancelTimer;
  private unsubscribeLocation?: Unsubscribe;

  constructor(
    private readonly context: ControllerContext,
    private readonly dependencies: SessionDependencies,
    {activity, recording, elapsedS}: SessionState,
  ) {
    this.activity = activity;
    this.recording = recording;
    this.originMs =
      context.device.clock.getMonotonicMs() - Math.round(elapsedS * 1000);
    this.writer = new RecordingWriter(context, activity.id);
  }

  /** Records the seconds that have ended. Safe to call at any rate. */
  advanceTime(): void {
    const t = Math.floor(this.getElapsedMs() / 1000);
    if (t <= this.recording.sample.t) {
      return;
    }
    const readings = {
      t,
      fix: this.pendingFix,
      sensors: this.dependencies.readSensors(),
    };
    this.pendingFix = undefined;
    const update = advanceRecording(
      this.recording,
      readings,
      this.getOptions(),
    );
    this.commitUpdate(update);
    if (update.events.some(isManualPause)) {
      this.dependencies.onInterruption();
    }
  }

  applyTransition(transition: (recording: Recording) => RecordingUpdate): void {
    this.advanceTime();
    this.commitUpdate(transition(this.recording));
  }

  /** Stores `update`, runs the inputs that its status needs, and reports it. */
  commitUpdate({recording, events}: RecordingUpdate): void {
    this.recording = recording;
    const lagMs = this.getElapsedMs() - recording.sample.t * 1000;
    const timeMs = this.context.device.clock.getTimeMs() - lagMs;
    const checkpoint: Checkpoint = {recording, timeMs};
    this.writer.queueEvents(events);
    this.writer.queueProgress(CHECKPOINT_KEY, checkpoint);
    if (recording.status === 'finished') {
      this.stopInputs();
    } else {
      this.startInputs();
    }
    this.dependencies.onUpdate(events);
  }

  private startInputs(): void {
    this.scheduleNextSecond();
    if (isOutdoorSport(this.activity.sport)) {
      // iOS suspends the app if the watch stops, so it also runs during pauses.
      this.unsubscribeLocation ??= this.dependencies.location.subscribe(fix =>
        this.handleFix(fix),
      );
    }
  }

  private stopInputs(): void {
    this.cancelTimer?.();
    this.unsubscribeLocation?.();
    this.unsubscribeLocation = undefined;
  }

  private scheduleNextSecond(): void {
    this.cancelTimer?.();
    this.cancelTimer = this.context.device.clock.setTimeout(
      () => {
        // A timer can fire early, in which case advanceTime schedules nothing.
        this.scheduleNextSecond();
        this.advanceTime();
      },
      // A native timer truncates its delay to whole milliseconds.
      Math.ceil(1000 - (this.getElapsedMs() % 1000)),
    );
  }

  private handleFix(fix: Fix): void {
    this.pendingFix = {...fix, timeS: this.getElapsedMs() / 1000};
    this.advanceTime();
  }

  private getElapsedMs(): number {
    return this.context.device.clock.getMonotonicMs() - this.originMs;
  }

  private getOptions(): RecordingOptions {
    const state = this.context.store.getState();
    const {isAutoPauseEnabled, autoLapInterval} = selectSettings(state);
    const {sport, athlete} = this.activity;
    return {
      sport,
      athlete,
      isAutoPauseEnabled,
      autoLapDistanceM: this.isAutoLapSuspended
        ? undefined
        : getIntervalDistanceM(autoLapInterval, sport, selectUnits(state)),
    };
  }
}
