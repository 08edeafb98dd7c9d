import { API_PREFIX } from '@timekeeping/contract';
import { standingIn } from '../access/standing.ts';
import { audit } from '../audit/audit.ts';
import { DONE, signedIn } from '../procedure.ts';
import { write } from '../write.ts';

export const calendarLinks = {
  calendarLink: signedIn.schedules.calendarLink.handler(async ({ input, context: { db, viewer } }) => {
    const { personId } = standingIn(viewer, input.companyId);
    const links = db.selectFrom('calendar_links').select('createdAt').where('personId', '=', personId);
    return (await links.executeTakeFirst()) ?? { createdAt: null };
  }),

  makeCalendarLink: signedIn.schedules.makeCalendarLink.handler(({ input, context: { service, viewer } }) => {
    const by = standingIn(viewer, input.companyId);
    const { companyId, personId } = by;
    const secret = service.credentials.newSecret();
    const tokenHash = service.credentials.digest(secret);
    return write(service, async (tx) => {
      const link = { tokenHash, createdAt: tx.now };
      await tx.db
        .insertInto('calendar_links')
        .values({ companyId, personId, ...link })
        .onConflict((conflict) => conflict.column('personId').doUpdateSet(link))
        .execute();
      await audit(tx, { by, action: 'calendar_link.made', subjectId: personId, personId });
      return { url: `${service.settings.publicUrl}${API_PREFIX}/calendars/${secret}/shifts.ics`, createdAt: tx.now };
    });
  }),

  revokeCalendarLink: signedIn.schedules.revokeCalendarLink.handler(({ input, context: { service, viewer } }) => {
    const by = standingIn(viewer, input.companyId);
    const { personId } = by;
    return write(service, async (tx) => {
      const removal = tx.db.deleteFrom('calendar_links').where('personId', '=', personId).returning('personId');
      if (await removal.executeTakeFirst()) {
        await audit(tx, { by, action: 'calendar_link.revoked', subjectId: personId, personId });
      }
      return DONE;
    });
  }),
};
