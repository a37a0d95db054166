import type { CaptureJob, CaptureJobCreation, CaptureStatus, SourceKind } from '@/api/generated';

/** A capture whose files have not all reached the server. */
export interface PendingUpload {
  job: CaptureJobCreation;
  /** Names in the upload service's storage, in page order. */
  fileNames: string[];
  /** The keys of the files sent so far, in the same order. */
  mediaKeys: string[];
  /** Text for the user after the server has refused the capture. Null while it is being sent or retried. */
  error: string | null;
}

/** A server job or a pending upload, as a progress row shows it. */
export interface Capture {
  id: string;
  kind: SourceKind;
  status: CaptureStatus;
  error: string | null;
  /** True while the files are on this device only. */
  isLocal: boolean;
  cookbookId: string | null;
  targetDraftId: string | null;
  draftId: string | null;
  draftTitle: string | null;
}

function convertUpload({ job, error }: PendingUpload): Capture {
  return {
    id: job.id,
    kind: job.kind,
    status: error ? 'failed' : 'uploading',
    error,
    isLocal: true,
    cookbookId: job.cookbook_id ?? null,
    targetDraftId: job.target_draft_id ?? null,
    draftId: null,
    draftTitle: null,
  };
}

function convertJob(job: CaptureJob): Capture {
  return {
    id: job.id,
    kind: job.kind,
    status: job.status,
    error: job.error,
    isLocal: false,
    cookbookId: job.cookbook_id,
    targetDraftId: job.target_draft_id,
    draftId: job.result_recipe_id,
    draftTitle: job.draft_title,
  };
}

/** A pending upload replaces the server's job of the same id. */
export function mergeCaptures(uploads: PendingUpload[], jobs: CaptureJob[]): Capture[] {
  const uploadIds = new Set(uploads.map(({ job }) => job.id));
  return [...uploads.map(convertUpload), ...jobs.filter(({ id }) => !uploadIds.has(id)).map(convertJob)];
}
