import type { Instant } from '@timekeeping/rules';
import type { Sight } from '../access/withhold.ts';
import type { Db } from '../db/database.ts';

/** The terms on which an account audits one company. */
export interface Grant extends Sight {
  companyId: string;
  personId: string;
  branchId: string | null;
  endsAt: Instant;
  /** The company requires two-step sign-in, which this account lacks. */
  heldBack: boolean;
}

export const selectAuditors = (db: Db) =>
  db
    .selectFrom('auditors')
    .innerJoin('people', 'people.id', 'auditors.personId')
    .selectAll('auditors')
    .select(['people.name', 'people.email', 'people.userId']);

export const sightOf = (row: Record<keyof Sight, number>): Sight => ({
  seesCoordinates: row.seesCoordinates === 1,
  seesPayrollDetails: row.seesPayrollDetails === 1,
});

/** Those that the account has accepted, ended ones too. */
export async function grantsOf(db: Db, userId: string): Promise<Grant[]> {
  const rows = await selectAuditors(db)
    .leftJoin('authenticators', 'authenticators.userId', 'people.userId')
    .leftJoin('two_step_rules as rule', 'rule.companyId', 'auditors.companyId')
    .select(['authenticators.confirmedAt as twoStepSince', 'rule.companyId as twoStepRule'])
    .where('people.userId', '=', userId)
    .where('acceptedAt', 'is not', null)
    .execute();
  return rows.map(({ companyId, personId, branchId, endsAt, ...row }) => ({
    ...{ companyId, personId, branchId, endsAt, ...sightOf(row) },
    heldBack: row.twoStepRule !== null && row.twoStepSince === null,
  }));
}
