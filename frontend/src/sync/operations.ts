import { randomUUID } from 'expo-crypto';
import type { Cover, Recipe, RecipeContent } from '@/api/generated';
import type { EditOperation } from './types';

const NO_COVER: Cover = {
  state: 'none',
  kind: 'generated',
  image_key: null,
  thumbnail_key: null,
  blurhash: null,
  dish_form: null,
  chosen_dish_form: null,
};

export interface NewRecipe {
  cookbookId: string;
  content: RecipeContent;
}

export interface RecipeEdit extends Pick<EditOperation, 'content' | 'originalMediaKeys' | 'restoredFromRevision'> {
  /** The recipe as it was when the Editor opened. */
  base: Recipe;
  reason?: string | null;
}

export function buildSaveOperation({ base, reason = null, ...edit }: RecipeEdit): EditOperation {
  return { ...edit, kind: 'save', recipe: base, revisionId: randomUUID(), reason };
}

export function buildCreateOperation({ cookbookId, content }: NewRecipe, userId: string): EditOperation {
  const now = new Date().toISOString();
  const base: Recipe = {
    id: randomUUID(),
    cookbook_id: cookbookId,
    created_by: userId,
    created_at: now,
    updated_at: now,
    current_revision: 0,
    current_revision_id: null,
    content,
    source_kind: 'manual',
    source_url: null,
    original_media: [],
    cover: NO_COVER,
    latest_change: null,
    line_changes: [],
    review: null,
  };
  return { ...buildSaveOperation({ base, content }), kind: 'create' };
}
