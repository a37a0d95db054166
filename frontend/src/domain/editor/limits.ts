import { z } from 'zod';
import { zIngredient, zRecipeContent, zStep } from '@/api/generated/zod.gen';

function getMaxLength(schema: z.ZodString): number {
  return schema.maxLength ?? Infinity;
}

function getMaxCount(schema: z.ZodArray): number {
  return z.toJSONSchema(schema).maxItems ?? Infinity;
}

const content = zRecipeContent.shape;
const ingredient = zIngredient.shape;

export const MAX_LENGTHS = {
  title: getMaxLength(content.title),
  originalAuthor: getMaxLength(content.original_author.unwrap()),
  notes: getMaxLength(content.notes.unwrap()),
  tag: getMaxLength(content.tags.element),
  unit: getMaxLength(ingredient.unit.unwrap()),
  name: getMaxLength(ingredient.name),
  note: getMaxLength(ingredient.note.unwrap()),
  section: getMaxLength(ingredient.section.unwrap()),
  step: getMaxLength(zStep.shape.text),
};

export const MAX_COUNTS = {
  tags: getMaxCount(content.tags),
  ingredients: getMaxCount(content.ingredients),
  steps: getMaxCount(content.steps),
};
