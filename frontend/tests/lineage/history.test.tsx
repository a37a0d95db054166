import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { anna, defaultCookbook, marco } from '../support/factories';
import { apiMock, openScreen, pressButton, renderApp } from '../support/renderApp';
import { editedRecipe, firstRevision, marcoRevision } from './fixtures';

const recipeId = editedRecipe.id;
const REVISIONS_PATH = `/recipes/${recipeId}/revisions`;

async function readSentSave() {
  await waitFor(() => expect(apiMock.history.put).not.toHaveLength(0));
  return JSON.parse(apiMock.history.put[0]?.data);
}

beforeEach(() => {
  apiMock
    .onGet(REVISIONS_PATH)
    .reply(200, { items: [marcoRevision, firstRevision], next_cursor: null, total_count: 2 });
  apiMock.onGet(`${REVISIONS_PATH}/1`).reply(200, firstRevision);
});

test('History opens the diff of a revision', async () => {
  await renderApp({ page: { recipes: [editedRecipe] } });
  await openScreen('History', { recipeId });
  await pressButton(/^Version 2 by Marco.*Ricotta 200 g → 250 g. Less dry/);
  expect(await screen.findByLabelText('Removed: 200 g ricotta')).toBeOnTheScreen();
  expect(screen.getByLabelText('Added: 250 g ricotta')).toBeOnTheScreen();
});

test('History loads the next page at the end of the list', async () => {
  apiMock.onGet(REVISIONS_PATH).reply(200, { items: [marcoRevision], next_cursor: 2, total_count: 2 });
  apiMock.onGet(`${REVISIONS_PATH}?cursor=2`).reply(200, { items: [firstRevision], next_cursor: null, total_count: 2 });
  await renderApp({ page: { recipes: [editedRecipe] } });
  await openScreen('History', { recipeId });
  await screen.findByText('Sunday Lasagna · 2 versions');
  await fireEventAsync(screen.getByLabelText(/^Version 2 by Marco/), 'endReached');
  expect(await screen.findByLabelText(/^Version 1 by Anna/)).toBeOnTheScreen();
});

test('History that cannot be loaded does not read as empty', async () => {
  apiMock.onGet(REVISIONS_PATH).networkError();
  await renderApp({ page: { recipes: [editedRecipe] } });
  await openScreen('History', { recipeId });
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('the change mark of the current revision opens its diff from the local store', async () => {
  await renderApp({ page: { recipes: [editedRecipe] } });
  await openScreen('RecipeDetail', { recipeId });
  await pressButton('Changed by Marco: was 200 g');
  expect(await screen.findByLabelText('Added: 250 g ricotta')).toBeOnTheScreen();
});

test('restoring in a Family Cookbook saves the old snapshot with a reason', async () => {
  await renderApp({ page: { recipes: [editedRecipe] } });
  await openScreen('Revision', { recipeId, revisionNumber: 1 });
  await pressButton('Restore this version');
  await pressButton('Tastes better');
  await pressButton('Save with note');
  expect(await readSentSave()).toMatchObject({
    content: firstRevision.snapshot,
    current_revision: 2,
    restored_from_revision: 1,
    reason: 'Tastes better',
  });
});

test('restoring in a personal cookbook asks for no reason', async () => {
  await renderApp({ page: { recipes: [{ ...editedRecipe, cookbook_id: defaultCookbook.id }] } });
  await openScreen('Revision', { recipeId, revisionNumber: 1 });
  await pressButton('Restore this version');
  expect(await readSentSave()).toMatchObject({ restored_from_revision: 1, reason: null });
});

test('the work of a deleted account is attributed to "Former member"', async () => {
  const people = [anna, { ...marco, is_deleted: true }];
  await renderApp({ page: { recipes: [{ ...editedRecipe, created_by: marco.id }], people } });
  await openScreen('RecipeDetail', { recipeId });
  expect(await screen.findByText('Added by Former member')).toBeOnTheScreen();
  expect(screen.getByLabelText('Changed by Former member: was 200 g')).toBeOnTheScreen();
  await pressButton(/^Latest change by Former member/);
  expect(await screen.findByLabelText(/^Version 2 by Former member/)).toBeOnTheScreen();
});
