import { fill, problem } from '@timekeeping/contract';
import { DAY, HOUR, MINUTE } from '@timekeeping/rules';
import ical from 'ical-generator';
import type { Db } from '../db/database.ts';
import { open } from '../procedure.ts';
import { wordsOfUser } from '../words/stored.ts';
import { ownShifts } from './own-shifts.ts';

const PAST_DAYS = 31;
const COMING_DAYS = 366;

/** A link works only while its person has an active membership. */
const subscriberOf = (db: Db, tokenHash: string) =>
  db
    .selectFrom('calendar_links')
    .innerJoin('memberships', 'memberships.personId', 'calendar_links.personId')
    .innerJoin('companies', 'companies.id', 'calendar_links.companyId')
    .innerJoin('people', 'people.id', 'calendar_links.personId')
    .select(['calendar_links.personId', 'people.userId', 'companies.name as companyName'])
    .where('tokenHash', '=', tokenHash)
    .where('memberships.status', '=', 'active')
    .executeTakeFirst();

/** iCalendar has no escape for most control characters. */
const printable = (text: string) => text.replace(/\p{Control}+/gu, ' ');

export const calendar = open.schedules.calendar.handler(async ({ input, context: { service } }) => {
  const { db } = service.store;
  const subscriber = await subscriberOf(db, service.credentials.digest(input.token));
  if (!subscriber) throw problem('NOT_FOUND');
  const company = printable(subscriber.companyName);
  const words = (await wordsOfUser(db, subscriber.userId)).calendar;
  const now = service.now();
  const shifts = await ownShifts(db, subscriber.personId, now - PAST_DAYS * DAY, now + COMING_DAYS * DAY);

  const feed = ical({
    prodId: { company: 'Timekeeping', product: 'Shifts' },
    // The library escapes the events' text, but not the calendar's name.
    name: fill(words.name, { company }).replace(/[\\;,]/g, '\\$&'),
    ttl: HOUR / 1000,
    events: shifts.map((shift) => ({
      id: shift.id,
      // Calendar apps take a change only with a higher sequence number.
      sequence: Math.floor(shift.updatedAt / MINUTE),
      stamp: new Date(shift.updatedAt),
      lastModified: new Date(shift.updatedAt),
      start: new Date(shift.start),
      end: new Date(shift.end),
      summary: fill(words.shift, { company }),
      location: printable(shift.branchName),
      description: shift.breakMin > 0 ? fill(words.break, { minutes: shift.breakMin }) : null,
    })),
  });
  return new File([`${feed}\r\n`], 'shifts.ics', { type: 'text/calendar; charset=utf-8' });
});
