import { API_PREFIX, SSO_APP_LINK, securityProblem } from '@timekeeping/contract';
import { type Instant, MINUTE } from '@timekeeping/rules';
import { fromJson, toJson } from '../db/columns.ts';
import { needed, type Service } from '../ports.ts';
import { open } from '../procedure.ts';
import { type Tx, write } from '../write.ts';
import type { SsoChecks } from './provider.ts';

export const SSO_CALLBACK_PATH = '/auth/sso/callback';

const LIFETIME = 10 * MINUTE;
const SEALED_FOR = 'sso state';

/** It travels sealed as the `state`, so that a stranger who begins a sign-in stores nothing. */
interface Trip extends Pick<SsoChecks, 'nonce' | 'codeVerifier'> {
  returnTo: 'web' | 'app';
  ticketHash: string;
  expiresAt: Instant;
}

const checksOf = ({ settings }: Service, { nonce, codeVerifier }: Trip, state: string): SsoChecks => ({
  redirectUri: settings.publicUrl + API_PREFIX + SSO_CALLBACK_PATH,
  state,
  nonce,
  codeVerifier,
});

const proofHashOf = ({ credentials }: Service, ticketHash: string, handoff: string) =>
  credentials.digest(`${ticketHash} ${handoff}`);

export const start = open.sso.start.handler(async ({ input: { returnTo }, context: { service } }) => {
  const provider = needed(service.sso);
  const { newSecret, digest } = service.credentials;
  const ticket = newSecret();
  const trip: Trip = {
    returnTo,
    ticketHash: digest(ticket),
    nonce: newSecret(),
    // PKCE asks for at least 43 characters.
    codeVerifier: newSecret() + newSecret(),
    expiresAt: service.now() + LIFETIME,
  };
  const state = needed(service.vault).seal(toJson(trip), SEALED_FOR);
  const url = await provider.authorizationUrl(checksOf(service, trip, state)).catch((cause) => {
    throw Object.assign(securityProblem('SSO_UNAVAILABLE'), { cause });
  });
  return { url, ticket };
});

function tripOf(service: Service, state: string): Trip | null {
  try {
    return JSON.parse(needed(service.vault).unseal(state, SEALED_FOR));
  } catch {
    return null;
  }
}

/** Takes the provider's answer, and says where to send the browser: back to the app, with a handoff or a failure. */
export async function receiveSsoAnswer(
  service: Service,
  answer: URLSearchParams,
): Promise<{ to: string; error?: Error }> {
  const state = answer.get('state') ?? '';
  const trip = tripOf(service, state);
  const app = trip?.returnTo === 'app' ? SSO_APP_LINK : `${service.settings.publicUrl}/sso`;
  if (!trip || trip.expiresAt <= service.now()) return { to: `${app}?failure=expired` };
  try {
    const identity = toJson(await needed(service.sso).identify(answer, checksOf(service, trip, state)));
    const handoff = service.credentials.newSecret();
    const proofHash = proofHashOf(service, trip.ticketHash, handoff);
    await write(service, (tx) =>
      tx.db
        .insertInto('sso_handoffs')
        .values({ proofHash, identity, expiresAt: tx.now + LIFETIME })
        .execute(),
    );
    return { to: `${app}?handoff=${handoff}` };
  } catch (error) {
    return {
      to: `${app}?failure=${answer.get('error') === 'access_denied' ? 'denied' : 'failed'}`,
      error: error as Error,
    };
  }
}

/** The identity that waits for this proof. `useUp` belongs in the transaction that acts on it. */
export async function waitingIdentity(service: Service, { ticket, handoff }: { ticket: string; handoff: string }) {
  const proofHash = proofHashOf(service, service.credentials.digest(ticket), handoff);
  const row = await service.store.db
    .selectFrom('sso_handoffs')
    .select('identity')
    .where('proofHash', '=', proofHash)
    .where('expiresAt', '>', service.now())
    .executeTakeFirst();
  if (!row) throw securityProblem('SSO_EXPIRED');
  return {
    identity: fromJson(row.identity),
    async useUp(tx: Tx) {
      const used = tx.db.deleteFrom('sso_handoffs').where('proofHash', '=', proofHash).returning('proofHash');
      if (!(await used.executeTakeFirst())) throw securityProblem('SSO_EXPIRED');
    },
  };
}
