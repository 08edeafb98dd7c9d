import { type Api, MAX_OWN_PUNCHES } from '@timekeeping/contract';
import type { Instant } from '@timekeeping/rules';
import { isPending } from '@/sync/items';
import type { Outbox } from '@/sync/outbox';
import { comparerFor } from './compare';
import { ALL_TIME, type KeptReceipt, type ReceiptStore, type Span } from './kept';
import type { Problem, ServerHistory } from './report';
import { resend } from './resend';
import { isSound, readReceipt } from './signature';

export interface SpanPorts {
  owner: string;
  api: Api;
  store: ReceiptStore;
  outbox: Outbox;
  now(): Instant;
}

const iso = (instant: Instant) => new Date(instant).toISOString();
const soundIds = (receipts: KeptReceipt[]) => new Set(receipts.filter((r) => r.sound).map(({ punchId }) => punchId));

/** Returns them all, with those that pass marked on disk, so that each signature is checked once. */
async function verified({ owner, api, store }: SpanPorts, receipts: KeptReceipt[]): Promise<KeptReceipt[]> {
  const unchecked = receipts.filter(({ sound }) => !sound);
  if (unchecked.length === 0) return receipts;
  const serverKeys = new Set((await api.evidence.keys()).keys.map(({ kid }) => kid));
  const passed = new Map<KeptReceipt, KeptReceipt>();
  for (const receipt of unchecked) {
    // A signature takes a phone some milliseconds, and a swipe must not wait for hundreds of them.
    await new Promise((resume) => setTimeout(resume));
    if (isSound(receipt, serverKeys)) passed.set(receipt, { ...receipt, sound: true });
  }
  await store.put(owner, [...passed.values()]);
  return receipts.map((receipt) => passed.get(receipt) ?? receipt);
}

/** The receipts that the device lacked: of a kiosk's punches, a lead's, or an earlier phone's. */
const receiptsIn = ({ punches, dataEpoch }: ServerHistory, kept: KeptReceipt[]): KeptReceipt[] =>
  punches.flatMap(({ receipt: jws }) => {
    const names = jws && !kept.some((receipt) => receipt.jws === jws) && readReceipt(jws)?.names;
    return names ? { jws, dataEpoch, ...names } : [];
  });

/** Compares as much of a span as one answer holds, from its end. `from` tells how far back that was. */
export async function checkSpan(ports: SpanPorts, span: Span, mayResend = true): Promise<SpanResult> {
  const { owner, api, store, outbox, now } = ports;
  const page = await store.read(owner, span, MAX_OWN_PUNCHES + 1);
  const keptFrom = (page[MAX_OWN_PUNCHES]?.at ?? span.from - 1) + 1;
  const kept = await verified(
    ports,
    page.filter(({ at }) => at >= keptFrom),
  );
  const history = await api.evidence.ownPunches({
    from: keptFrom === ALL_TIME.from ? undefined : iso(keptFrom),
    to: span.to === ALL_TIME.to ? undefined : iso(span.to),
    held: [...soundIds(kept)],
  });
  const { dataEpoch, employers, wholeFrom } = history;
  const from = wholeFrom ? Date.parse(wholeFrom) : keptFrom;
  const gained = (await verified(ports, receiptsIn(history, kept))).filter(({ sound }) => sound);
  const signed = soundIds([...kept, ...gained]);

  const compare = comparerFor(history);
  const problems = new Map<string, Problem>();
  const unlinked = new Set<string>();
  const lost: KeptReceipt[] = [];
  const survivors: KeptReceipt[] = [];
  for (const receipt of [...kept.filter(({ at }) => at >= from), ...gained]) {
    const { jws, punchId, type, at } = receipt;
    const personId = readReceipt(jws)?.personId;
    const difference = compare(receipt) ?? (signed.has(punchId) ? null : { kind: 'unsigned' as const });
    if (!difference) {
      if (receipt.dataEpoch !== dataEpoch) survivors.push({ ...receipt, dataEpoch });
    } else if (personId && receipt.sound && !employers.some((employer) => employer.personId === personId)) {
      unlinked.add(personId);
    } else {
      if (difference.kind === 'lost' && receipt.swipe) lost.push(receipt);
      problems.set(punchId, { ...difference, punchId, type, at, noticedAt: now() });
    }
  }
  // From now on, their absence cannot be put down to that restore.
  if (survivors.length > 0) await store.put(owner, survivors);

  if (lost.length > 0 && mayResend) {
    await resend(outbox, lost, dataEpoch);
    return checkSpan(ports, span, false);
  }
  for (const { id } of outbox.items.getState().items.filter(isPending)) {
    if (problems.get(id)?.kind === 'lost') problems.delete(id);
  }
  return { from, problems: [...problems.values()], employers, unlinked: [...unlinked], gained: gained.length };
}

interface SpanResult extends Pick<ServerHistory, 'employers'> {
  from: Instant;
  problems: Problem[];
  unlinked: string[];
  gained: number;
}
