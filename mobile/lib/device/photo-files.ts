import { Directory, File, Paths } from 'expo-file-system';

// The system may empty the cache folder at any time. Files are found by name, since an update moves the folder on iOS.
const folder = (): Directory => new Directory(Paths.document, 'draft-photos');

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

/** The photos of unsent forms. */
export const photoFiles = {
  async keep(key: string, uri: string): Promise<string> {
    folder().create({ idempotent: true });
    const file = new File(folder(), key);
    await new File(uri).move(file);
    return file.uri;
  },

  async find(key: string): Promise<string> {
    const file = new File(folder(), key);
    if (!file.exists) throw new Error('The photo has gone');
    return file.uri;
  },

  list: async (): Promise<string[]> =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],

  drop: async (key: string): Promise<void> => deleteIfThere(new File(folder(), key)),

  /** The picker's copy still says where the photo was taken. */
  dropPicked(uri: string): void {
    if (uri.startsWith(Paths.cache.uri)) deleteIfThere(new File(uri));
  },

  /** React Native reads the file itself when a part names its URI. */
  asFormPart: async (uri: string): Promise<Blob> =>
    ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
};
