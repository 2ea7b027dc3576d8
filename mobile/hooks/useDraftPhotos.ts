import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { choosePhotos, shrinkPhoto } from '@/lib/device/photo-library';
import { randomId } from '@/lib/device/random-id';
import { expectPhotos } from '@/lib/photos/arrivals';
import { hasStartedUploading, uploadPhoto, type DraftPhoto } from '@/lib/photos/upload';
import { showFailure, showProblem } from '@/lib/utils/toast';

interface DraftPhotoActions {
  /** How many have been chosen and are still being shrunk. */
  preparing: number;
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
  const [preparing, setPreparing] = useState(0);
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

  async function chooseAndShrink(): Promise<void> {
    // A browser's picker throws on a file that is no image.
    const unreadable = (): undefined => void showProblem(t('photos.unreadable'));
    const room = most - photos.length - preparing;
    const uris = (await choosePhotos(room).catch(unreadable)) ?? [];
    if (uris.length > room) showProblem(t('photos.tooMany', { count: most }));
    const fitting = uris.slice(0, room);
    setPreparing((count) => count + fitting.length);
    for (const uri of fitting) {
      const localUri = await shrinkPhoto(uri).catch(unreadable);
      setPreparing((count) => count - 1);
      if (!localUri) continue;
      const photo = { key: randomId(), localUri };
      change([...latest.current, photo]);
      void upload(photo);
    }
  }

  return {
    preparing,
    add: () => expectPhotos(chooseAndShrink()),
    upload,
    remove: ({ key }) => change(latest.current.filter((each) => each.key !== key)),
  };
}
