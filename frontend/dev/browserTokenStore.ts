import type { TokenStore } from '@/services/tokenStore';

const SESSION_KEY = 'session';

export const browserTokenStore: TokenStore = {
  readSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null'),
  writeSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
};
