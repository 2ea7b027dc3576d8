import * as SecureStore from 'expo-secure-store';

/**
 * The check for news runs while an iPhone is locked, when the keychain by default gives nothing. Writing over an
 * item leaves that default in force, so what the first release stored moves to a service of its own.
 */
const OPTIONS = {
  keychainService: 'after-first-unlock',
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Secrets, in the keychain or the keystore. */
export const vault = {
  async read(name: string): Promise<string | null> {
    const value = await SecureStore.getItemAsync(name, OPTIONS);
    if (value !== null) return value;
    const unmoved = await SecureStore.getItemAsync(name);
    if (unmoved !== null) await vault.write(name, unmoved);
    return unmoved;
  },

  async write(name: string, value: string): Promise<void> {
    await SecureStore.setItemAsync(name, value, OPTIONS);
    await SecureStore.deleteItemAsync(name);
  },

  async erase(name: string): Promise<void> {
    await SecureStore.deleteItemAsync(name);
    await SecureStore.deleteItemAsync(name, OPTIONS);
  },

  /** Only a browser has other tabs that could change a secret. */
  onChange(_name: string, _handler: () => void): void {},
};
