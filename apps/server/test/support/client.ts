import { createORPCClient } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { API_PREFIX, type Api, contract } from '@timekeeping/contract';

/** The typed client, and plain HTTP for what the types would not let through. */
export function clientFor(url: string, token?: string) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const api: Api = createORPCClient(new OpenAPILink(contract, { url: url + API_PREFIX, headers }));

  async function http(method: string, path: string, body?: unknown, moreHeaders = {}) {
    const response = await fetch(url + API_PREFIX + path, {
      method,
      headers: { ...headers, 'content-type': 'application/json', ...moreHeaders },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }
  return { api, http, token };
}

/** Awaits a call that must be refused, and gives its status and code, such as `403 NOT_PERMITTED`. */
export const refusal = (call: Promise<unknown>) =>
  call.then(
    () => 'not refused',
    (error) => (error.status ? `${error.status} ${error.code}` : Promise.reject(error)),
  );
