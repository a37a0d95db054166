import type { Ingredient, RecipeContent } from '@/api/generated';
import { collapseWhitespace } from '@/domain/formatting';
import { parseQuantityInput, splitLeadingAmount, type QuantityInput } from '@/domain/quantities/input';
import { formatUnit, normalizeUnit } from '@/domain/quantities/units';
import {
  formatIngredientFields,
  getIngredientLines,
  getStepLines,
  type IngredientLine,
  type RecipeFormValues,
} from './formValues';

/** Removes stray spaces and pasted line breaks from a one-line field, unless it still holds storedText. */
function cleanText(text: string, storedText: string | null | undefined): string {
  return text === storedText ? text : collapseWhitespace(text);
}

/** Moves the amount of a whole line typed as a name ("2 cups sugar") to the empty quantity and unit of a new row. */
export function splitTypedAmount(line: IngredientLine): IngredientLine {
  const text = collapseWhitespace(line.name);
  const amount = line.stored || (line.quantity + line.unit).trim() ? null : splitLeadingAmount(text);
  if (!amount?.remainder) return line;
  const quantity = text.slice(0, -amount.remainder.length).replace(/[^\d¼-¾⅐-⅞]+$/, '');
  return { ...line, quantity, unit: formatUnit(amount.unit, amount.quantity), name: amount.remainder };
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

function buildIngredient(line: IngredientLine, section: string): Ingredient {
  const { id, stored, unit, name, note } = line;
  const amount = parseLineQuantity(line);
  if (!amount.isValid) throw new RangeError(`Line ${id} has the invalid quantity ${JSON.stringify(line.quantity)}`);
  return {
    id,
    quantity: amount.quantity,
    quantity_max: amount.quantityMax,
    unit: stored && unit === formatIngredientFields(stored).unit ? stored.unit : normalizeUnit(unit),
    name: cleanText(name, stored?.name),
    note: cleanText(note, stored?.note) || null,
    section: cleanText(section, stored?.section) || null,
  };
}

function buildIngredients(lines: IngredientLine[]): Ingredient[] {
  const ingredients: Ingredient[] = [];
  let section = '';
  for (const line of lines) {
    if (line.kind === 'section') section = line.name;
    else ingredients.push(buildIngredient(splitTypedAmount(line), section));
  }
  return ingredients;
}

/** values must have passed recipeFormSchema. */
export function buildRecipeContent(values: RecipeFormValues): RecipeContent {
  return {
    title: cleanText(values.title, values.stored.title),
    base_servings: Number(values.servings),
    prep_min: parseWholeNumber(values.prepMinutes),
    cook_min: parseWholeNumber(values.cookMinutes),
    tags: values.tags,
    original_author: cleanText(values.originalAuthor, values.stored.original_author) || null,
    notes: values.notes.trim() || null,
    ingredients: buildIngredients(getIngredientLines(values)),
    steps: getStepLines(values).map(({ id, text, timerSeconds }) => ({
      id,
      text: text.trim(),
      timer_seconds: timerSeconds,
    })),
  };
}
