import * as v from 'valibot';
import { AUDIT_ACTIONS, AUDIT_KINDS } from './audit-actions.ts';
import { PunchChange } from './corrections.ts';
import { PolicyFields } from './policies.ts';
import { problems } from './problem.ts';
import { route } from './route.ts';
import { Id, InCompany, InstantOut, LocalDate, PunchType, TimeZone, text } from './values.ts';

export const MAX_AUDIT_FILE_ENTRIES = 50_000;

export const auditProblem = problems({
  PUNCHES_NEED_PERSON: [400, 'Punches are listed for one person at a time. Choose whom they concern.'],
  TOO_MANY_ENTRIES: [400, `A file holds at most ${MAX_AUDIT_FILE_ENTRIES} entries. Choose fewer days or one kind.`],
});

/** The values that an entry can show. Nothing else that it stores leaves the server through these operations. */
export const AUDIT_FIELDS = [
  ...(['name', 'code', 'role', 'status', 'branch', 'team', 'department', 'job', 'timeZone'] as const),
  ...(['centre', 'radiusM', 'date', 'startLocal', 'endLocal', 'breakMin', 'finding', 'source'] as const),
  ...(['workedMin', 'weeklyMin', 'openingMin', 'standardDayMin', 'allowanceDays', 'count'] as const),
  ...(['payCode', 'paid', 'usesAllowance', 'retired', 'country', 'region', 'frequency', 'format'] as const),
  ...(['mapProvider', 'required', 'origin', 'coordinateDays', 'retentionYears'] as const),
  ...(['lastDate', 'seesCoordinates', 'seesPayrollDetails', 'backupMadeAt'] as const),
] as const;
export type AuditField = (typeof AUDIT_FIELDS)[number];

const Value = v.nullable(v.union([v.string(), v.number(), v.boolean()]));
const Person = v.object({ personId: v.string(), name: v.string() });

const Entry = v.object({
  /** With `seq`, the entry's place on its chain. */
  chainId: v.string(),
  seq: v.number(),
  at: InstantOut,
  action: v.picklist(Object.values(AUDIT_ACTIONS).flat()),
  /** Set where the action alone would mislead, as for an "approval" that nobody had asked for. */
  variant: v.nullable(
    v.picklist(['corrected', 'selfDeclared', 'leaveEntered', 'shiftEdited', 'memberChanged', 'joined', 'ownPunch']),
  ),
  /** Null for the server itself and its operator. */
  actor: v.nullable(Person),
  byApiKey: v.boolean(),
  /** Null for the company as a whole. */
  person: v.nullable(Person),
  membershipId: v.nullable(v.string()),
  /** The name of the branch, team, job, leave type or other thing that it is about. */
  subject: v.nullable(v.string()),
  /** The days that it is about. `to` is null where they have no end. */
  from: v.nullable(v.string()),
  to: v.nullable(v.string()),
  /** The zone of the member's branch, in which punches are read. */
  timeZone: v.string(),
  /** `before` is left out where there was no earlier value. */
  values: v.array(v.object({ field: v.picklist(AUDIT_FIELDS), before: v.optional(Value), after: Value })),
  policy: v.nullable(v.object({ before: PolicyFields, after: PolicyFields })),
  punch: v.nullable(v.object({ type: PunchType, time: InstantOut })),
  change: v.nullable(PunchChange),
  /** What an applied correction did to the person's worked time. */
  effectMin: v.nullable(v.number()),
  reason: v.nullable(v.string()),
  comment: v.nullable(v.string()),
});

const Tally = v.object({ count: v.number(), addedMin: v.number(), removedMin: v.number() });

const Corrector = {
  /** Made for someone else, unasked. */
  direct: Tally,
  /** Asked for by the worker. */
  approved: Tally,
  /** To their own punches, where nobody else could decide. */
  selfDeclared: Tally,
  rejected: v.number(),
  /** Those whose punches were changed. */
  people: v.number(),
};

const Report = v.object({
  totals: v.object(Corrector),
  /** Most minutes removed first. */
  managers: v.array(v.object({ ...Person.entries, ...Corrector })),
  /** Oldest first: all that were sent by the range's end and are still waiting. */
  unanswered: v.array(
    v.object({
      id: v.string(),
      kind: v.picklist(['correction', 'leave']),
      ...Person.entries,
      membershipId: v.string(),
      from: v.string(),
      to: v.string(),
      requestedAt: InstantOut,
      ageMin: v.number(),
      /** The member's nearest managers. Anyone above them could answer too. */
      waitingFor: v.array(Person),
    }),
  ),
});

/** Dates are read in `timeZone`, or else in the company's. */
const Zoned = { ...InCompany, timeZone: v.optional(TimeZone) };
const Range = { ...Zoned, from: LocalDate, to: LocalDate };
const Filter = {
  ...Zoned,
  from: v.optional(LocalDate),
  to: v.optional(LocalDate),
  /** Without it, every kind but punches. */
  kind: v.optional(v.picklist(AUDIT_KINDS, `Use one of ${AUDIT_KINDS.join(', ')}`)),
  actorId: v.optional(Id),
  /** Whom it concerns; `me` for the caller. */
  personId: v.optional(Id),
};
const Before = v.pipe(text(100), v.regex(/^\d{1,15}\|[^|]+\|\d{1,9}$/, 'Use the `next` of the page before'));

export const audit = {
  list: route(
    'GET',
    '/companies/{companyId}/audit',
    'The trail, newest first; pass `next` as `before` for older entries',
  )
    .input(v.object({ ...Filter, before: v.optional(Before) }))
    .output(v.object({ entries: v.array(Entry), next: v.nullable(v.string()) })),
  listFile: route('GET', '/companies/{companyId}/audit/file', 'The trail as CSV')
    .input(v.object(Filter))
    .output(v.file()),
  report: route('GET', '/companies/{companyId}/audit/report', 'Minutes corrected by each manager, and waiting requests')
    .input(v.object(Range))
    .output(Report),
  reportFile: route('GET', '/companies/{companyId}/audit/report/{part}', 'One part of that report as CSV')
    .input(v.object({ ...Range, part: v.picklist(['managers', 'unanswered'], 'Use managers or unanswered') }))
    .output(v.file()),
};

/** As the service makes them, with instants in milliseconds. */
export type AuditLine = v.InferInput<typeof Entry>;
export type AuditReport = v.InferInput<typeof Report>;
