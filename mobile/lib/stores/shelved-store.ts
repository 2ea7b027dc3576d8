import { dequal } from 'dequal';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { personalShelf, type ShelfName } from '@/lib/session/personal-storage';

export interface ShelvedStore<Item> {
  useAll: UseBoundStore<StoreApi<Record<string, Item>>>;
  save(name: string, item: Item): void;
  drop(name: string): void;
  /** Reads those of the person whose storage is open. */
  load(): Promise<void>;
  /** Empties the store, and leaves what is on the device. */
  close(): void;
  /** Hears of each name that another tab has saved or dropped, once the store has the change. */
  onChangeElsewhere(handler: (name: string) => void): void;
}

/** A store that all tabs share. Zustand's own persistence writes a store whole, over what another tab has added. */
export function shelvedStore<Item>(kind: ShelfName): ShelvedStore<Item> {
  const shelf = personalShelf<Item>(kind);
  const useAll = create<Record<string, Item>>(() => ({}));

  function put(name: string, item: Item | undefined): boolean {
    const { [name]: before, ...others } = useAll.getState();
    if (dequal(before, item)) return false;
    useAll.setState(item ? { ...others, [name]: item } : others, true);
    return true;
  }

  shelf.onChange(put);
  return {
    useAll,
    save: (name, item) => void (put(name, item) && shelf.write(name, JSON.stringify(item))),
    drop: (name) => void (name in useAll.getState() && put(name, undefined) && shelf.remove(name)),
    load: async () => useAll.setState(Object.fromEntries(await shelf.readAll()), true),
    close: () => useAll.setState({}, true),
    onChangeElsewhere: shelf.onChange,
  };
}
