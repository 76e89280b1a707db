import sortBy from 'lodash/sortBy';
import {
  selectHasSpeechFailure,
  updateDeviceStatus,
} from '../../core/slices/deviceStatus.slice';
import {selectSettings} from '../../core/slices/settings.slice';
import type {CancelTimer} from '../../device/clock';
import {Emitter} from '../../device/emitter';
import type {SoundName} from '../../device/soundPlayer';
import type {ControllerContext} from '../controllerContext';

/** From the most urgent to the least. */
const PRIORITIES = [
  'radar',
  'turn',
  'warning',
  'workout',
  'segment',
  'split',
] as const;

/** A cue that waited longer than this describes a moment that has passed. */
const MAX_WAIT_MS = 20_000;
/** Frees the queue if the engine never reports the end, as after a phone call. */
const PLAYBACK_TIMEOUT_MS = 20_000;
/** How long an urgent cue waits for an engine that does not confirm a stop. */
const STOP_TIMEOUT_MS = 700;

export interface AudioCue {
  priority: (typeof PRIORITIES)[number];
  /** A new cue replaces a waiting one with the same key. */
  key?: string;
  /** Played before `text`, also when the voice is off. */
  sound?: SoundName;
  text?: string;
}

interface QueueEntry {
  cue: AudioCue;
  expiresAtMs: number;
  isCanceled: boolean;
}

function getRank({cue}: QueueEntry): number {
  return PRIORITIES.indexOf(cue.priority);
}

/** Plays one cue at a time. A more urgent cue interrupts speech, which then repeats. */
export class AudioQueue {
  /** Emits each cue as it is enqueued, also when the voice is off. */
  readonly cues = new Emitter<AudioCue>();
  private waitingEntries: QueueEntry[] = [];
  private currentEntry?: QueueEntry;
  private cancelTimeout?: CancelTimer;

  constructor(private readonly context: ControllerContext) {}

  enqueueCue(cue: AudioCue): void {
    const expiresAtMs =
      this.context.device.clock.getMonotonicMs() + MAX_WAIT_MS;
    const entry = {cue, expiresAtMs, isCanceled: false};
    const current = this.currentEntry;
    if (
      current?.cue.text &&
      !current.isCanceled &&
      getRank(entry) < getRank(current)
    ) {
      this.waitingEntries.unshift({
        ...current,
        cue: {...current.cue, sound: undefined},
      });
      this.cancelEntry(current);
    }
    if (cue.key !== undefined) {
      this.removeWaitingCues(cue.key);
    }
    this.waitingEntries = sortBy([...this.waitingEntries, entry], getRank);
    if (current === undefined) {
      this.playNextEntry();
    }
    this.cues.emit(cue);
  }

  /** Removes the cues with `key`, and stops one if it is being spoken. */
  cancelCues(key: string): void {
    this.removeWaitingCues(key);
    if (this.currentEntry?.cue.key === key) {
      this.cancelEntry(this.currentEntry);
    }
  }

  private removeWaitingCues(key: string): void {
    this.waitingEntries = this.waitingEntries.filter(
      ({cue}) => cue.key !== key,
    );
  }

  private cancelEntry(entry: QueueEntry): void {
    const {speech, logger} = this.context.device;
    if (entry.isCanceled) {
      return;
    }
    entry.isCanceled = true;
    this.setPlaybackTimeout(() => this.playNextEntry(), STOP_TIMEOUT_MS);
    speech
      .stopSpeaking()
      .catch(error => logger.logError('Stopping speech failed', error));
  }

  private setPlaybackTimeout(callback: () => void, delayMs: number): void {
    this.cancelTimeout?.();
    this.cancelTimeout = this.context.device.clock.setTimeout(
      callback,
      delayMs,
    );
  }

  private playNextEntry(): void {
    const timeMs = this.context.device.clock.getMonotonicMs();
    this.cancelTimeout?.();
    this.waitingEntries = this.waitingEntries.filter(
      ({expiresAtMs}) => expiresAtMs >= timeMs,
    );
    const entry = this.waitingEntries.shift();
    this.currentEntry = entry;
    if (entry === undefined) {
      return;
    }
    this.setPlaybackTimeout(() => this.cancelEntry(entry), PLAYBACK_TIMEOUT_MS);
    this.playEntry(entry).finally(() => {
      if (this.currentEntry === entry) {
        this.playNextEntry();
      }
    });
  }

  private async playEntry(entry: QueueEntry): Promise<void> {
    const {priority, sound, text} = entry.cue;
    if (sound) {
      await this.playSound(sound);
    }
    const {isVoiceEnabled} = selectSettings(this.context.store.getState());
    if (!text || !isVoiceEnabled || entry.isCanceled) {
      return;
    }
    const wasSpoken = await this.speakText(text);
    // The sound makes the rider look at the screen for what could not be said.
    if (!wasSpoken && (priority === 'radar' || priority === 'turn')) {
      await this.playSound('warning');
    }
  }

  private playSound(sound: SoundName): Promise<void> {
    const {logger, soundPlayer} = this.context.device;
    return soundPlayer
      .playSound(sound)
      .catch(error => logger.logError(`Playing sound ${sound} failed`, error));
  }

  /** Resolves to false if the engine is missing or has failed. */
  private async speakText(text: string): Promise<boolean> {
    const {device, store} = this.context;
    let hasSpeechFailure = false;
    try {
      await device.speech.speakText(text);
    } catch (error) {
      device.logger.logError('Speaking a cue failed', error);
      hasSpeechFailure = true;
    }
    if (hasSpeechFailure !== selectHasSpeechFailure(store.getState())) {
      store.dispatch(updateDeviceStatus({hasSpeechFailure}));
    }
    return !hasSpeechFailure;
  }
}
