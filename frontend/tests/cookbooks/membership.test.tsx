import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import type { Cookbook, Invite, InvitePreview } from '@/api/generated';
import { storeSession } from '@/stores/session';
import { anna, familyCookbook, marco } from '../support/factories';
import { apiMock, openScreen, pressButton, renderApp, setIsOnline } from '../support/renderApp';
import { annaSession, createTokenStore } from '../support/services';

const cookbookId = familyCookbook.id;
const code = 'K7MP4XQ2';
const COOKBOOK_PATH = `/cookbooks/${cookbookId}`;
const invite: Invite = {
  id: 'invite',
  code,
  url: `https://kinspoon.example/join/${code}`,
  created_at: '2027-01-09T12:00:00Z',
  expires_at: '2999-01-16T12:00:00Z',
};
const preview: InvitePreview = {
  cookbook_name: familyCookbook.name,
  inviter: marco,
  recipe_count: 18,
  member_count: 5,
  joined_cookbook_id: null,
};

async function openMembers(changes: Partial<Cookbook> = {}) {
  await renderApp({ page: { cookbooks: [{ ...familyCookbook, ...changes }] } });
  await openScreen('Members', { cookbookId });
}

beforeEach(() => {
  apiMock.onGet(`${COOKBOOK_PATH}/invites`).reply(200, [invite]);
  apiMock.onGet(`/invites/${code}`).reply(200, preview);
});

describe('Members', () => {
  test('the owner shares the invite link', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openMembers();
    await pressButton('Share link');
    expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining(invite.url) });
  });

  test('a revoked invite is no longer offered', async () => {
    await openMembers();
    await pressButton('Revoke K7MP 4XQ2');
    apiMock.onDelete(`${COOKBOOK_PATH}/invites/${invite.id}`).reply(204);
    apiMock.onGet(`${COOKBOOK_PATH}/invites`).reply(200, []);
    await pressButton('Revoke invite');
    expect(await screen.findByText('Create an invite')).toBeOnTheScreen();
  });

  test('inviting is disabled offline', async () => {
    await openMembers();
    await setIsOnline(false);
    expect(await screen.findByLabelText('New invite')).toBeDisabled();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test('inviting is disabled at 20 members', async () => {
    const member = { role: 'member', joined_at: familyCookbook.created_at } as const;
    await openMembers({ members: Array.from({ length: 20 }, (_, index) => ({ ...member, user_id: `user-${index}` })) });
    expect(await screen.findByLabelText('New invite')).toBeDisabled();
    expect(screen.getByText('This cookbook is full')).toBeOnTheScreen();
  });

  test('a member can neither invite nor remove', async () => {
    await openMembers({ owner_id: marco.id });
    await screen.findByText('Someone missing? Ask Marco to send an invite.');
    expect(screen.queryByLabelText(/invite|^Options for/i)).not.toBeOnTheScreen();
  });

  test('a failure to leave is shown in its sheet', async () => {
    apiMock.onDelete(`${COOKBOOK_PATH}/members/${anna.id}`).timeout();
    await openMembers({ owner_id: marco.id });
    await pressButton('Cookbook options');
    await pressButton('Leave cookbook');
    await pressButton('Leave cookbook');
    expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
  });
});

describe('joining', () => {
  test('a typed code that was revoked is no longer valid', async () => {
    apiMock.onGet(`/invites/${code}`).reply(404, { code: 'invalid_invite', message: 'Revoked' });
    await renderApp();
    await openScreen('JoinCookbook');
    await userEvent.paste(screen.getByLabelText('Invite code'), 'k7mp 4xq2');
    await pressButton('Continue');
    expect(await screen.findByText('This invite is no longer valid')).toBeOnTheScreen();
  });

  test("a full cookbook refuses with the server's message", async () => {
    apiMock.onPost(`/invites/${code}/accept`).reply(409, { code: 'cookbook_full', message: 'This cookbook is full.' });
    await renderApp();
    await openScreen('InviteAccept', { code });
    await pressButton('Join cookbook');
    expect(await screen.findByText('This cookbook is full.')).toBeOnTheScreen();
  });

  test('declining tells the server and closes the invite', async () => {
    apiMock.onPost(`/invites/${code}/decline`).reply(204);
    await renderApp();
    await openScreen('InviteAccept', { code });
    await pressButton('Decline');
    await pressButton('Decline invite');
    expect(await screen.findByText('Shared with family')).toBeOnTheScreen();
  });

  test('an invite link opened before sign-in continues after it', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`kinspoon://invite/${code}`);
    await renderApp({ services: { tokenStore: createTokenStore(null) } });
    await act(() => storeSession(annaSession));
    expect(await screen.findByText('Marco invited you')).toBeOnTheScreen();
  });
});
