import * as SecureStore from 'expo-secure-store';

export interface Session {
  token: string;
  expiresAt: string;
  userId: string;
  needsDisplayName: boolean;
}

export interface TokenStore {
  readSession(): Promise<Session | null>;
  writeSession(session: Session | null): Promise<void>;
}

const SESSION_KEY = 'session';

export const deviceTokenStore: TokenStore = {
  readSession: async () => JSON.parse((await SecureStore.getItemAsync(SESSION_KEY)) ?? 'null'),
  writeSession: (session) =>
    session ? SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session)) : SecureStore.deleteItemAsync(SESSION_KEY),
};
