import { randomUUID } from 'node:crypto';
import type { DraftReview, Recipe, RecipeContent } from '@/api/generated';
import { buildFormValues, type IngredientLine, type RecipeFormValues } from '@/domain/editor/formValues';
import { buildRecipe } from '../../support/factories';

export function buildDraft(content: Partial<RecipeContent> = {}, review: Partial<DraftReview> = {}): Recipe {
  return buildRecipe(content, {
    cookbook_id: null,
    current_revision: 0,
    current_revision_id: null,
    source_kind: 'card',
    original_media: [{ key: 'card.jpg', media_type: 'image/jpeg' }],
    review: {
      flagged_ingredients: [],
      servings_need_review: false,
      is_title_missing: false,
      is_illegible: false,
      transcript: null,
      target_cookbook_id: null,
      ...review,
    },
  });
}

export function buildValues(recipe: Recipe = buildRecipe()): RecipeFormValues {
  return buildFormValues(recipe, recipe.cookbook_id, randomUUID);
}

export function editLine(values: RecipeFormValues, index: number, changes: Partial<IngredientLine>): RecipeFormValues {
  const id = values.ingredientIds[index]!;
  return { ...values, ingredients: { ...values.ingredients, [id]: { ...values.ingredients[id]!, ...changes } } };
}
