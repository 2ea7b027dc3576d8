// A form holds only the keys of its new photos. Their files and uploads are followed here, each on its own.
import type { Photo } from '@estate/contract';
import { t } from 'i18next';
import { create } from 'zustand';
import { otherTabs } from '@/lib/device/other-tabs';
import { photoFiles } from '@/lib/device/photo-files';
import { ExplainedFailure } from '@/lib/i18n/failures';
import type { DraftPhoto } from './form-photos';
import { uploadFile } from './upload';

export interface PhotoStatus {
  step: 'preparing' | 'missing' | 'ready' | 'uploading' | 'failed';
  uri?: string;
  /** The share that has been sent. */
  progress?: number;
  uploaded?: Photo;
}

export const usePhotoStatuses = create<Record<string, PhotoStatus>>(() => ({}));

const files = new Map<string, Promise<string>>();
const uploads = new Map<string, { result: Promise<Photo>; stop: AbortController }>();

function note(key: string, change: Partial<PhotoStatus>): void {
  if (files.has(key))
    usePhotoStatuses.setState((all) => ({ [key]: { step: 'preparing', ...all[key], ...change } }));
}

export function followFile(key: string, finding: Promise<string>): Promise<string> {
  files.set(key, finding);
  finding.then(
    (uri) => note(key, { step: 'ready', uri }),
    () => note(key, { step: 'missing' }),
  );
  return finding;
}

/** The address of a photo's file. It fails where the file has gone, unless `remake` makes it again. */
export function findPhoto(key: string, remake?: () => Promise<string>): Promise<string> {
  // Another tab may still be shrinking it.
  return (
    files.get(key) ??
    followFile(
      key,
      otherTabs.takeTurn(key, () => photoFiles.find(key).catch(remake)),
    )
  );
}

async function upload(key: string, signal: AbortSignal): Promise<Photo> {
  const uri = await findPhoto(key).catch(() =>
    Promise.reject(new ExplainedFailure(t('photos.missingOnSend'))),
  );
  try {
    const uploaded = await uploadFile(uri, signal, (progress) => note(key, { step: 'uploading', progress }));
    note(key, { step: 'ready', uploaded });
    return uploaded;
  } catch (error) {
    if (!signal.aborted) {
      uploads.delete(key);
      note(key, { step: 'failed' });
    }
    throw error;
  }
}

/** Joins an upload that is under way or done, and starts one that is new or has failed. */
export function uploadPhoto({ key, uploaded }: DraftPhoto): Promise<Photo> {
  if (uploaded) return Promise.resolve(uploaded);
  const stop = new AbortController();
  const started = uploads.get(key) ?? { stop, result: upload(key, stop.signal) };
  uploads.set(key, started);
  return started.result;
}

/** Empty for a photo that has not been uploaded. */
export function urlOf({ key, uploaded }: DraftPhoto): string {
  return (uploaded ?? usePhotoStatuses.getState()[key]?.uploaded)?.url ?? '';
}

/** The next send uploads the file afresh. */
export function forgetUpload(key: string): void {
  uploads.get(key)?.stop.abort();
  if (uploads.delete(key)) note(key, { step: 'ready', uploaded: undefined });
}

export function forgetPhoto(key: string): void {
  forgetUpload(key);
  // A file that is still being written goes once it is there.
  files
    .get(key)
    ?.then(() => photoFiles.drop(key))
    .catch(() => {});
  files.delete(key);
  usePhotoStatuses.setState(({ [key]: _forgotten, ...others }) => others, true);
}

/** Removes the files that a closed app, a sign-out or another person left behind. */
export async function forgetPhotosExcept(wanted: DraftPhoto[]): Promise<void> {
  // An original's name starts with its photo's key.
  for (const name of await photoFiles.list())
    if (!wanted.some(({ key }) => name.startsWith(key))) await photoFiles.drop(name);
}
