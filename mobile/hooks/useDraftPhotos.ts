import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { choosePhotos, shrinkPhoto } from '@/lib/device/photo-library';
import { randomId } from '@/lib/device/random-id';
import { hasStartedUploading, uploadPhoto, type DraftPhoto } from '@/lib/photos/upload';
import { showFailure, showProblem } from '@/lib/utils/toast';

interface DraftPhotoActions {
  add(): Promise<void>;
  upload(photo: DraftPhoto): Promise<void>;
  remove(photo: DraftPhoto): void;
}

export function useDraftPhotos(
  photos: DraftPhoto[],
  onChange: (photos: DraftPhoto[]) => void,
  most: number,
): DraftPhotoActions {
  const { t } = useTranslation();
  // Several uploads may finish between two renders.
  const latest = useRef(photos);
  useEffect(() => void (latest.current = photos), [photos]);

  function change(next: DraftPhoto[]): void {
    latest.current = next;
    onChange(next);
  }

  /** A photo that was taken out meanwhile neither changes the form nor reports a failure. */
  function upload(photo: DraftPhoto): Promise<void> {
    const { key } = photo;
    const isKept = (): boolean => latest.current.some((each) => each.key === key);
    return uploadPhoto(photo).then(
      (uploaded) => {
        if (isKept()) change(latest.current.map((each) => (each.key === key ? { key, uploaded } : each)));
      },
      (error: unknown) => {
        if (isKept()) showFailure(error);
      },
    );
  }

  // An upload goes on when its form is closed, and the draft learns of its end when the form opens again.
  const followUploads = useEffectEvent(() =>
    photos
      .filter(hasStartedUploading)
      .filter(({ uploaded }) => !uploaded)
      .forEach(upload),
  );
  useEffect(() => followUploads(), []);

  async function add(): Promise<void> {
    // A browser's picker throws on a file that is no image.
    const unreadable = (): undefined => void showProblem(t('photos.unreadable'));
    for (const uri of (await choosePhotos(most - photos.length).catch(unreadable)) ?? []) {
      const localUri = await shrinkPhoto(uri).catch(unreadable);
      if (latest.current.length >= most) return showProblem(t('photos.tooMany', { count: most }));
      if (!localUri) continue;
      const photo = { key: randomId(), localUri };
      change([...latest.current, photo]);
      void upload(photo);
    }
  }

  return { add, upload, remove: ({ key }) => change(latest.current.filter((each) => each.key !== key)) };
}
