import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { buildIngredient, buildRecipe, familyCookbook, marco } from '../support/factories';
import { apiMock, pressButton, renderApp, setIsOnline, SYNC_PATH } from '../support/renderApp';

const lasagna = buildRecipe(
  { title: 'Lasagna', tags: ['Dinner'], ingredients: [buildIngredient({ name: 'ricotta' })] },
  { cookbook_id: familyCookbook.id, created_by: marco.id },
);
const muffins = buildRecipe({ title: 'Muffins', tags: ['Baking'] });
const page = { recipes: [lasagna, muffins] };

const listCardLabels = () =>
  screen.queryAllByRole('button', { name: /, added by/ }).map((card) => card.props.accessibilityLabel);

const typeQuery = (query: string) =>
  fireEventAsync.changeText(screen.getByLabelText('Search recipes and cookbooks'), query);

test('a failed first sync shows an error and not the empty state', async () => {
  apiMock.onGet(SYNC_PATH).reply(500);
  await renderApp();
  expect(screen.getByText("Couldn't load your recipes")).toBeOnTheScreen();
});

test('search finds a recipe by an ingredient', async () => {
  await renderApp({ page });
  await typeQuery('ricotta');
  expect(listCardLabels()).toEqual(['Lasagna, added by Marco']);
});

test('search finds a cookbook by its name', async () => {
  await renderApp({ page });
  await typeQuery('moretti');
  expect(screen.getByText('Moretti Family')).toBeOnTheScreen();
});

test('a search without matches says so', async () => {
  await renderApp({ page });
  await typeQuery('saffron');
  expect(screen.getByText('No recipes found')).toBeOnTheScreen();
});

test('a tag chip filters the recipes', async () => {
  await renderApp({ page });
  await pressButton('Filter by tag: Baking');
  expect(listCardLabels()).toEqual(['Muffins, added by Anna']);
});

test('the cookbook picker filters the recipes', async () => {
  await renderApp({ page });
  await pressButton(/^Filter by cookbook/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Moretti Family' }));
  expect(listCardLabels()).toEqual(['Lasagna, added by Marco']);
});

test('going offline shows the offline banner', async () => {
  await renderApp({ page });
  await setIsOnline(false);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test.each([
  ['generating', /Painting cover/],
  ['failed', /No cover yet/],
] as const)('a card says that its cover is %s', async (state, expectedText) => {
  await renderApp({ page: { recipes: [{ ...muffins, cover: { ...muffins.cover, state } }] } });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
