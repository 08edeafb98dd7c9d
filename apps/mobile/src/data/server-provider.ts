import { createORPCClient } from '@orpc/client';
import { type Api, COOKIE_SESSION_HEADER, problem } from '@timekeeping/contract';
import type { Tabs, TokenStore } from '@/platform/ports';
import { type AuthProvider, type Grant, ownerOf, SESSION_LOCK } from './auth-provider';
import { hasStatus, isRefusal, unreachable } from './errors';
import { createHttpLink, type Fetch, type Link } from './http-link';

interface Ports {
  fetch: Fetch;
  tokens: TokenStore;
  tabs: Tabs;
}

export function createServerProvider(server: string, { fetch, tokens, tabs }: Ports): AuthProvider {
  const headers: Record<string, string> = tokens.inCookie ? { [COOKIE_SESSION_HEADER]: '1' } : {};
  const openLink = createHttpLink(server, fetch, headers);
  const { accounts }: Api = createORPCClient(openLink);
  // The access token lives only in here. It is renewed when the server says so, since the device's clock may be wrong.
  const bearers = new Map<string, Link>();

  const heldToken = async (userId: string) => ({ refreshToken: await tokens.read(ownerOf(server, userId)) });

  async function accept(grant: Grant): Promise<Link> {
    if (typeof grant?.token !== 'string') throw unreachable();
    await tokens.write(ownerOf(server, grant.user.id), grant.refreshToken);
    const bearer = createHttpLink(server, fetch, { ...headers, authorization: `Bearer ${grant.token}` });
    bearers.set(grant.user.id, bearer);
    return bearer;
  }

  async function refresh(userId: string): Promise<Link> {
    const bearer = await accept(await accounts.refresh(await heldToken(userId)));
    // Another tab has signed in as someone else, and the cookie is now theirs.
    if (bearers.get(userId) !== bearer) throw problem('NOT_SIGNED_IN');
    return bearer;
  }

  return {
    openLink,

    async signIn(prove) {
      const grant = await prove(accounts);
      await accept(grant);
      return grant.user;
    },

    async signOut(userId) {
      bearers.clear();
      await accounts.signOut(await heldToken(userId)).catch((error) => {
        if (!isRefusal(error) && !hasStatus(error, 401)) throw error;
      });
      await tokens.clear();
    },

    linkAs(userId, onRefused) {
      let renewal: Promise<Link> | undefined;

      function renew(): Promise<Link> {
        bearers.delete(userId);
        renewal ??= tabs
          .withLock(SESSION_LOCK, () =>
            refresh(userId).catch((error) => {
              if (hasStatus(error, 401)) onRefused();
              throw error;
            }),
          )
          .finally(() => {
            renewal = undefined;
          });
        return renewal;
      }

      return {
        async call(...call) {
          const bearer = bearers.get(userId) ?? (await renew());
          try {
            return await bearer.call(...call);
          } catch (error) {
            if (!hasStatus(error, 401)) throw error;
            const latest = bearers.get(userId);
            return (latest && latest !== bearer ? latest : await renew()).call(...call);
          }
        },
      };
    },
  };
}
