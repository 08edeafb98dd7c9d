import { correctionProblem, problem } from '@timekeeping/contract';
import { nearestManagers } from '../access/managers.ts';
import { reachMember } from '../access/reach.ts';
import { raiseAlert } from '../alerts/raise.ts';
import { audit } from '../audit/audit.ts';
import { toJson } from '../db/columns.ts';
import { signedIn } from '../procedure.ts';
import { write } from '../write.ts';
import { readChange } from './change.ts';
import { mayCorrect } from './permission.ts';
import { settle } from './settle.ts';
import { tryChange } from './trial.ts';

export const corrections = {
  create: signedIn.corrections.create.handler(({ input, context: { service, viewer } }) =>
    write(service, async (tx) => {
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
      await tx.db
        .insertInto('corrections')
        .values({ id, companyId, personId, membershipId, date, status: 'pending', ...request })
        .execute();
      await audit(tx, { by, action: 'correction.requested', subjectId: id, personId, data: change });

      const deciders = own ? await nearestManagers(tx.db, member) : [];
      if (deciders.length === 0) return settle(tx, reach, { id, status: 'approved' });
      await raiseAlert(tx, member, { kind: 'correction_requested', date, subjectId: id }, deciders);
      return { id, status: 'pending' as const };
    }),
  ),

  preview: signedIn.corrections.preview.handler(async ({ input, context: { service, db, viewer } }) => {
    const { member } = await reachMember(db, viewer, input.membershipId);
    const now = service.now();
    const { before, after, obstacle } = await tryChange(db, member, await readChange(db, member, input, now), now);
    const [was, is] = [before, after].map((days) => new Map(days.map((day) => [day.date, day])));
    const dates = [...new Set([...before, ...after].map(({ date }) => date))].sort();
    const days = dates.map((date) => ({ date, before: was?.get(date) ?? null, after: is?.get(date) ?? null }));
    return { days: days.filter((day) => toJson(day.before) !== toJson(day.after)), obstacle };
  }),

  decide: signedIn.corrections.decide.handler(({ input, context: { service, viewer } }) =>
    write(service, async (tx) => {
      const request = await tx.db
        .selectFrom('corrections')
        .select('membershipId')
        .where('id', '=', input.id)
        .executeTakeFirst();
      if (!request) throw problem('NOT_FOUND');
      const reach = await reachMember(tx.db, viewer, request.membershipId);
      if (reach.own) throw correctionProblem('OWN_REQUEST');
      await tx.lock('person', reach.member.personId);
      return settle(tx, reach, input);
    }),
  ),
};
