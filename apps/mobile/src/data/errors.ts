import { ORPCError } from '@orpc/client';
import { MINUTE } from '@timekeeping/rules';

/** An error of the API that may carry the server's `Retry-After`. */
export class HttpError extends ORPCError<string, unknown> {
  retryAfterMs = 0;
}

/** A wrong header must not hold punches for days. */
const MAX_RETRY_AFTER_MS = 30 * MINUTE;

/** At least the server's `Retry-After` and at most twice that, so that all who were sent away do not return together. */
export const waitAfter = (error: unknown, random: () => number = Math.random): number =>
  error instanceof HttpError ? Math.min(Math.max(error.retryAfterMs, 0) * (1 + random()), MAX_RETRY_AFTER_MS) : 0;

/** No answer from this app's server: no network, a timeout, or a proxy or a Wi-Fi sign-in page in between. */
export const unreachable = (cause?: unknown) =>
  new HttpError('UNREACHABLE', {
    status: 503,
    message: 'The server cannot be reached. Check your connection and try again.',
    cause,
  });

export const hasCode = (error: unknown, code: string): boolean => error instanceof ORPCError && error.code === code;

export const hasStatus = (error: unknown, status: number): boolean =>
  error instanceof ORPCError && error.status === status;

const MEANS_LATER = [401, 408, 429];

/** The server itself said no, and would say so again. */
export const isRefusal = (error: unknown): error is ORPCError<string, unknown> =>
  error instanceof ORPCError && error.status < 500 && !MEANS_LATER.includes(error.status);
