import { ORPCError } from '@orpc/contract';
import * as v from 'valibot';

type Status = 400 | 401 | 403 | 404 | 408 | 409 | 413 | 429 | 431 | 503;

/** Turns a feature's table of errors into a function that makes them. The key is the error's stable `code`. */
export function problems<Code extends string>(table: Record<Code, readonly [Status, string]>) {
  return (code: Code, details: { message?: string; data?: unknown } = {}) => {
    const [status, message] = table[code];
    return new ORPCError(code, { status, message, ...details });
  };
}

export const problem = problems({
  BAD_INPUT: [400, 'The request is malformed.'],
  BAD_RANGE: [400, 'The last day must not be before the first.'],
  RANGE_TOO_LONG: [400, 'Choose fewer days.'],
  NOT_SIGNED_IN: [401, 'Sign in again.'],
  NOT_PERMITTED: [403, 'Not permitted'],
  NOT_FOUND: [404, 'That does not exist, or you may not see it.'],
  NOT_SET_UP: [409, 'This needs a server that is set up for it.'],
  TOO_LARGE: [413, 'The request is too large.'],
  TOO_MANY_ATTEMPTS: [429, 'Too many failed attempts. Try again in 15 minutes.'],
  NEWER_DATA: [503, 'This data was written by a newer version of Timekeeping. Upgrade to open it.'],
});

/** "policy.graceMin: Enter a whole number…". Never repeats the input, which may be huge or secret. */
export function describeIssue(issue: v.BaseIssue<unknown>): string {
  const path = v.getDotPath(issue);
  const message = issue.message.startsWith('Invalid')
    ? issue.input === undefined
      ? 'Required'
      : `Expected ${issue.expected ?? 'another value'}`
    : issue.message;
  return path ? `${path}: ${message}` : message;
}
