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
import { toJson } from '../db/columns.ts';
import { leaveAsSigned, leaveOfMember } from '../leave/read.ts';
import { DONE, signedIn } from '../procedure.ts';
import { type Tx, write } from '../write.ts';

interface Signature extends Period {
  totals: Minutes;
  status: 'confirmed' | 'disputed';
  comment?: string | null;
}

async function sign(tx: Tx, { member, standing: by, own }: Reach, { from, to, totals, status, comment }: Signature) {
  const { companyId, personId, membershipId } = member;
  const key = { companyId, from, to, personId, membershipId, side: own ? 'worker' : 'manager' } as const;
  const signed = { totals: toJson(totals), leave: leaveAsSigned(await leaveOfMember(tx.db, member, { from, to })) };
  const word = {
    status,
    comment: comment || null,
    commentSalt: saltFor(tx, comment),
    ...signed,
    signedBy: by.personId,
    signedAt: tx.now,
  };
  await tx.db
    .insertInto('timesheet_signatures')
    .values({ ...key, ...word })
    .onConflict((conflict) => conflict.columns(Object.keys(key) as (keyof typeof key)[]).doUpdateSet(word))
    .execute();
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
    await sign(tx, reach, input);
    return DONE;
  }),
);

export const approve = signedIn.periods.approve.handler(({ input, context: { service, viewer } }) => {
  standingIn(viewer, input.companyId, 'team_lead');
  checkRange(input, MAX_PERIOD_DAYS);
  return write(service, async (tx) => {
    const sheets = [];
    for (const { membershipId, totals } of input.timesheets) {
      const reach = await reachMember(tx.db, viewer, membershipId);
      if (reach.member.companyId !== input.companyId) throw problem('NOT_FOUND');
      if (reach.own) throw periodProblem('OWN_TIMESHEET');
      sheets.push({ reach, totals });
    }
    // In one order, so that two managers who approve the same people cannot wait for each other.
    sheets.sort((a, b) => a.reach.member.personId.localeCompare(b.reach.member.personId));
    for (const { reach, totals } of sheets) {
      await tx.lock('person', reach.member.personId);
      await sign(tx, reach, { from: input.from, to: input.to, totals, status: 'confirmed' });
    }
    return DONE;
  });
});
