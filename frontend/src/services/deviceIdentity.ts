import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { AppleSignIn, GoogleSignIn } from '@/api/generated';
import type { Identity } from './identity';

interface GoogleClientIds {
  webClientId?: string;
  iosClientId?: string;
}

async function requestAppleCredential(): Promise<AppleSignIn | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, fullName } = await signInAsync({
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken) throw new Error('The Apple credential has no identityToken');
    return { id_token: identityToken, nonce, display_name: fullName?.givenName || null };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function requestGoogleCredential(clientIds: GoogleClientIds): Promise<GoogleSignIn | null> {
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // Without this, the next sign-in skips Google's account chooser.
  await GoogleSignin.signOut();
  if (!response.data.idToken) throw new Error('The Google credential has no idToken');
  return { id_token: response.data.idToken };
}

/** Google's native module throws on import in Expo Go, so only the production entry imports this file. */
export function createDeviceIdentity(googleClientIds: GoogleClientIds): Identity {
  const isIos = Platform.OS === 'ios';
  const isGoogleConfigured = Boolean(isIos ? googleClientIds.iosClientId : googleClientIds.webClientId);
  return {
    requestAppleCredential: isIos ? requestAppleCredential : undefined,
    requestGoogleCredential: isGoogleConfigured ? () => requestGoogleCredential(googleClientIds) : undefined,
  };
}
