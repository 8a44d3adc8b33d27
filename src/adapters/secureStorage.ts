/** The keychain. Values are readable in the background once the device has been unlocked after boot. */
export interface SecureStorage {
  /** Resolves to null when `key` has no value. A rejection is transient and does not mean that. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
