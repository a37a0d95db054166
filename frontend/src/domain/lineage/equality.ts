import isEqual from 'fast-deep-equal';
import type { Ingredient, RecipeContent, Step } from '@/api/generated';

export function isContentEqual(first: RecipeContent, second: RecipeContent): boolean {
  return isEqual(first, second);
}

function findLine(content: RecipeContent, lineId: string): Ingredient | Step | undefined {
  return [...content.ingredients, ...content.steps].find((line) => line.id === lineId);
}

/** Compares the ingredient or step with lineId in two versions of a recipe. */
export function isLineEqual(first: RecipeContent, second: RecipeContent, lineId: string): boolean {
  return isEqual(findLine(first, lineId), findLine(second, lineId));
}
