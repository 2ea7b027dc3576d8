import { ApiFailure, hasCode } from '@/lib/api/http';
import { uploadPhoto, urlOf } from '@/lib/photos/draft-photos';
import { photosIn } from '@/lib/photos/form-photos';
import { useConnection } from '@/lib/stores/connection.store';

export const photoUrlsIn = (values: unknown): string[] => photosIn(values).map(urlOf);

/** With no network it fails here, where it is certain that nothing has left. */
export async function prepareToSend(values: unknown): Promise<void> {
  if (!useConnection.getState().hasNetwork) throw new ApiFailure('offline');
  await Promise.all(photosIn(values).map(uploadPhoto));
}

/** A lost reply or a fault of the server may come after the write, and a conflict needs the other version. */
export function needsChecking(failure: unknown): boolean {
  return (failure instanceof ApiFailure && failure.isPassing) || hasCode(failure, 'edit_conflict');
}
