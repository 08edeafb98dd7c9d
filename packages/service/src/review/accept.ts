import { type Acceptance, isAcceptable, reviewProblem } from '@timekeeping/contract';
import type * as v from 'valibot';
import { reachMember } from '../access/reach.ts';
import type { Viewer } from '../access/viewer.ts';
import { audit } from '../audit/audit.ts';
import { mayReview } from '../corrections/permission.ts';
import type { Tx } from '../write.ts';

/** Records that a manager has seen the findings and lets them stand. The day, with its flags, does not change. */
export async function acceptFindings(tx: Tx, viewer: Viewer, acceptance: v.InferOutput<typeof Acceptance>) {
  const { membershipId, date, kind, punchIds } = acceptance;
  const reach = await reachMember(tx.db, viewer, membershipId);
  if (!(await mayReview(tx.db, reach))) throw reviewProblem('OWN_RECORD');
  if (!isAcceptable(kind)) throw reviewProblem('NEEDS_FIXING');
  const {
    standing: by,
    member: { companyId, personId },
  } = reach;
  await tx.lock('person', personId);

  const closed = await tx.db
    .deleteFrom('open_findings')
    .where((eb) => eb.and({ membershipId, date, kind }))
    .where('punchId', 'in', punchIds)
    .returning('punchId')
    .execute();
  if (closed.length === 0) throw reviewProblem('ALREADY_REVIEWED');
  await tx.db
    .insertInto('acceptances')
    .values(closed.map(({ punchId }) => ({ companyId, punchId, kind, acceptedBy: by.personId, acceptedAt: tx.now })))
    .execute();
  for (const { punchId } of closed) {
    await audit(tx, { by, action: 'finding.accepted', subjectId: punchId, personId, data: { kind, date } });
  }
}
