import { DAY, type Instant, localDate } from '@timekeeping/rules';
import { mapTilesOf } from '../companies/map-tiles.ts';
import { partsOfCompany } from '../companies/parts.ts';
import type { Db } from '../db/database.ts';
import type { Grant } from './grants.ts';

const END_TOLD_FOR = 90 * DAY;

export const lastDateOf = (endsAt: Instant, timeZone: string) => localDate(endsAt - 1, timeZone);

async function workspaceOf(db: Db, grant: Grant) {
  const { companyId, personId, endsAt } = grant;
  const company = await db.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow();
  const branches = await partsOfCompany(db, 'branches', companyId);
  const branch = branches.find(({ id }) => id === grant.branchId) ?? branches[0];
  return {
    membershipId: personId,
    companyId,
    companyName: company.name,
    branchId: branch?.id ?? '',
    branchName: branch?.name ?? '',
    timeZone: (grant.branchId && branch ? branch : company).timeZone,
    teamId: null,
    role: 'auditor' as const,
    companyRole: 'employee' as const,
    heldBack: grant.heldBack,
    tiles: grant.seesCoordinates ? mapTilesOf(company) : null,
    auditor: { ...grant, wholeCompany: grant.branchId === null, lastDate: lastDateOf(endsAt, company.timeZone) },
  };
}

/** The companies that an account audits, and those where its access has lately ended. */
export async function auditedBy(db: Db, grants: Grant[], now: Instant) {
  const recent = grants.filter(({ endsAt }) => endsAt > now - END_TOLD_FOR);
  const all = await Promise.all(recent.map((grant) => workspaceOf(db, grant)));
  return {
    workspaces: all.filter(({ auditor }) => auditor.endsAt > now),
    ended: all.filter(({ auditor }) => auditor.endsAt <= now).map((each) => ({ ...each, ...each.auditor })),
  };
}
