import type { Outcome } from '@timekeeping/service';

const TIMEOUT_MS = 20_000;

/** How long a push service keeps a message for a device that is off. */
export const PUSH_LIFETIME_SEC = 12 * 3600;

/** Runs one exchange with a service, and ends it when it takes too long or the server stops. */
export async function bounded<Result>(stopping: AbortSignal, exchange: (signal: AbortSignal) => Promise<Result>) {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  return exchange(AbortSignal.any([stopping, timeout.signal])).finally(() => clearTimeout(timer));
}

/** By its codes alone: an error's message repeats what the service said, which can hold addresses and tokens. */
export function failure(error: unknown): Outcome & { status: 'failed' } {
  const { name, code, cause, statusCode, responseCode } = Object(error);
  const codes = [code ?? cause?.code ?? name, statusCode ?? responseCode].filter((part) =>
    /^\w{1,40}$/.test(part ?? ''),
  );
  return { status: 'failed', reason: codes.join(' ') || 'unknown' };
}
