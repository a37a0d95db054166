import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createRecipe } from '@/sync/actions';
import { buildContent, defaultCookbook } from '../support/factories';
import { apiMock, openScreen, pressButton, renderApp } from '../support/renderApp';

async function renderSettings() {
  await renderApp();
  await openScreen('Tabs', { screen: 'Settings' });
}

test('a display name above the limit gets an error that names the limit', async () => {
  await renderSettings();
  await pressButton('Display name, Anna');
  await fireEventAsync.changeText(await screen.findByLabelText('Your name'), 'A'.repeat(41));
  await pressButton('Save name');
  expect(await screen.findByText('Use at most 40 characters.')).toBeOnTheScreen();
});

test('a failed export shows its error', async () => {
  apiMock.onGet('/me/export').networkError();
  await renderSettings();
  await pressButton('Export all recipes, JSON');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('signing out with an unsent change states the count', async () => {
  apiMock.onPost('/recipes').networkError();
  await renderSettings();
  await act(() => createRecipe({ cookbookId: defaultCookbook.id, content: buildContent() }));
  await pressButton('Sign out');
  expect(await screen.findByText(/^1 change on this phone/)).toBeOnTheScreen();
});

test('a failed account deletion shows its error', async () => {
  apiMock.onDelete('/me').reply(503, { code: 'service_unavailable', message: 'Try again in a minute.' });
  await renderSettings();
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete forever');
  expect(await screen.findByText('Try again in a minute.')).toBeOnTheScreen();
});

test.each([
  ['Privacy', 'Your privacy'],
  ['Terms', 'Terms of use'],
])('the %s row opens its page', async (rowLabel, expectedTitle) => {
  await renderSettings();
  await pressButton(rowLabel);
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
