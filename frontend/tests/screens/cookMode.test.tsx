import { fireEventAsync, screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { useSyncStore } from '@/sync/store';
import { setAppState } from '../support/appState';
import { buildIngredient, buildRecipe, buildStep } from '../support/factories';
import { activeTags as keepAwakeTags } from '../support/keepAwakeMock';
import { openScreen, pressButton, renderApp } from '../support/renderApp';

jest.mock('expo-keep-awake', () => jest.requireActual('../support/keepAwakeMock'));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const steps = ['Rinse the rice.', 'Simmer it gently.'].map((text) => buildStep({ text }));
const rice = buildRecipe({ title: 'Rice', base_servings: 2, ingredients: [buildIngredient({ name: 'rice' })], steps });
const salad = buildRecipe({ title: 'Salad', ingredients: [buildIngredient({ name: 'spinach' })], steps: [] });

beforeEach(async () => {
  jest.clearAllMocks();
  await renderApp({ page: { recipes: [rice, salad] } });
});

test('acceptance check 9: the screen is kept awake in Cook Mode, also after locking and unlocking', async () => {
  await openScreen('CookMode', { recipeId: rice.id });
  expect(keepAwakeTags.size).toBe(1);
  await setAppState('background');
  await setAppState('active');
  expect(keepAwakeTags.size).toBe(1);
});

test.each([
  ['closed', () => pressButton('Close')],
  ['covered by another screen', () => openScreen('Privacy')],
])('the screen can sleep again when Cook Mode is %s', async (_description, leaveCookMode) => {
  await openScreen('CookMode', { recipeId: rice.id });
  await leaveCookMode();
  expect(keepAwakeTags.size).toBe(0);
});

test('Cook Mode uses the servings chosen in Recipe Detail without changing the recipe', async () => {
  await openScreen('RecipeDetail', { recipeId: rice.id });
  for (let servings = 2; servings < 6; servings++) await pressButton('More servings');
  expect(screen.getByLabelText('3 cups rice')).toBeOnTheScreen();
  await pressButton('Cook');
  await pressButton('Ingredients');
  expect(screen.getByLabelText('3 cups rice')).toBeOnTheScreen();
  expect(useSyncStore.getState().recipesById.get(rice.id)?.content.ingredients).toMatchObject([{ quantity: 1 }]);
});

test('a recipe keeps its step while the cook switches to another dish', async () => {
  await openScreen('CookMode', { recipeId: rice.id });
  await pressButton('Next step');
  await openScreen('CookMode', { recipeId: salad.id });
  await openScreen('CookMode', { recipeId: rice.id });
  expect(await screen.findByText('Step 2 of 2')).toBeOnTheScreen();
});

test('a finished recipe starts at its first step the next time', async () => {
  await openScreen('CookMode', { recipeId: rice.id });
  for (const name of ['Next step', 'Finish', 'Done']) await pressButton(name);
  await openScreen('CookMode', { recipeId: rice.id });
  expect(await screen.findByText('Step 1 of 2')).toBeOnTheScreen();
});

test('read-aloud speaks each step and stops it on leaving the step', async () => {
  await openScreen('CookMode', { recipeId: rice.id });
  await fireEventAsync.press(screen.getByRole('switch', { name: 'Read aloud' }));
  await pressButton('Next step');
  await pressButton('Close');
  expect(jest.mocked(Speech.speak).mock.calls).toEqual([['Rinse the rice.'], ['Simmer it gently.']]);
  expect(Speech.stop).toHaveBeenCalledTimes(2);
});

test('a recipe without steps lists its ingredients', async () => {
  await openScreen('CookMode', { recipeId: salad.id });
  expect(screen.getByLabelText('1 cup spinach')).toBeOnTheScreen();
});
