import { useStore } from 'zustand';
import { keyValue } from '@/platform/key-value';
import { ownServer } from '@/platform/own-server';
import { tabs } from '@/platform/tabs';
import { tokenStore } from '@/platform/token-store';
import { ON_DEVICE } from './on-device/identity';
import { deviceProvider } from './on-device/provider';
import { createServerProvider } from './server-provider';
import { createSession } from './session-store';

// Expo's global `fetch` streams its responses, as event streams need.
const http = { fetch: (request: Request, init: RequestInit) => fetch(request, init), tokens: tokenStore, tabs };

export const session = createSession({
  keyValue,
  tabs,
  ownServer,
  createProvider: (server) => (server === ON_DEVICE ? deviceProvider : createServerProvider(server, http)),
});

export const { signIn, signUp, resetPassword, signOut, setServer } = session;

/** On a phone the server's address is a setting. A browser uses the one that the page came from. */
export const canChooseServer = ownServer === null;

export const useSession = () => useStore(session.store);
