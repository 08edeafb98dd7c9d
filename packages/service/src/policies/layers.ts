import { type BranchRules, DEFAULT_POLICY, type LocalDate, type Policy } from '@timekeeping/rules';
import { type AuditEntry, audit } from '../audit/audit.ts';
import { policyRecord } from '../audit/company-records.ts';
import { fromJson, toJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import type { Tx } from '../write.ts';

/** The date of the policy that a company or branch is created with. */
export const ALWAYS = '0001-01-01';

export interface PolicyChange {
  branchId: string | null;
  effectiveFrom: LocalDate;
  fields: Partial<Policy>;
  /** The fields in which a branch follows the company again. */
  inherit?: (keyof Policy)[];
}

/** By date, and within a date in the order made. */
export async function policyChangesOf(db: Db, companyId: string): Promise<(Required<PolicyChange> & { id: string })[]> {
  const rows = await db
    .selectFrom('policy_changes')
    .select(['id', 'branchId', 'effectiveFrom', 'fields', 'inherit'])
    .where('companyId', '=', companyId)
    .orderBy('effectiveFrom')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, fields: fromJson(row.fields), inherit: fromJson(row.inherit) }));
}

export async function addPolicyChange(tx: Tx, by: AuditEntry['by'], change: PolicyChange): Promise<void> {
  const id = tx.newId();
  const row = await tx.db
    .insertInto('policy_changes')
    .values({
      id,
      companyId: by.companyId,
      ...change,
      fields: toJson(change.fields),
      inherit: toJson(change.inherit ?? []),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await audit(tx, { by, action: 'policy.changed', subjectId: id, data: change, records: [policyRecord(row)] });
}

/** A branch's policy on each date of change: the company's fields, under those that the branch has set for itself. */
export function layerPolicies(changes: readonly PolicyChange[], branchId: string | null): BranchRules['policies'] {
  const byDate = new Map<LocalDate, Policy>();
  let company = DEFAULT_POLICY;
  const branch: Partial<Policy> = {};
  for (const change of changes) {
    if (change.branchId === null) {
      company = { ...company, ...change.fields };
    } else if (change.branchId === branchId) {
      for (const field of change.inherit ?? []) delete branch[field];
      Object.assign(branch, change.fields);
    } else {
      continue;
    }
    byDate.set(change.effectiveFrom, { ...company, ...branch });
  }
  return [...byDate].map(([effectiveFrom, policy]) => ({ effectiveFrom, policy }));
}
