import { searchCookbooks, searchRecipes } from '@/domain/search';
import { buildIngredient, buildRecipe } from '../support/factories';

const recipes = [
  buildRecipe({ title: 'Minestrone', tags: ['Dinner'], ingredients: [buildIngredient({ name: 'tomatoes' })] }),
  buildRecipe({ title: 'Tomato Soup' }),
  buildRecipe({ title: 'Crème Brûlée', original_author: 'Aunt Lucie' }),
  buildRecipe({ title: 'Nonna’s Muffins', ingredients: [buildIngredient({ name: 'blueberries' })] }),
  buildRecipe({ title: '番茄炒蛋' }),
];

const findTitles = (query: string) => searchRecipes(recipes, query).map((recipe) => recipe.content.title);

test.each([
  ['part of a title', 'mines', ['Minestrone']],
  ['a tag', 'dinner', ['Minestrone']],
  ['the original author', 'lucie', ['Crème Brûlée']],
  ['a title typed without accents', 'CREME brulee', ['Crème Brûlée']],
  ['a title typed with a straight apostrophe', "nonna's", ['Nonna’s Muffins']],
  ['a plural ingredient by its singular', 'blueberry', ['Nonna’s Muffins']],
  ['terms from different fields', ' dinner,  tomato ', ['Minestrone']],
  ['a title in another script', '番茄', ['番茄炒蛋']],
  ['nothing for regular expression syntax', '(*', []],
])('finds %s', (_description, query, expectedTitles) => {
  expect(findTitles(query)).toEqual(expectedTitles);
});

test('ranks title matches before ingredient matches', () => {
  expect(findTitles('tomatoes')).toEqual(['Tomato Soup', 'Minestrone']);
});

test('a blank query matches every recipe', () => {
  expect(searchRecipes(recipes, '  ')).toEqual(recipes);
});

test('finds a cookbook by part of its name', () => {
  expect(searchCookbooks([{ name: 'Moretti Family' }, { name: 'Weeknights' }], 'more')).toEqual([
    { name: 'Moretti Family' },
  ]);
});

test('a blank query matches no cookbook', () => {
  expect(searchCookbooks([{ name: 'Weeknights' }], '')).toEqual([]);
});
