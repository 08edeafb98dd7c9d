import { DAY, HOUR, type Instant, MINUTE } from '@timekeeping/rules';
import type { Attempt } from './port.ts';

const FIRST_WAITS = [MINUTE, 5 * MINUTE, 30 * MINUTE];

export function stateAfter({ httpStatus }: Attempt): 'sent' | 'retrying' | 'error' {
  if (httpStatus === null || httpStatus < 200 || httpStatus >= 500) return 'retrying';
  if (httpStatus === 408 || httpStatus === 429) return 'retrying';
  return httpStatus < 300 ? 'sent' : 'error';
}

/** `Retry-After`, in seconds or as a date, can lengthen the wait, up to a day. */
export function retryAt(now: Instant, attempts: number, { retryAfter = '' }: Attempt): Instant {
  const asked = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - now;
  return now + Math.max(FIRST_WAITS[attempts - 1] ?? HOUR, Math.min(asked || 0, DAY));
}
