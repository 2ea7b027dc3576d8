import * as SecureStore from 'expo-secure-store';

// The check for news runs while an iPhone is locked, when the keychain by default gives nothing.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Secrets, in the keychain or the keystore. */
export const vault = {
  read: (name: string): Promise<string | null> => SecureStore.getItemAsync(name),
  write: (name: string, value: string): Promise<void> => SecureStore.setItemAsync(name, value, OPTIONS),
  erase: (name: string): Promise<void> => SecureStore.deleteItemAsync(name),
};
