import { act, screen, userEvent } from '@testing-library/react-native';
import type { ActivityEntry } from '@/api/generated';
import { openCookbook } from '@/components/cookbooks/navigation';
import { markActivitySeen } from '@/stores/seenActivity';
import { editedRecipe, marcoRevision } from '../lineage/fixtures';
import { buildRecipe, buildSyncPage, defaultCookbook, familyCookbook, marco } from '../support/factories';
import { apiMock, openScreen, pressButton, renderApp, SYNC_PATH } from '../support/renderApp';

const cookbookId = familyCookbook.id;
const tacos = buildRecipe({ title: 'Tacos' }, { cookbook_id: cookbookId, created_by: marco.id });

function readPostedBodies() {
  return apiMock.history.post.map(({ data }) => JSON.parse(data));
}

async function selectOption(name: RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

describe('creating a cookbook', () => {
  beforeEach(async () => {
    await renderApp({ page: { cookbooks: [defaultCookbook] } });
    await openScreen('Tabs', { screen: 'Cookbooks' });
    await pressButton('Start a Family Cookbook');
  });

  test('sends its trimmed name and opens it', async () => {
    apiMock.onPost('/cookbooks').reply(200, familyCookbook);
    apiMock.onGet(SYNC_PATH).reply(200, buildSyncPage());
    await userEvent.paste(screen.getByLabelText('Cookbook name'), ' Moretti Family ');
    await pressButton('Create cookbook');
    expect(await screen.findByText('No recipes yet')).toBeOnTheScreen();
    expect(readPostedBodies()).toEqual([{ name: 'Moretti Family', kind: 'family' }]);
  });

  test('needs a name', async () => {
    await pressButton('Create cookbook');
    expect(await screen.findByText('Give the cookbook a name.')).toBeOnTheScreen();
  });
});

describe('the cookbook menu', () => {
  beforeEach(async () => {
    await renderApp();
    await act(async () => openCookbook(cookbookId));
    await pressButton('Cookbook options');
  });

  test('a new name shows even if the next pull fails', async () => {
    apiMock.onAny(`/cookbooks/${cookbookId}`).reply(({ data }) => [200, { ...familyCookbook, ...JSON.parse(data) }]);
    apiMock.onGet(SYNC_PATH).timeout();
    await pressButton('Rename');
    await userEvent.paste(screen.getByLabelText('Cookbook name'), 'The Morettis');
    await pressButton('Save name');
    expect(await screen.findByText('The Morettis')).toBeOnTheScreen();
  });

  test('deleting returns to the Cookbooks tab without the cookbook', async () => {
    apiMock.onDelete(`/cookbooks/${cookbookId}`).reply(204);
    apiMock.onGet(SYNC_PATH).reply(200, buildSyncPage({ cookbooks: [defaultCookbook] }));
    await pressButton('Delete cookbook');
    await pressButton('Delete cookbook');
    expect(await screen.findByText('Start a Family Cookbook')).toBeOnTheScreen();
  });
});

test("the contributor filter shows one member's recipes", async () => {
  await renderApp({ page: { recipes: [editedRecipe, tacos] } });
  await act(async () => openCookbook(cookbookId));
  await selectOption(/^Marco, 1 recipe$/);
  expect(screen.getByText('Tacos')).toBeOnTheScreen();
  expect(screen.queryByText('Sunday Lasagna')).not.toBeOnTheScreen();
});

test('an edit since the last visit is marked as new in the activity feed', async () => {
  const entry: ActivityEntry = {
    id: 2,
    kind: 'edited',
    actor_id: marco.id,
    created_at: marcoRevision.created_at,
    recipe_id: editedRecipe.id,
    recipe_title: 'Sunday Lasagna',
    source_kind: 'manual',
    revision: marcoRevision,
  };
  apiMock.onGet(`/cookbooks/${cookbookId}/activity`).reply(200, { items: [entry], next_cursor: null });
  markActivitySeen(cookbookId, 1);
  await renderApp({ page: { recipes: [editedRecipe], cookbooks: [{ ...familyCookbook, latest_activity: entry }] } });
  await act(async () => openCookbook(cookbookId));
  await userEvent.press(await screen.findByLabelText('Activity, new'));
  expect(await screen.findByLabelText(/^Marco edited Sunday Lasagna, new.*Less dry$/)).toBeOnTheScreen();
});

test('moving a recipe into a Family Cookbook asks before sharing its original', async () => {
  const recipe = buildRecipe({}, { original_media: [{ key: 'card.jpg', media_type: 'image/jpeg' }] });
  apiMock.onPost(`/recipes/${recipe.id}/move`).reply(200, recipe);
  await renderApp({ page: { recipes: [recipe] } });
  await openScreen('RecipeDetail', { recipeId: recipe.id });
  await pressButton('More actions');
  await pressButton('Move or copy');
  await selectOption(/Moretti Family/);
  await pressButton('Move recipe');
  await pressButton('Delete the original and move');
  await screen.findByText('Moved to Moretti Family');
  expect(readPostedBodies()).toEqual([{ cookbook_id: cookbookId, include_original_media: false }]);
});

test('a copy that is repeated after a lost response keeps its id', async () => {
  apiMock.onPost(`/recipes/${tacos.id}/copy`).timeout();
  await renderApp({ page: { recipes: [tacos] } });
  await openScreen('RecipeDetail', { recipeId: tacos.id });
  await pressButton('More actions');
  await pressButton('Move or copy');
  await selectOption(/My recipes/);
  await pressButton('Copy recipe');
  await screen.findByText("You're offline");
  await pressButton('Copy recipe');
  const [firstAttempt, secondAttempt] = readPostedBodies();
  expect(secondAttempt.id).toBe(firstAttempt.id);
});

test('a restored recipe leaves Recently deleted', async () => {
  const deletedRecipe = { recipe: tacos, deleted_at: tacos.updated_at, purge_at: '2999-01-01T00:00:00Z' };
  apiMock.onGet('/deleted-recipes').reply(200, [deletedRecipe]);
  await renderApp();
  await openScreen('RecentlyDeleted');
  await pressButton('Restore Tacos');
  expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
});
