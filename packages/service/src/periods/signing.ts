import { MAX_PERIOD_DAYS, periodProblem, problem, Reason } from '@timekeeping/contract';
import type { Minutes, Period } from '@timekeeping/rules';
import * as v from 'valibot';
import { nearestManagers } from '../access/managers.ts';
import { type Reach, reachMember } from '../access/reach.ts';
import { standingIn } from '../access/standing.ts';
import { raiseAlert, resolveAlert } from '../alerts/raise.ts';
import { audit, saltFor } from '../audit/audit.ts';
import { approvalRecord } from '../audit/person-records.ts';
import { checkRange } from '../days/range.ts';
import { chunksOf } from '../db/chunks.ts';
import { toJson } from '../db/columns.ts';
import type { Database } from '../db/database.ts';
import { byMembership } from '../db/group.ts';
import { asOffered, columnsOf, prepared } from '../db/prepared.ts';
import { type CountedLeave, countedLeave, leaveAsSigned, leaveOfMember } from '../leave/read.ts';
import { DONE, signedIn } from '../procedure.ts';
import { type Tx, write } from '../write.ts';

interface Signature extends Period {
  totals: Minutes;
  status: 'confirmed' | 'disputed';
  comment?: string | null;
}

const KEY = ['companyId', 'from', 'to', 'personId', 'membershipId', 'side'] as const;
const WORD = ['status', 'comment', 'commentSalt', 'totals', 'leave', 'signedBy', 'signedAt'] as const;

const upsertSignature = prepared((db, row: Database['timesheet_signatures']) =>
  db
    .insertInto('timesheet_signatures')
    .values(columnsOf(row, ...KEY, ...WORD))
    .onConflict((conflict) => conflict.columns(KEY).doUpdateSet(asOffered(WORD))),
);

async function sign(tx: Tx, { member, standing: by, own }: Reach, signature: Signature, leave: CountedLeave[]) {
  const { from, to, totals, status, comment } = signature;
  const { companyId, personId, membershipId } = member;
  const key = { companyId, from, to, personId, membershipId, side: own ? 'worker' : 'manager' } as const;
  const signed = { totals: toJson(totals), leave: leaveAsSigned(leave) };
  const word = {
    status,
    comment: comment || null,
    commentSalt: saltFor(tx, comment),
    ...signed,
    signedBy: by.personId,
    signedAt: tx.now,
  };
  await upsertSignature(tx.db, { ...key, ...word });
  const action = `timesheet.${own ? status : 'approved'}` as const;
  const records = [approvalRecord({ ...key, ...word, branchId: member.branchId })];
  await audit(tx, { by, action, subjectId: membershipId, personId, data: { from, to, totals }, records });

  // Confirming after all, or a manager's approval, settles a dispute.
  const cause = { kind: 'timesheet_disputed', date: from, subjectId: to } as const;
  if (status === 'disputed') await raiseAlert(tx, member, cause, await nearestManagers(tx.db, member));
  else await resolveAlert(tx, member, cause);
}

export const answer = signedIn.periods.answer.handler(({ input, context: { service, viewer } }) =>
  write(service, async (tx) => {
    const reach = await reachMember(tx.db, viewer, input.membershipId);
    if (!reach.own) throw problem('NOT_PERMITTED');
    checkRange(input, MAX_PERIOD_DAYS);
    if (input.status === 'disputed' && !v.is(Reason, input.comment)) throw periodProblem('DISPUTE_NEEDS_REASON');
    await tx.lock('person', reach.member.personId);
    await sign(tx, reach, input, await leaveOfMember(tx.db, reach.member, input));
    return DONE;
  }),
);

/** A transaction's approvals: a few milliseconds' worth, so that punches get their turn in between. */
const APPROVALS_AT_ONCE = 25;

/** Any refusal comes before the first write. A request that an outage cuts short is finished by sending it again. */
export const approve = signedIn.periods.approve.handler(async ({ input, context: { service, db, viewer } }) => {
  const { companyId, from, to } = input;
  standingIn(viewer, companyId, 'team_lead');
  checkRange(input, MAX_PERIOD_DAYS);
  const sheets: { reach: Reach; totals: Minutes }[] = [];
  for (const { membershipId, totals } of input.timesheets) {
    const reach = await reachMember(db, viewer, membershipId);
    if (reach.member.companyId !== companyId) throw problem('NOT_FOUND');
    if (reach.own) throw periodProblem('OWN_TIMESHEET');
    sheets.push({ reach, totals });
  }
  // In one order, so that two managers who approve the same people cannot wait for each other.
  sheets.sort((a, b) => a.reach.member.personId.localeCompare(b.reach.member.personId));

  for (const some of chunksOf(sheets, APPROVALS_AT_ONCE)) {
    const personIds = some.map(({ reach }) => reach.member.personId);
    await write(service, async (tx) => {
      for (const personId of personIds) await tx.lock('person', personId);
      const leaveOf = byMembership(await countedLeave(tx.db, companyId, personIds, input));
      for (const { reach, totals } of some) {
        await sign(tx, reach, { from, to, totals, status: 'confirmed' }, leaveOf(reach.member));
      }
    });
  }
  return DONE;
});
