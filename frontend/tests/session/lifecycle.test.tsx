import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { createApp } from '@/createApp';
import { beginSession, endSession } from '@/session/lifecycle';
import { createRecipe } from '@/sync/actions';
import { requestSync } from '@/sync/engine';
import { anna, buildContent, buildProfile, buildRecipe, defaultCookbook, marco } from '../support/factories';
import { apiMock, renderApp } from '../support/renderApp';
import { annaSession, createTestServices, createTokenStore } from '../support/services';

async function expireSessionWithQueuedRecipe() {
  apiMock.onPost('/recipes').reply(401, { code: 'unauthenticated', message: 'Sign in again.' });
  await renderApp();
  await act(() => createRecipe({ cookbookId: defaultCookbook.id, content: buildContent() }));
  await screen.findByText('E-mail me a code');
  apiMock.onPost('/recipes').reply(200, buildRecipe());
  apiMock.resetHistory();
}

async function signInAs(userId: string) {
  await act(() =>
    beginSession({ token: 'new', expires_at: annaSession.expiresAt, profile: buildProfile({ id: userId }) }),
  );
  await act(requestSync);
}

test('after a 401, the outbox resumes when the same user signs in', async () => {
  await expireSessionWithQueuedRecipe();
  await signInAs(anna.id);
  expect(apiMock.history.post).toHaveLength(1);
});

test('after a 401, the outbox is not sent for another user', async () => {
  await expireSessionWithQueuedRecipe();
  await signInAs(marco.id);
  expect(apiMock.history.post).toHaveLength(0);
});

test('signing out erases the stored recipes', async () => {
  const readStorage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await renderApp({ page: { recipes: [buildRecipe({ title: 'Secret Sauce' })] } });
  expect(await readStorage()).toContain('Secret Sauce');

  await act(() => endSession(async () => undefined));

  expect(await readStorage()).not.toContain('Secret Sauce');
});

test('a token older than a week is renewed at startup', async () => {
  const tokenStore = createTokenStore({ ...annaSession, expiresAt: addDays(Date.now(), 80).toISOString() });
  apiMock.onPost().reply(200, { token: 'renewed-token', expires_at: annaSession.expiresAt });
  await renderApp({ services: { tokenStore } });
  await waitFor(async () => expect((await tokenStore.readSession())?.token).toBe('renewed-token'));
});

test('a thumbnail that is not on the device is downloaded with the token', async () => {
  const download = jest.fn(async () => 'file:///thumbnail.webp');
  const mediaFiles = { ...createTestServices().mediaFiles, findUri: () => undefined, download };
  await renderApp({ page: { recipes: [buildRecipe()] }, services: { mediaFiles } });
  expect(download).toHaveBeenCalledWith('thumbnail.webp', '/media/thumbnail.webp', {
    Authorization: 'Bearer anna-token',
  });
});

test('a failure to read the stored session shows the error screen', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(jest.fn());
  const tokenStore = { ...createTokenStore(null), readSession: () => Promise.reject(new Error('Keychain is locked')) };
  const App = createApp(createTestServices({ tokenStore }));
  await renderAsync(<App />);
  expect(await screen.findByText('Reopen Kinspoon')).toBeOnTheScreen();
});
