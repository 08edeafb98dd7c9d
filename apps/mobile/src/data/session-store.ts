import { type Inputs, problem } from '@timekeeping/contract';
import { createStore } from 'zustand/vanilla';
import type { KeyValue, Tabs } from '@/platform/ports';
import { type AuthProvider, SESSION_LOCK } from './auth-provider';
import { unreachable } from './errors';
import type { Link } from './http-link';
import { ON_DEVICE } from './on-device/identity';
import { type Identity, ownerOfIdentity, sessionMemory } from './session-memory';

export interface Account extends Identity {
  owner: string;
  /** Calls as this user, and fails once they are no longer the one signed in. */
  link: Link;
}

export interface SessionState {
  /** Where Sign-in would go. Null on a phone that has not been told. */
  server: string | null;
  /** The same object for as long as the same user is signed in. */
  account: Account | null;
  /** The user has to sign in again. Meanwhile they keep their cached records and can punch. */
  expired: boolean;
  /** The membership that the user chose. */
  workspaceId: string | null;
}

interface Ports {
  keyValue: KeyValue;
  tabs: Tabs;
  ownServer: string | null;
  createProvider(server: string): AuthProvider;
}

export type Session = ReturnType<typeof createSession>;

export function createSession({ keyValue, tabs, ownServer, createProvider }: Ports) {
  const memory = sessionMemory(keyValue);
  const store = createStore<SessionState>(() => ({ server: null, account: null, expired: false, workspaceId: null }));
  const providers = new Map<string, AuthProvider>();

  function providerOf(server: string | null): AuthProvider {
    if (!server) throw unreachable();
    const provider = providers.get(server) ?? createProvider(server);
    providers.set(server, provider);
    return provider;
  }

  function openAccount(identity: Identity): Account {
    const owner = ownerOfIdentity(identity);
    const link = providerOf(identity.server).linkAs(identity.user.id, () => {
      memory.expired.write(owner);
      recall();
    });
    const isCurrent = () => store.getState().account?.owner === owner;
    const call: Link['call'] = async (...request) => {
      if (!isCurrent() || store.getState().expired) throw problem('NOT_SIGNED_IN');
      const answer = await link.call(...request);
      // An answer that arrives after a change of user must not reach the next one's cache.
      if (!isCurrent()) throw problem('NOT_SIGNED_IN');
      return answer;
    };
    return { ...identity, owner, link: { call } };
  }

  /** Brings this tab in line with what the device remembers. */
  function recall(): void {
    const was = store.getState();
    const identity = memory.signedIn.read();
    const owner = identity && ownerOfIdentity(identity);
    const same = was.account?.owner === owner ? was : null;
    const next: SessionState = {
      server: ownServer ?? memory.server.read(),
      account: same?.account ?? (identity && openAccount(identity)),
      expired: owner !== null && memory.expired.read() === owner,
      workspaceId: same?.workspaceId ?? (owner && memory.workspaceOf(owner).read()),
    };
    if (Object.entries(next).some(([name, value]) => was[name as keyof SessionState] !== value)) store.setState(next);
  }

  async function tellOfSignOut(): Promise<void> {
    const leaving = memory.leaving.read();
    if (!leaving) return;
    await providerOf(leaving.server).signOut(leaving.user.id);
    memory.leaving.clear();
  }

  /** Ends on the server a session that was ended here while offline. If that fails again, it stays to be done. */
  const finishSignOut = () => tabs.withLock(SESSION_LOCK, tellOfSignOut).catch(() => {});

  const enter = (prove: Parameters<AuthProvider['signIn']>[0], server = store.getState().server) =>
    tabs.withLock(SESSION_LOCK, async () => {
      if (!server) throw unreachable();
      const takesToken = server !== ON_DEVICE;
      if (takesToken) await tellOfSignOut().catch(() => {});
      const user = await providerOf(server).signIn(prove);
      // The old refresh token has just been replaced, so a late sign-out would end the new session.
      if (takesToken) memory.leaving.clear();
      memory.signedIn.write({ server, user });
      memory.expired.clear();
      recall();
      return user;
    });

  recall();
  keyValue.watch(recall);

  return {
    store,
    enter,
    finishSignOut,
    openLink: () => providerOf(store.getState().server).openLink,
    signIn: (input: Inputs['accounts']['signIn']) => enter((accounts) => accounts.signIn(input)),
    signUp: (input: Inputs['accounts']['signUp']) => enter((accounts) => accounts.signUp(input)),
    resetPassword: (input: Inputs['accounts']['resetPassword']) => enter((accounts) => accounts.resetPassword(input)),

    /** Takes effect at once, also offline. The outbox stays for the user's next sign-in. */
    signOut(): Promise<void> {
      const identity = memory.signedIn.read();
      memory.signedIn.clear();
      recall();
      if (identity && identity.server !== ON_DEVICE) memory.leaving.write(identity);
      return finishSignOut();
    },

    setServer(server: string): void {
      memory.server.write(server);
      recall();
    },

    chooseWorkspace(membershipId: string): void {
      const { account } = store.getState();
      if (!account) return;
      store.setState({ workspaceId: membershipId });
      memory.workspaceOf(account.owner).write(membershipId);
    },
  };
}
