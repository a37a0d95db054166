import type { Cookbook, Recipe } from '@/api/generated';
import { formatCount } from '@/domain/formatting';

export interface Contributor {
  userId: string;
  recipeCount: number;
}

/** Lists everyone who added one of recipes, including people who have left, with the most recipes first. */
export function listContributors(recipes: Pick<Recipe, 'created_by'>[]): Contributor[] {
  const counts = new Map<string, number>();
  for (const { created_by } of recipes) counts.set(created_by, (counts.get(created_by) ?? 0) + 1);
  return [...counts]
    .map(([userId, recipeCount]) => ({ userId, recipeCount }))
    .sort((first, second) => second.recipeCount - first.recipeCount);
}

/** "18 recipes · 5 members" or "Private · 3 recipes" */
export function describeCookbook(cookbook: Cookbook, recipeCount: number): string {
  const recipes = formatCount(recipeCount, 'recipe');
  if (cookbook.kind === 'personal') return `Private · ${recipes}`;
  return `${recipes} · ${formatCount(cookbook.members.length, 'member')}`;
}
