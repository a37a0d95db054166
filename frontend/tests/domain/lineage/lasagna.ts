import type { Ingredient, RecipeContent, Step } from '@/api/generated';
import type { TextSegment } from '@/domain/lineage/wordDiff';
import { buildContent, buildIngredient, buildStep } from '../../support/factories';

export const ricotta = buildIngredient({ quantity: 200, unit: 'g', name: 'ricotta' });
export const egg = buildIngredient({ quantity: 1, unit: null, name: 'egg' });
export const sugar = buildIngredient({ quantity: 1, unit: 'tsp', name: 'sugar' });
export const salt = buildIngredient({ quantity: null, unit: null, name: 'salt' });
export const nutmeg = buildIngredient({ quantity: 0.125, unit: 'tsp', name: 'nutmeg' });
export const simmerStep = buildStep({ text: 'Simmer the sauce for 30 minutes.', timer_seconds: 1800 });
export const bakeStep = buildStep({ text: 'Layer and bake.' });

/** Has every line above except nutmeg. */
export const lasagna = buildContent({
  title: 'Sunday Lasagna',
  tags: ['dinner'],
  ingredients: [ricotta, egg, sugar, salt],
  steps: [simmerStep, bakeStep],
});

export function editIngredient(target: Ingredient, changes: Partial<Ingredient>, content = lasagna): RecipeContent {
  const ingredients = content.ingredients.map((line) => (line.id === target.id ? { ...line, ...changes } : line));
  return { ...content, ingredients };
}

export function editSimmerStep(changes: Partial<Step>): RecipeContent {
  return { ...lasagna, steps: [{ ...simmerStep, ...changes }, bakeStep] };
}

/** Writes added text as [+text] and removed text as [-text]. */
export function formatSegments(segments: TextSegment[]): string {
  return segments.map(({ text, change }) => (change ? `[${change === 'added' ? '+' : '-'}${text}]` : text)).join('');
}
