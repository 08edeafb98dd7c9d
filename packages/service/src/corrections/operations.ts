import { reachMember } from '../access/reach.ts';
import { toJson } from '../db/columns.ts';
import { decideLeave } from '../leave/decide.ts';
import { signedIn } from '../procedure.ts';
import { write } from '../write.ts';
import { readChange } from './change.ts';
import { createCorrection } from './create.ts';
import { decideCorrection, withdrawCorrection } from './decide.ts';
import { tryChange } from './trial.ts';

export const corrections = {
  create: signedIn.corrections.create.handler(({ input, context: { service, viewer } }) =>
    write(service, (tx) => createCorrection(tx, viewer, input)),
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
      const correction = tx.db.selectFrom('corrections').select('id').where('id', '=', input.id);
      return ((await correction.executeTakeFirst()) ? decideCorrection : decideLeave)(tx, viewer, input);
    }),
  ),

  withdraw: signedIn.corrections.withdraw.handler(({ input, context: { service, viewer } }) =>
    write(service, (tx) => withdrawCorrection(tx, viewer, input.id)),
  ),
};
