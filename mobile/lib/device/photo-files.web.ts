import { createStore, del, get, keys, set } from 'idb-keyval';

// Local storage holds about 5 MB, which a few photos would fill.
const store = createStore('draft-photos', 'files');

const read = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const photoFiles = {
  async keep(key: string, uri: string): Promise<string> {
    // Bytes, since Safari's private windows refuse to store a Blob.
    await set(key, await (await read(uri)).arrayBuffer(), store);
    return uri;
  },

  async find(key: string): Promise<string> {
    const bytes = await get<ArrayBuffer>(key, store);
    if (!bytes) throw new Error('The photo has gone');
    return URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
  },

  list: (): Promise<string[]> => keys<string>(store),
  drop: (key: string): Promise<void> => del(key, store),
  dropPicked: (uri: string): void => URL.revokeObjectURL(uri),
  asFormPart: read,
};
