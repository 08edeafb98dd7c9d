import { MINUTE } from '@timekeeping/rules';
import type { KeptReceipt } from './kept';
import type { Difference, ServerHistory } from './report';

type Stored = ServerHistory['punches'][number];

const counts = ({ voided }: Stored) => !voided || voided.approved;

/** Compares a receipt with the server's punches. Null where they agree, or a correction accounts for the difference. */
export function comparerFor({ punches, dataEpoch }: ServerHistory) {
  const byId = new Map(punches.map((punch) => [punch.id, punch]));
  const added = punches.filter((punch) => punch.correctionId !== null && counts(punch));

  // A correction is a manager's only way to put a punch back, and its times are whole minutes.
  const isPutBack = ({ type, at }: KeptReceipt) =>
    added.some((punch) => punch.type === type && Math.abs(Date.parse(punch.deviceTime) - at) < MINUTE);

  function differenceOf(receipt: KeptReceipt): Difference | null {
    const stored = byId.get(receipt.punchId);
    if (!stored) return { kind: receipt.dataEpoch === dataEpoch ? 'missing' : 'lost' };
    const now = { type: stored.type, at: Date.parse(stored.deviceTime) };
    if (now.type !== receipt.type || now.at !== receipt.at) return { kind: 'changed', now };
    return counts(stored) ? null : { kind: 'voided' };
  }

  return (receipt: KeptReceipt): Difference | null => {
    const difference = differenceOf(receipt);
    const stillCountsWrongly = difference?.kind === 'changed' && !byId.get(receipt.punchId)?.voided;
    return difference && (stillCountsWrongly || !isPutBack(receipt)) ? difference : null;
  };
}
