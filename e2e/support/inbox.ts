import { expect } from '@playwright/test';
import { callApi } from './api';

/** Waits for a sign-in code to arrive in the dev server's SMTP inbox. */
export async function readSignInCode(email: string): Promise<string> {
  let code = '';
  await expect(async () => {
    ({ code } = await callApi<{ code: string }>(null, 'GET', `/dev/inbox/${email}`));
  }).toPass();
  return code;
}
