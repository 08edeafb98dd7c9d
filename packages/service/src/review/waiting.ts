import { scopeOf } from '@timekeeping/rules';
import { membersInScope, reachMember } from '../access/reach.ts';
import { standingIn } from '../access/standing.ts';
import type { Viewer } from '../access/viewer.ts';
import { selectCorrections } from '../corrections/list.ts';
import { mayReview } from '../corrections/permission.ts';
import type { Db } from '../db/database.ts';
import { pendingLeave } from '../leave/pending.ts';

export const pendingRequests = (db: Db) => selectCorrections(db).where('corrections.status', '=', 'pending');

/** A missing punch gives way to a request about its day, until that is decided. */
const listedFindings = (db: Db) =>
  db
    .selectFrom('open_findings as f')
    .select(['f.date', 'f.membershipId', 'f.kind'])
    .where(({ eb, not, exists, selectFrom }) => {
      const request = selectFrom('corrections')
        .select('id')
        .whereRef('membershipId', '=', 'f.membershipId')
        .whereRef('date', '=', 'f.date')
        .where('status', '=', 'pending');
      return eb.or([eb('f.kind', '!=', 'missing_punch'), not(exists(request))]);
    });

/** One row for each member, day and kind. `group by` would read every row before giving the first. */
export const openFindings = (db: Db) =>
  listedFindings(db).where(({ not, exists, selectFrom }) => {
    const earlier = selectFrom('open_findings')
      .select('punchId')
      .whereRef('membershipId', '=', 'f.membershipId')
      .whereRef('date', '=', 'f.date')
      .whereRef('kind', '=', 'f.kind')
      .whereRef('punchId', '<', 'f.punchId');
    return not(exists(earlier));
  });

/** All that awaits one manager in a company, as queries. */
export async function waitingFor(db: Db, viewer: Viewer, companyId: string) {
  const standing = standingIn(viewer, companyId, 'team_lead');
  const leftToOthers = [''];
  for (const { membershipId } of viewer.memberships.filter((own) => own.companyId === companyId)) {
    if (!(await mayReview(db, await reachMember(db, viewer, membershipId)))) leftToOthers.push(membershipId);
  }
  const reviewed = membersInScope(db, standing)
    .clearSelect()
    .select('memberships.id')
    .where('memberships.id', 'not in', leftToOthers);

  return {
    standing,
    requests: pendingRequests(db)
      .where('corrections.companyId', '=', companyId)
      .where('corrections.membershipId', 'in', reviewed),
    leave: pendingLeave(db, { companyId }).where('membershipId', 'in', reviewed),
    /** For reading a few. In a whole company, the index by date finds them without reading the rest. */
    findings: scopeOf(standing.seats).everyone
      ? openFindings(db).where('f.companyId', '=', companyId).where('f.membershipId', 'not in', leftToOthers)
      : openFindings(db).where('f.membershipId', 'in', reviewed),
    /** The same rows, for reading them all. */
    allFindings: listedFindings(db)
      .where('f.membershipId', 'in', reviewed)
      .groupBy(['f.membershipId', 'f.date', 'f.kind']),
  };
}

export type Waiting = Awaited<ReturnType<typeof waitingFor>>;
