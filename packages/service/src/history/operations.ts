import { MAX_HISTORY_DAYS } from '@timekeeping/contract';
import {
  addDays,
  type Day,
  emptyDay,
  localDate,
  NO_MINUTES,
  overlaps,
  periodHolding,
  policyOn,
  totalsOf,
} from '@timekeeping/rules';
import { companyRules } from '../companies/rules.ts';
import { correctionsOfDay } from '../corrections/list.ts';
import { mayCorrect, mayReview } from '../corrections/permission.ts';
import { checkRange } from '../days/range.ts';
import type { Db } from '../db/database.ts';
import { leaveOfMember } from '../leave/read.ts';
import { withoutLeave } from '../leave/shifts-left.ts';
import type { MemberKeys } from '../members/tables.ts';
import { adjustmentsIn } from '../periods/adjustments.ts';
import { signedIn } from '../procedure.ts';
import { storedPunches } from '../punches/stored.ts';
import { shiftsOf } from '../shifts/list.ts';
import { isAttendance, readDay, readDays } from './read-days.ts';
import { readerOf } from './reader.ts';

/** Someone who has left changes nothing, and is not told of the company's present sites and jobs. */
const AFTER_LEAVING = {
  fences: [],
  hasJobs: false,
  jobs: undefined,
  jobParts: undefined,
  can: { request: false, correct: false, review: false },
};

async function withAcceptances(db: Db, findings: Day['findings']) {
  if (findings.length === 0) return [];
  const accepted = await db
    .selectFrom('acceptances')
    .innerJoin('people', 'people.id', 'acceptances.acceptedBy')
    .select(['punchId', 'kind', 'people.name as by', 'acceptedAt as at'])
    .where('punchId', 'in', [...new Set(findings.map(({ punchId }) => punchId))])
    .execute();
  const byFinding = new Map(accepted.map((row) => [row.kind + row.punchId, row]));
  return findings.map((finding) => ({ ...finding, accepted: byFinding.get(finding.kind + finding.punchId) ?? null }));
}

/** Those paid from this date on, which includes all that come from it or from a later one. */
async function adjustmentsFrom(db: Db, member: MemberKeys, from: string) {
  const ofPerson = await adjustmentsIn(db, member, { from, to: '9999-12-31' });
  return ofPerson.filter(({ membershipId }) => membershipId === member.membershipId);
}

export const history = {
  days: signedIn.history.days.handler(async ({ input, context: { service, db, viewer } }) => {
    const { member } = await readerOf(db, viewer, input.membershipId);
    const rules = await companyRules(db, member.companyId);
    const { timeZone } = rules.get(member.branchId);
    const { to = localDate(service.now(), timeZone), from = addDays(to, -29) } = input;
    checkRange({ from, to }, MAX_HISTORY_DAYS);
    const days = (await readDays(db, member, { from, to })).filter(isAttendance);
    const all = await adjustmentsFrom(db, member, from);
    const adjustments = all.filter(({ postedOn }) => postedOn <= to);
    return {
      timeZone,
      days,
      leave: await leaveOfMember(db, member, { from, to }),
      adjustments,
      changedSinceLock: all.filter(({ date }) => from <= date && date <= to),
      locks: rules.locks.filter((lock) => overlaps(lock, { from, to })),
      totals: totalsOf([...days, ...adjustments]),
    };
  }),

  day: signedIn.history.day.handler(async ({ input: { membershipId, date }, context: { db, viewer } }) => {
    const { member, reach } = await readerOf(db, viewer, membershipId);
    const rules = await companyRules(db, member.companyId);
    const branch = rules.get(member.branchId);
    const { shown, live, changed } = await readDay(db, member, date);
    const day = shown ?? {
      ...emptyDay(member.branchId, date),
      shifts: await withoutLeave(db, member, await shiftsOf(db, member, { from: date, to: date })),
    };
    const punches = await storedPunches(db, live?.punches ?? []);
    return {
      ...day,
      member,
      timeZone: branch.timeZone,
      fences: branch.fences,
      companyId: member.companyId,
      hasJobs: rules.hasJobs,
      policy: policyOn(branch, date),
      punches,
      corrections: await correctionsOfDay(db, membershipId, date, punches),
      leave: await leaveOfMember(db, member, { from: date, to: date }),
      findings: await withAcceptances(db, live?.findings ?? []),
      locked: periodHolding(rules.locks, date) !== undefined,
      sinceLock: totalsOf([live ?? NO_MINUTES], [day]),
      adjustments: changed ? (await adjustmentsFrom(db, member, date)).filter((each) => each.date === date) : [],
      live: changed ? (live ?? emptyDay(member.branchId, date)) : null,
      ...(reach
        ? { can: { request: reach.own, correct: await mayCorrect(db, reach), review: await mayReview(db, reach) } }
        : AFTER_LEAVING),
    };
  }),
};
