import { foldText } from '@/domain/formatting';
import { MAX_COUNTS, MAX_LENGTHS } from './limits';

const STARTER_TAGS = ['Breakfast', 'Dinner', 'Dessert', 'Baking', 'Quick', 'Vegetarian', 'Holiday'];
const MAX_SUGGESTION_COUNT = 12;

/** Adds the comma-separated tags of text. A known tag keeps its spelling, whatever the typed case and accents. */
export function addTags(tags: string[], text: string, knownTags: string[]): string[] {
  const result = [...tags];
  for (const part of text.split(',')) {
    const typed = part.replace(/\s+/g, ' ').trim();
    const tag = [...result, ...knownTags].find((known) => foldText(known) === foldText(typed)) ?? typed;
    if (tag && !result.includes(tag)) result.push(tag);
  }
  return result;
}

/** Returns the text that refuses tags, or undefined when they are within the limits. */
export function checkTags(tags: string[]): string | undefined {
  if (tags.length > MAX_COUNTS.tags) return `A recipe holds up to ${MAX_COUNTS.tags} tags.`;
  if (tags.some((tag) => tag.length > MAX_LENGTHS.tag)) return `Keep a tag to ${MAX_LENGTHS.tag} characters or fewer.`;
  return undefined;
}

export function suggestTags(tags: string[], text: string, knownTags: string[]): string[] {
  const usedTags = new Set(tags.map(foldText));
  return addTags(knownTags, STARTER_TAGS.join(), [])
    .filter((tag) => !usedTags.has(foldText(tag)) && foldText(tag).includes(foldText(text.trim())))
    .slice(0, MAX_SUGGESTION_COUNT);
}
