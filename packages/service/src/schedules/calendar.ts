import { problem } from '@timekeeping/contract';
import { DAY, HOUR, MINUTE } from '@timekeeping/rules';
import ical from 'ical-generator';
import type { Db } from '../db/database.ts';
import { open } from '../procedure.ts';
import { ownShifts } from './own-shifts.ts';

const PAST_DAYS = 31;
const COMING_DAYS = 366;

/** A link works only while its person has an active membership. */
const subscriberOf = (db: Db, tokenHash: string) =>
  db
    .selectFrom('calendar_links')
    .innerJoin('memberships', 'memberships.personId', 'calendar_links.personId')
    .innerJoin('companies', 'companies.id', 'calendar_links.companyId')
    .select(['calendar_links.personId', 'companies.name as companyName'])
    .where('tokenHash', '=', tokenHash)
    .where('memberships.status', '=', 'active')
    .executeTakeFirst();

/** iCalendar has no escape for most control characters. */
const printable = (text: string) => text.replace(/\p{Control}+/gu, ' ');

export const calendar = open.schedules.calendar.handler(async ({ input, context: { service } }) => {
  const { db } = service.store;
  const subscriber = await subscriberOf(db, service.credentials.digest(input.token));
  if (!subscriber) throw problem('NOT_FOUND');
  const companyName = printable(subscriber.companyName);
  const now = service.now();
  const shifts = await ownShifts(db, subscriber.personId, now - PAST_DAYS * DAY, now + COMING_DAYS * DAY);

  const feed = ical({
    prodId: { company: 'Timekeeping', product: 'Shifts' },
    // The library escapes the events' text, but not the calendar's name.
    name: `${companyName.replace(/[\\;,]/g, '\\$&')} shifts`,
    ttl: HOUR / 1000,
    events: shifts.map((shift) => ({
      id: shift.id,
      // Calendar apps take a change only with a higher sequence number.
      sequence: Math.floor(shift.updatedAt / MINUTE),
      stamp: new Date(shift.updatedAt),
      lastModified: new Date(shift.updatedAt),
      start: new Date(shift.start),
      end: new Date(shift.end),
      summary: `Shift at ${companyName}`,
      location: printable(shift.branchName),
      description: shift.breakMin > 0 ? `Break: ${shift.breakMin} min` : null,
    })),
  });
  return new File([`${feed}\r\n`], 'shifts.ics', { type: 'text/calendar; charset=utf-8' });
});
