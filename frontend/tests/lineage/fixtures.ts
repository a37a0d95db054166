import type { Revision } from '@/api/generated';
import { editIngredient, lasagna, ricotta } from '../domain/lineage/lasagna';
import { anna, buildRecipe, familyCookbook, marco } from '../support/factories';

export const firstRevision: Revision = {
  id: 'revision-1',
  number: 1,
  kind: 'created',
  author_id: anna.id,
  reason: null,
  created_at: '2026-11-08T14:15:00Z',
  restored_from_revision: null,
  previous_content: null,
  snapshot: lasagna,
};

export const marcoRevision: Revision = {
  ...firstRevision,
  id: 'revision-2',
  number: 2,
  kind: 'edited',
  author_id: marco.id,
  reason: 'Less dry',
  previous_content: lasagna,
  snapshot: editIngredient(ricotta, { quantity: 250 }),
};

/** Added by Anna; Marco then changed the ricotta from 200 g to 250 g. */
export const editedRecipe = buildRecipe(marcoRevision.snapshot, {
  cookbook_id: familyCookbook.id,
  current_revision: 2,
  current_revision_id: marcoRevision.id,
  latest_change: marcoRevision,
  line_changes: [
    { line_id: ricotta.id, editor_id: marco.id, revision_number: 2, previous_ingredient: ricotta, previous_step: null },
  ],
});
