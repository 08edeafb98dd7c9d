import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import Provider from 'oidc-provider';
import type { TestServer } from './server.ts';

const CLIENT = { client_id: 'timekeeping', client_secret: 'a secret for tests' };

// The package's own sign-in page loads a font from the internet.
const SIGN_IN_PAGE = '<form><label>Login <input name="login"></label><button>Continue</button></form>';

/** A real OpenID provider on loopback. Any login is someone, with the address `<login>@example.test`. */
export async function startProvider() {
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  const issuer = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;

  /** Until this is called, the provider takes requests and answers none. */
  function serve(server: Pick<TestServer, 'url'>) {
    const provider = new Provider(issuer, {
      clients: [
        {
          ...CLIENT,
          redirect_uris: [`${server.url}/api/v1/auth/sso/callback`],
          token_endpoint_auth_method: 'client_secret_post',
        },
      ],
      pkce: { required: () => true },
      claims: { email: ['email'], profile: ['name'] },
      features: { devInteractions: { enabled: false } },
      ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
      findAccount: (_, sub) => ({
        accountId: sub,
        claims: () => ({ sub, email: `${sub}@example.test`, name: 'Sol Vega' }),
      }),
    });
    const answer = provider.callback();
    http.on('request', async (request, response) => {
      const { pathname, searchParams } = new URL(request.url, issuer);
      if (!pathname.startsWith('/interaction/')) return answer(request, response);
      const accountId = searchParams.get('login');
      if (accountId === null) return response.setHeader('content-type', 'text/html').end(SIGN_IN_PAGE);
      if (!accountId) return provider.interactionFinished(request, response, { error: 'access_denied' });
      const grant = new provider.Grant({ accountId, clientId: CLIENT.client_id });
      grant.addOIDCScope('openid email profile');
      await provider.interactionFinished(request, response, {
        login: { accountId },
        consent: { grantId: await grant.save() },
      });
    });
  }

  /** Plays a new browser from the provider's address up to its redirect back. An empty login declines. */
  async function visit(start: string, login: string): Promise<string> {
    const cookies = new Map<string, string>();
    let url = start;
    while (url.startsWith(`${issuer}/`)) {
      const headers = { cookie: [...cookies.values()].join('; ') };
      const response = await fetch(url.includes('/interaction/') ? `${url}?login=${login}` : url, {
        headers,
        redirect: 'manual',
      });
      for (const cookie of response.headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
      if (!response.headers.has('location')) throw new Error(await response.text());
      url = new URL(response.headers.get('location'), url).href;
    }
    return url;
  }

  return {
    env: {
      TIMEKEEPING_OIDC_ISSUER: issuer,
      TIMEKEEPING_OIDC_CLIENT_ID: CLIENT.client_id,
      TIMEKEEPING_OIDC_CLIENT_SECRET: CLIENT.client_secret,
      TIMEKEEPING_OIDC_NAME: 'Acme ID',
    },
    http,
    serve,
    visit,
    /** The whole round trip, giving what the app then holds. */
    async proofOf(server: TestServer, login: string) {
      const { url, ticket } = await server.anonymous.api.sso.start({ returnTo: 'web' });
      return { ticket, handoff: (await redirectOf(await visit(url, login))).searchParams.get('handoff') };
    },
    close: () => new Promise((resolve) => http.close(resolve).closeAllConnections()),
  };
}

export const redirectOf = async (url: string) =>
  new URL((await fetch(url, { redirect: 'manual' })).headers.get('location'));
