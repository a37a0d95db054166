import { create } from 'zustand';
import type { PendingUpload } from '@/domain/capture/captures';
import { createUserStore } from './userStore';

export const usePendingUploadsStore = createUserStore<{ uploads: PendingUpload[] }>('pending-uploads', { uploads: [] });

/** The sent fraction by job id. Null while an upload waits for its next attempt. */
export const useUploadProgressStore = create<Record<string, number | null>>(() => ({}));

export function findPendingUpload(jobId: string): PendingUpload | undefined {
  return usePendingUploadsStore.getState().uploads.find(({ job }) => job.id === jobId);
}

export function addPendingUpload(upload: PendingUpload): void {
  usePendingUploadsStore.setState(({ uploads }) => ({ uploads: [upload, ...uploads] }));
}

export function updatePendingUpload(jobId: string, changes: Partial<PendingUpload>): void {
  usePendingUploadsStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.job.id === jobId ? { ...upload, ...changes } : upload)),
  }));
}

export function removePendingUpload(jobId: string): void {
  usePendingUploadsStore.setState(({ uploads }) => ({ uploads: uploads.filter(({ job }) => job.id !== jobId) }));
}

export function setUploadProgress(jobId: string, fraction: number | null): void {
  useUploadProgressStore.setState({ [jobId]: fraction });
}
