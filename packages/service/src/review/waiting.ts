import { scopeOf } from '@timekeeping/rules';
import { membersInScope, reachMember } from '../access/reach.ts';
import { standingIn } from '../access/standing.ts';
import type { Viewer } from '../access/viewer.ts';
import { selectCorrections } from '../corrections/list.ts';
import { mayReview } from '../corrections/permission.ts';
import type { Db } from '../db/database.ts';

export const pendingRequests = (db: Db) => selectCorrections(db).where('corrections.status', '=', 'pending');

/** One row for each member, day and kind. A missing punch gives way to a request about its day, until that is decided. */
export const openFindings = (db: Db) =>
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
    })
    .groupBy(['f.date', 'f.membershipId', 'f.kind']);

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
  const findings = openFindings(db).where('f.membershipId', 'in', reviewed);

  return {
    standing,
    requests: pendingRequests(db)
      .where('corrections.companyId', '=', companyId)
      .where('corrections.membershipId', 'in', reviewed),
    findings,
    /** The same rows. For a whole company, the index by date finds a page without reading them all. */
    findingsByDate: scopeOf(standing.seats).everyone
      ? openFindings(db).where('f.companyId', '=', companyId).where('f.membershipId', 'not in', leftToOthers)
      : findings,
  };
}

export type Waiting = Awaited<ReturnType<typeof waitingFor>>;
