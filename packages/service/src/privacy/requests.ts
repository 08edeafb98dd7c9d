import { DEFAULT_RETENTION_YEARS, privacyProblem } from '@timekeeping/contract';
import { DAY, type Instant, localDate } from '@timekeeping/rules';
import type { InferResult } from 'kysely';
import { linkTo } from '../accounts/links.ts';
import { resolveAlert } from '../alerts/raise.ts';
import { audit } from '../audit/audit.ts';
import type { PersonKey } from '../days/timesheet.ts';
import type { Db } from '../db/database.ts';
import type { Member } from '../members/member.ts';
import type { Service } from '../ports.ts';
import type { Tx } from '../write.ts';

export const selectRequests = (db: Db) =>
  db
    .selectFrom('deletion_requests as r')
    .innerJoin('companies', 'companies.id', 'r.companyId')
    .leftJoin('privacy_settings as s', 's.companyId', 'r.companyId')
    .selectAll('r')
    .select(['companies.name as companyName', 'companies.timeZone', 's.retentionYears'])
    .orderBy('r.id', 'desc');

export type Row = InferResult<ReturnType<typeof selectRequests>>[number];

export const isErased = ({ status }: Pick<Row, 'status'>) => status === 'erasing' || status === 'done';

/** Rounded up to whole days, so that no run of leap years makes it come early. */
function purgeTimeOf(row: Row): Instant | null {
  if (!isErased(row) || row.decidedAt === null) return null;
  return row.purgedAt ?? row.decidedAt + Math.ceil((row.retentionYears ?? DEFAULT_RETENTION_YEARS) * 365.25) * DAY;
}

export const isDueForPurge = (row: Row, now: Instant) => (purgeTimeOf(row) ?? Number.POSITIVE_INFINITY) <= now;

/** Their records are gone, or partly gone, or about to go. */
export async function peopleDueForPurge(db: Db, companyId: string, now: Instant): Promise<Set<string>> {
  const requests = await selectRequests(db).where('r.companyId', '=', companyId).execute();
  return new Set(requests.filter((row) => row.purgedAt || isDueForPurge(row, now)).map(({ personId }) => personId));
}

export const withPurgeTime = <Request extends Row>(row: Request) => ({ ...row, purgeAt: purgeTimeOf(row) });

/** It follows from the server's key, so each of the person's devices can be told it though only its hash is stored. */
const statusTokenOf = ({ credentials }: Service, id: string) => credentials.nextSecret(`deletion status ${id}`);

export function forRequester<Request extends Row>(service: Service, row: Request) {
  const statusToken = statusTokenOf(service, row.id);
  return { ...withPurgeTime(row), statusToken, statusUrl: linkTo(service, 'deletion', statusToken) };
}

export const alertAbout = ({ id, createdAt, timeZone }: Row) => ({
  date: localDate(createdAt, timeZone),
  subjectId: id,
});

export const openRequestOf = (db: Db, personId: string) =>
  selectRequests(db).where('r.personId', '=', personId).where('r.status', '=', 'open').executeTakeFirst();

export async function addRequest(service: Service, tx: Tx, { companyId, personId, membershipId, userId }: Member) {
  const id = tx.newId();
  const tokenHash = service.credentials.digest(statusTokenOf(service, id));
  await tx.db
    .insertInto('deletion_requests')
    .values({ id, companyId, personId, membershipId, userId, tokenHash, status: 'open', createdAt: tx.now })
    .execute();
  return selectRequests(tx.db).where('r.id', '=', id).executeTakeFirstOrThrow();
}

type Verdict = Pick<Row, 'reason'> & { status: Exclude<Row['status'], 'open'> };

/** Of a withdrawal and a decision at the same moment, one fails. */
export async function closeRequest(tx: Tx, by: PersonKey, request: Row, verdict: Verdict) {
  const { id, personId } = request;
  const closed = await tx.db
    .updateTable('deletion_requests')
    .set({ ...verdict, decidedBy: by.personId, decidedAt: tx.now })
    .where((eb) => eb.and({ id, status: 'open' }))
    .returning('id')
    .executeTakeFirst();
  if (!closed) throw privacyProblem('DELETION_CLOSED');
  await resolveAlert(tx, request, { kind: 'deletion_requested', ...alertAbout(request) });
  const outcome = verdict.status === 'erasing' ? 'done' : verdict.status;
  await audit(tx, { by, action: `deletion.${outcome}`, subjectId: id, personId });
}
