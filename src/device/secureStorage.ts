/** The keychain. On iOS its items survive a reinstall. */
export interface SecureStorage {
  getSecret(key: string): Promise<string | undefined>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}
