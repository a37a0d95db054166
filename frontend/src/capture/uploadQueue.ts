import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { describeError, getErrorStatus } from '@/api/errors';
import { createCaptureJob, submitCaptureJob, type CaptureJob, type CaptureJobCreation } from '@/api/generated';
import { uploadStoredFile } from '@/api/mediaUploads';
import type { PendingUpload } from '@/domain/capture/captures';
import { getServices } from '@/services/registry';
import {
  addPendingUpload,
  findPendingUpload,
  removePendingUpload,
  setUploadProgress,
  updatePendingUpload,
  usePendingUploadsStore,
} from '@/stores/uploads';
import { createBackoffTimer } from '@/sync/backoff';
import { cacheAwaitedJob } from './jobCache';

/** An upload that gets 401 resumes after the next sign-in. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

const activeAttempts = new Map<string, AbortController>();
const retryTimer = createBackoffTimer(attemptPendingUploads);

function isRetryable(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === undefined || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** Resumes where the last attempt stopped: job creation is idempotent, and sent files are not sent again. */
async function sendUpload(upload: PendingUpload, signal: AbortSignal): Promise<CaptureJob> {
  const { data: job } = await createCaptureJob({ body: upload.job, signal });
  if (job.status !== 'uploading') return job;

  let { mediaKeys } = upload;
  function onProgress(fileFraction: number): void {
    setUploadProgress(job.id, (mediaKeys.length + fileFraction) / upload.fileNames.length);
  }
  for (const fileName of upload.fileNames.slice(mediaKeys.length)) {
    mediaKeys = [...mediaKeys, await uploadStoredFile({ fileName, signal, onProgress })];
    updatePendingUpload(job.id, { mediaKeys });
  }
  return (await submitCaptureJob({ path: { job_id: job.id }, body: { media_keys: mediaKeys }, signal })).data;
}

async function attemptUpload(upload: PendingUpload): Promise<void> {
  const jobId = upload.job.id;
  const controller = new AbortController();
  activeAttempts.set(jobId, controller);
  try {
    cacheAwaitedJob(await sendUpload(upload, controller.signal));
    await discardUpload(jobId);
  } catch (error) {
    if (controller.signal.aborted) return;
    setUploadProgress(jobId, null);
    if (isRetryable(error)) retryTimer.schedule();
    else updatePendingUpload(jobId, { error: describeError(error) });
  } finally {
    activeAttempts.delete(jobId);
  }
}

function attemptPendingUploads(): void {
  for (const upload of usePendingUploadsStore.getState().uploads) {
    if (!upload.error && !activeAttempts.has(upload.job.id)) void attemptUpload(upload);
  }
}

function resumeUploads(): void {
  retryTimer.reset();
  attemptPendingUploads();
}

function abortUploads(): void {
  retryTimer.reset();
  activeAttempts.forEach((controller) => controller.abort());
}

/** Sends the stored uploads now and after each reconnect. Returns the function that stops. */
export function startUploads(): () => void {
  resumeUploads();
  const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && resumeUploads());
  return () => {
    unsubscribe();
    abortUploads();
  };
}

/** Resolves once the files are stored on the device, so a capture survives a lost connection and a restart. */
export async function enqueueUpload(job: Omit<CaptureJobCreation, 'id'>, fileUris: string[]): Promise<void> {
  const fileNames = await Promise.all(fileUris.map((uri) => getServices().uploads.storeFile(uri)));
  addPendingUpload({ job: { ...job, id: randomUUID() }, fileNames, mediaKeys: [], error: null });
  resumeUploads();
}

/** Sends every file again, since the server deletes uploads that no job refers to. */
export function restartUpload(jobId: string): void {
  updatePendingUpload(jobId, { mediaKeys: [], error: null });
  setUploadProgress(jobId, 0);
  resumeUploads();
}

/** Aborts an upload and deletes its files. Has no effect for an unknown jobId. */
export async function discardUpload(jobId: string): Promise<void> {
  const fileNames = findPendingUpload(jobId)?.fileNames ?? [];
  activeAttempts.get(jobId)?.abort();
  removePendingUpload(jobId);
  await Promise.all(fileNames.map((fileName) => getServices().uploads.deleteFile(fileName)));
}

export function eraseUploads(): Promise<void> {
  abortUploads();
  return getServices().uploads.deleteAllFiles();
}
