import sortBy from 'lodash/sortBy';
import {selectSettings} from '../../core/slices/settings.slice';
import {Emitter} from '../../device/emitter';
import type {SoundName} from '../../device/soundPlayer';
import type {ControllerContext} from '../controllerContext';

/** From the most urgent to the least. */
const PRIORITIES = ['radar', 'turn', 'workout', 'segment', 'split'] as const;

/** A cue that waited longer than this describes a moment that has passed. */
const MAX_WAIT_MS = 20_000;
/** Frees the queue if the engine never reports the end, as after a phone call. */
const PLAYBACK_TIMEOUT_MS = 20_000;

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
  isCancelled: boolean;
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

  constructor(private readonly context: ControllerContext) {}

  enqueueCue(cue: AudioCue): void {
    const expiresAtMs =
      this.context.device.clock.getMonotonicMs() + MAX_WAIT_MS;
    const entry = {cue, expiresAtMs, isCancelled: false};
    const current = this.currentEntry;
    if (
      current?.cue.text &&
      !current.isCancelled &&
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
    entry.isCancelled = true;
    speech
      .stopSpeaking()
      .catch(error => logger.logError('Stopping speech failed', error));
  }

  private playNextEntry(): void {
    const {clock, logger} = this.context.device;
    this.waitingEntries = this.waitingEntries.filter(
      ({expiresAtMs}) => expiresAtMs >= clock.getMonotonicMs(),
    );
    const entry = this.waitingEntries.shift();
    this.currentEntry = entry;
    if (entry === undefined) {
      return;
    }
    const cancelTimeout = clock.setTimeout(() => {
      this.cancelEntry(entry);
      this.playNextEntry();
    }, PLAYBACK_TIMEOUT_MS);
    this.playEntry(entry)
      .catch(error => logger.logError('Speaking a cue failed', error))
      .finally(() => {
        cancelTimeout();
        if (this.currentEntry === entry) {
          this.playNextEntry();
        }
      });
  }

  private async playEntry(entry: QueueEntry): Promise<void> {
    const {device, store} = this.context;
    const {sound, text} = entry.cue;
    if (sound) {
      await device.soundPlayer
        .playSound(sound)
        .catch(error =>
          device.logger.logError(`Playing sound ${sound} failed`, error),
        );
    }
    const {isVoiceEnabled} = selectSettings(store.getState());
    if (text && isVoiceEnabled && !entry.isCancelled) {
      await device.speech.speakText(text);
    }
  }
}
