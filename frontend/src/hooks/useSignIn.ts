import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { requestSignInCode, signInWithApple, signInWithGoogle, verifySignInCode } from '@/api/generated';
import { getServices } from '@/services/registry';
import { beginSession } from '@/session/lifecycle';

export type IdentityProvider = 'Apple' | 'Google';

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (email: string) => requestSignInCode({ body: { email } }) });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (code: string) => beginSession((await verifySignInCode({ body: { email, code } })).data),
  });
}

export function listIdentityProviders(): IdentityProvider[] {
  const { requestAppleCredential, requestGoogleCredential } = getServices().identity;
  const providers: IdentityProvider[] = [];
  if (requestAppleCredential) providers.push('Apple');
  if (requestGoogleCredential) providers.push('Google');
  return providers;
}

async function signInWithProvider(provider: IdentityProvider): Promise<void> {
  const { identity } = getServices();
  if (provider === 'Apple') {
    const body = await identity.requestAppleCredential?.();
    if (body) await beginSession((await signInWithApple({ body })).data);
  } else {
    const body = await identity.requestGoogleCredential?.();
    if (body) await beginSession((await signInWithGoogle({ body })).data);
  }
}

export function useProviderSignIn(): UseMutationResult<void, Error, IdentityProvider> {
  return useMutation({ mutationFn: signInWithProvider });
}
