import { implement, ORPCError, ValidationError } from '@orpc/server';
import { contract, describeIssue, problem } from '@timekeeping/contract';
import type * as v from 'valibot';
import { loadViewer } from './access/viewer.ts';
import { loadKeyViewer } from './api-keys/key-viewer.ts';
import { auditorGate } from './auditors/gate.ts';
import type { RequestContext } from './ports.ts';

const MAX_ISSUES_TOLD = 5;

function explainBadInput(error: unknown): never {
  if (error instanceof ORPCError && error.code === 'BAD_REQUEST' && error.cause instanceof ValidationError) {
    const issues = error.cause.issues.slice(0, MAX_ISSUES_TOLD) as v.BaseIssue<unknown>[];
    throw problem('BAD_INPUT', { message: issues.map(describeIssue).join('; ') });
  }
  throw error;
}

/** Starts an operation that anyone may call. */
export const open = implement(contract)
  .$context<RequestContext>()
  .use(({ next }) => Promise.resolve(next()).catch(explainBadInput));

/** Starts an operation for a signed-in caller or an API key, whose memberships are read afresh for each request. */
export const signedIn = open.use(async ({ context: { service, sessionId, apiKey }, path, next }) => {
  const { db } = service.store;
  const viewer = await (apiKey ? loadKeyViewer(service, apiKey, path.join('.')) : loadViewer(db, sessionId));
  if (!viewer.grants) return next({ context: { db, viewer } });
  const gate = auditorGate(viewer, path.join('.'), service.now());
  const result = await next({ context: { db, viewer: gate.viewer } });
  return { ...result, output: gate.release(result.output) };
});

export const DONE = { ok: true } as const;
