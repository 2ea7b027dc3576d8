import { useEffect, useRef } from 'react';
import { choosePhotos } from '@/lib/device/photo-library';
import { randomId } from '@/lib/device/random-id';
import { useTranslation } from '@/lib/i18n';
import { addPhoto } from '@/lib/photos/add-photo';
import { forgetPhoto, uploadPhoto } from '@/lib/photos/draft-photos';
import type { DraftPhoto } from '@/lib/photos/form-photos';
import { showFailure, showProblem } from '@/lib/utils/toast';

interface DraftPhotoActions {
  /** Adds to the photos or, where only one fits, replaces it. */
  add(): Promise<void>;
  upload(photo: DraftPhoto): Promise<void>;
  remove(photo: DraftPhoto): void;
}

/** A photo joins its form as soon as it is picked, so a send waits for it and a draft keeps it. */
export function useDraftPhotos(
  photos: DraftPhoto[],
  onChange: (photos: DraftPhoto[]) => void,
  most: number,
): DraftPhotoActions {
  const { t } = useTranslation();
  // The picker answers long after the render that opened it.
  const latest = useRef(photos);
  useEffect(() => void (latest.current = photos), [photos]);

  const isKept = ({ key }: DraftPhoto): boolean => latest.current.some((each) => each.key === key);
  const staying = (): DraftPhoto[] => (most === 1 ? [] : latest.current);
  const unreadable = (): undefined => void showProblem(t('photos.unreadable'));

  function change(next: DraftPhoto[]): void {
    latest.current = next;
    onChange(next);
  }

  function remove({ key }: DraftPhoto): void {
    change(latest.current.filter((each) => each.key !== key));
  }

  async function upload(photo: DraftPhoto): Promise<void> {
    await uploadPhoto(photo).catch((error: unknown) => isKept(photo) && showFailure(error));
  }

  async function take(uri: string): Promise<void> {
    const photo = { key: randomId() };
    const shrinking = addPhoto(photo.key, uri);
    change([...staying(), photo]);
    if (!(await shrinking.catch(unreadable))) remove(photo);
    else if (isKept(photo)) await upload(photo);
    else forgetPhoto(photo.key);
  }

  async function add(): Promise<void> {
    // A browser's picker throws on a file that is no image.
    const uris = (await choosePhotos(most - staying().length).catch(unreadable)) ?? [];
    const room = most - staying().length;
    if (uris.length > room) showProblem(t('photos.tooMany', { count: most }));
    await Promise.all(uris.slice(0, room).map(take));
  }

  return { add, upload, remove };
}
