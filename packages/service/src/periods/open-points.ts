import type { FindingKind, LocalDate, Period } from '@timekeeping/rules';
import type { Db } from '../db/database.ts';
import { pendingLeaveIn } from '../leave/pending.ts';
import type { Whose } from './adjustments.ts';

/** Findings that put the hours themselves in doubt. Where someone stood, or when their phone had signal, does not. */
const BLOCKING: FindingKind[] = ['missing_punch', 'held_punch', 'long_break', 'short_gap', 'long_stint', 'wrong_clock'];

interface OpenPoint {
  membershipId: string;
  date: LocalDate;
  kind: FindingKind | 'open_stint' | 'pending_request' | 'pending_leave';
}

/** What an approver should look at in a range, by date. */
export async function openPointsIn(db: Db, { companyId, personId }: Whose, { from, to }: Period) {
  const theirs = db
    .selectFrom('memberships')
    .select('id')
    .where('personId', '=', personId ?? '');
  const rowsOf = (table: 'open_findings' | 'corrections' | 'statuses', date: 'date' | 'lastPunchDate') =>
    db
      .selectFrom(table)
      .select(['membershipId', `${date} as date`])
      .distinct()
      .where((eb) => (personId ? eb('membershipId', 'in', theirs) : eb('companyId', '=', companyId)))
      .where(date, '>=', from)
      .where(date, '<=', to)
      .$narrowType<{ date: LocalDate }>();

  const findings = await rowsOf('open_findings', 'date')
    .select('kind')
    .where('kind', 'in', [...BLOCKING, 'late_upload'])
    .execute();
  const requests = await rowsOf('corrections', 'date').where('status', '=', 'pending').execute();
  const leave = await pendingLeaveIn(db, { companyId, personId }, { from, to });
  const running = await rowsOf('statuses', 'lastPunchDate').where('state', '!=', 'off').execute();

  const missing = new Set(
    findings.filter(({ kind }) => kind === 'missing_punch').map((row) => row.date + row.membershipId),
  );
  const points: OpenPoint[] = [
    ...findings,
    ...requests.map((row) => ({ ...row, kind: 'pending_request' as const })),
    ...leave.map((row) => ({ ...row, kind: 'pending_leave' as const })),
    ...running
      .filter((row) => !missing.has(row.date + row.membershipId))
      .map((row) => ({ ...row, kind: 'open_stint' as const })),
  ].sort((a, b) => a.date.localeCompare(b.date));
  return {
    blocking: points.filter(({ kind }) => kind !== 'late_upload'),
    lateUploads: points.filter(({ kind }) => kind === 'late_upload'),
  };
}
