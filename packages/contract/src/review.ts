import { FINDING_FLAGS, type FindingKind } from '@timekeeping/rules';
import * as v from 'valibot';
import { Correction, Decision, MAX_CORRECTED_PUNCHES, NewCorrection, PunchChange } from './corrections.ts';
import { FindingKindName, StoredPunch } from './days.ts';
import { problems } from './problem.ts';
import { route } from './route.ts';
import { ClientId, Id, InCompany, LocalDate, OfMembership, text } from './values.ts';
import { Warning } from './working-time.ts';

export const reviewProblem = problems({
  NEEDS_FIXING: [400, 'A missing or held punch needs a correction, and cannot be accepted.'],
  OWN_RECORD: [403, 'Someone else must review your own record.'],
  ALREADY_REVIEWED: [409, 'Someone has already dealt with this.'],
});

export const REVIEW_KINDS = ['request', ...(Object.keys(FINDING_FLAGS) as FindingKind[])] as const;
export type ReviewKind = (typeof REVIEW_KINDS)[number];
const Kind = v.picklist(REVIEW_KINDS);

/** The other kinds leave the day's hours unknown until someone decides or corrects. */
export const isAcceptable = (kind: ReviewKind): kind is FindingKind =>
  kind !== 'request' && kind !== 'missing_punch' && kind !== 'held_punch';

export const REVIEW_PAGE_SIZE = 50;
export const REVIEW_BADGE_LIMIT = 100;
export const MAX_REVIEWED_AT_ONCE = 100;

const Evidence = v.object({
  ...v.pick(StoredPunch, ['id', 'type', 'deviceTime', 'serverTime', 'clockOffsetMs', 'accuracyM']).entries,
  /** How far the fix is beyond the nearest of today's fences. */
  outsideM: v.nullable(v.number()),
  /** Of the stint, the break or the gap that the punch ended. */
  lengthMin: v.nullable(v.number()),
});

/** One pending request, or a day's open findings of one kind. */
const ReviewItem = v.object({
  key: v.string(),
  kind: Kind,
  membershipId: v.string(),
  name: v.string(),
  date: v.string(),
  timeZone: v.string(),
  request: v.nullable(Correction),
  punches: v.array(Evidence),
  /** The figures, where the kind is a working-time warning. */
  warning: v.optional(Warning),
  /** A correction that the evidence points to, and that the caller may make. */
  fix: v.nullable(PunchChange),
});

const AfterKey = v.pipe(text(200), v.regex(/^[^|]+\|[^|]+\|[^|]+$/, 'Use the `next` of the page before'));

const batchOf = <Item extends v.GenericSchema>(item: Item) =>
  v.pipe(v.array(item), v.maxLength(MAX_REVIEWED_AT_ONCE, `Send at most ${MAX_REVIEWED_AT_ONCE} at a time`));

/** In the order given. */
const Results = v.object({
  results: v.array(v.object({ ok: v.boolean(), code: v.optional(v.string()), message: v.optional(v.string()) })),
});

export const Acceptance = v.object({
  ...OfMembership,
  date: LocalDate,
  kind: FindingKindName,
  /** The punches that the manager saw. One that arrived since stays open. */
  punchIds: v.pipe(v.array(ClientId), v.nonEmpty('Name a punch'), v.maxLength(MAX_CORRECTED_PUNCHES)),
});

export const review = {
  list: route('GET', '/companies/{companyId}/review', 'What awaits the caller: requests, then findings, latest first')
    .input(v.object({ ...InCompany, kind: v.optional(Kind), after: v.optional(AfterKey) }))
    .output(v.object({ items: v.array(ReviewItem), next: v.nullable(v.string()) })),
  counts: route('GET', '/companies/{companyId}/review/counts', 'How many items of each kind await the caller')
    .input(v.object(InCompany))
    .output(v.object({ total: v.number(), kinds: v.array(v.object({ kind: Kind, count: v.number() })) })),
  badge: route('GET', '/companies/{companyId}/review/badge', `The total, counted up to ${REVIEW_BADGE_LIMIT}`)
    .input(v.object(InCompany))
    .output(v.object({ total: v.number() })),
  day: route('GET', '/memberships/{membershipId}/days/{date}/review', 'What awaits the caller on one day')
    .input(v.object({ ...OfMembership, date: LocalDate }))
    .output(v.object({ items: v.array(ReviewItem) })),
  accept: route('POST', '/review/acceptances', 'Accept findings as they stand; each is judged alone')
    .input(v.object({ items: batchOf(Acceptance) }))
    .output(Results),
  decide: route('POST', '/review/decisions', 'Approve or reject requests; each is judged alone')
    .input(v.object({ items: batchOf(v.object({ id: Id, ...Decision.entries })) }))
    .output(Results),
  correct: route('POST', '/review/corrections', 'Make several corrections; each is judged alone')
    .input(v.object({ items: batchOf(NewCorrection) }))
    .output(Results),
};
