import { uploadApi, type Photo } from '@estate/contract';
import { ApiFailure, request } from '@/lib/api/http';
import { photoFiles } from '@/lib/device/photo-files';
import { useConnection } from '@/lib/stores/connection.store';
import { withTimeLimit } from '@/lib/utils/time-limit';

const RETRIES = 3;
const FIRST_PAUSE = 500;
const UPLOAD_TIMEOUT = 120_000;

async function send(uri: string, signal: AbortSignal, onProgress: (share: number) => void): Promise<Photo> {
  const data = new FormData();
  data.append('file', await photoFiles.asFormPart(uri));
  const sending = request(
    uploadApi.upload,
    {},
    {
      data,
      signal,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    },
  );
  return withTimeLimit(sending, UPLOAD_TIMEOUT, new ApiFailure('offline'));
}

export async function uploadFile(
  uri: string,
  signal: AbortSignal,
  onProgress: (share: number) => void,
): Promise<Photo> {
  for (let retries = 0; ; retries++) {
    onProgress(0);
    try {
      return await send(uri, signal, onProgress);
    } catch (error) {
      const worthRetrying =
        error instanceof ApiFailure && error.isPassing && useConnection.getState().hasNetwork;
      if (retries === RETRIES || !worthRetrying) throw error;
      await new Promise((resolve) => setTimeout(resolve, FIRST_PAUSE * 2 ** retries));
    }
  }
}
