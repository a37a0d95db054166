import { AxiosError, AxiosHeaders } from 'axios';
import { getServices } from '@/services/registry';
import type { UploadRequest } from '@/services/uploads';
import { useSessionStore } from '@/stores/session';
import type { MediaReference } from './generated';

/** Returns undefined for a body that is not JSON, such as a proxy's error page. */
function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/**
 * Uploads a stored file and resolves to its media key. axios would buffer the file in memory, so the upload service
 * sends it. Failures are AxiosErrors, which the functions of api/errors classify.
 */
export async function uploadStoredFile(
  options: Pick<UploadRequest, 'fileName' | 'signal' | 'onProgress'>,
): Promise<string> {
  const { apiBaseUrl, uploads } = getServices();
  const headers = { Authorization: `Bearer ${useSessionStore.getState().session?.token}` };
  const { status, body } = await uploads
    .sendFile({ ...options, url: `${apiBaseUrl}/media`, fieldName: 'file', headers })
    .catch((error: unknown) => Promise.reject(AxiosError.from(error, AxiosError.ERR_NETWORK)));
  const data = parseBody(body);
  if (status < 300) return (data as MediaReference).key;

  const error = new AxiosError(`Upload of ${options.fileName} failed with status ${status}`);
  error.response = { status, data, statusText: '', headers: {}, config: { headers: new AxiosHeaders() } };
  throw error;
}

/** Uploads a temporary file in one attempt and resolves to its media key. */
export async function uploadTemporaryFile(uri: string): Promise<string> {
  const { uploads } = getServices();
  const fileName = await uploads.storeFile(uri);
  return uploadStoredFile({ fileName }).finally(() => uploads.deleteFile(fileName));
}
