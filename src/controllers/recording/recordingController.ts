import {Emitter, type Unsubscribe} from '../../device/emitter';
import type {ActivityDetails, LapTrigger} from '../../domain/activity/activity';
import {
  createOutline,
  OUTLINE_POINT_COUNT,
} from '../../domain/activity/outline';
import {summarizeStatistics} from '../../domain/activity/statistics';
import {completeLap} from '../../domain/recording/laps';
import type {SensorReadings} from '../../domain/recording/readings';
import {getEndT, INITIAL_RECORDING} from '../../domain/recording/recording';
import {
  type Checkpoint,
  getRecoveredElapsedS,
  isRecordingAbandoned,
} from '../../domain/recording/recovery';
import {
  finishRecording,
  pauseRecording,
  resumeRecording,
} from '../../domain/recording/transitions';
import type {Sport} from '../../domain/sport';
import type {UnfinishedActivity} from '../../storage/recordingRepository';
import type {ControllerContext} from '../controllerContext';
import type {LocationController} from '../location/locationController';
import {createActivityHeader} from './createActivityHeader';
import type {
  RecorderEvent,
  RecorderListener,
  RecorderState,
} from './recorderEvent';
import {
  CHECKPOINT_KEY,
  RecordingSession,
  type SessionState,
} from './recordingSession';

/** Receives the state of the previous second and the readings of earlier sources. */
export type ReadingSource = (
  state: RecorderState,
  readings: SensorReadings,
) => SensorReadings;

/**
 * Owns the activity from Start to Save. Other features add reading sources and
 * subscribe to events; an exception in one of them does not stop the recording.
 */
export class RecordingController {
  private session?: RecordingSession;
  private readonly events = new Emitter<[RecorderEvent, RecorderState]>();
  private readonly readingSources: ReadingSource[] = [];

  constructor(
    private readonly context: ControllerContext,
    private readonly location: LocationController,
  ) {}

  getState(): RecorderState | undefined {
    return (
      this.session && {
        activity: this.session.activity,
        recording: this.session.recording,
      }
    );
  }

  subscribe(listener: RecorderListener): Unsubscribe {
    return this.events.subscribe(([event, state]) => {
      try {
        listener(event, state);
      } catch (error) {
        this.context.device.logger.logError(
          `A listener failed on event ${event.type}`,
          error,
        );
      }
    });
  }

  addReadingSource(source: ReadingSource): void {
    this.readingSources.push(source);
  }

  /** Stores `value` with the current sample; the `opened` event returns it after a restart. */
  saveProgress(key: string, value: object | null): void {
    this.session?.writer.queueProgress(key, value);
  }

  /** Call on each native event, because Android can stall timers. */
  advanceTime(): void {
    if (this.session?.recording.status !== 'finished') {
      this.session?.advanceTime();
    }
  }

  /** Does nothing while another activity is open, as after a double tap. */
  startRecording(sport: Sport): void {
    if (this.session) {
      return;
    }
    const activity = createActivityHeader(this.context, sport);
    const recording = INITIAL_RECORDING;
    const session = this.openSession({activity, recording, elapsedS: 0});
    session.writer.queueHeader(activity);
    this.emitEvent({type: 'opened', isRecovered: false, progress: {}});
    session.commitUpdate({recording, events: []});
  }

  /** Continues the activity that an earlier process left unfinished. */
  recoverRecording({header: activity, progress}: UnfinishedActivity): void {
    const {device} = this.context;
    const checkpoint = progress[CHECKPOINT_KEY] as Checkpoint;
    const elapsedS = getRecoveredElapsedS(checkpoint, device.clock.getTimeMs());
    const recording = isRecordingAbandoned(checkpoint.recording, elapsedS)
      ? finishRecording(checkpoint.recording).recording
      : checkpoint.recording;
    const session = this.openSession({activity, recording, elapsedS});
    this.emitEvent({type: 'opened', isRecovered: true, progress});
    session.commitUpdate({recording, events: []});
    session.advanceTime();
  }

  pauseRecording(): void {
    this.session?.applyTransition(recording =>
      pauseRecording(recording, 'manual'),
    );
  }

  resumeRecording(): void {
    this.session?.applyTransition(resumeRecording);
  }

  completeLap(trigger: LapTrigger): void {
    this.session?.applyTransition(recording => completeLap(recording, trigger));
  }

  /** For a feature that completes laps itself. It applies to the open activity only. */
  setAutoLapSuspended(isSuspended: boolean): void {
    if (this.session) {
      this.session.isAutoLapSuspended = isSuspended;
    }
  }

  finishRecording(): void {
    this.session?.applyTransition(finishRecording);
  }

  /** Returns the activity's id. If it rejects, the activity stays open. */
  async saveActivity(details: ActivityDetails): Promise<string> {
    const {recordings} = this.context.repositories;
    const {activity, recording, writer} = this.finishSession();
    await writer.flushChanges();
    const samples = await recordings.listTrackSamples(
      activity.id,
      OUTLINE_POINT_COUNT,
    );
    await recordings.completeActivity(
      activity.id,
      completeLap(recording, 'finish').events,
      {
        ...details,
        elapsedS: getEndT(recording),
        summary: summarizeStatistics(recording.activityStatistics),
        outline: createOutline(samples),
      },
    );
    this.closeSession('saved');
    return activity.id;
  }

  async discardActivity(): Promise<void> {
    const {activity, writer} = this.finishSession();
    await writer.waitUntilIdle();
    await this.context.repositories.activities.deleteActivity(activity.id);
    this.closeSession('discarded');
  }

  private openSession(state: SessionState): RecordingSession {
    this.session = new RecordingSession(
      this.context,
      {
        location: this.location,
        readSensors: () => this.readSensors(),
        onUpdate: events => {
          events.forEach(event => this.emitEvent(event));
          this.emitEvent({type: 'updated'});
        },
      },
      state,
    );
    return this.session;
  }

  private finishSession(): RecordingSession {
    if (this.session === undefined) {
      throw new Error('No recording session is open');
    }
    this.finishRecording();
    return this.session;
  }

  private closeSession(outcome: 'saved' | 'discarded'): void {
    const state = this.getState();
    this.session = undefined;
    this.emitEvent({type: 'closed', outcome}, state);
  }

  private readSensors(): SensorReadings {
    const state = this.getState();
    const readings: SensorReadings = {};
    for (const source of this.readingSources) {
      try {
        Object.assign(readings, state && source(state, readings));
      } catch (error) {
        this.context.device.logger.logError('A reading source failed', error);
      }
    }
    return readings;
  }

  private emitEvent(event: RecorderEvent, state = this.getState()): void {
    if (state) {
      this.events.emit([event, state]);
    }
  }
}
