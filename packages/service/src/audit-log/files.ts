import { type AuditLine, type AuditReport, MAX_AUDIT_FILE_ENTRIES } from '@timekeeping/contract';
import { DAY, type Instant, localDate, localTime, MINUTE, type Policy } from '@timekeeping/rules';
import { type Columns, tableOf } from '../reports/files.ts';
import type { TaskContext } from '../tasks.ts';
import type { Key } from './page.ts';
import { openTrail, type TrailFilter } from './trail.ts';

const FILE_PAGE = 500;

const local = (at: Instant, timeZone: string) => `${localDate(at, timeZone)} ${localTime(at, timeZone)}`;

function sideOf(side: 'before' | 'after', { values, policy, punch, change, timeZone }: AuditLine): string {
  const punches = side === 'before' ? (change?.voids ?? []) : (change?.adds ?? (punch ? [punch] : []));
  const rules: Partial<Policy> = policy?.[side] ?? {};
  const pairs = [
    ...punches.map(({ type, time }) => [type, local(time, timeZone)]),
    ...values.filter((value) => side in value).map((value) => [value.field, value[side]]),
    ...Object.entries(rules),
  ];
  return pairs.map(([name, value]) => `${name}: ${value ?? 'none'}`).join('; ');
}

const entryColumns = (timeZone: string): Columns<AuditLine> => ({
  at: ({ at }) => new Date(at).toISOString(),
  local_time: ({ at }) => local(at, timeZone),
  action: ({ action }) => action,
  variant: ({ variant }) => variant,
  by: ({ actor }) => actor?.name ?? null,
  by_api_key: ({ byApiKey }) => (byApiKey ? 'yes' : null),
  concerns: ({ person }) => person?.name ?? null,
  subject: ({ subject }) => subject,
  from: ({ from }) => from,
  to: ({ to }) => to,
  before: (entry) => sideOf('before', entry),
  after: (entry) => sideOf('after', entry),
  effect_min: ({ effectMin }) => (effectMin === null ? null : String(effectMin)),
  reason: ({ reason }) => reason,
  comment: ({ comment }) => comment,
  chain: ({ chainId }) => chainId,
  seq: ({ seq }) => String(seq),
});

/** The trail as a table, or null where it is too long: a file that stopped short would pass for the whole. */
export async function readTrailTable({ db }: TaskContext, filter: TrailFilter): Promise<string[][] | null> {
  const { readPage, timeZone } = await openTrail(db, filter);
  const all: AuditLine[] = [];
  let after: Key | null = null;
  do {
    const { entries, next } = await readPage(FILE_PAGE, after);
    if (all.push(...entries) > MAX_AUDIT_FILE_ENTRIES) return null;
    after = next;
  } while (after);
  return tableOf(all, entryColumns(timeZone));
}

type Manager = AuditReport['managers'][number];

const wayColumns = (way: 'direct' | 'approved' | 'selfDeclared', heading: string): Columns<Manager> => ({
  [`${heading}_corrections`]: (manager) => String(manager[way].count),
  [`${heading}_added_min`]: (manager) => String(manager[way].addedMin),
  [`${heading}_removed_min`]: (manager) => String(manager[way].removedMin),
});

export const REPORT_TABLES = {
  managers: ({ managers }: AuditReport) =>
    tableOf(
      managers,
      { manager: ({ name }) => name },
      wayColumns('direct', 'direct'),
      wayColumns('approved', 'approved'),
      wayColumns('selfDeclared', 'self_declared'),
      { rejected_requests: ({ rejected }) => String(rejected), people: ({ people }) => String(people) },
    ),
  unanswered: ({ unanswered }: AuditReport) =>
    tableOf(unanswered, {
      name: ({ name }) => name,
      request: ({ kind }) => kind,
      from: ({ from }) => from,
      to: ({ to }) => to,
      requested_at: ({ requestedAt }) => new Date(requestedAt).toISOString(),
      days_waiting: ({ ageMin }) => String(Math.floor((ageMin * MINUTE) / DAY)),
      waiting_for: ({ waitingFor }) => waitingFor.map(({ name }) => name).join('; '),
    }),
};
