import { fireEventAsync, screen } from '@testing-library/react-native';
import type { Services } from '@/services/registry';
import { buildProfile } from '../support/factories';
import { apiMock, openScreen, pressButton, renderApp } from '../support/renderApp';
import { annaSession, createTokenStore } from '../support/services';

const signInResult = { token: 'new-token', expires_at: annaSession.expiresAt, profile: buildProfile() };

const renderSignedOut = (services: Partial<Services> = {}) =>
  renderApp({ services: { tokenStore: createTokenStore(null), ...services } });

async function submitEmail(email: string) {
  await fireEventAsync.changeText(screen.getByLabelText('Your e-mail address'), email);
  await pressButton('E-mail me a code');
}

async function enterCode(code: string) {
  await openScreen('CodeEntry', { email: 'anna@example.com' });
  await fireEventAsync.changeText(screen.getByLabelText('6-digit code'), code);
}

test('an address without a domain gets an error beside the field', async () => {
  await renderSignedOut();
  await submitEmail('anna@');
  expect(await screen.findByText(/Enter an e-mail address like/)).toBeOnTheScreen();
});

test('spaces around an address are ignored', async () => {
  apiMock.onPost('/auth/code/request', { email: 'anna@example.com' }).reply(204);
  await renderSignedOut();
  await submitEmail(' anna@example.com ');
  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
});

test('an unreachable server shows the offline message', async () => {
  apiMock.onPost('/auth/code/request').networkError();
  await renderSignedOut();
  await submitEmail('anna@example.com');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('a code pasted with a space signs in', async () => {
  apiMock.onPost('/auth/code/verify', { email: 'anna@example.com', code: '418203' }).reply(200, signInResult);
  await renderSignedOut();
  await enterCode('418 203');
  expect(await screen.findByText('Add your first recipe')).toBeOnTheScreen();
});

test("an expired code shows the server's message", async () => {
  apiMock.onPost('/auth/code/verify').reply(401, { code: 'expired_code', message: 'That code has expired.' });
  await renderSignedOut();
  await enterCode('418203');
  expect(await screen.findByText('That code has expired.')).toBeOnTheScreen();
});

test('a new account is asked for a display name', async () => {
  const profile = buildProfile({ needs_display_name: true });
  apiMock.onPost('/auth/code/verify').reply(200, { ...signInResult, profile });
  await renderSignedOut();
  await enterCode('418203');
  expect(await screen.findByText('What does your family call you?')).toBeOnTheScreen();
});

test('Apple sign-in sends the ID token with its nonce', async () => {
  const credential = { id_token: 'apple-token', nonce: 'nonce' };
  apiMock.onPost('/auth/apple', credential).reply(200, signInResult);
  await renderSignedOut({ identity: { requestAppleCredential: async () => credential } });
  await pressButton('Continue with Apple');
  expect(await screen.findByText('Add your first recipe')).toBeOnTheScreen();
});

test('cancelling Google sign-in sends no request', async () => {
  await renderSignedOut({ identity: { requestGoogleCredential: async () => null } });
  await pressButton('Continue with Google');
  expect(apiMock.history.post).toHaveLength(0);
});
