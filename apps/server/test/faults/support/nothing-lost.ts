import { addDays, derive, localDate } from '@timekeeping/rules';
import { expect, vi } from 'vitest';
import { loadTimesheet } from '../../../../../packages/service/src/days/timesheet.ts';
import { readSnapshot } from '../../../src/database/open.ts';
import { packOf, verdictOn } from '../../support/evidence.ts';
import { IS_LONG, PATIENCE } from './form.ts';

const sorted = async (query) => (await query.execute()).map(({ id }) => id).sort();

async function expectDaysAsDerived(db, person, now: number) {
  const fresh = derive(await loadTimesheet(db, person, 0, now));
  const ofPerson = (table: string) => db.selectFrom(table).where('personId', '=', person.personId);
  const days = await ofPerson('days').select(['record', 'liveRecord']).orderBy('date').execute();
  expect(days.flatMap((day) => JSON.parse(day.liveRecord ?? day.record) ?? [])).toEqual(fresh.days);
  const status = ofPerson('memberships').innerJoin('statuses', 'membershipId', 'memberships.id').select('state');
  expect((await status.executeTakeFirst())?.state ?? 'off').toBe(fresh.status.state);
}

async function expectPackToVerify({ owner, companyId }, now: number) {
  const pack = await packOf(owner, { companyId, from: '2015-01-01', to: addDays(localDate(now, 'UTC'), 7) });
  expect((await verdictOn(pack)).faults).toEqual([]);
}

/**
 * What must hold after any fault: the devices' punches in the database are the acknowledged ones, each once and with
 * one audit entry, no chain has a gap, and everyone's cached days and status are what all their punches derive to.
 * An evidence pack takes seconds, so it is verified by default only in the long form.
 */
export async function expectNothingLost(
  location,
  company,
  acknowledged: string[],
  { now = Date.now, withPack = IS_LONG } = {},
) {
  const due = (db) => db.selectFrom('day_checks').select('personId').where('dueAt', '<=', now()).executeTakeFirst();
  await vi.waitUntil(async () => !(await readSnapshot(location, due)), PATIENCE);

  await readSnapshot(location, async (db) => {
    const fromDevices = db.selectFrom('punches').select('id').where('source', 'in', ['self', 'crew', 'kiosk']);
    const audited = db
      .selectFrom('audit_entries')
      .select('subjectId as id')
      .where('action', '=', 'punch.recorded')
      .where('subjectId', 'in', fromDevices);
    expect(await sorted(fromDevices)).toEqual(acknowledged.toSorted());
    expect(await sorted(audited)).toEqual(acknowledged.toSorted());
    const chains = db.selectFrom('audit_entries').select('chainId as id').groupBy('chainId');
    expect(await sorted(chains.having(({ eb, fn }) => eb(fn.countAll(), '!=', fn.max('seq'))))).toEqual([]);
    for (const person of await db.selectFrom('people').select(['id as personId', 'companyId']).execute()) {
      await expectDaysAsDerived(db, person, now());
    }
  });
  if (withPack) await expectPackToVerify(company, now());
}
