import { otherTabs } from '@/lib/device/other-tabs';
import { deviceStorage } from '@/lib/device/storage';
import type { Shelf } from './shelf';

const PREFIX = 'personal:';

/** The user and estate whose data is open. With none, nothing is read or written. */
let owner: string | null = null;

export const personalStorage = {
  getItem: async (name: string): Promise<string | null> =>
    owner ? deviceStorage.getItem(`${owner}${name}`) : null,
  setItem: async (name: string, value: string): Promise<void> =>
    void (owner && (await deviceStorage.setItem(`${owner}${name}`, value))),
  removeItem: async (name: string): Promise<void> =>
    void (owner && (await deviceStorage.removeItem(`${owner}${name}`))),
};

async function keysUnder(start: string): Promise<string[]> {
  return (await deviceStorage.getAllKeys()).filter((key) => key.startsWith(start));
}

export type ShelfName = 'draft' | 'unsent' | 'reply';

export function personalShelf<Item>(kind: ShelfName): Shelf<Item> {
  const start = (): string => `${owner}${kind}:`;
  return {
    async readAll() {
      const prefix = start();
      const entries = await deviceStorage.multiGet(await keysUnder(prefix));
      return entries.flatMap(([key, json]) => (json ? [[key.slice(prefix.length), JSON.parse(json)]] : []));
    },
    write: (name, json) => personalStorage.setItem(`${kind}:${name}`, json),
    remove: (name) => personalStorage.removeItem(`${kind}:${name}`),
    onChange: (handler) =>
      otherTabs.onWrite((key, json) => {
        if (key.startsWith(start())) handler(key.slice(start().length), json ? JSON.parse(json) : undefined);
      }),
  };
}

export function openPersonalStorage(userId: string, estateId: string | null): void {
  owner = `${PREFIX}${userId}:${estateId}:`;
}

/** Erases the server's replies. What the person has written stays. */
export async function closePersonalStorage(): Promise<void> {
  const closed = owner;
  owner = null;
  if (closed) await deviceStorage.multiRemove(await keysUnder(`${closed}reply:`));
}

/** Erases everyone's data, except that of whoever has it open. */
export async function eraseOtherPersonalData(): Promise<void> {
  const keys = await keysUnder(PREFIX);
  await deviceStorage.multiRemove(keys.filter((key) => !(owner && key.startsWith(owner))));
}
