import type { CaptureJob } from '@/api/generated';

export function buildJob(overrides: Partial<CaptureJob> = {}): CaptureJob {
  return {
    id: 'job',
    kind: 'link',
    status: 'queued',
    error: null,
    cookbook_id: null,
    url: null,
    media_keys: [],
    target_draft_id: null,
    result_recipe_id: null,
    draft_title: null,
    created_at: '2027-01-09T12:00:00Z',
    ...overrides,
  };
}
