import isPlainObject from 'lodash/isPlainObject';
import type {CancelTimer} from '../device/clock';
import type {DeviceServices} from '../device/deviceServices';
import type {KeyValueStorage} from '../device/keyValueStorage';

const RETRY_DELAY_MS = 5000;

function listCopyKeys(key: string): string[] {
  return [key, `${key}:copy`];
}

/** redux-persist stores a JSON object that holds each slice as a JSON string. */
function isParsableState(text: string): boolean {
  try {
    const slices: Record<string, string> = JSON.parse(text);
    return (
      isPlainObject(slices) &&
      Object.values(slices).every(slice => isPlainObject(JSON.parse(slice)))
    );
  } catch {
    return false;
  }
}

/** Stores the state twice, so that a damaged value loses nothing, and repeats a failed write. */
export class StateStorage implements KeyValueStorage {
  /** True if a state was stored but no copy of it could be parsed. */
  isStateLost = false;
  private writeCount = 0;
  private cancelRetry?: CancelTimer;

  constructor(private readonly device: DeviceServices) {}

  /** Rejects on a read error, which unlike a damaged value can be temporary. */
  async getItem(key: string): Promise<string | null> {
    const {keyValueStorage, logger} = this.device;
    for (const copyKey of listCopyKeys(key)) {
      const text = await keyValueStorage.getItem(copyKey);
      if (text === null) {
        continue;
      }
      this.isStateLost = !isParsableState(text);
      if (!this.isStateLost) {
        return text;
      }
      logger.logError(
        'Reading the stored state failed',
        new SyntaxError(`The value of key ${copyKey} cannot be parsed`),
      );
    }
    return null;
  }

  /** Never rejects. redux-persist itself would write again only after the next change. */
  async setItem(key: string, text: string): Promise<void> {
    const {clock, keyValueStorage, logger} = this.device;
    const writeNumber = ++this.writeCount;
    this.cancelRetry?.();
    try {
      await Promise.all(
        listCopyKeys(key).map(copyKey =>
          keyValueStorage.setItem(copyKey, text),
        ),
      );
    } catch (error) {
      logger.logError('Persisting the state failed', error);
      if (writeNumber === this.writeCount) {
        this.cancelRetry = clock.setTimeout(
          () => this.setItem(key, text),
          RETRY_DELAY_MS,
        );
      }
    }
  }

  async removeItem(key: string): Promise<void> {
    const {keyValueStorage} = this.device;
    await Promise.all(
      listCopyKeys(key).map(copyKey => keyValueStorage.removeItem(copyKey)),
    );
  }
}
