import { createORPCClient, DynamicLink } from '@orpc/client';
import type { ContractRouterClient } from '@orpc/contract';
import { createTanstackQueryUtils } from '@orpc/tanstack-query';
import type { contract } from '@timekeeping/contract';
import type { CallContext } from './http-link';
import { session } from './session';

type Client = ContractRouterClient<typeof contract, CallContext>;

/** Calls as whoever is signed in. Only query files use it; screens use their hooks. */
export const api: Client = createORPCClient(
  new DynamicLink<CallContext>(() => session.store.getState().account?.link ?? session.openLink()),
);

export const query = createTanstackQueryUtils(api);

/** For the routes that need no sign-in. It reaches the server chosen on Sign-in, also when a session has expired. */
export const openApi: Client = createORPCClient(new DynamicLink<CallContext>(session.openLink));
