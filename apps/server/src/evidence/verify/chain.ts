import { overlaps, type Period } from '@timekeeping/rules';
import { linkOf } from '@timekeeping/service';
import { digest } from '../digest.ts';
import type { EntryLine } from '../format.ts';

const entryName = ({ seq, body }: EntryLine) =>
  body ? `entry ${seq} (${body.action} ${body.subjectId})` : `entry ${seq}`;

function faultOf(entry: EntryLine, before: EntryLine | undefined, chainId: string, window: Period) {
  const { hash, sealed, body, from, to } = entry;
  const name = entryName(entry);
  // A chain may begin late only with an entry which says that nothing up to it bears on the window.
  const due = before ? before.seq + 1 : entry.reach < window.from ? entry.seq : 1;
  if (entry.seq > due) return `entry ${due} of the chain is missing, before ${name}.`;
  if (entry.seq < due) return `${name} is out of order.`;
  if (entry.chainId !== chainId) return `${name} belongs to another chain.`;
  if (digest(linkOf(entry, entry.prev, body ? digest(body) : entry.digest)) !== hash) {
    return `${name} does not match its hash: it was changed, moved or slipped in.`;
  }
  if (before && entry.prev !== before.hash) return `${name} does not follow from the entry before it.`;
  if (!sealed) return `${name} lacks the server's seal: it was written or rewritten directly in the database.`;
  if (!body && from && to && overlaps({ from, to }, window)) return `${name} bears on these dates and is withheld.`;
  return undefined;
}

/** Only the first, since one fault can upset every entry after it. */
export function firstChainFault(chain: EntryLine[], chainId: string, window: Period): string | undefined {
  for (const [index, entry] of chain.entries()) {
    const fault = faultOf(entry, chain[index - 1], chainId, window);
    if (fault) return fault;
  }
  return undefined;
}
