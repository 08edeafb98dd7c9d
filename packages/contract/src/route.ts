import { type HTTPMethod, type HTTPPath, oc } from '@orpc/contract';

export const API_PREFIX = '/api/v1';

export const route = (method: HTTPMethod, path: HTTPPath, summary: string) => oc.route({ method, path, summary });

/** A route that needs no access token. */
export const openRoute = (method: HTTPMethod, path: HTTPPath, summary: string) =>
  oc.route({ method, path, summary, spec: (operation) => ({ ...operation, security: [] }) });
