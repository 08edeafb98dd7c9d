import { sha256 } from '@noble/hashes/sha2.js';
import { saltedPin } from '@timekeeping/contract';
import { type Instant, MINUTE } from '@timekeeping/rules';
import type { KeyValue } from '@/platform/ports';
import type { Worker } from './pairing';

const MISSES = 'kiosk-wrong-pins';
const PER_NUMBER = { misses: 5, withinMs: 15 * MINUTE };
/** Shorter, since it shuts out everyone who has no badge. */
const PER_DEVICE = { misses: 20, withinMs: 5 * MINUTE };

interface Miss {
  number: string;
  at: Instant;
}

/** The server's digest. Plain HTTP has no `crypto.subtle`. */
const digest = (text: string) =>
  btoa(String.fromCharCode(...sha256(new TextEncoder().encode(text))))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/=/g, '');

/** A scanner with Caps Lock on types in lower case. */
export function holderOfBadge(people: readonly Worker[], badge: string): Worker | undefined {
  const wanted = digest(badge.trim().toUpperCase());
  return people.find(({ badgeDigest }) => badgeDigest === wanted);
}

function lockedFor(misses: Miss[], limit: typeof PER_NUMBER, now: Instant): number {
  const first = misses.at(-limit.misses);
  return first && first.at <= now ? first.at + limit.withinMs - now : 0;
}

/** A number that nobody has is treated like one with a wrong PIN, so that the kiosk does not tell which exist. */
export function checkPin(
  people: readonly Worker[],
  typed: { number: string; pin: string },
  keyValue: Pick<KeyValue, 'get' | 'set'>,
  now: Instant,
): { worker?: Worker; lockedMs: number } {
  const number = typed.number.toUpperCase();
  const misses = (JSON.parse(keyValue.get(MISSES) ?? '[]') as Miss[]).filter(
    ({ at }) => Math.abs(now - at) < PER_NUMBER.withinMs,
  );
  const others = misses.filter((miss) => miss.number !== number);
  const own = misses.filter((miss) => miss.number === number);
  const lockedMs = Math.max(0, lockedFor(own, PER_NUMBER, now), lockedFor(misses, PER_DEVICE, now));
  if (lockedMs > 0) return { lockedMs };

  const worker =
    people.find(({ employeeNumber }) => employeeNumber === typed.number) ??
    people.find(({ employeeNumber }) => employeeNumber?.toUpperCase() === number);
  const passed = worker?.pin && worker.pin.verifier === digest(saltedPin(worker.pin.salt, typed.pin));
  keyValue.set(MISSES, JSON.stringify(passed ? others : [...misses, { number, at: now }]));
  return { worker: passed ? worker : undefined, lockedMs };
}
