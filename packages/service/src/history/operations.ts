import { MAX_HISTORY_DAYS } from '@timekeeping/contract';
import { addDays, type Day, localDate } from '@timekeeping/rules';
import { reachMember } from '../access/reach.ts';
import { branchRulesOf } from '../companies/rules.ts';
import { correctionsOfDay } from '../corrections/list.ts';
import { mayCorrect } from '../corrections/permission.ts';
import { checkRange } from '../days/range.ts';
import type { Db } from '../db/database.ts';
import { signedIn } from '../procedure.ts';
import { storedPunches } from '../punches/stored.ts';
import { shiftsOf } from '../shifts/list.ts';
import { isAttendance, NO_MINUTES, readDays, totalsOf } from './read-days.ts';

const EMPTY_DAY = {
  ...NO_MINUTES,
  firstIn: null,
  lastOut: null,
  flags: [],
  stints: [],
  pay: [],
  punches: [],
  findings: [],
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

export const history = {
  days: signedIn.history.days.handler(async ({ input, context: { service, db, viewer } }) => {
    const { member } = await reachMember(db, viewer, input.membershipId);
    const { timeZone } = await branchRulesOf(db, member);
    const { to = localDate(service.now(), timeZone), from = addDays(to, -29) } = input;
    checkRange({ from, to }, MAX_HISTORY_DAYS);
    const days = (await readDays(db, member, { from, to })).filter(isAttendance);
    return { timeZone, days, totals: totalsOf(days) };
  }),

  day: signedIn.history.day.handler(async ({ input: { membershipId, date }, context: { db, viewer } }) => {
    const reach = await reachMember(db, viewer, membershipId);
    const { member, own } = reach;
    const { timeZone, fences } = await branchRulesOf(db, member);
    const range = { from: date, to: date };
    const [stored] = await readDays(db, member, range);
    const day = stored ?? { ...EMPTY_DAY, date, shifts: await shiftsOf(db, member, range) };
    const punches = await storedPunches(db, day.punches);
    return {
      ...day,
      member,
      timeZone,
      fences,
      punches,
      corrections: await correctionsOfDay(db, membershipId, date, punches),
      findings: await withAcceptances(db, day.findings),
      can: { request: own, correct: await mayCorrect(db, reach), review: !own },
    };
  }),
};
