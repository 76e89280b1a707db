import type {Logger} from '../../src/device/logger';

export class FakeLogger implements Logger {
  readonly entries: {message: string; error: unknown}[] = [];
  /** Set by a test that injects a fault. Otherwise an error reaches the console and fails it. */
  areErrorsExpected = false;

  logError(message: string, error: unknown): void {
    this.entries.push({message, error});
    if (!this.areErrorsExpected) {
      console.error(message, error);
    }
  }
}
