import type { Verdict } from './pack.ts';
import type { SavedReceipt } from './receipts.ts';

const MAX_FAULTS_TOLD = 20;

const count = (number: number, one: string, many = `${one}s`) =>
  `${number.toLocaleString('en')} ${number === 1 ? one : many}`;

/** A pack's names are somebody's text, and must not steer the terminal or pass for a line of the report. */
export const printable = (line: string) => line.replace(/[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu, '\uFFFD');

/** How far the receipts vouch for the pack. */
function aboutReceipts({ manifest, kid, counts }: Verdict, receipts: SavedReceipt[]): string[] {
  if (receipts.length === 0) {
    return ['No receipts were given, so a history that was rewritten with the server’s own keys would not show.'];
  }
  const later = receipts.filter(({ receivedAt }) => receivedAt > manifest.madeAt).length;
  return [
    `Held against ${counts.receipts} of ${count(receipts.length, 'receipt')}.`,
    counts.receipts + later < receipts.length && 'Receipts of other people or dates were passed over.',
    later > 0 && `Not checked: ${count(later, 'receipt')} from after the time at which the pack says that it was made.`,
    // Anyone can list the server's key in a manifest that they sign with their own.
    !receipts.some((receipt) => receipt.kid === kid) &&
      'No receipt bears the key that signed the pack. Unless the server lists that key, someone else made the pack.',
  ].filter((line) => line !== false);
}

export function reportOf(verdict: Verdict, receipts: SavedReceipt[]): string[] {
  const { manifest, kid, faults, restores, counts } = verdict;
  const { company, from, to, madeAt, people, version } = manifest;
  const untold = faults.length - MAX_FAULTS_TOLD;
  const outcome =
    faults.length === 0
      ? ['OK. The signatures and chains hold, the records match them, and the hours count the same.']
      : [
          `FAILED, with ${count(faults.length, 'fault')}:`,
          ...faults.slice(0, MAX_FAULTS_TOLD).map((fault) => `- ${fault}`),
          ...(untold > 0 ? [`- and ${untold} more.`] : []),
        ];
  return [
    `${company.name}, ${from} to ${to}. Made at ${madeAt} by Timekeeping ${version}.`,
    `Signed with the key ${kid ?? '(none)'}.`,
    `Checked ${count(people.length, 'person', 'people')}, ${count(counts.entries, 'entry', 'entries')}, ${count(counts.records, 'record')} and ${count(counts.days, 'day')}.`,
    ...(counts.erased > 0
      ? [
          `Erased or withheld, and so not checked: ${count(counts.erased, 'note, reason or place', 'notes, reasons or places')}.`,
        ]
      : []),
    ...restores.map(
      ({ backupMadeAt, restoredAt }) =>
        `The server says that it went back to a backup of ${backupMadeAt} at ${restoredAt}. Receipts from between the two vouch only for their own punch.`,
    ),
    ...aboutReceipts(verdict, receipts),
    '',
    ...outcome,
  ].map(printable);
}
