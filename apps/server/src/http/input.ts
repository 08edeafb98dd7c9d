import type { AnyProcedure } from '@orpc/server';
import * as v from 'valibot';

/** The values that a URL's path gives to a route such as `/shifts/{id}`. */
function paramsOf(route: string, urlPath: string): [string, string][] {
  const names = route.split('/').slice(1);
  const segments = urlPath.split('/').filter(Boolean).slice(-names.length);
  return names.flatMap((name, index) => (name.startsWith('{') ? [[name.slice(1, -1), segments[index] ?? '']] : []));
}

/**
 * Reads a request as HTTP clients mean it. An empty query value, and null for an optional field of a POST, are values
 * that were left out. The path stands over the rest: in oRPC's own order, a shift that is copied with its
 * `membershipId` to someone else's URL would go to its first owner.
 */
export function asMeant(procedure: AnyProcedure, urlPath: string, input: unknown): unknown {
  if (typeof input !== 'object' || input === null) return input;
  const { route, inputSchema } = procedure['~orpc'];
  const fields: v.ObjectEntries | undefined = inputSchema?.entries;

  function isLeftOut([name, value]: [string, unknown]): boolean {
    if (route.method === 'GET') return value === '';
    const field = fields && Object.hasOwn(fields, name) ? fields[name] : undefined;
    return route.method === 'POST' && value === null && field?.type === 'optional' && !v.is(field, null);
  }

  const given = Object.entries(input).filter((entry) => !isLeftOut(entry));
  return Object.fromEntries([...given, ...paramsOf(route.path ?? '', urlPath)]);
}
