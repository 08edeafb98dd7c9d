import { MAX_HISTORY_DAYS, problem } from '@timekeeping/contract';
import { reachMember } from '../access/reach.ts';
import type { Viewer } from '../access/viewer.ts';
import { checkRange } from '../days/range.ts';
import { DONE, signedIn } from '../procedure.ts';
import { type Tx, write } from '../write.ts';
import { changeShifts } from './change.ts';
import type { PlannedShift } from './fit.ts';
import { shiftsOf } from './list.ts';

/** Deletes a shift, or replaces it with another under the same id. */
async function replaceShift(tx: Tx, viewer: Viewer, id: string, add: PlannedShift[]) {
  const shift = await tx.db.selectFrom('shifts').select('membershipId').where('id', '=', id).executeTakeFirst();
  if (!shift) throw problem('NOT_FOUND');
  const { standing, member } = await reachMember(tx.db, viewer, shift.membershipId, 'team_lead');
  const { removed } = await changeShifts(tx, standing, member, { remove: [id], add });
  // Another manager deleted it while this change waited for the lock.
  if (removed.length === 0) throw problem('NOT_FOUND');
  return DONE;
}

export const shifts = {
  list: signedIn.shifts.list.handler(async ({ input, context: { db, viewer } }) => {
    const { member } = await reachMember(db, viewer, input.membershipId);
    checkRange(input, MAX_HISTORY_DAYS);
    return { shifts: await shiftsOf(db, member, input) };
  }),

  create: signedIn.shifts.create.handler(({ input, context: { service, viewer } }) =>
    write(service, async (tx) => {
      const { standing, member } = await reachMember(tx.db, viewer, input.membershipId, 'team_lead');
      const id = tx.newId();
      await changeShifts(tx, standing, member, { add: [{ ...input, id }] });
      return { id };
    }),
  ),

  update: signedIn.shifts.update.handler(({ input, context: { service, viewer } }) =>
    write(service, (tx) => replaceShift(tx, viewer, input.id, [input])),
  ),

  remove: signedIn.shifts.remove.handler(({ input, context: { service, viewer } }) =>
    write(service, (tx) => replaceShift(tx, viewer, input.id, [])),
  ),
};
