import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { isAcceptable, MAX_REVIEWED_AT_ONCE, type Outputs, type ReviewKind } from '@timekeeping/contract';
import { api, query } from './api';
import { proposalOf } from './corrections';
import { useWorkspace } from './me';
import { type DayKey, refreshRecords } from './record';

export type ReviewItem = Outputs['review']['list']['items'][number];

/** Each applies only to the items that it fits: see `actionsOf`. */
export type ReviewAction =
  | { type: 'approve' | 'reject'; comment?: string }
  | { type: 'accept' }
  | { type: 'fix'; reasonFor(item: ReviewItem): string };

const polled = { refetchInterval: 30_000 };

/** How many items await the user, up to the most that a badge shows. */
export function useInboxCount(): number {
  const { companyId, companyRole } = useWorkspace();
  const enabled = companyRole !== 'employee';
  const badge = useQuery(query.review.badge.queryOptions({ input: { companyId }, enabled, ...polled }));
  return enabled ? (badge.data?.total ?? 0) : 0;
}

export function useInboxCounts() {
  const { companyId } = useWorkspace();
  return useQuery(query.review.counts.queryOptions({ input: { companyId }, ...polled }));
}

export function useInbox(kind: ReviewKind | undefined) {
  const { companyId } = useWorkspace();
  return useInfiniteQuery(
    query.review.list.infiniteOptions({
      input: (after: string | undefined) => ({ companyId, kind, after }),
      initialPageParam: undefined,
      getNextPageParam: ({ next }) => next,
      select: ({ pages }) => pages.flatMap(({ items }) => items),
      ...polled,
    }),
  );
}

export function useDayReview({ membershipId, date }: DayKey, enabled: boolean) {
  return useQuery(query.review.day.queryOptions({ input: { membershipId, date }, enabled, ...polled }));
}

/** What can be done about an item in one tap, the likeliest first. */
export function actionsOf({ kind, request, fix }: ReviewItem): ReviewAction['type'][] {
  if (request) return ['approve', 'reject'];
  return [...(fix ? (['fix'] as const) : []), ...(isAcceptable(kind) ? (['accept'] as const) : [])];
}

function send(action: ReviewAction, items: ReviewItem[]) {
  if (action.type === 'accept') {
    const accepted = items.flatMap(({ membershipId, date, kind, punches }) =>
      isAcceptable(kind) ? { membershipId, date, kind, punchIds: punches.map(({ id }) => id) } : [],
    );
    return api.review.accept({ items: accepted });
  }
  if (action.type === 'fix') {
    const fixes = items.flatMap((item) =>
      item.fix ? { ...proposalOf(item.membershipId, item.fix), reason: action.reasonFor(item) } : [],
    );
    return api.review.correct({ items: fixes });
  }
  const decision = { status: action.type === 'approve' ? 'approved' : 'rejected', comment: action.comment } as const;
  return api.review.decide({ items: items.flatMap(({ request }) => (request ? { id: request.id, ...decision } : [])) });
}

const filedAt = ({ request }: ReviewItem) => (request ? Date.parse(request.requestedAt) : 0);

async function review({ action, items }: { action: ReviewAction; items: readonly ReviewItem[] }) {
  // A later request may rest on an earlier one.
  const waiting = items.filter((item) => actionsOf(item).includes(action.type)).sort((a, b) => filedAt(a) - filedAt(b));
  const outcomes = [];
  while (waiting.length > 0) {
    const batch = waiting.splice(0, MAX_REVIEWED_AT_ONCE);
    const { results } = await send(action, batch);
    outcomes.push(...batch.map((item, index) => ({ item, ...results[index] })));
  }
  return outcomes;
}

/** Resolves with each item's own outcome. */
export const useReview = () => useMutation({ mutationFn: review, onSuccess: refreshRecords });
