import { auditorProblem } from '@timekeeping/contract';
import type { Tx } from '../write.ts';

// Nobody is a member and an auditor of one company at once. Both checks need the company locked.

export async function refuseIfMember({ db }: Tx, personId: string): Promise<void> {
  const seats = db.selectFrom('memberships').select('id').where('personId', '=', personId);
  if (await seats.where('status', '!=', 'removed').executeTakeFirst()) throw auditorProblem('MEMBER_CANNOT_AUDIT');
}

export async function refuseIfAuditor({ db, now }: Tx, personId: string): Promise<void> {
  const grants = db.selectFrom('auditors').select('personId').where('personId', '=', personId);
  if (await grants.where('endsAt', '>', now).executeTakeFirst()) throw auditorProblem('ALREADY_AUDITOR');
}
