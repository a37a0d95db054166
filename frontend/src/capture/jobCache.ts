import { queryOptions } from '@tanstack/react-query';
import { listCaptureJobs, type CaptureJob } from '@/api/generated';
import { queryClient } from '@/api/queryClient';

export const captureJobsQuery = queryOptions({
  queryKey: ['capture-jobs'],
  queryFn: async ({ signal }) => (await listCaptureJobs({ signal })).data,
  meta: { isPersisted: true },
});

/** The jobs queued since the app started, whose drafts open when they are done. Other drafts wait in their rows. */
export const awaitedJobIds = new Set<string>();

function updateJobs(update: (jobs: CaptureJob[]) => CaptureJob[]): void {
  const { queryKey } = captureJobsQuery;
  queryClient.setQueryData(queryKey, (jobs = []) => update(jobs));
  // A list request that is already in flight would overwrite the update with older data, so it is restarted.
  if (queryClient.isFetching({ queryKey })) void queryClient.invalidateQueries({ queryKey });
}

export function cacheJob(job: CaptureJob): void {
  updateJobs((jobs) =>
    jobs.some(({ id }) => id === job.id) ? jobs.map((cached) => (cached.id === job.id ? job : cached)) : [job, ...jobs],
  );
}

export function cacheAwaitedJob(job: CaptureJob): void {
  awaitedJobIds.add(job.id);
  cacheJob(job);
}

export function removeCachedJob(jobId: string): void {
  updateJobs((jobs) => jobs.filter(({ id }) => id !== jobId));
}

export function removeCachedDraftJobs(draftId: string): void {
  updateJobs((jobs) => jobs.filter((job) => job.result_recipe_id !== draftId));
}
