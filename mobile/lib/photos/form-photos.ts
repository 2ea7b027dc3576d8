import type { Photo } from '@estate/contract';

/** A photo in a form: one that the server has already, or else a file on this device that its key names. */
export interface DraftPhoto {
  key: string;
  uploaded?: Photo;
}

export const asDraftPhoto = (uploaded: Photo): DraftPhoto => ({ key: uploaded.url, uploaded });

/** Every form keeps its photos under this one name. */
export function photosIn(values: unknown): DraftPhoto[] {
  return (values as { photos?: DraftPhoto[] }).photos ?? [];
}
