import type {Emitter, Listener, Unsubscribe} from '../../src/device/emitter';
import type {LocationEvent, LocationReceiver} from '../../src/device/location';
import type {Fix} from '../../src/domain/recording/fix';
import type {FakeProcess} from './fakeProcess';

type LocationFailure = 'disabled' | 'permissionDenied';

export class FakeLocation implements LocationReceiver {
  private readonly events: Emitter<LocationEvent>;
  private failure?: LocationFailure;

  constructor(process: FakeProcess) {
    this.events = process.createEmitter();
  }

  watchLocation(listener: Listener<LocationEvent>): Unsubscribe {
    if (this.isWatching()) {
      throw new Error('watchLocation was called while a watch is active');
    }
    Promise.resolve().then(() => this.emitFailure());
    return this.events.subscribe(listener);
  }

  isWatching(): boolean {
    return this.events.hasListeners();
  }

  emitFix(fix: Fix): void {
    if (this.failure === undefined) {
      this.events.emit({type: 'fix', fix});
    }
  }

  /** While there is a failure, each watch receives one error and no fixes. */
  setFailure(failure: LocationFailure | undefined): void {
    this.failure = failure;
    this.emitFailure();
  }

  private emitFailure(): void {
    if (this.failure) {
      this.events.emit({type: 'error', cause: this.failure});
    }
  }
}
