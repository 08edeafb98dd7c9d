import type { Api } from '@timekeeping/contract';
import type { Instant } from '@timekeeping/rules';
import { isRefusal, unreachable } from '@/data/errors';
import type { KeptReceipt } from '@/receipts/kept';
import type { AnyPunch, OutboxItem } from './items';
import type { Verdict } from './ledger';

// An item counts as delivered only on an answer that names it: a Wi-Fi sign-in page answers 200 to anything.

const iso = (instant: Instant) => new Date(instant).toISOString();

/** The server judges each punch alone, so an error of the whole call says nothing of any, and they all stay queued. */
export async function sendPunches(api: Api, batch: readonly AnyPunch[], now: Instant) {
  const upload = batch[0]?.kind === 'crew' ? api.crew.punch : api.punches.upload;
  const answer = await upload({
    sentAt: iso(now),
    punches: batch.map(({ id, membershipId, type, at, aheadMs, note, restart, fix }) => ({
      id,
      membershipId,
      type,
      deviceTime: iso(at),
      aheadMs,
      note,
      restart,
      ...fix,
    })),
  });
  const results = new Map(answer?.results?.map((result) => [result.id, result]));
  const verdicts = batch.map(({ id }): Verdict => {
    const result = results.get(id);
    if (!result) throw unreachable();
    const { state, code = 'NOT_PERMITTED', message = '' } = result;
    return state === 'refused' ? { id, code, message } : { id, held: state === 'held' };
  });
  const { dataEpoch } = answer;
  const receipts = batch.flatMap(({ kind, id, type, at, companyId, membershipId, restart }): KeptReceipt[] => {
    const jws = results.get(id)?.receipt;
    const swipe = { companyId, membershipId, restart };
    return jws && kind === 'punch' ? [{ jws, punchId: id, type, at, dataEpoch, swipe }] : [];
  });
  return { verdicts, receipts, dataEpoch };
}

type Single = Exclude<OutboxItem, AnyPunch>;

async function isConfirmed(api: Api, item: Single): Promise<boolean> {
  const { id, membershipId } = item;
  const at = iso(item.at);
  if (item.kind === 'correction') return (await api.corrections.create({ ...item.request, id }))?.id === id;
  const answer =
    item.kind === 'note'
      ? await api.punches.setNote({ id: item.punchId, note: item.note, editedAt: at })
      : await api.workJobs.switch({ id, membershipId, jobId: item.jobId, from: iso(item.from), chosenAt: at });
  return answer?.ok === true;
}

export async function sendOne(api: Api, item: Single): Promise<Verdict> {
  const { id } = item;
  try {
    if (!(await isConfirmed(api, item))) throw unreachable();
    return { id, held: false };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return { id, code: error.code, message: error.message };
  }
}
