import { createJSONStorage, type PersistStorage } from 'zustand/middleware';
import { deviceStorage } from '@/lib/device/storage';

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

/** Options for a store that is kept for one user and estate. */
export function personalPersistence<State>(name: string): {
  name: string;
  storage: PersistStorage<State> | undefined;
  skipHydration: true;
} {
  return { name, storage: createJSONStorage<State>(() => personalStorage), skipHydration: true };
}

export function closePersonalStorage(): void {
  owner = null;
}

/** Erases everyone's data, except that of whoever has it open. */
export async function eraseOtherPersonalData(): Promise<void> {
  const keys = await deviceStorage.getAllKeys();
  await deviceStorage.multiRemove(
    keys.filter((key) => key.startsWith(PREFIX) && !(owner && key.startsWith(owner))),
  );
}

export async function openPersonalStorage(userId: string, estateId: string | null): Promise<void> {
  owner = `${PREFIX}${userId}:${estateId}:`;
  await eraseOtherPersonalData();
}
