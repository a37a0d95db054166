import { createRecipe, deleteRecipe, saveDraft, saveRecipe } from '@/sync/actions';
import { discardEntry, getConflict, keepMyEdit, retryEntry, saveToDefaultCookbook } from '@/sync/resolution';
import { getLocalData } from '@/sync/store';
import { anna, buildContent, buildRecipe, defaultCookbook, familyCookbook, marco } from '../support/factories';
import {
  apiMock,
  editRecipe,
  getRejectedEntry,
  getVisibleRecipe,
  listVisibleTitles,
  restartApp,
  runSyncCycle,
  startSyncedDevice,
} from './device';
import { buildErrorReply, type FakeServer } from './fakeServer';

const soup = buildRecipe({ title: 'Soup' }, { cookbook_id: familyCookbook.id });
const toast = buildRecipe({ title: 'Toast' }, { cookbook_id: familyCookbook.id });
let server: FakeServer;

beforeEach(async () => {
  server = await startSyncedDevice([soup, toast]);
});

function listDefaultCookbookRecipes() {
  return [...server.recipes.values()].filter((recipe) => recipe.cookbook_id === defaultCookbook.id);
}

test('an edit conflicts with a change that was pulled while the Editor was open', async () => {
  const base = getVisibleRecipe(soup.id);
  server.editAsMarco(soup.id, { title: 'Theirs' });
  await runSyncCycle();
  await saveRecipe({ base, content: { ...base.content, base_servings: 2 } });
  await runSyncCycle();
  expect(getRejectedEntry().rejection?.kind).toBe('conflict');
});

describe('409', () => {
  beforeEach(async () => {
    await editRecipe(soup.id, { title: 'Mine' }, 'Clearer');
    await editRecipe(soup.id, { notes: 'Serve hot.' }, 'A tip');
    server.editAsMarco(soup.id, { title: 'Theirs', base_servings: 8 });
    await runSyncCycle();
  });

  test('the conflict survives a restart with both versions', async () => {
    await restartApp();
    expect(getConflict(getLocalData(), getRejectedEntry())).toMatchObject({
      myEdit: { content: { title: 'Mine', notes: 'Serve hot.' } },
      serverRecipe: { content: { title: 'Theirs' } },
    });
  });

  test('only that recipe is blocked', async () => {
    await editRecipe(toast.id, { title: 'Bruschetta' });
    await runSyncCycle();
    expect(server.revisions.map(({ content }) => content.title)).toEqual(['Theirs', 'Bruschetta']);
  });

  test('"Keep mine" writes all my edits as one revision on top of theirs', async () => {
    await keepMyEdit(getRejectedEntry().id);
    await runSyncCycle();
    expect(server.revisions).toMatchObject([
      { authorId: marco.id, content: { title: 'Theirs' } },
      {
        authorId: anna.id,
        reason: 'Clearer · A tip',
        content: { title: 'Mine', notes: 'Serve hot.', base_servings: 8 },
      },
    ]);
  });

  test('"Keep mine" builds on a change that arrived after the conflict', async () => {
    server.editAsMarco(soup.id, { prep_min: 5 });
    await runSyncCycle();
    await keepMyEdit(getRejectedEntry().id);
    await runSyncCycle();
    expect(server.getRecipe(soup.id).content).toMatchObject({ title: 'Mine', prep_min: 5 });
  });

  test('a second answer to the same prompt has no effect', async () => {
    const { id } = getRejectedEntry();
    await Promise.all([keepMyEdit(id), discardEntry(id)]);
    expect(listVisibleTitles()).toEqual(['Mine', 'Toast']);
  });

  test('"Discard" drops all my edits and shows their version', async () => {
    await discardEntry(getRejectedEntry().id);
    expect(getVisibleRecipe(soup.id)).toMatchObject({ isPending: false, content: { title: 'Theirs', notes: null } });
  });

  test('Undo brings the conflict back', async () => {
    const undoDiscard = await discardEntry(getRejectedEntry().id);
    await undoDiscard();
    const conflict = getConflict(getLocalData(), getRejectedEntry());
    expect(conflict?.myEdit.content).toMatchObject({ title: 'Mine', notes: 'Serve hot.' });
  });
});

describe('403 not_a_member', () => {
  beforeEach(() => {
    server.cookbooks = [defaultCookbook];
  });

  test('drops the cookbook and its recipes, and keeps the edit', async () => {
    await editRecipe(soup.id, { title: 'Mine' });
    await runSyncCycle();
    await restartApp();
    expect(getLocalData()).toMatchObject({
      cookbooks: [defaultCookbook],
      recipes: new Map(),
      outbox: [{ content: { title: 'Mine' }, rejection: { kind: 'orphaned' } }],
    });
  });

  test('"Save to My recipes" creates one recipe from all my edits', async () => {
    await editRecipe(soup.id, { title: 'Mine' });
    await editRecipe(soup.id, { base_servings: 2 });
    await runSyncCycle();
    await saveToDefaultCookbook(getRejectedEntry().id);
    await runSyncCycle();
    expect(listDefaultCookbookRecipes()).toMatchObject([{ content: { title: 'Mine', base_servings: 2 } }]);
  });

  test('"Save to My recipes" keeps the id of a draft, and so its cover and originals', async () => {
    const draft = buildRecipe({}, { cookbook_id: null, current_revision: 0, current_revision_id: null });
    server.recipes.set(draft.id, draft);
    await saveDraft({ draft, cookbookId: familyCookbook.id, content: draft.content });
    await runSyncCycle();
    await saveToDefaultCookbook(getRejectedEntry().id);
    await runSyncCycle();
    expect(listDefaultCookbookRecipes()).toMatchObject([{ id: draft.id }]);
  });

  test('a deletion is dropped, since it has nothing to keep', async () => {
    await deleteRecipe(soup.id);
    await runSyncCycle();
    expect(getLocalData().outbox).toEqual([]);
  });
});

test('an edit of a recipe that moved to a private cookbook drops that recipe alone', async () => {
  await editRecipe(soup.id, { title: 'Mine' });
  server.recipes.set(soup.id, { ...soup, cookbook_id: 'private-cookbook' });
  server.faults = [null, 'dropRequest'];
  await runSyncCycle();
  expect(listVisibleTitles()).toEqual(['Toast']);
});

describe('404', () => {
  beforeEach(async () => {
    await editRecipe(soup.id, { title: 'Mine' });
    server.deletedIds.add(soup.id);
    await runSyncCycle();
  });

  test('drops the recipe and keeps the edit', () => {
    expect(listVisibleTitles()).toEqual(['Toast']);
    expect(getRejectedEntry()).toMatchObject({ content: { title: 'Mine' }, rejection: { kind: 'orphaned' } });
  });

  test('the edit is sent once the recipe is restored', async () => {
    server.deletedIds.clear();
    await runSyncCycle();
    await runSyncCycle();
    expect(server.getRecipe(soup.id).content.title).toBe('Mine');
  });
});

describe('other 4xx', () => {
  test('a forbidden deletion drops nothing and keeps the message', async () => {
    server.faults = [buildErrorReply(403, 'forbidden', 'Only the owner can do that.')];
    await deleteRecipe(soup.id);
    await runSyncCycle();
    expect(listVisibleTitles()).toEqual(['Soup', 'Toast']);
    expect(getRejectedEntry().rejection).toEqual({ kind: 'failed', message: 'Only the owner can do that.' });
  });

  test('a failed entry is not sent again by itself', async () => {
    server.faults = [buildErrorReply(422, 'limit_reached')];
    await editRecipe(soup.id, { title: 'Mine' });
    await runSyncCycle();
    await runSyncCycle();
    expect(apiMock.history.put).toHaveLength(1);
  });

  test('"Try again" sends a failed creation with the correction made after it', async () => {
    server.faults = [buildErrorReply(422, 'invalid_request')];
    const recipeId = await createRecipe({ cookbookId: familyCookbook.id, content: buildContent({ title: 'Invalid' }) });
    await runSyncCycle();
    await editRecipe(recipeId, { title: 'Corrected' });
    await retryEntry(getRejectedEntry().id);
    await runSyncCycle();
    expect(server.revisions).toMatchObject([{ recipeId, content: { title: 'Corrected' } }]);
  });
});
