import type {Emitter, Listener, Unsubscribe} from '../../src/device/emitter';
import type {LocationEvent, LocationReceiver} from '../../src/device/location';
import type {Fix} from '../../src/domain/recording/fix';
import type {FakeProcess} from './fakeProcess';

export class FakeLocation implements LocationReceiver {
  private readonly events: Emitter<LocationEvent>;

  constructor(process: FakeProcess) {
    this.events = process.createEmitter();
  }

  watchLocation(listener: Listener<LocationEvent>): Unsubscribe {
    if (this.isWatching()) {
      throw new Error('watchLocation was called while a watch is active');
    }
    return this.events.subscribe(listener);
  }

  isWatching(): boolean {
    return this.events.hasListeners();
  }

  emitFix(fix: Fix): void {
    this.events.emit({type: 'fix', fix});
  }

  emitDisabled(): void {
    this.events.emit({type: 'error', cause: 'disabled'});
  }
}
