import type { RecipeContent } from '@/api/generated';
import { foldText } from './formatting';

interface SearchText {
  title: string;
  allFields: string;
}

interface SearchableRecipe {
  content: RecipeContent;
}

/** Removed from a term so that "berries" finds "berry" and "berry" finds "berries". At least 3 letters remain. */
const INFLECTED_TERM = /^(.{3,}?)(?:ies|es|s)$|^(.{4,})y$/;

const searchTextCache = new WeakMap<RecipeContent, SearchText>();

function normalizeText(text: string): string {
  return foldText(text).replace(/['’]/g, '');
}

function parseTerms(query: string): string[] {
  return normalizeText(query)
    .split(/[\s,.\-&]+/)
    .filter(Boolean)
    .map((term) => term.replace(INFLECTED_TERM, '$1$2'));
}

function getSearchText(content: RecipeContent): SearchText {
  const cachedText = searchTextCache.get(content);
  if (cachedText) return cachedText;
  const { title, tags, original_author, ingredients } = content;
  const fields = [title, original_author, ...tags, ...ingredients.map((ingredient) => ingredient.name)];
  const searchText = { title: normalizeText(title), allFields: normalizeText(fields.join('\n')) };
  searchTextCache.set(content, searchText);
  return searchText;
}

function includesAllTerms(text: string, terms: string[]): boolean {
  return terms.every((term) => text.includes(term));
}

/** Normalizes the text of the recipes in advance, so that the first keystroke is as fast as the others. */
export function warmSearchCache(recipes: readonly SearchableRecipe[]): void {
  for (const { content } of recipes) getSearchText(content);
}

/** Returns the recipes that contain every term of query: title matches first, otherwise in the given order. */
export function searchRecipes<Item extends SearchableRecipe>(recipes: readonly Item[], query: string): readonly Item[] {
  const terms = parseTerms(query);
  if (terms.length === 0) return recipes;
  const titleMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const recipe of recipes) {
    const { title, allFields } = getSearchText(recipe.content);
    if (includesAllTerms(title, terms)) titleMatches.push(recipe);
    else if (includesAllTerms(allFields, terms)) otherMatches.push(recipe);
  }
  return [...titleMatches, ...otherMatches];
}

/** Returns the cookbooks whose name contains every term of query, and none for an empty query. */
export function searchCookbooks<Item extends { name: string }>(cookbooks: readonly Item[], query: string): Item[] {
  const terms = parseTerms(query);
  return terms.length === 0 ? [] : cookbooks.filter(({ name }) => includesAllTerms(normalizeText(name), terms));
}
