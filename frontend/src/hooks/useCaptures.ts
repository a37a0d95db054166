import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { getErrorCode } from '@/api/errors';
import {
  createCaptureJob,
  createEmptyDraft,
  deleteCaptureJob,
  getCaptureJob,
  retryCaptureJob,
  type CaptureJobCreation,
} from '@/api/generated';
import { cacheAwaitedJob, cacheJob, captureJobsQuery, removeCachedJob } from '@/capture/jobCache';
import { discardUpload, enqueueUpload, restartUpload } from '@/capture/uploadQueue';
import { mergeCaptures, type Capture } from '@/domain/capture/captures';
import { showErrorToast, showToast } from '@/stores/toast';
import { usePendingUploadsStore } from '@/stores/uploads';
import { useSyncStore } from '@/sync/store';

export const POLL_INTERVAL_MS = 2000;

export type NewJob = Omit<CaptureJobCreation, 'id'>;

/** Returns the captures in progress, the failed ones and those whose draft has not been saved. */
export function useCaptures(): Capture[] {
  const { data: jobs = [] } = useQuery(captureJobsQuery);
  const uploads = usePendingUploadsStore((state) => state.uploads);
  const recipesById = useSyncStore((state) => state.recipesById);
  return mergeCaptures(uploads, jobs).filter(
    ({ draftId, targetDraftId }) => !draftId || !(targetDraftId || recipesById.has(draftId)),
  );
}

/** Polls a job while the caller is mounted, and copies each change to the job list. */
export function useCaptureJobPolling(jobId: string): void {
  const { data: job, error } = useQuery({
    queryKey: ['capture-job', jobId],
    queryFn: async ({ signal }) => (await getCaptureJob({ path: { job_id: jobId }, signal })).data,
    refetchInterval: POLL_INTERVAL_MS,
    networkMode: 'online',
    gcTime: 0,
  });
  const isDeleted = getErrorCode(error) === 'not_found';
  useEffect(() => {
    if (isDeleted) removeCachedJob(jobId);
    else if (job) cacheJob(job);
  }, [isDeleted, job, jobId]);
}

export function useStartTextCapture(): UseMutationResult<void, Error, NewJob> {
  return useMutation({
    mutationFn: async (job) => cacheAwaitedJob((await createCaptureJob({ body: { ...job, id: randomUUID() } })).data),
  });
}

export function useStartMediaCapture(): UseMutationResult<void, Error, { job: NewJob; fileUris: string[] }> {
  return useMutation({
    mutationFn: ({ job, fileUris }) => enqueueUpload(job, fileUris),
    onError: () => showToast("Couldn't store this on your phone. Free up some space and try again."),
  });
}

async function retryCapture({ id, isLocal }: Capture): Promise<void> {
  if (isLocal) restartUpload(id);
  else cacheAwaitedJob((await retryCaptureJob({ path: { job_id: id } })).data);
}

async function convertToEmptyDraft({ id }: Capture): Promise<void> {
  cacheAwaitedJob((await createEmptyDraft({ path: { job_id: id } })).data);
}

async function deleteCapture({ id, isLocal }: Capture): Promise<void> {
  await discardUpload(id);
  try {
    await deleteCaptureJob({ path: { job_id: id } });
  } catch (error) {
    // An upload can be cancelled offline. If its job exists, the next list shows it and it can be deleted then.
    if (!isLocal && getErrorCode(error) !== 'not_found') throw error;
  }
  removeCachedJob(id);
}

const captureActions = { retry: retryCapture, enterManually: convertToEmptyDraft, delete: deleteCapture };

export function useCaptureAction(capture: Capture): UseMutationResult<void, Error, keyof typeof captureActions> {
  return useMutation({
    mutationFn: (action) => captureActions[action](capture),
    onError: showErrorToast,
  });
}
