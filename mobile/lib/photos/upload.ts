import { uploadApi, type Photo } from '@estate/contract';
import { Platform } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import { ApiFailure, request } from '@/lib/api/http';
import { useConnection } from '@/lib/stores/connection.store';

/** A photo in a form: on the device, or on the server once it is uploaded. */
export type DraftPhoto = { key: string } & ({ localUri: string; uploaded?: undefined } | { uploaded: Photo });

export const draftPhotosSchema = z.array(z.custom<DraftPhoto>());

export const asDraftPhoto = (uploaded: Photo): DraftPhoto => ({ key: uploaded.url, uploaded });

/** By key: the share that has been sent, or that it failed. */
export const useUploadProgress = create<Record<string, number | 'failed'>>(() => ({}));

const RETRIES = 3;
const FIRST_PAUSE = 500;
const UPLOAD_TIMEOUT = 120_000;

async function send(key: string, uri: string): Promise<Photo> {
  const data = new FormData();
  // React Native reads the file itself when a part names its URI.
  if (Platform.OS === 'web') data.append('file', await (await fetch(uri)).blob(), 'photo.jpg');
  else data.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);

  return request(
    uploadApi.upload,
    {},
    {
      data,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT,
      onUploadProgress: ({ progress = 0 }) => useUploadProgress.setState({ [key]: progress }),
    },
  );
}

async function sendWithRetries(key: string, uri: string): Promise<Photo> {
  for (let retries = 0; ; retries++) {
    useUploadProgress.setState({ [key]: 0 });
    try {
      return await send(key, uri);
    } catch (error) {
      const worthRetrying =
        error instanceof ApiFailure && error.isPassing && useConnection.getState().hasNetwork;
      if (retries === RETRIES || !worthRetrying) throw error;
      await new Promise((resolve) => setTimeout(resolve, FIRST_PAUSE * 2 ** retries));
    }
  }
}

const uploads = new Map<string, Promise<Photo>>();

export const hasStartedUploading = ({ key }: DraftPhoto): boolean => uploads.has(key);

/** Joins an upload that is under way or done, and starts one that is new or has failed. */
export function uploadPhoto(photo: DraftPhoto): Promise<Photo> {
  if (photo.uploaded) return Promise.resolve(photo.uploaded);
  const { key, localUri } = photo;
  const upload =
    uploads.get(key) ??
    sendWithRetries(key, localUri).catch((error: unknown) => {
      uploads.delete(key);
      useUploadProgress.setState({ [key]: 'failed' });
      throw error;
    });
  uploads.set(key, upload);
  return upload;
}

/** The URLs to send with a form, once every photo is on the server. */
export async function uploadedUrls(photos: DraftPhoto[]): Promise<string[]> {
  return (await Promise.all(photos.map(uploadPhoto))).map(({ url }) => url);
}
