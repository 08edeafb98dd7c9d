import type { BranchRules, LocalDate, Period } from '@timekeeping/rules';
import type { Db } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import { connectionOf } from '../erp/connection.ts';
import { locksOf } from '../periods/locks.ts';
import { layerPolicies, policyChangesOf } from '../policies/layers.ts';
import type { Tx } from '../write.ts';
import { partsOfCompany } from './parts.ts';

interface Branch extends BranchRules {
  /** The branch's own fence and its sites. */
  fences: { name: string; lat: number; lng: number; radiusM: number }[];
  holidays: Map<LocalDate, string>;
}

/** A rulebook that also has the fences and the locked periods. */
export interface CompanyRules extends ReadonlyMap<string, Branch> {
  get(branchId: string): Branch;
  locks: Period[];
  hasErp: boolean;
  /** Archived ones count, since days still name them. */
  hasJobs: boolean;
}

const MAX_CACHED = 1000;
/** By `rulesVersion`, which is unique to one state of one company, so an entry is never wrong, only unused. */
const cache = new Map<string, CompanyRules>();

const selectVersion = prepared((db, { id }: { id: string }) =>
  db.selectFrom('companies').select('rulesVersion').where('id', '=', id),
);

async function readRules(db: Db, companyId: string): Promise<CompanyRules> {
  const branches = await partsOfCompany(db, 'branches', companyId);
  const sites = await partsOfCompany(db, 'sites', companyId);
  const changes = await policyChangesOf(db, companyId);
  const rules = new Map<string, Branch>();
  for (const { id, name, timeZone, geofenceLat: lat, geofenceLng: lng, geofenceRadiusM: radiusM } of branches) {
    const fences = lat === null || lng === null || radiusM === null ? [] : [{ name, lat, lng, radiusM }];
    rules.set(id, { timeZone, policies: layerPolicies(changes, id), fences, holidays: new Map() });
  }
  for (const site of sites) rules.get(site.branchId)?.fences.push(site);
  const holidays = await db.selectFrom('holidays').selectAll().where('companyId', '=', companyId).execute();
  for (const { branchId, date, name } of holidays) rules.get(branchId)?.holidays.set(date, name);
  const locks = (await locksOf(db, companyId)).map(({ from, to }) => ({ from, to }));
  const hasErp = (await connectionOf(db, companyId)) !== undefined;
  const job = await db.selectFrom('work_jobs').select('id').where('companyId', '=', companyId).limit(1).execute();
  return Object.assign(rules, { hasErp, hasJobs: job.length > 0, locks }) as CompanyRules;
}

export async function companyRules(db: Db, companyId: string): Promise<CompanyRules> {
  return rulesAtVersion(db, companyId, (await selectVersion(db, { id: companyId }))[0]?.rulesVersion ?? '');
}

/** For a caller that has just read the company's `rulesVersion` along with something else. */
export async function rulesAtVersion(db: Db, companyId: string, version: string): Promise<CompanyRules> {
  const cached = cache.get(version);
  if (cached) return cached;
  const rules = await readRules(db, companyId);
  if (cache.size >= MAX_CACHED) cache.clear();
  cache.set(version, rules);
  return rules;
}

export const branchRulesOf = async (db: Db, { companyId, branchId }: { companyId: string; branchId: string }) =>
  (await companyRules(db, companyId)).get(branchId);

/** Call it after any change to a company's branches, sites, policies, holidays, locks, jobs or ERP. */
export async function rulesChanged(tx: Tx, companyId: string): Promise<void> {
  await tx.db.updateTable('companies').set({ rulesVersion: tx.newId() }).where('id', '=', companyId).execute();
}
