import { keyProblem } from '@timekeeping/contract';
import type { Actor } from '../access/standing.ts';
import { audit } from '../audit/audit.ts';
import type { Member } from '../members/member.ts';
import type { Tx } from '../write.ts';

/**
 * Whoever holds a key can accept the invitations that it makes. So it gives no role above employee, leaves managers
 * alone, and invites nobody who has worked without an account, whose records would come with the invitation.
 */
export async function refuseIfBeyondKey(tx: Tx, by: Actor, wanted: Pick<Member, 'personId' | 'role' | 'status'>) {
  if (!by.apiKeyId) return;
  const seats = await tx.db
    .selectFrom('memberships')
    .innerJoin('people', 'people.id', 'memberships.personId')
    .select(['role', 'status', 'userId'])
    .select((eb) =>
      eb.selectFrom('punches').select('id').whereRef('punches.personId', '=', 'people.id').limit(1).as('aPunch'),
    )
    .where('personId', '=', wanted.personId)
    .execute();
  const manages = [wanted, ...seats].some(({ role, status }) => role !== 'employee' && status !== 'removed');
  const handsOver =
    wanted.status === 'invited' &&
    seats.some(({ status, userId, aPunch }) => !userId && (aPunch || status !== 'invited'));
  if (manages || handsOver) throw keyProblem('KEY_FOR_EMPLOYEES_ONLY');
}

/** Call it after a change to a person's seats. Their keys stay revoked if they become an admin again. */
export async function revokeKeysOfFormerAdmin(tx: Tx, by: Actor, personId: string) {
  const adminSeats = tx.db
    .selectFrom('memberships')
    .select('id')
    .where('personId', '=', personId)
    .where('role', '=', 'admin')
    .where('status', '=', 'active');
  const revoked = await tx.db
    .updateTable('api_keys')
    .set({ revokedAt: tx.now })
    .where('companyId', '=', by.companyId)
    .where('createdBy', '=', personId)
    .where('revokedAt', 'is', null)
    .where(({ not, exists }) => not(exists(adminSeats)))
    .returning('id')
    .execute();
  for (const { id } of revoked) await audit(tx, { by, action: 'api_key.revoked', subjectId: id });
}
