import { ORPCError } from '@orpc/server';
import { reachMember } from '../access/reach.ts';
import type { Viewer } from '../access/viewer.ts';
import { mayCorrect } from '../corrections/permission.ts';
import type { Db } from '../db/database.ts';
import { isErased, selectRequests } from '../privacy/requests.ts';
import { signedIn } from '../procedure.ts';
import { judgePunches } from '../punches/judge.ts';
import type { Admission, Upload } from '../punches/record.ts';

/** An offline phone does not know of a removal. A punch from before it is still wages, unless the person was erased. */
async function wasMemberAt(db: Db, { membershipId, deviceTime }: Upload): Promise<boolean> {
  const { removedAt, personId } = await db
    .selectFrom('memberships')
    .select(['removedAt', 'personId'])
    .where('id', '=', membershipId)
    .executeTakeFirstOrThrow();
  if (removedAt === null || deviceTime > removedAt) return false;
  return !(await selectRequests(db).where('r.personId', '=', personId).execute()).some(isErased);
}

async function admit(db: Db, viewer: Viewer, upload: Upload): Promise<Admission | undefined> {
  const reach = await reachMember(db, viewer, upload.membershipId).catch((error) => {
    if (!(error instanceof ORPCError)) throw error;
  });
  if (!reach || !(await mayCorrect(db, reach))) return undefined;
  const { member, standing } = reach;
  const afterRemoval = member.status !== 'active';
  if (afterRemoval && !(await wasMemberAt(db, upload))) return undefined;
  // A shift's note is the worker's own word, and so is "I forgot to clock out".
  return { member, origin: { source: 'crew', madeBy: standing.personId, afterRemoval, note: null, restart: false } };
}

export const punch = signedIn.crew.punch.handler(({ input, context: { service, db, viewer } }) =>
  judgePunches(service, input, (upload) => admit(db, viewer, upload)),
);
