import { otherTabs } from './other-tabs';
import { deviceStorage } from './storage';

/** A browser has no keychain. The content security policy keeps other scripts away from its storage. */
export const vault = {
  read: (name: string): Promise<string | null> => deviceStorage.getItem(`vault:${name}`),
  write: (name: string, value: string): Promise<void> => deviceStorage.setItem(`vault:${name}`, value),
  erase: (name: string): Promise<void> => deviceStorage.removeItem(`vault:${name}`),
  onChange: (name: string, handler: () => void): void =>
    otherTabs.onWrite((key) => key === `vault:${name}` && handler()),
};
