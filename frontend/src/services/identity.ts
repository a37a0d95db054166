import type { AppleSignIn, GoogleSignIn } from '@/api/generated';

/** The sign-in providers. A provider that the device lacks is absent. A request resolves to null when cancelled. */
export interface Identity {
  requestAppleCredential?: () => Promise<AppleSignIn | null>;
  requestGoogleCredential?: () => Promise<GoogleSignIn | null>;
}
