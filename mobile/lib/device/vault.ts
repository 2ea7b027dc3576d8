import * as SecureStore from 'expo-secure-store';

/** Secrets, in the keychain or the keystore. */
export const vault = {
  read: (name: string): Promise<string | null> => SecureStore.getItemAsync(name),
  write: (name: string, value: string): Promise<void> => SecureStore.setItemAsync(name, value),
  erase: (name: string): Promise<void> => SecureStore.deleteItemAsync(name),
};
