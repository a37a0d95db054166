import type { Ingredient, RecipeContent } from '@/api/generated';
import { parseQuantityInput, type QuantityInput } from '@/domain/quantities/input';
import { normalizeUnit } from '@/domain/quantities/units';
import {
  formatIngredientFields,
  getIngredientLines,
  getStepLines,
  type IngredientLine,
  type RecipeFormValues,
} from './formValues';

/** Fields that wrap but hold one line can still receive line breaks from pasted text. */
function joinLines(text: string): string {
  return text.replace(/[\r\n]+/g, ' ').trim();
}

export function parseWholeNumber(text: string): number | null {
  if (!text.trim()) return null;
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

/** Formatting rounds (0.333 shows as ⅓), so unchanged text stands for the stored numbers. */
export function parseLineQuantity({ quantity, stored }: IngredientLine): QuantityInput {
  if (stored && quantity === formatIngredientFields(stored).quantity) {
    return { isValid: true, quantity: stored.quantity, quantityMax: stored.quantity_max };
  }
  return parseQuantityInput(quantity);
}

function buildIngredient(line: IngredientLine, section: string | null): Ingredient {
  const { id, stored, unit, name, note } = line;
  const amount = parseLineQuantity(line);
  if (!amount.isValid) throw new RangeError(`Line ${id} has the invalid quantity ${JSON.stringify(line.quantity)}`);
  return {
    id,
    quantity: amount.quantity,
    quantity_max: amount.quantityMax,
    unit: stored && unit === formatIngredientFields(stored).unit ? stored.unit : normalizeUnit(unit),
    name: joinLines(name),
    note: joinLines(note) || null,
    section,
  };
}

function buildIngredients(lines: IngredientLine[]): Ingredient[] {
  const ingredients: Ingredient[] = [];
  let section: string | null = null;
  for (const line of lines) {
    if (line.kind === 'section') section = joinLines(line.name) || null;
    else ingredients.push(buildIngredient(line, section));
  }
  return ingredients;
}

/** values must have passed recipeFormSchema. */
export function buildRecipeContent(values: RecipeFormValues): RecipeContent {
  return {
    title: joinLines(values.title),
    base_servings: Number(values.servings),
    prep_min: parseWholeNumber(values.prepMinutes),
    cook_min: parseWholeNumber(values.cookMinutes),
    tags: values.tags,
    original_author: joinLines(values.originalAuthor) || null,
    notes: values.notes.trim() || null,
    ingredients: buildIngredients(getIngredientLines(values)),
    steps: getStepLines(values).map(({ id, text, timerSeconds }) => ({
      id,
      text: text.trim(),
      timer_seconds: timerSeconds,
    })),
  };
}
