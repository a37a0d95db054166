import fc from 'fast-check';
import { findRecipeShare } from '@/domain/cart/changes';
import { formatLineAmount, mergeCart, mergeLines } from '@/domain/cart/merge';
import { formatIngredient } from '@/domain/quantities/display';
import unitDefinitions from '@/domain/quantities/unitDefinitions.json';
import { buildRecipeItems } from '../../support/cartFactories';
import { buildIngredient, buildRecipe } from '../../support/factories';

fc.configureGlobal({ seed: 20_270_109, numRuns: 200 });

const POSITIVE_NUMBER = String.raw`(?:(?:[1-9]\d* )?[⅛¼⅓⅜½⅝⅔¾⅞]|[1-9]\d*(?:\.\d+)?|0\.0*[1-9]\d*)`;
const VALID_AMOUNT = new RegExp(`^(?:a pinch|(?:up to |${POSITIVE_NUMBER}–)?${POSITIVE_NUMBER}(?: [a-z ]+)?)$`);

const servingsArbitrary = fc.integer({ min: 1, max: 99 });
const scaleFactorArbitrary = fc.oneof(
  fc.constant(1),
  fc.tuple(servingsArbitrary, servingsArbitrary).map(([servings, baseServings]) => servings / baseServings),
);
const ingredientArbitrary = fc
  .record({
    name: fc.constantFrom('egg', 'Eggs', 'chopped onion', 'onions', 'sugar', 'brown sugar'),
    quantity: fc.oneof(fc.integer({ min: 1, max: 12 }), fc.double({ min: 0.001, max: 500_000, noNaN: true })),
    unit: fc.oneof(fc.constantFrom(null, 'tsp', 'cup', 'g', 'oz'), fc.constantFrom(...Object.keys(unitDefinitions))),
    isRange: fc.boolean(),
  })
  .map(({ isRange, ...fields }) => buildIngredient({ ...fields, quantity_max: isRange ? fields.quantity * 2 : null }));
const recipeItemsArbitrary = fc
  .tuple(fc.array(ingredientArbitrary, { minLength: 1, maxLength: 6 }), scaleFactorArbitrary)
  .map(([ingredients, scaleFactor]) => buildRecipeItems(buildRecipe({ ingredients }), scaleFactor));
const cartArbitrary = fc.array(recipeItemsArbitrary, { maxLength: 4 }).map((recipes) => recipes.flat());

test('adding and then removing a recipe restores the cart', () => {
  fc.assert(
    fc.property(cartArbitrary, recipeItemsArbitrary, (cart, addedItems) => {
      const extendedCart = [...cart, ...addedItems];
      const share = findRecipeShare(extendedCart, addedItems[0]!.source_recipe_id!);
      expect(mergeCart(extendedCart.filter((item) => !share.includes(item)))).toEqual(mergeCart(cart));
    }),
  );
});

test('a merged amount is never blank, zero or NaN', () => {
  fc.assert(
    fc.property(cartArbitrary, (cart) => {
      const amounts = mergeLines(cart).map(formatLineAmount);
      expect(amounts.filter((amount) => !VALID_AMOUNT.test(amount))).toEqual([]);
    }),
  );
});

test('a scaled amount is never blank, zero or NaN', () => {
  fc.assert(
    fc.property(ingredientArbitrary, scaleFactorArbitrary, (ingredient, scaleFactor) => {
      expect(formatIngredient(ingredient, scaleFactor).amount).toMatch(VALID_AMOUNT);
    }),
    { numRuns: 2000 },
  );
});
