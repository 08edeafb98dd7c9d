import type { Outputs } from '@timekeeping/contract';
import { DAY, type Instant, type PunchType } from '@timekeeping/rules';
import type { KeyValue } from '@/platform/ports';

export type ServerHistory = Outputs['evidence']['ownPunches'];

/** Time for a kiosk or a lead's phone to come online, and send again what a restore has lost. */
const RESEND_WITHIN_MS = 3 * DAY;

export type Difference =
  | { kind: 'missing' | 'voided' | 'unsigned' }
  | { kind: 'changed'; now: { type: PunchType; at: Instant } }
  /** Missing since a restore, and only another device can send it again. */
  | { kind: 'lost' };

export type Problem = Difference & { punchId: string; type: PunchType; at: Instant; noticedAt: Instant };

/** What the checks have found so far. It is small, so screens show it without opening the receipts. */
export interface Report {
  checkedAt: Instant | null;
  /** Where the turn through the older receipts goes on. */
  resumeBefore: Instant | null;
  /** Newest first. */
  problems: Problem[];
  employers: ServerHistory['employers'];
  /** People whom receipts name, and whom the account is no longer linked to, as after an erasure. */
  unlinked: string[];
}

const UNCHECKED: Report = { checkedAt: null, resumeBefore: null, problems: [], employers: [], unlinked: [] };

export function reportSlot(keyValue: KeyValue, owner: string) {
  const key = `receipts ${owner}`;
  return {
    read: (): Report => ({ ...UNCHECKED, ...JSON.parse(keyValue.get(key) ?? '{}') }),
    write: (report: Report) => keyValue.set(key, JSON.stringify(report)),
  };
}

export const alarmsIn = ({ problems, checkedAt }: Report): Problem[] =>
  problems.filter(({ kind, noticedAt }) => kind !== 'lost' || (checkedAt ?? 0) - noticedAt >= RESEND_WITHIN_MS);
