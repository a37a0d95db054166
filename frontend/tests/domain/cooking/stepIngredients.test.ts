import type { Ingredient } from '@/api/generated';
import { listStepIngredients } from '@/domain/cooking/stepIngredients';
import { buildIngredient, buildStep } from '../../support/factories';

function matchSteps(ingredients: Ingredient[], ...texts: string[]): Ingredient[][] {
  return listStepIngredients({ ingredients, steps: texts.map((text) => buildStep({ text })) });
}

test.each([
  ['Soften the onion in the oil.', ['large onions', 'olive oil'], ['garlic']],
  ['Bring to a boil with the eggplant.', [], ['oil', 'egg']],
  ['Stir in the tomato paste.', ['tomato paste'], ['tomatoes']],
  ['Whisk in the sugar.', ['sugar'], ['brown sugar']],
  ['Top the chicken with Parmesan.', ['chicken thighs', 'Parmesan cheese'], ['chicken stock']],
  ['Dust a baking sheet with cocoa.', ['cocoa powder'], ['baking powder', 'lasagna sheets']],
])('"%s" uses %j and not %j', (text, usedNames, unusedNames) => {
  const ingredients = [...usedNames, ...unusedNames].map((name) => buildIngredient({ name }));
  expect(
    matchSteps(ingredients, text)
      .flat()
      .map(({ name }) => name),
  ).toEqual(usedNames);
});

test('a repeated ingredient comes from the section that the step is working on', () => {
  const crustSugar = buildIngredient({ name: 'sugar', section: 'Crust' });
  const filling = ['apples', 'sugar'].map((name) => buildIngredient({ name, section: 'Filling' }));
  expect(matchSteps([crustSugar, ...filling], 'Toss the apples with the sugar.')).toEqual([filling]);
});

test('unnamed ingredients belong to the first step that names their section', () => {
  const filling = ['ricotta', 'nutmeg'].map((name) => buildIngredient({ name, section: 'For the filling' }));
  expect(matchSteps(filling, 'Mix the filling.', 'Spread the filling.')).toEqual([filling, []]);
});
