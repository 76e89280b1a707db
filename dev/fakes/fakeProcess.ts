import {Emitter} from '../../src/device/emitter';

/** The lifetime of the app's process. Fakes drop their listeners and timers when it ends. */
export class FakeProcess {
  private readonly terminations = new Emitter<void>();

  onTermination(listener: () => void): void {
    this.terminations.subscribe(listener);
  }

  createEmitter<T>(): Emitter<T> {
    const emitter = new Emitter<T>();
    this.onTermination(() => emitter.removeAllListeners());
    return emitter;
  }

  terminateProcess(): void {
    this.terminations.emit();
  }
}
