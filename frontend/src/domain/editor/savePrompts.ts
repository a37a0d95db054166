import type { Cookbook, Recipe } from '@/api/generated';
import { getKeptOriginalKeys } from '@/domain/capture/originals';
import { isContentEqual } from '@/domain/lineage/equality';
import { buildRecipeContent } from './content';
import { getFlaggedLines, type RecipeFormValues } from './formValues';

export type SavePrompt = 'flaggedLines' | 'shareOriginal' | 'reason';

interface SaveContext {
  base: Recipe | undefined;
  /** Undefined for a new recipe and a draft. */
  currentCookbook: Cookbook | undefined;
  targetCookbook: Cookbook;
}

/** Returns the questions that precede a save, in order. */
export function getSavePrompts(values: RecipeFormValues, context: SaveContext): SavePrompt[] {
  const { base, currentCookbook, targetCookbook } = context;
  if (!base || !currentCookbook) return getFlaggedLines(values).length > 0 ? ['flaggedLines'] : [];

  const prompts: SavePrompt[] = [];
  const movesToFamily = targetCookbook.id !== currentCookbook.id && targetCookbook.kind === 'family';
  if (movesToFamily && getKeptOriginalKeys(base, values.removedMediaKeys).length > 0) prompts.push('shareOriginal');
  if (currentCookbook.kind === 'family' && !isContentEqual(base.content, buildRecipeContent(values))) {
    prompts.push('reason');
  }
  return prompts;
}
