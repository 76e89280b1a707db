import {Emitter} from '../../src/device/emitter';

/** The lifetime of the app's process. Fakes drop their listeners and timers when it ends. */
export class FakeProcess {
  private readonly terminations = new Emitter<void>();
  private terminationCount = 0;

  onTermination(listener: () => void): void {
    this.terminations.subscribe(listener);
  }

  createEmitter<T>(): Emitter<T> {
    const emitter = new Emitter<T>();
    this.onTermination(() => emitter.removeAllListeners());
    return emitter;
  }

  /** The result never settles if the process ends first, so that none of its code runs afterwards. */
  bindPromise<T>(promise: Promise<T>): Promise<T> {
    const {terminationCount} = this;
    return promise.finally(() =>
      terminationCount === this.terminationCount
        ? undefined
        : new Promise(() => {}),
    );
  }

  terminateProcess(): void {
    this.terminationCount++;
    this.terminations.emit();
  }
}
