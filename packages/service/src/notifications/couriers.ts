import type { PushDevice } from '@timekeeping/contract';
import { MINUTE } from '@timekeeping/rules';

/** Plain text. `path` is the page of the app that a tap opens. */
export interface Message {
  to: { address: string; keys?: Extract<PushDevice, { channel: 'browser' }>['keys'] };
  title: string;
  body: string;
  path?: string;
}

export type Outcome =
  | { status: 'sent'; receiptId?: string }
  /** The device takes nothing, now or later. */
  | { status: 'gone' }
  /** `reason` is logged, so it holds no address and none of the service's words. Unless `final`, it is tried again. */
  | { status: 'failed'; reason: string; final?: boolean };

interface Courier {
  /** How many messages it takes at a time. */
  batch: number;
  /** An outcome for each message, well within `LEASE`. It never rejects. */
  send(messages: Message[]): Promise<Outcome[]>;
}

/** The channels that the operator has set up. */
export interface Couriers {
  email?: Courier;
  browser?: Courier & { publicKey(): Promise<string>; accepts(endpoint: string): Promise<boolean> };
  /** `receipts` leaves out those that are not ready. */
  phone?: Courier & { receipts(ids: string[]): Promise<Map<string, Outcome>> };
}

/** A claimed row comes back after this, should its server have died. */
export const LEASE = 2.5 * MINUTE;

/** 1, 2, 4, 8 and 16 minutes, then every 30. */
export const retryDelay = (tries: number) => Math.min(2 ** (tries - 1), 30) * MINUTE;

/** A job that throws is logged and counted, which is how the operator hears of a failing channel. */
export function reportFailures(outcomes: Outcome[]): void {
  const reasons = outcomes.flatMap((outcome) => (outcome.status === 'failed' ? [outcome.reason] : []));
  if (reasons.length > 0) throw new Error(`${reasons.length} not delivered: ${[...new Set(reasons)].join(', ')}`);
}

export const isWorthRetrying = (outcome?: Outcome) => outcome?.status === 'failed' && !outcome.final;
