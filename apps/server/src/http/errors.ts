import { ORPCError } from '@orpc/server';
import { problem } from '@timekeeping/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export const SERVER_FAULT = { code: 'SERVER_FAULT', message: 'Something went wrong on the server. Try again.' };

export type Problem = Pick<ReturnType<typeof problem>, 'status' | 'message' | 'data'> & { code: string };

/** The `Retry-After` of an answer that means "later". */
export function retryAfterOf({ status, data }: Problem): string | undefined {
  if (status !== 429 && status !== 503) return undefined;
  return String((data as { retryAfterSec?: number } | undefined)?.retryAfterSec ?? 60);
}

export function sendProblem(reply: FastifyReply, refusal: Problem) {
  const wait = retryAfterOf(refusal);
  if (wait) reply.header('retry-after', wait);
  return reply.status(refusal.status).send({ code: refusal.code, message: refusal.message });
}

/** Gives the errors that arise before an operation runs the same form as its own. */
export function sendError(
  error: FastifyError | ORPCError<string, unknown>,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  if (error instanceof ORPCError) return sendProblem(reply, error);
  const { statusCode = 500 } = error;
  if (statusCode === 413) return sendProblem(reply, problem('TOO_LARGE'));
  if (statusCode === 415) return sendProblem(reply, problem('BAD_INPUT', { message: 'Send application/json.' }));
  // Some of these messages quote the whole address.
  if (statusCode < 500) return sendProblem(reply, problem('BAD_INPUT', { message: error.message.slice(0, 200) }));
  request.log.error({ err: error }, 'A request failed');
  return reply.status(500).send(SERVER_FAULT);
}
