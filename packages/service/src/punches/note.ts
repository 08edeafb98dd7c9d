import { problem } from '@timekeeping/contract';
import { audit, saltFor } from '../audit/audit.ts';
import { punchChange } from '../audit/person-records.ts';
import { personal } from '../audit/records.ts';
import { DONE, signedIn } from '../procedure.ts';
import { write } from '../write.ts';

export const setNote = signedIn.punches.setNote.handler(({ input, context: { service, viewer } }) =>
  write(service, async (tx) => {
    const { id: punchId } = input;
    const punch = await tx.db
      .selectFrom('punches')
      .select(['id', 'personId', 'deviceTime'])
      .where('id', '=', punchId)
      .executeTakeFirst();
    const by = viewer.memberships.find(({ active, personId }) => active && personId === punch?.personId);
    if (!punch || !by) throw problem('NOT_FOUND');
    await tx.lock('person', by.personId);

    // Capped, so that one edit from a clock set far ahead does not shut out all later ones.
    const edit = {
      note: input.note || null,
      noteSalt: saltFor(tx, input.note),
      noteEditedAt: Math.min(input.editedAt ?? tx.now, tx.now),
    };
    const changed = await tx.db
      .insertInto('punch_details')
      .values({ punchId, companyId: by.companyId, ...edit })
      .onConflict((conflict) =>
        conflict
          .column('punchId')
          .doUpdateSet(edit)
          .where((eb) => eb.fn.coalesce('punch_details.noteEditedAt', eb.lit(0)), '<=', edit.noteEditedAt),
      )
      .returning('punchId')
      .executeTakeFirst();
    if (!changed) return DONE;
    const records = [punchChange(punch, { hasDetails: true, note: personal(edit.note, edit.noteSalt) ?? null })];
    await audit(tx, { by, action: 'punch.note_edited', subjectId: punchId, personId: by.personId, records });
    return DONE;
  }),
);
