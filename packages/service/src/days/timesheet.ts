import {
  addDays,
  type Day,
  type Instant,
  type LocalDate,
  localDate,
  type Punch,
  type Timesheet,
  windowFor,
} from '@timekeeping/rules';
import type { InferResult } from 'kysely';
import { type CompanyRules, companyRules, rulesAtVersion } from '../companies/rules.ts';
import type { Db } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import { PUNCH_COUNTS, SHIFT_COUNTS } from '../imports/published.ts';
import { selectLeave } from '../leave/for-timesheet.ts';
import { selectJobSwitches } from '../work-jobs/for-timesheet.ts';

export interface PersonKey {
  companyId: string;
  personId: string;
}

const seatsQuery = (db: Db, { personId }: PersonKey) =>
  db
    .selectFrom('memberships as m')
    .innerJoin('companies', 'companies.id', 'm.companyId')
    .leftJoin('statuses as s', 's.membershipId', 'm.id')
    .leftJoin('day_checks', 'day_checks.personId', 'm.personId')
    .select(['m.id as membershipId', 'm.branchId', 'day_checks.dueAt', 'companies.rulesVersion'])
    .select(['s.state', 's.lastPunchAt', 's.lastPunchDate', 's.deadline', 's.absentUntil', 's.onLeave'])
    .where('m.personId', '=', personId);
const selectSeats = prepared(seatsQuery);

/** One of the person's memberships, with its cached status. */
export type Seat = InferResult<ReturnType<typeof seatsQuery>>[number];

type ResumePoint = Pick<Day, 'date' | 'resumeAt'>;

const selectResumePoint = prepared((db, p: { personId: string; resumeBy: LocalDate }) =>
  db
    .selectFrom('days')
    .select(['date', 'resumeAt'])
    .where('personId', '=', p.personId)
    .where('date', '<=', p.resumeBy)
    .where('resumeAt', 'is not', null)
    .orderBy('date', 'desc')
    .limit(1),
);

const selectPunches = prepared((db, p: { personId: string; since: Instant }) =>
  db
    .selectFrom('punches')
    .leftJoin('punch_voids', 'punch_voids.punchId', 'punches.id')
    .select(['id', 'membershipId', 'type', 'deviceTime', 'serverTime', 'clockOffsetMs', 'source', 'restart'])
    .select(['hasFix', 'mocked', 'geofenceResult', 'afterRemoval', 'punch_voids.correctionId as voidedBy'])
    .where('personId', '=', p.personId)
    .where('deviceTime', '>=', p.since)
    .where(PUNCH_COUNTS),
);

// The first date past the horizon comes too, so that the derivation knows when to look again.
const selectShifts = prepared((db, p: { personId: string; from: LocalDate; horizon: LocalDate }) =>
  db
    .selectFrom('shifts')
    .where(SHIFT_COUNTS)
    .select(['id', 'membershipId', 'date', 'startLocal', 'endLocal', 'breakMin'])
    .where('personId', '=', p.personId)
    .where('date', '>=', p.from)
    .where('date', '<=', (eb) => {
      const later = eb
        .selectFrom('shifts')
        .where(SHIFT_COUNTS)
        .where('personId', '=', p.personId)
        .where('date', '>', p.horizon);
      return eb.fn.coalesce(
        later.select((next) => next.fn.min('date').as('date')),
        eb.val(p.horizon),
      );
    }),
);

export interface LoadedTimesheet extends Timesheet {
  rulebook: CompanyRules;
  /** Derived days are right from this date on; the earlier ones only set the scene. */
  fromDate: LocalDate;
  seats: Seat[];
  membershipAt(branchId: string): string;
}

/** The person's memberships and their rules, and the window that a change at `changedAt` calls for under those. */
export async function loadSeating(db: Db, person: PersonKey, changedAt: Instant, now: Instant) {
  const { companyId, personId } = person;
  const seats = await selectSeats(db, person);
  const [first] = seats;
  const rulebook = await (first ? rulesAtVersion(db, companyId, first.rulesVersion) : companyRules(db, companyId));
  const ownRules = new Map(seats.map(({ branchId }) => [branchId, rulebook.get(branchId)]));
  const since = Math.min(changedAt, now, first?.dueAt ?? now);
  return { personId, now, seats, rulebook, windowGiven: (stored: ResumePoint[]) => windowFor(since, ownRules, stored) };
}

/** The records that decide a person's days from around `changedAt` on. Their number does not grow with history. */
export const loadTimesheet = async (db: Db, person: PersonKey, changedAt: Instant, now: Instant) =>
  loadWindow(db, await loadSeating(db, person, changedAt, now), []);

/** `stored` are the person's cached days from some date on, in order. They let it load less. */
export async function loadWindow(
  db: Db,
  { personId, now, seats, rulebook, windowGiven }: Awaited<ReturnType<typeof loadSeating>>,
  stored: ResumePoint[],
): Promise<LoadedTimesheet> {
  const branchOf = new Map(seats.map((seat) => [seat.membershipId, seat.branchId]));
  const membershipAt = new Map(seats.map((seat) => [seat.branchId, seat.membershipId]));
  const atBranch = <Row extends { membershipId: string }>(row: Row) =>
    Object.assign(row, { branchId: branchOf.get(row.membershipId) as string });

  const { fromDate, resumeBy } = windowGiven(stored);
  const resume =
    stored.findLast(({ date, resumeAt }) => date <= resumeBy && resumeAt !== null) ??
    (await selectResumePoint(db, { personId, resumeBy }))[0];
  const recent = { personId, since: resume?.resumeAt ?? Number.MIN_SAFE_INTEGER };
  const punches = await selectPunches(db, recent);
  const jobSwitches = rulebook.hasJobs ? await selectJobSwitches(db, recent) : [];
  // Should the server's clock go back, the days that were worked by the old one still need their shifts.
  const latest = punches.reduce((time, { serverTime }) => Math.max(time, serverTime), now);
  const horizon = addDays(localDate(latest, 'UTC'), 2);
  const dates = { personId, from: resume ? addDays(resume.date, -1) : '', horizon };
  const shifts = await selectShifts(db, dates);
  const leave = await selectLeave(db, dates);

  return {
    punches: punches.map(
      (row): Punch => ({
        id: row.id,
        branchId: branchOf.get(row.membershipId) as string,
        type: row.type,
        deviceTime: row.deviceTime,
        serverTime: row.serverTime,
        clockOffsetMs: row.clockOffsetMs,
        source: row.source,
        restart: row.restart === 1,
        voided: row.voidedBy !== null,
        hasFix: row.hasFix === 1,
        mocked: row.mocked === 1,
        geofenceResult: row.geofenceResult,
        afterRemoval: row.afterRemoval === 1,
      }),
    ),
    shifts: shifts.map(atBranch),
    leave: leave.map(atBranch),
    jobSwitches,
    rulebook,
    now,
    fromDate,
    seats,
    membershipAt: (branchId) => membershipAt.get(branchId) as string,
  };
}
