import { localDate } from '@timekeeping/rules';
import { allStandings, standingIn } from '../access/standing.ts';
import { auditedBy } from '../auditors/workspaces.ts';
import { mayCreateCompany } from '../companies/create.ts';
import { mapTilesOf } from '../companies/map-tiles.ts';
import { signedIn } from '../procedure.ts';
import { userOf } from './sessions.ts';

export const me = signedIn.accounts.me.handler(async ({ context: { service, db, viewer } }) => {
  const active = viewer.memberships.filter((membership) => membership.active).map(({ membershipId }) => membershipId);
  const employers = new Set(allStandings(viewer).map(({ companyId }) => companyId));
  const former = viewer.memberships
    .filter((own) => !own.active && own.removedAt !== null)
    .map(({ membershipId }) => membershipId);
  const rows = await db
    .selectFrom('memberships as m')
    .innerJoin('companies', 'companies.id', 'm.companyId')
    .innerJoin('branches', 'branches.id', 'm.branchId')
    .select(['m.id as membershipId', 'm.companyId', 'm.branchId', 'm.teamId', 'm.removedAt'])
    .select(['companies.name as companyName', 'companies.mapProvider', 'companies.mapboxToken'])
    .select(['branches.name as branchName', 'branches.timeZone'])
    .where('m.id', 'in', ['', ...active, ...former])
    .orderBy('companies.name')
    .orderBy('branches.name')
    .execute();
  const workspaces = rows.map(({ removedAt, ...row }) => ({
    ...row,
    role: viewer.memberships.find(({ membershipId }) => membershipId === row.membershipId)?.role ?? 'employee',
    heldBack: viewer.memberships.some(({ companyId, heldBack }) => heldBack && companyId === row.companyId),
    ...(employers.has(row.companyId) || removedAt === null
      ? { companyRole: standingIn(viewer, row.companyId).role, tiles: mapTilesOf(row) }
      : { companyRole: 'employee' as const, tiles: null, leftOn: localDate(removedAt, row.timeZone) }),
  }));
  const grants = viewer.grants?.filter(({ companyId }) => !employers.has(companyId)) ?? [];
  const audited = await auditedBy(db, grants, service.now());
  return {
    user: await userOf(db, viewer.userId),
    canCreateCompany: mayCreateCompany(service, viewer),
    workspaces: [...workspaces.filter(({ membershipId }) => active.includes(membershipId)), ...audited.workspaces],
    formerWorkspaces: workspaces.filter(({ membershipId }) => former.includes(membershipId)),
    endedAudits: audited.ended,
    dataEpoch: service.dataEpoch,
  };
});
