import { randomUUID } from 'node:crypto';
import type { CartItem, Ingredient, Recipe } from '@/api/generated';
import { buildRecipeItem, type NewCartItem } from '@/domain/cart/items';
import { buildIngredient, buildRecipe } from './factories';

export function assignId(item: NewCartItem): CartItem {
  return { ...item, id: randomUUID() };
}

export function buildRecipeItems(recipe: Recipe, scaleFactor = 1): CartItem[] {
  return recipe.content.ingredients.map((ingredient) => assignId(buildRecipeItem(recipe, ingredient, scaleFactor)));
}

/** Each ingredient comes from a recipe of its own, with the id "recipe-1" and the title "Recipe 1" onward. */
export function buildCartItems(...ingredients: Partial<Ingredient>[]): CartItem[] {
  return ingredients.flatMap((ingredient, index) => {
    const content = { title: `Recipe ${index + 1}`, ingredients: [buildIngredient({ unit: null, ...ingredient })] };
    return buildRecipeItems(buildRecipe(content, { id: `recipe-${index + 1}` }));
  });
}
