/** Things of one kind on the device. Each is stored by itself, so that no tab writes over another's. */
export interface Shelf<Item> {
  readAll(): Promise<[name: string, item: Item][]>;
  /** Takes JSON, since a caller may need its size. */
  write(name: string, json: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Hears what another tab stores. With no item, that tab has removed it. */
  onChange(handler: (name: string, item: Item | undefined) => void): void;
}
