import {
  Emitter,
  type Listener,
  type Unsubscribe,
} from '../../src/device/emitter';
import type {Linking} from '../../src/device/linking';
import type {FakeProcess} from './fakeProcess';

export class FakeLinking implements Linking {
  initialUrl?: string;
  readonly openedUrls: string[] = [];
  /** Fires with each URL that the app opens. */
  readonly outgoingUrls = new Emitter<string>();
  /** Emit a URL here to open the running app with it. */
  readonly incomingUrls: Emitter<string>;

  constructor(process: FakeProcess) {
    this.incomingUrls = process.createEmitter();
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    this.outgoingUrls.emit(url);
  }

  async getInitialUrl(): Promise<string | undefined> {
    return this.initialUrl;
  }

  subscribe(listener: Listener<string>): Unsubscribe {
    return this.incomingUrls.subscribe(listener);
  }
}
