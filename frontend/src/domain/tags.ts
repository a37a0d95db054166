import type { RecipeContent } from '@/api/generated';

interface TaggedRecipe {
  content: Pick<RecipeContent, 'tags'>;
}

export function isSameTag(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Returns the distinct tags of recipes, ignoring case, the most used first. */
export function listTags(recipes: readonly TaggedRecipe[]): string[] {
  const usages = new Map<string, { tag: string; count: number }>();
  for (const tag of recipes.flatMap((recipe) => recipe.content.tags)) {
    const usage = usages.get(tag.toLowerCase()) ?? { tag, count: 0 };
    usages.set(tag.toLowerCase(), { ...usage, count: usage.count + 1 });
  }
  return [...usages.values()]
    .sort((first, second) => second.count - first.count || first.tag.localeCompare(second.tag))
    .map(({ tag }) => tag);
}
