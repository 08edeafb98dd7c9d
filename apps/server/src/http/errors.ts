import { problem } from '@timekeeping/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export const SERVER_FAULT = { code: 'SERVER_FAULT', message: 'Something went wrong on the server. Try again.' };

export const sendProblem = (reply: FastifyReply, { status, code, message }: ReturnType<typeof problem>) =>
  reply.status(status).send({ code, message });

/** Gives the errors that arise before an operation runs the same form as its own. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode = 500 } = error;
  if (statusCode === 413) return sendProblem(reply, problem('TOO_LARGE'));
  if (statusCode === 415) return sendProblem(reply, problem('BAD_INPUT', { message: 'Send application/json.' }));
  if (statusCode < 500) return sendProblem(reply, problem('BAD_INPUT', { message: error.message }));
  request.log.error({ err: error }, 'A request failed');
  return reply.status(500).send(SERVER_FAULT);
}
