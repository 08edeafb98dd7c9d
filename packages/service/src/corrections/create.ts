import { correctionProblem, type NewCorrection } from '@timekeeping/contract';
import type * as v from 'valibot';
import { nearestManagers } from '../access/managers.ts';
import { reachMember } from '../access/reach.ts';
import type { Viewer } from '../access/viewer.ts';
import { raiseAlert } from '../alerts/raise.ts';
import { audit, saltFor } from '../audit/audit.ts';
import { correctionRecord } from '../audit/person-records.ts';
import { toJson } from '../db/columns.ts';
import type { Tx } from '../write.ts';
import { readChange } from './change.ts';
import { mayCorrect } from './permission.ts';
import { settle } from './settle.ts';
import { tryChange } from './trial.ts';

/** Files a request about one's own punches, or corrects someone else's at once. */
export async function createCorrection(tx: Tx, viewer: Viewer, input: v.InferOutput<typeof NewCorrection>) {
  const reach = await reachMember(tx.db, viewer, input.membershipId);
  const { member, standing: by, own } = reach;
  const { companyId, personId, membershipId } = member;
  if (!own && !(await mayCorrect(tx.db, reach))) throw correctionProblem('HIGHER_ROLE');
  await tx.lock('person', personId);

  const id = input.id ?? tx.newId();
  const earlier = await tx.db.selectFrom('corrections').selectAll().where('id', '=', id).executeTakeFirst();
  if (earlier?.requestedBy === by.personId && earlier.membershipId === membershipId) return earlier;
  if (earlier) throw correctionProblem('ID_TAKEN');

  // A request is kept even if it does not fit yet: it may be waiting for another, or for a punch still offline.
  const change = await readChange(tx.db, member, input, tx.now);
  const { date } = await tryChange(tx.db, member, change, tx.now);
  const request = { change: toJson(change), reason: input.reason, requestedBy: by.personId, requestedAt: tx.now };
  const row = await tx.db
    .insertInto('corrections')
    .values({
      id,
      companyId,
      personId,
      membershipId,
      date,
      status: 'pending',
      ...request,
      reasonSalt: saltFor(tx, input.reason),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const records = [correctionRecord({ ...row, branchId: member.branchId })];
  await audit(tx, { by, action: 'correction.requested', subjectId: id, personId, data: change, records });

  const deciders = own ? await nearestManagers(tx.db, member) : [];
  if (deciders.length === 0) return settle(tx, reach, { id, status: 'approved' });
  await raiseAlert(tx, member, { kind: 'correction_requested', date, subjectId: id }, deciders);
  return { id, status: 'pending' as const };
}
