import type {Clock} from '../../src/device/clock';
import type {Speech} from '../../src/device/speech';
import type {FakeProcess} from './fakeProcess';

const UTTERANCE_DURATION_MS = 2000;

interface Utterance {
  text: string;
  /** The clock's monotonic time. */
  startMs: number;
}

export class FakeSpeech implements Speech {
  readonly utterances: Utterance[] = [];
  hasEngine = true;
  /** The engine reports neither the end nor the stop of an utterance, as after a phone call. */
  isUnresponsive = false;
  private endUtterance?: () => void;

  constructor(
    process: FakeProcess,
    private readonly clock: Clock,
  ) {
    process.onTermination(() => (this.endUtterance = undefined));
  }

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
        if (!this.isUnresponsive) {
          resolve();
        }
      };
    });
  }

  async stopSpeaking(): Promise<void> {
    this.endUtterance?.();
  }
}
