import type {Emitter, Listener, Unsubscribe} from '../../src/device/emitter';
import type {FakeProcess} from './fakeProcess';

/** A condition of the phone that starts out true and reports its changes. */
export class ObservableFlag {
  protected value = true;
  private readonly changes: Emitter<boolean>;

  constructor(process: FakeProcess) {
    this.changes = process.createEmitter();
  }

  subscribe(listener: Listener<boolean>): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  protected setValue(value: boolean): void {
    this.value = value;
    this.changes.emit(value);
  }
}
