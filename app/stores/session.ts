import { z } from 'zod';

import type { SignInResponse } from '@/api/generated';
import type { TokenStore } from '@/services/account/tokenStore';

import { createPersistedStore } from './persistedStore';

/** Who is signed in and which child is practising. The token itself is in the token store. */
export const useSessionStore = createPersistedStore({
  name: 'session',
  owner: 'device',
  version: 1,
  schema: z.object({ accountId: z.string().nullable(), childId: z.string().nullable() }),
  initialState: { accountId: null, childId: null },
});

export function selectChild(childId: string | null): void {
  useSessionStore.setState({ childId });
}

export async function startSession(
  tokenStore: TokenStore,
  { token, account }: SignInResponse,
): Promise<void> {
  await tokenStore.writeToken(token);
  useSessionStore.setState({ accountId: account.id, childId: null });
}

/** Returns to Sign-in. The account's data stays on the device for its next sign-in. */
export async function endSession(tokenStore: TokenStore): Promise<void> {
  useSessionStore.setState({ accountId: null, childId: null });
  await tokenStore.deleteToken();
}
