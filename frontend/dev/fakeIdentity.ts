import type { Identity } from '@/services/identity';

/** Returns ID tokens that only the dev server's verifier accepts. */
export const fakeIdentity: Identity = {
  requestAppleCredential: async () => ({ id_token: 'fake:apple-user@example.com', nonce: 'fake-nonce' }),
  requestGoogleCredential: async () => ({ id_token: 'fake:google-user@example.com' }),
};
