import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { Recipe, RecipeSave } from '@/api/generated';
import { requestSync } from '@/sync/engine';
import { buildDraft } from '../domain/editor/formFixtures';
import { mockPlayer } from '../support/audioMock';
import { buildIngredient, buildRecipe, buildSyncPage, familyCookbook } from '../support/factories';
import { apiMock, openScreen, pressButton, renderApp, setIsOnline, SYNC_PATH } from '../support/renderApp';

const flour = buildIngredient({ quantity: 0.333 });
const soda = buildIngredient({ quantity: 7, unit: 'tsp', name: 'baking soda' });
const recipe = buildRecipe({ ingredients: [flour, soda] });

async function renderWithRecipe(source: Recipe) {
  apiMock.onGet(`/recipes/${source.id}`).reply(200, source);
  apiMock.onPut(`/recipes/${source.id}`).reply(200, { ...recipe, id: source.id });
  await renderApp({ page: { recipes: source.review ? [] : [source] } });
}

async function openEditor(source: Recipe) {
  await renderWithRecipe(source);
  await openScreen('Editor', { mode: source.review ? 'draft' : 'edit', recipeId: source.id });
  await screen.findByLabelText('Title');
}

function typeText(label: string, text: string) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

function waitForSave(): Promise<RecipeSave> {
  return waitFor(() => JSON.parse(apiMock.history.put[0]?.data));
}

describe('saving', () => {
  test('writes nothing without a change', async () => {
    await openEditor({ ...recipe, cookbook_id: familyCookbook.id });
    await pressButton('Save');
    await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
    await act(requestSync);
    expect(apiMock.history.put).toEqual([]);
  });

  test('keeps the base revision when another edit arrives', async () => {
    await openEditor(recipe);
    const newerRecipe = { ...recipe, current_revision: 2, current_revision_id: 'newer' };
    apiMock.onGet(SYNC_PATH).reply(200, buildSyncPage({ recipes: [newerRecipe] }));
    await act(requestSync);
    await typeText('Title', 'Crêpes');
    await pressButton('Save');
    expect(await waitForSave()).toMatchObject({ current_revision: 1, current_revision_id: recipe.current_revision_id });
  });

  test('sends the reason of a family edit', async () => {
    await openEditor({ ...recipe, cookbook_id: familyCookbook.id });
    await typeText('Ingredient 2 quantity', '1');
    await pressButton('Save');
    await pressButton('Typo');
    await pressButton('Save with note');
    expect((await waitForSave()).reason).toBe('Typo');
  });

  test('shows the error of an invalid quantity', async () => {
    await openEditor(recipe);
    await typeText('Ingredient 1 quantity', 'lots');
    await pressButton('Save');
    expect(await screen.findByText(/^Type a number/)).toBeOnTheScreen();
  });

  test('omits a removed original', async () => {
    await openEditor(buildDraft());
    await pressButton('Remove the card');
    await pressButton('Save');
    expect((await waitForSave()).original_media_keys).toEqual([]);
  });
});

test('restores an unsaved edit after the system has ended the app', async () => {
  await openEditor(recipe);
  await typeText('Title', 'Crêpes');
  await waitFor(async () => expect(await AsyncStorage.getItem('editor-autosave')).toContain('Crêpes'));
  await screen.unmountAsync();
  await openEditor(recipe);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Crêpes');
});

describe('lines', () => {
  function performAction(label: string, actionName: string) {
    return fireEventAsync(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  }

  test('move with a screen-reader action and keep their ids', async () => {
    await openEditor(recipe);
    await performAction('Ingredient 1 options', 'moveDown');
    await pressButton('Save');
    expect((await waitForSave()).content.ingredients).toEqual([soda, flour]);
  });

  test('return to their position on Undo', async () => {
    await openEditor(recipe);
    await performAction('Ingredient 1 options', 'remove');
    await pressButton('Undo');
    expect(screen.getByLabelText('Ingredient 1 name')).toHaveDisplayValue('flour');
  });

  test('show the strip of the card when flagged', async () => {
    const flag = { ingredient_id: soda.id, source_region: { page_index: 0, left: 0, top: 0, width: 0.5, height: 0.1 } };
    await openEditor(buildDraft(recipe.content, { flagged_ingredients: [flag] }));
    expect(screen.getByText('Check this amount')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ingredient 2 in the original')).toBeOnTheScreen();
  });
});

describe('cover actions', () => {
  const coverPath = `/recipes/${recipe.id}/cover`;

  test('are disabled offline', async () => {
    await openEditor(recipe);
    await setIsOnline(false);
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Regenerate')).toBeDisabled();
    expect(screen.getByLabelText('Use a photo')).toBeDisabled();
  });

  test('retry a failed cover', async () => {
    apiMock.onPost(`${coverPath}/retry`).reply(200, { cover: recipe.cover, regenerations_left: 5 });
    await openEditor({ ...recipe, cover: { ...recipe.cover, state: 'failed' } });
    await pressButton('Try again, Painting failed');
    expect(await screen.findByLabelText('Regenerate, 5 left today')).toBeOnTheScreen();
  });
});

test('shows an illegible card above the fields', async () => {
  await openEditor(buildDraft({ ingredients: [], steps: [] }, { is_illegible: true }));
  expect(screen.getByText("We couldn't read this card")).toBeOnTheScreen();
  expect(screen.getByLabelText('Original, page 1 of 1')).toBeOnTheScreen();
});

test('shows the recording above the fields of a voice note that was not understood', async () => {
  const draft = buildDraft({ ingredients: [], steps: [] });
  await openEditor({ ...draft, original_media: [{ key: 'note.m4a', media_type: 'audio/mp4' }] });
  expect(screen.getByLabelText('Play')).toBeOnTheScreen();
});

describe('the original viewer', () => {
  beforeEach(async () => {
    const draft = buildDraft({}, { transcript: 'two cups of flour' });
    draft.original_media.push(
      { key: 'back.jpg', media_type: 'image/jpeg' },
      { key: 'note.m4a', media_type: 'audio/mp4' },
    );
    await renderWithRecipe(draft);
    await openScreen('Original', { recipeId: draft.id });
    await screen.findByText('two cups of flour');
  });

  test('turns the page', async () => {
    await pressButton('Next page');
    expect(screen.getByLabelText('Original, page 2 of 2')).toBeOnTheScreen();
  });

  test('plays the recording', async () => {
    await pressButton('Play');
    expect(mockPlayer.play).toHaveBeenCalled();
  });
});
