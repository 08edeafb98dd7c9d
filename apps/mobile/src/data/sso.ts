import { keyValue } from '@/platform/key-value';
import { openProviderPage, RETURN_TO } from '@/platform/provider-page';
import { api, openApi } from './api';
import { changingSecurity } from './security';
import { session } from './session';

export interface SsoIntent {
  /** To link the identity to the account that is signed in, and not to sign in with it. */
  linking?: boolean;
  inviteToken?: string;
  /** The page to open afterwards. */
  next: string;
}

export type SsoTrip = SsoIntent & { ticket: string };
export type SsoReturn = SsoTrip & { handoff: string };

// Stored, since a browser leaves the page for the provider's and a phone may close the app meanwhile.
const tripKey = () => `sso.trip ${session.store.getState().server}`;

export const pendingTrip = (): SsoTrip | null => JSON.parse(keyValue.get(tripKey()) ?? 'null');

export async function startSso(intent: SsoIntent): Promise<void> {
  const { url, ticket } = await openApi.sso.start({ returnTo: RETURN_TO });
  keyValue.set(tripKey(), JSON.stringify({ ...intent, ticket }));
  await openProviderPage(url);
}

export async function signInBySso({ ticket, handoff, inviteToken }: SsoReturn, code?: string): Promise<void> {
  await session.enter(() => openApi.sso.signIn({ ticket, handoff, inviteToken, code }));
  keyValue.remove(tripKey());
}

export const linkSso = changingSecurity(async ({ ticket, handoff, password }: SsoReturn & { password: string }) => {
  await api.sso.link({ ticket, handoff, password });
  keyValue.remove(tripKey());
});

export const unlinkSso = changingSecurity(() => api.sso.unlink());
