import { MAX_CORRECTED_PUNCHES } from '@timekeeping/contract';
import { type Instant, roleOver } from '@timekeeping/rules';
import type { InferResult } from 'kysely';
import type { Standing } from '../access/standing.ts';
import { companyRules } from '../companies/rules.ts';
import { presentCorrection } from '../corrections/list.ts';
import { mayCorrect } from '../corrections/permission.ts';
import type { Db } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import { liveDay } from '../history/read-days.ts';
import { type Member, selectMembers } from '../members/member.ts';
import { storedPunches } from '../punches/stored.ts';
import { evidenceOf } from './evidence.ts';
import { FIXERS } from './fixes.ts';
import { keyOf } from './page.ts';
import type { openFindings, pendingRequests } from './waiting.ts';

type Group = InferResult<ReturnType<typeof openFindings>>[number];

interface Rows {
  requests: InferResult<ReturnType<typeof pendingRequests>>;
  findings: Group[];
}

const selectOpenPunches = prepared((db, group: Group & { personId: string }) =>
  db
    .selectFrom('open_findings as f')
    .innerJoin('days', (on) => on.onRef('days.membershipId', '=', 'f.membershipId').onRef('days.date', '=', 'f.date'))
    .innerJoin('punches', 'punches.id', 'f.punchId')
    .select(['f.punchId', 'days.record', 'days.liveRecord'])
    .where('days.personId', '=', group.personId)
    .where('f.membershipId', '=', group.membershipId)
    .where('f.date', '=', group.date)
    .where('f.kind', '=', group.kind)
    .orderBy('punches.deviceTime')
    .limit(MAX_CORRECTED_PUNCHES),
);

/** Nothing, where the findings were dealt with after the page was read. */
async function withDay(db: Db, group: Group, member: Member) {
  const open = await selectOpenPunches(db, { ...group, personId: member.personId });
  const day = open[0] && liveDay(open[0]);
  if (!day) return [];
  const ids = new Set(open.map(({ punchId }) => punchId));
  return [{ ...group, member, day, shown: day.punches.filter(({ id }) => ids.has(id)) }];
}

/** Gives rows that the caller may review their names, their evidence and their fixes. */
export async function itemsOf(db: Db, standing: Standing, { requests, findings }: Rows, now: Instant) {
  const rules = await companyRules(db, standing.companyId);
  const ids = [...requests, ...findings].map(({ membershipId }) => membershipId);
  const members = await selectMembers(db)
    .where('memberships.id', 'in', ['', ...ids])
    .execute();
  const memberOf = (id: string) => members.find(({ membershipId }) => membershipId === id) as Member;
  const about = ({ membershipId, name, branchId }: Member) => ({
    membershipId,
    name,
    timeZone: rules.get(branchId).timeZone,
  });

  const groups = [];
  for (const group of findings) groups.push(...(await withDay(db, group, memberOf(group.membershipId))));
  const stored = await storedPunches(
    db,
    groups.flatMap(({ shown }) => shown),
  );
  const punchOf = new Map(stored.map((punch) => [punch.id, punch]));

  const found = [];
  for (const { member, date, kind, day, shown } of groups) {
    const punches = shown.flatMap(({ id }) => punchOf.get(id) ?? []);
    const own = member.personId === standing.personId;
    const fix = FIXERS[kind]?.(day, punches, now);
    const allowed =
      fix && (own || (await mayCorrect(db, { standing, member, own, role: roleOver(standing.seats, member) })));
    found.push({
      ...about(member),
      key: keyOf(date, member.membershipId, kind),
      kind,
      date,
      request: null,
      punches: punches.map((punch) => evidenceOf(kind, day, punch, rules.get(member.branchId).fences)),
      warning: day.warningDetails?.find((warning) => warning.kind === kind),
      fix: allowed ? fix : null,
    });
  }
  const asked = requests.map((row) => ({
    ...about(memberOf(row.membershipId)),
    key: keyOf(row.date, row.id, 'request'),
    kind: 'request' as const,
    date: row.date,
    request: presentCorrection(row),
    punches: [],
    fix: null,
  }));
  return [...asked, ...found];
}
