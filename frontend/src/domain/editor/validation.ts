import { z } from 'zod';
import { zRecipeContent } from '@/api/generated/zod.gen';
import { parseLineQuantity, parseWholeNumber } from './content';
import { getIngredientLines, getStepLines, type IngredientLine, type RecipeFormValues } from './formValues';
import { MAX_LENGTHS } from './limits';

/** Maps a field name to the text shown beside it, or to undefined when the field is valid. */
type FieldMessages = Record<string, string | undefined>;

function checkText(text: string, maxLength: number, requiredMessage?: string): string | undefined {
  // The server counts code points, and String.length counts UTF-16 code units.
  const { length } = [...text.trim()];
  if (length === 0) return requiredMessage;
  return length > maxLength ? `Use ${maxLength} characters or fewer. This has ${length}.` : undefined;
}

function checkNumber(text: string, schema: z.ZodType, message: string): string | undefined {
  return schema.safeParse(parseWholeNumber(text)).success ? undefined : message;
}

function checkRecipeFields(values: RecipeFormValues): FieldMessages {
  const { base_servings, prep_min, cook_min } = zRecipeContent.shape;
  return {
    title: checkText(values.title, MAX_LENGTHS.title, 'Give the recipe a title.'),
    originalAuthor: checkText(values.originalAuthor, MAX_LENGTHS.originalAuthor),
    servings: checkNumber(values.servings, base_servings, 'Servings go from 1 to 99.'),
    prepMinutes: checkNumber(values.prepMinutes, prep_min, 'Type the prep time in whole minutes.'),
    cookMinutes: checkNumber(values.cookMinutes, cook_min, 'Type the cook time in whole minutes.'),
    notes: checkText(values.notes, MAX_LENGTHS.notes),
  };
}

function checkIngredientLine(line: IngredientLine): FieldMessages {
  if (line.kind === 'section') return { name: checkText(line.name, MAX_LENGTHS.section) };
  const amount = parseLineQuantity(line);
  return {
    quantity: amount.isValid ? undefined : amount.message,
    unit: checkText(line.unit, MAX_LENGTHS.unit),
    name: checkText(line.name, MAX_LENGTHS.name, 'Name this ingredient, or remove the line.'),
    note: checkText(line.note, MAX_LENGTHS.note),
  };
}

/** Blank and removed lines are not saved, so they are not validated. */
export const recipeFormSchema = z.custom<RecipeFormValues>().superRefine((values, context) => {
  function addIssues(parentPath: string[], messages: FieldMessages): void {
    for (const [field, message] of Object.entries(messages)) {
      if (message) context.addIssue({ code: 'custom', path: [...parentPath, field], message });
    }
  }
  addIssues([], checkRecipeFields(values));
  for (const line of getIngredientLines(values)) addIssues(['ingredients', line.id], checkIngredientLine(line));
  for (const { id, text } of getStepLines(values)) {
    addIssues(['steps', id], { text: checkText(text, MAX_LENGTHS.step, 'Describe this step, or remove it.') });
  }
});
