import { REVIEW_PAGE_SIZE, type ReviewKind } from '@timekeeping/contract';
import type { FindingKind } from '@timekeeping/rules';
import type { Waiting } from './waiting.ts';

/** An item's key is also its place in the list, so a page follows on even when earlier items have gone. */
export const keyOf = (date: string, id: string, kind: ReviewKind) => [date, id, kind].join('|');

/** Requests first, since someone is waiting for each answer. */
export async function readPage(waiting: Waiting, { kind, after }: { kind?: ReviewKind; after?: string }) {
  const [date = '', id = '', lastKind = 'request'] = after?.split('|') ?? [];
  const amongRequests = lastKind === 'request';

  let requestQuery = waiting.requests.orderBy('corrections.date', 'desc').orderBy('corrections.id', 'desc');
  if (after) {
    requestQuery = requestQuery.where((eb) =>
      eb(eb.refTuple('corrections.date', 'corrections.id'), '<', eb.tuple(date, id)),
    );
  }
  const wantsRequests = amongRequests && (kind ?? 'request') === 'request';
  const requests = wantsRequests ? await requestQuery.limit(REVIEW_PAGE_SIZE + 1).execute() : [];

  let findingQuery = waiting.findings
    .orderBy('f.date', 'desc')
    .orderBy('f.membershipId', 'desc')
    .orderBy('f.kind', 'desc');
  if (kind && kind !== 'request') findingQuery = findingQuery.where('f.kind', '=', kind);
  if (!amongRequests) {
    findingQuery = findingQuery
      .where('f.date', '<=', date)
      .where((eb) =>
        eb(eb.refTuple('f.date', 'f.membershipId', 'f.kind'), '<', eb.tuple(date, id, lastKind as FindingKind)),
      );
  }
  const room = REVIEW_PAGE_SIZE - requests.length;
  const findings = kind === 'request' ? [] : await findingQuery.limit(room + 1).execute();

  return {
    requests: requests.slice(0, REVIEW_PAGE_SIZE),
    findings: findings.slice(0, room),
    more: requests.length + findings.length > REVIEW_PAGE_SIZE,
  };
}
