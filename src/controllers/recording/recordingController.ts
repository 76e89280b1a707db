import {guardListener} from '../../core/guardListener';
import {Emitter, type Unsubscribe} from '../../device/emitter';
import type {
  ActivityDetails,
  ActivityHeader,
  LapTrigger,
} from '../../domain/activity/activity';
import {completeLap} from '../../domain/recording/laps';
import type {SensorReadings} from '../../domain/recording/readings';
import {INITIAL_RECORDING} from '../../domain/recording/recording';
import {
  getRecoveredElapsedS,
  isRecordingAbandoned,
} from '../../domain/recording/recovery';
import {
  finishRecording,
  pauseRecording,
  resumeRecording,
} from '../../domain/recording/transitions';
import type {Sport} from '../../domain/sport';
import type {ControllerContext} from '../controllerContext';
import type {LocationController} from '../location/locationController';
import {createActivityHeader} from './createActivityHeader';
import type {StoredRecording} from './loadStoredRecording';
import type {
  RecorderEvent,
  RecorderListener,
  RecorderState,
} from './recorderEvent';
import {RecordingSession, type SessionState} from './recordingSession';
import {saveRecording} from './saveRecording';
import {writeWithReserve} from './storageReserve';

/** Receives the state of the previous second and the readings of earlier sources. */
type ReadingSource = (
  state: RecorderState,
  readings: SensorReadings,
) => SensorReadings;

/**
 * Owns the activity from Start to Save. Other features add reading sources and
 * subscribe to events; an exception in one of them does not stop the recording.
 */
export class RecordingController {
  private session?: RecordingSession;
  /** True while Save or Discard is being written. */
  private isClosing = false;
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
    return this.events.subscribe(
      guardListener(this.context.device.logger, 'recorder', ([event, state]) =>
        listener(event, state),
      ),
    );
  }

  addReadingSource(source: ReadingSource): void {
    this.readingSources.push(source);
  }

  /** Stores `value` with the current sample; the `opened` event returns it after a restart. */
  saveProgress(key: string, value: object | null): void {
    this.getWritableSession()?.writer.queueProgress(key, value);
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
  recoverRecording({activity, checkpoint, progress}: StoredRecording): void {
    const {device} = this.context;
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
    this.getWritableSession()?.applyTransition(recording =>
      pauseRecording(recording, 'manual'),
    );
  }

  resumeRecording(): void {
    this.getWritableSession()?.applyTransition(resumeRecording);
  }

  completeLap(trigger: LapTrigger): void {
    this.getWritableSession()?.applyTransition(recording =>
      completeLap(recording, trigger),
    );
  }

  /** For a feature that completes laps itself. It applies to the open activity only. */
  setAutoLapSuspended(isSuspended: boolean): void {
    if (this.session) {
      this.session.isAutoLapSuspended = isSuspended;
    }
  }

  updateHeader(
    changes: Partial<Pick<ActivityHeader, 'athlete' | 'bikeId'>>,
  ): void {
    const session = this.getWritableSession();
    if (session) {
      session.activity = {...session.activity, ...changes};
      session.writer.queueHeaderUpdate(session.activity);
      session.commitUpdate({recording: session.recording, events: []});
    }
  }

  finishRecording(): void {
    this.getWritableSession()?.applyTransition(finishRecording);
  }

  /** Returns the activity's id. If it rejects, the activity stays open. */
  saveActivity(details: ActivityDetails): Promise<string> {
    const {recordings} = this.context.repositories;
    return this.closeSession('saved', session =>
      saveRecording(recordings, session, details),
    );
  }

  async discardActivity(): Promise<void> {
    await this.closeSession('discarded', async ({activity, writer}) => {
      await writer.waitUntilIdle();
      await this.context.repositories.activities.deleteActivity(activity.id);
    });
  }

  /** A change during Save would reopen the saved activity and restart its location watch. */
  private getWritableSession(): RecordingSession | undefined {
    return this.isClosing ? undefined : this.session;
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
        onInterruption: () => this.emitEvent({type: 'interrupted'}),
      },
      state,
    );
    return this.session;
  }

  private async closeSession(
    outcome: 'saved' | 'discarded',
    writeOutcome: (session: RecordingSession) => Promise<void>,
  ): Promise<string> {
    const session = this.getWritableSession();
    if (session === undefined) {
      throw new Error(`Outcome ${outcome} requires an open recording session`);
    }
    this.finishRecording();
    this.isClosing = true;
    try {
      await writeWithReserve(this.context, () => writeOutcome(session));
    } finally {
      this.isClosing = false;
    }
    const state = this.getState();
    this.session = undefined;
    this.emitEvent({type: 'closed', outcome}, state);
    return session.activity.id;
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
