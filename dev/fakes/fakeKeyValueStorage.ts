import type {KeyValueStorage} from '../../src/device/keyValueStorage';

const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

export class FakeKeyValueStorage implements KeyValueStorage {
  values = new Map<string, string>();
  hasReadFailure = false;
  isDiskFull = false;

  async getItem(key: string): Promise<string | null> {
    const value = this.values.get(key) ?? null;
    if (this.hasReadFailure || (value?.length ?? 0) >= ANDROID_ROW_LIMIT) {
      throw new Error(`Reading key ${key} failed`);
    }
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isDiskFull) {
      throw new Error(`ENOSPC: no space left for key ${key}`);
    }
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }
}
