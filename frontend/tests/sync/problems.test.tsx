import { act, screen, waitFor } from '@testing-library/react-native';
import { saveRecipe } from '@/sync/actions';
import { requestSync } from '@/sync/engine';
import { buildRecipe, defaultCookbook, familyCookbook } from '../support/factories';
import { apiMock, pressButton, renderApp } from '../support/renderApp';
import { buildErrorReply, FakeServer } from './fakeServer';

const soup = buildRecipe({ title: 'Soup' }, { cookbook_id: familyCookbook.id });
let server: FakeServer;

async function saveAsStew() {
  await act(async () => {
    await saveRecipe({ base: soup, content: { ...soup.content, title: 'Stew' } });
    await requestSync();
  });
}

beforeEach(async () => {
  server = new FakeServer(apiMock, [soup]);
  await renderApp();
});

test("a conflict shows the other member's change beside mine", async () => {
  server.editAsMarco(soup.id, { title: 'Broth' }, 'It is thin');
  await saveAsStew();
  expect(await screen.findByText('Marco changed this too')).toBeOnTheScreen();
  expect(screen.getByText('“It is thin”')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Added: (Broth|Stew)$/)).toHaveLength(2);
});

test('a postponed conflict can be resolved from the Library', async () => {
  server.editAsMarco(soup.id, { title: 'Broth' });
  await saveAsStew();
  await pressButton('Close');
  await pressButton('Review');
  await pressButton('Keep mine');
  await waitFor(() => expect(server.getRecipe(soup.id).content.title).toBe('Stew'));
});

test('an edit to a cookbook that I was removed from can be saved to My recipes', async () => {
  server.cookbooks = [defaultCookbook];
  await saveAsStew();
  await pressButton('Save to My recipes');
  expect(await screen.findByLabelText('Stew, added by Anna')).toBeOnTheScreen();
});

test("a refused edit shows the server's message", async () => {
  server.faults = [buildErrorReply(422, 'limit_reached', 'This recipe has too many steps.')];
  await saveAsStew();
  expect(await screen.findByText('This recipe has too many steps.')).toBeOnTheScreen();
});
