import type { Ingredient, RecipeContent, Step } from '@/api/generated';
import { inflectFoodName } from '@/domain/foods/inflection';
import { formatDuration } from '@/domain/formatting';
import { diffLines, type LineDiff } from './lineDiff';

/** A value is an empty string when the field is not set. */
export interface FieldDiff {
  label: string;
  previous: string;
  current: string;
}

export interface ContentDiff {
  /** Changed fields only. */
  fields: FieldDiff[];
  ingredients: LineDiff<Ingredient>[];
  steps: LineDiff<Step>[];
}

export function formatMinutes(minutes: number | null): string {
  return minutes === null ? '' : formatDuration(minutes * 60);
}

const FIELDS: { label: string; format: (content: RecipeContent) => string }[] = [
  { label: 'Title', format: (content) => content.title },
  { label: 'Original author', format: (content) => content.original_author ?? '' },
  { label: 'Servings', format: (content) => String(content.base_servings) },
  { label: 'Prep time', format: (content) => formatMinutes(content.prep_min) },
  { label: 'Cook time', format: (content) => formatMinutes(content.cook_min) },
  { label: 'Tags', format: (content) => content.tags.join(', ') },
  { label: 'Notes', format: (content) => content.notes ?? '' },
];

export function formatTimer(step: Step): string {
  return step.timer_seconds === null ? '' : formatDuration(step.timer_seconds);
}

/** Compares the names in the singular, so that "egg" to "eggs" is not a new name. */
export function isRenamed(previous: Ingredient, current: Ingredient): boolean {
  return inflectFoodName(previous.name, 1) !== inflectFoodName(current.name, 1);
}

export function diffContent(previousContent: RecipeContent, content: RecipeContent): ContentDiff {
  const fields = FIELDS.map(({ label, format }) => ({
    label,
    previous: format(previousContent),
    current: format(content),
  }));
  return {
    fields: fields.filter(({ previous, current }) => previous !== current),
    ingredients: diffLines(previousContent.ingredients, content.ingredients),
    steps: diffLines(previousContent.steps, content.steps),
  };
}
