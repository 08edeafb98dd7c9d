import { MAX_HISTORY_DAYS } from '@timekeeping/contract';
import { addDays, type Day, emptyDay, localDate, NO_MINUTES, periodHolding, totalsOf } from '@timekeeping/rules';
import { reachMember } from '../access/reach.ts';
import { branchRulesOf, companyRules } from '../companies/rules.ts';
import { correctionsOfDay } from '../corrections/list.ts';
import { mayCorrect } from '../corrections/permission.ts';
import { checkRange } from '../days/range.ts';
import type { Db } from '../db/database.ts';
import { adjustmentsIn } from '../periods/adjustments.ts';
import { signedIn } from '../procedure.ts';
import { storedPunches } from '../punches/stored.ts';
import { shiftsOf } from '../shifts/list.ts';
import { isAttendance, readDay, readDays } from './read-days.ts';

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

export const history = {
  days: signedIn.history.days.handler(async ({ input, context: { service, db, viewer } }) => {
    const { member } = await reachMember(db, viewer, input.membershipId);
    const { timeZone } = await branchRulesOf(db, member);
    const { to = localDate(service.now(), timeZone), from = addDays(to, -29) } = input;
    checkRange({ from, to }, MAX_HISTORY_DAYS);
    const days = (await readDays(db, member, { from, to })).filter(isAttendance);
    const adjustments = (await adjustmentsIn(db, member, { from, to })).filter(
      ({ membershipId }) => membershipId === member.membershipId,
    );
    return { timeZone, days, adjustments, totals: totalsOf([...days, ...adjustments]) };
  }),

  day: signedIn.history.day.handler(async ({ input: { membershipId, date }, context: { db, viewer } }) => {
    const reach = await reachMember(db, viewer, membershipId);
    const { member, own } = reach;
    const rules = await companyRules(db, member.companyId);
    const { timeZone, fences } = rules.get(member.branchId);
    const { shown, live } = await readDay(db, member, date);
    const day = shown ?? {
      ...emptyDay(member.branchId, date),
      shifts: await shiftsOf(db, member, { from: date, to: date }),
    };
    const punches = await storedPunches(db, live?.punches ?? []);
    return {
      ...day,
      member,
      timeZone,
      fences,
      punches,
      corrections: await correctionsOfDay(db, membershipId, date, punches),
      findings: await withAcceptances(db, live?.findings ?? []),
      locked: periodHolding(rules.locks, date) !== undefined,
      sinceLock: totalsOf([live ?? NO_MINUTES], [day]),
      can: { request: own, correct: await mayCorrect(db, reach), review: !own },
    };
  }),
};
