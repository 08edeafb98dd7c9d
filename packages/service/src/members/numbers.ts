import { memberProblem } from '@timekeeping/contract';
import type { Standing } from '../access/standing.ts';
import { audit } from '../audit/audit.ts';
import { isErased } from '../privacy/requests.ts';
import type { Tx } from '../write.ts';

/** What is left out stays as it is. */
interface Numbers {
  employeeNumber?: string | null;
  payrollId?: string | null;
}

/** Call it with the company locked. */
export async function setNumbers(tx: Tx, by: Standing, personId: string, change: Numbers): Promise<void> {
  const people = tx.db.selectFrom('people').select(['employeeNumber', 'payrollId']);
  const before = await people.where('id', '=', personId).executeTakeFirstOrThrow();
  const { employeeNumber = before.employeeNumber, payrollId = before.payrollId } = change;
  if (employeeNumber === before.employeeNumber && payrollId === before.payrollId) return;

  if (employeeNumber && employeeNumber !== before.employeeNumber) {
    const holder = people.where((eb) => eb.and({ companyId: by.companyId, employeeNumber }));
    if (await holder.executeTakeFirst()) throw memberProblem('EMPLOYEE_NUMBER_TAKEN');
  }
  await tx.db.updateTable('people').set({ employeeNumber, payrollId }).where('id', '=', personId).execute();
  await audit(tx, { by, action: 'person.numbered', subjectId: personId, personId });
}

/** The one thing that can change after a removal, since a payroll file is refused while a leaver's last hours lack it. */
export async function setLeaversPayrollId(
  tx: Tx,
  by: Standing,
  personId: string,
  change: Numbers & { membershipId: string },
): Promise<void> {
  const { membershipId: _, payrollId, ...others } = change;
  const requests = await tx.db
    .selectFrom('deletion_requests')
    .select('status')
    .where('companyId', '=', by.companyId)
    .where('personId', '=', personId)
    .execute();
  if (payrollId === undefined || Object.keys(others).length > 0 || requests.some(isErased))
    throw memberProblem('MEMBER_REMOVED');
  await setNumbers(tx, by, personId, { payrollId });
}
