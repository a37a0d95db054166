import { screen } from '@testing-library/react-native';
import type { Recipe, SyncPage } from '@/api/generated';
import { buildRecipe, familyCookbook, marco } from '../support/factories';
import { apiMock, openScreen, pressButton, renderApp } from '../support/renderApp';

async function renderRecipe(recipe: Recipe, page: Partial<SyncPage> = {}) {
  await renderApp({ page: { recipes: [recipe], ...page } });
  await openScreen('RecipeDetail', { recipeId: recipe.id });
}

async function deleteOpenRecipe() {
  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete recipe');
}

test('the stepper scales the ingredients', async () => {
  await renderRecipe(buildRecipe({ base_servings: 2 }));
  await pressButton('More servings');
  expect(screen.getByText('1 ½ cups')).toBeOnTheScreen();
});

test('Reset returns to the written amounts', async () => {
  await renderRecipe(buildRecipe({ base_servings: 2 }));
  await pressButton('More servings');
  await pressButton('Reset servings');
  expect(screen.getByText('1 cup')).toBeOnTheScreen();
});

test.each([
  [1, 'Fewer servings'],
  [99, 'More servings'],
])('the stepper stops at %i', async (servings, buttonName) => {
  await renderRecipe(buildRecipe({ base_servings: servings }));
  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
});

test('a recipe without steps says how to add them', async () => {
  await renderRecipe(buildRecipe({ steps: [] }));
  expect(screen.getByText(/No steps yet/)).toBeOnTheScreen();
});

test('a failed cover can be retried', async () => {
  const recipe = buildRecipe();
  apiMock.onPost().reply(200, { cover: recipe.cover, regenerations_left: 5 });
  await renderRecipe({ ...recipe, cover: { ...recipe.cover, state: 'failed' } });
  await pressButton('Try again');
  expect(apiMock.history.post.map((request) => request.url)).toEqual([`/recipes/${recipe.id}/cover/retry`]);
});

test('deleting the only recipe returns to the empty Library', async () => {
  await renderRecipe(buildRecipe());
  await deleteOpenRecipe();
  expect(await screen.findByText('Add your first recipe')).toBeOnTheScreen();
});

test('Undo restores a deleted recipe', async () => {
  await renderRecipe(buildRecipe({ title: 'Scones' }));
  await deleteOpenRecipe();
  await pressButton('Undo');
  expect(await screen.findByRole('button', { name: /^Scones, added by/ })).toBeOnTheScreen();
});

test("a member cannot delete another member's recipe", async () => {
  const recipe = buildRecipe({}, { cookbook_id: familyCookbook.id, created_by: marco.id });
  await renderRecipe(recipe, { cookbooks: [{ ...familyCookbook, owner_id: marco.id }] });
  await pressButton('More actions');
  expect(await screen.findByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('a recipe that is not in the local store shows an explanation', async () => {
  await renderApp();
  await openScreen('RecipeDetail', { recipeId: 'unknown' });
  expect(screen.getByText('This recipe is no longer here')).toBeOnTheScreen();
});
