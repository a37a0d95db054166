import {
  changeCart,
  createRecipe,
  deleteRecipe,
  getCartItems,
  saveDraft,
  saveRecipe,
  undeleteRecipe,
} from '@/sync/actions';
import { getLocalData } from '@/sync/store';
import { buildContent, buildRecipe, familyCookbook, marco } from '../support/factories';
import {
  apiMock,
  buildCartRow,
  editRecipe,
  getVisibleRecipe,
  listVisibleTitles,
  restartApp,
  runSyncCycle,
  startSyncedDevice,
} from './device';
import { buildErrorReply, type FakeServer, type Fault } from './fakeServer';

const soup = buildRecipe({ title: 'Soup' }, { cookbook_id: familyCookbook.id });
let server: FakeServer;

beforeEach(async () => {
  server = await startSyncedDevice([soup]);
});

function listWrittenTitles() {
  return server.revisions.map(({ content }) => content.title);
}

describe('queueing', () => {
  test('an edit shows as pending, also after a restart', async () => {
    await editRecipe(soup.id, { title: 'Stew' });
    await restartApp();
    expect(getVisibleRecipe(soup.id)).toMatchObject({ isPending: true, content: { title: 'Stew' } });
  });

  test('a sent edit is no longer pending', async () => {
    await editRecipe(soup.id, { title: 'Stew' });
    await runSyncCycle();
    expect(getVisibleRecipe(soup.id)).toMatchObject({ isPending: false, current_revision: 2 });
  });

  test('a creation and its edits replay in order, each based on the one before', async () => {
    const recipeId = await createRecipe({ cookbookId: familyCookbook.id, content: buildContent({ title: 'First' }) });
    await editRecipe(recipeId, { title: 'Second' });
    await editRecipe(recipeId, { title: 'Third' });
    await restartApp();
    await runSyncCycle();
    expect(listWrittenTitles()).toEqual(['First', 'Second', 'Third']);
  });

  test('a save without a change queues nothing', async () => {
    await saveRecipe({ base: soup, content: { ...soup.content } });
    expect(getLocalData().outbox).toEqual([]);
  });

  test('a save that only removes an original is queued without a new revision', async () => {
    const base = { ...soup, original_media: [{ key: 'card.jpg', media_type: 'image/jpeg' }] };
    await saveRecipe({ base, content: soup.content, originalMediaKeys: [] });
    expect(getVisibleRecipe(soup.id)).toMatchObject({ isPending: true, current_revision: 1 });
  });

  test('a saved draft appears in its cookbook before it is sent', async () => {
    const draft = buildRecipe({}, { cookbook_id: null, current_revision: 0, current_revision_id: null });
    await saveDraft({ draft, cookbookId: familyCookbook.id, content: draft.content });
    expect(getVisibleRecipe(draft.id)).toMatchObject({ cookbook_id: familyCookbook.id, current_revision: 1 });
  });

  test("a pending edit of a line removes the previous editor's mark from it", async () => {
    const lineChange = { editor_id: marco.id, revision_number: 1, previous_ingredient: null, previous_step: null };
    const lines = [...soup.content.ingredients, ...soup.content.steps];
    await startSyncedDevice([{ ...soup, line_changes: lines.map(({ id }) => ({ ...lineChange, line_id: id })) }]);
    await editRecipe(soup.id, { steps: soup.content.steps.map((step) => ({ ...step, text: 'Stir.' })) });
    expect(getVisibleRecipe(soup.id).line_changes).toMatchObject([{ line_id: soup.content.ingredients[0]?.id }]);
  });

  test('a deleted recipe disappears before the deletion is sent', async () => {
    await deleteRecipe(soup.id);
    expect(listVisibleTitles()).toEqual([]);
  });

  test('undoing an offline deletion keeps the recipe and its pending edit', async () => {
    await editRecipe(soup.id, { title: 'Stew' });
    const editedRecipe = getVisibleRecipe(soup.id);
    await deleteRecipe(soup.id);
    await undeleteRecipe(editedRecipe);
    expect(listVisibleTitles()).toEqual(['Stew']);
    await runSyncCycle();
    expect(listVisibleTitles()).toEqual(['Stew']);
  });
});

describe('retrying', () => {
  test.each<[string, Fault]>([
    ['a lost request', 'dropRequest'],
    ['a lost response', 'dropResponse'],
    ['429', buildErrorReply(429, 'rate_limited')],
    ['503', buildErrorReply(503, 'service_unavailable')],
  ])('after %s the edit is sent again and written once', async (_name, fault) => {
    server.faults = [fault];
    await editRecipe(soup.id, { title: 'Stew' });
    await runSyncCycle();
    await jest.advanceTimersByTimeAsync(1000);
    expect(listWrittenTitles()).toEqual(['Stew']);
    expect(getLocalData().outbox).toEqual([]);
  });

  test("a replay after a lost response does not conflict with another member's later edit", async () => {
    server.faults = ['dropResponse'];
    await editRecipe(soup.id, { title: 'Stew' });
    await runSyncCycle();
    server.editAsMarco(soup.id, { base_servings: 8 });
    await runSyncCycle();
    expect(getVisibleRecipe(soup.id)).toMatchObject({ isPending: false, content: { title: 'Stew', base_servings: 8 } });
  });

  test('the delay between attempts doubles', async () => {
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0.999);
    server.isReachable = false;
    await editRecipe(soup.id, { title: 'Stew' });
    await runSyncCycle();
    await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000 + 8000);
    randomSpy.mockRestore();
    expect(apiMock.history.put).toHaveLength(5);
  });

  test("an entry on which the server fails does not hide other members' changes", async () => {
    server.faults = [buildErrorReply(500, 'internal_error')];
    await changeCart({ created: [buildCartRow('eggs')] });
    server.editAsMarco(soup.id, { title: 'Broth' });
    await runSyncCycle();
    expect(listVisibleTitles()).toEqual(['Broth']);
  });
});

describe('401', () => {
  beforeEach(async () => {
    server.faults = [buildErrorReply(401, 'unauthenticated')];
    await editRecipe(soup.id, { title: 'Stew' });
    await runSyncCycle();
  });

  test('pauses sending', async () => {
    await jest.advanceTimersByTimeAsync(600_000);
    expect(apiMock.history.put).toHaveLength(1);
  });

  test('another user does not send the entry', async () => {
    await restartApp(marco.id);
    await runSyncCycle();
    expect(listWrittenTitles()).toEqual([]);
  });

  test('the same user resumes sending', async () => {
    await restartApp();
    await runSyncCycle();
    expect(listWrittenTitles()).toEqual(['Stew']);
  });
});

describe('cart', () => {
  const itemIds = ['eggs', 'flour', 'milk'];

  beforeEach(async () => {
    server.cartItems = itemIds.map(buildCartRow);
    await runSyncCycle();
  });

  test('opens and queues changes while every request times out', async () => {
    server.isReachable = false;
    await restartApp();
    await changeCart({ updated: [{ id: 'eggs', checked: true }], deleted_ids: ['milk'] });
    await runSyncCycle();
    expect(getCartItems()).toMatchObject([{ id: 'eggs', checked: true }, { id: 'flour' }]);
  });

  test('items checked while an older sync response is in flight stay checked', async () => {
    server.beforeResponse = async () => {
      await Promise.all(itemIds.map((id) => changeCart({ updated: [{ id, checked: true }] })));
    };
    await runSyncCycle();
    expect(getCartItems().map(({ checked }) => checked)).toEqual([true, true, true]);
  });

  test('a sent change stays applied when the pull after it fails', async () => {
    server.faults = [null, 'dropRequest'];
    await changeCart({ deleted_ids: itemIds });
    await runSyncCycle();
    expect(getCartItems()).toEqual([]);
  });
});
