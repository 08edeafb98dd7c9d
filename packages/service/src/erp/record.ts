import type { Instant } from '@timekeeping/rules';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import type { QueuedRecord } from './tables.ts';

const utc = (at: Instant | null) => (at === null ? null : new Date(at).toISOString().replace('.000Z', 'Z'));

const selectEmployee = prepared((db, p: { membershipId: string }) =>
  db
    .selectFrom('memberships')
    .innerJoin('people', 'people.id', 'memberships.personId')
    .select(['people.email as employeeEmail', 'people.name as employeeName', 'people.id as employeeId'])
    .select(['people.employeeNumber', 'branchId'])
    .where('memberships.id', '=', p.membershipId),
);

const selectPunch = prepared((db, p: { externalId: string }) =>
  db
    .selectFrom('punches')
    .leftJoin('punch_details', 'punch_details.punchId', 'punches.id')
    .select(['deviceTime', 'source', 'lat', 'lng'])
    .where('punches.id', '=', p.externalId),
);

/** The body of a request. What has been erased since the record was queued is not in it. */
export async function recordFor(db: Db, queued: QueuedRecord): Promise<object> {
  const facts = fromJson(queued.facts);
  const [employee] = await selectEmployee(db, queued);
  const head = { type: facts.type, externalId: queued.externalId, version: queued.version, ...employee };
  if (facts.type === 'day') return { ...head, ...facts, firstIn: utc(facts.firstIn), lastOut: utc(facts.lastOut) };

  const [punch] = await selectPunch(db, queued);
  const { kind, state } = facts;
  const { deviceTime = null, ...details } = punch ?? {};
  return { ...head, kind, time: utc(deviceTime), ...details, state, voided: state === 'voided' || state === 'ignored' };
}
