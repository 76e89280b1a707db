import type {Clock} from '../../src/device/clock';
import type {Speech} from '../../src/device/speech';

const UTTERANCE_DURATION_MS = 2000;

export interface Utterance {
  text: string;
  /** The clock's monotonic time. */
  startMs: number;
}

export class FakeSpeech implements Speech {
  readonly utterances: Utterance[] = [];
  hasEngine = true;
  private endUtterance?: () => void;

  constructor(private readonly clock: Clock) {}

  isMusicDucked(): boolean {
    return this.endUtterance !== undefined;
  }

  listTexts(): string[] {
    return this.utterances.map(({text}) => text);
  }

  async speakText(text: string): Promise<void> {
    if (!this.hasEngine) {
      throw new Error('No TTS engine installed');
    }
    this.utterances.push({text, startMs: this.clock.getMonotonicMs()});
    await new Promise<void>(resolve => {
      const cancelTimer = this.clock.setTimeout(
        () => this.endUtterance?.(),
        UTTERANCE_DURATION_MS,
      );
      this.endUtterance = () => {
        cancelTimer();
        this.endUtterance = undefined;
        resolve();
      };
    });
  }

  async stopSpeaking(): Promise<void> {
    this.endUtterance?.();
  }
}
