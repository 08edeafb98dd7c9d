import type { Instant, PunchType } from '@timekeeping/rules';

/** A receipt, under the punch that it has to name: as it was swiped here, or else as the receipt itself says. */
// They stay on the device across updates of the app, so a new field has to be optional.
export interface KeptReceipt {
  jws: string;
  punchId: string;
  type: PunchType;
  at: Instant;
  /** Under which the server was last seen to have the punch. It has another after a restore. */
  dataEpoch: string;
  /** Only for a punch of this device: the rest of what it takes to send it again. */
  swipe?: { companyId: string; membershipId: string; restart: boolean };
  /** Its signature has been checked, and it names this punch. */
  sound?: boolean;
}

/** `to` is not included. */
export interface Span {
  from: Instant;
  to: Instant;
}

export const ALL_TIME: Span = { from: Number.MIN_SAFE_INTEGER, to: Number.MAX_SAFE_INTEGER };

/** Nothing is ever removed. The whole JWS is part of a row's key, so no receipt can take the place of another. */
export interface ReceiptStore {
  /** Resolves once they are on disk. */
  put(owner: string, receipts: readonly KeptReceipt[]): Promise<void>;
  /** Newest first. */
  read(owner: string, span: Span, limit?: number): Promise<KeptReceipt[]>;
  count(owner: string): Promise<number>;
}
