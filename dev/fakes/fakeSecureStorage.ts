import type {SecureStorage} from '../../src/device/secureStorage';

export class FakeSecureStorage implements SecureStorage {
  secrets = new Map<string, string>();
  hasReadFailure = false;

  async getSecret(key: string): Promise<string | undefined> {
    if (this.hasReadFailure) {
      throw new Error(`Reading the secret ${key} failed`);
    }
    return this.secrets.get(key);
  }

  async setSecret(key: string, value: string): Promise<void> {
    this.secrets.set(key, value);
  }

  async removeSecret(key: string): Promise<void> {
    this.secrets.delete(key);
  }
}
