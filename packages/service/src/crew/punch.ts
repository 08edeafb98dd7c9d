import { ORPCError } from '@orpc/server';
import { reachMember } from '../access/reach.ts';
import type { Viewer } from '../access/viewer.ts';
import { mayCorrect } from '../corrections/permission.ts';
import type { Db } from '../db/database.ts';
import { signedIn } from '../procedure.ts';
import { type Admission, judgePunches, type Upload } from '../punches/judge.ts';

/** A lead's phone that is offline does not know of a removal. What was punched before it is still wages. */
async function wasMemberAt(db: Db, { membershipId, deviceTime }: Upload): Promise<boolean> {
  const { removedAt } = await db
    .selectFrom('memberships')
    .select('removedAt')
    .where('id', '=', membershipId)
    .executeTakeFirstOrThrow();
  return removedAt !== null && deviceTime <= removedAt;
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
