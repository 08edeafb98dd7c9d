import { Receipt, STATEMENTS } from '@timekeeping/contract';
import { MINUTE, periodHolding } from '@timekeeping/rules';
import * as v from 'valibot';
import { type EntryLine, type Manifest, windowAround } from '../format.ts';
import type { Company } from './company.ts';
import type { ChainedRecord } from './ledger.ts';
import { openStatement } from './statement.ts';

export type SavedReceipt = Receipt & { kid: string };

/** One JWS a line. */
export function readReceipts(file: string, text: string): SavedReceipt[] {
  const receipts = text.split(/\r\n?|\n/).flatMap((line, index) => {
    if (!line.trim()) return [];
    const { kid = '', payload } = openStatement(STATEMENTS.receipt, line.trim()) ?? {};
    if (!v.is(Receipt, payload)) throw new Error(`Line ${index + 1} of ${file} is not a receipt, or it is damaged.`);
    return { ...payload, kid };
  });
  if (receipts.length === 0) throw new Error(`${file} holds no receipts.`);
  return receipts;
}

/** A punch that was being stored as the backup began is not in it. */
const BACKUP_SLACK = 10 * MINUTE;

const isUndoneByRestore = ({ restores }: Company, { receivedAt }: Receipt) =>
  restores.some(
    ({ backupMadeAt, restoredAt }) =>
      Date.parse(receivedAt) >= Date.parse(backupMadeAt) - BACKUP_SLACK && receivedAt <= restoredAt,
  );

/** Holds one person's receipts against their chain. Those of other dates count too, where the chain reaches them. */
export function compareReceipts(
  receipts: SavedReceipt[],
  { chain, records }: { chain: EntryLine[]; records: ChainedRecord[] },
  company: Company,
  pack: Manifest,
) {
  const hashAt = new Map(chain.map(({ seq, hash }) => [seq, hash]));
  const punches = new Map(records.filter(({ kind }) => kind === 'punch').map(({ id, fields }) => [id, fields]));
  const [ofPunches, ofChain]: [string[], string[]] = [[], []];
  let checked = 0;

  for (const receipt of receipts.toSorted((a, b) => a.head.seq - b.head.seq)) {
    const { punch, head, kid, receivedAt } = receipt;
    const isInWindow = periodHolding([windowAround(pack)], punch.time.slice(0, 10)) !== undefined;
    const isOnChain = head.seq >= (chain[0]?.seq ?? 1) && !isUndoneByRestore(company, receipt);
    if (receivedAt > pack.madeAt || !(isInWindow || isOnChain)) continue;
    checked++;

    const name = `punch ${punch.id} (${punch.type} at ${punch.time})`;
    const stored = punches.get(punch.id);
    if (isInWindow && !stored) {
      ofPunches.push(`${name} has a receipt, but is not in this history.`);
    } else if (stored && (stored.type !== punch.type || stored.time !== punch.time)) {
      ofPunches.push(`${name} has a receipt, but this history has it as ${stored.type} at ${stored.time}.`);
    } else if (isOnChain && !pack.keys.some((key) => key.kid === kid)) {
      ofChain.push(
        `the receipt of ${name} is signed with a key that this pack does not list. One of the two is not the server's.`,
      );
    } else if (isOnChain && hashAt.get(head.seq) !== head.hash) {
      ofChain.push(
        `the chain up to entry ${head.seq} is not the one that the receipt of ${name} signed: it was rewritten.`,
      );
    }
  }
  // Every receipt after a rewritten entry disagrees, and says nothing more.
  return { faults: [...ofPunches, ...ofChain.slice(0, 1)], checked };
}
