import { type Instant, localDate, localTime, MAX_STINT_MS, MINUTE, periodHolding } from '@timekeeping/rules';
import type { CompanyRules } from '../companies/rules.ts';
import type { Db } from '../db/database.ts';
import type { Member } from '../members/member.ts';
import type { Draft, NewPunch } from './draft.ts';
import { IN_LOCKED_PERIOD } from './plan-shifts.ts';
import { PUNCH_COUNTS } from './published.ts';
import type { AtLine } from './reader.ts';

type Row = AtLine<NewPunch>;

const CLOSES = { in: 'out', break_start: 'break_end', out: null, break_end: null } as const;

/** At one instant an end is counted before a start, so such a pair would leave a stint or a break open. */
function withoutEmptyPairs(inOrder: Row[]): Row[] {
  const kept: Row[] = [];
  for (const punch of inOrder) {
    const [start, before] = [kept.at(-1), kept.at(-2)];
    const isPair = start?.time === punch.time && CLOSES[start.type] === punch.type;
    // From two lines it can also be the end of one stint and the start of the next.
    const wasOpen = punch.type === 'out' ? before && before.type !== 'out' : before?.type === 'break_start';
    if (isPair && (start.line === punch.line || !wasOpen)) kept.pop();
    else kept.push(punch);
  }
  return kept;
}

const AT_ONE_INSTANT = ['break_end', 'out', 'in', 'break_start'];
const inCountingOrder = (a: NewPunch, b: NewPunch) =>
  a.time - b.time || AT_ONE_INSTANT.indexOf(a.type) - AT_ONE_INSTANT.indexOf(b.type);

/** New punches whose stint shares time with another. `stored` is in counting order, and gets line 0. */
function overlapping(added: Row[], stored: NewPunch[], partlyKnown: Set<number>): Row[] {
  const all = [...stored.map((punch) => ({ ...punch, line: 0 })), ...added].sort(inCountingOrder);
  const closed = new Set(added.filter(({ type }) => type === 'out').map(({ line }) => line));
  let storedBefore = 0;
  return all.filter(({ line, type }, index) => {
    if (line === 0) storedBefore++;
    // The same stint with another start or end.
    if (partlyKnown.has(line)) return all[index - 1]?.type === type || all[index + 1]?.type === type;
    if (type !== 'in' || !closed.has(line)) return false;
    let end = index;
    while (all[end + 1]?.line === line) end++;
    if (all[end]?.type !== 'out') return true;
    const [before, after] = [stored[storedBefore - 1], stored[storedBefore]];
    return before && after && before.type !== 'out' && after.type !== 'in' && after.time - before.time <= MAX_STINT_MS;
  });
}

/** Files differ in whether they keep seconds. */
const minuteOf = ({ type, time }: NewPunch) => `${type} ${Math.floor(time / MINUTE)}`;

export async function planPunches(
  { db, draft, rules, now }: { db: Db; draft: Draft; rules: CompanyRules; now: Instant },
  member: Member,
  rows: Row[],
) {
  const { timeZone } = rules.get(member.branchId);
  const wanted = withoutEmptyPairs(rows.toSorted((a, b) => a.time - b.time));
  const stored = await db
    .selectFrom('punches')
    .leftJoin('punch_voids', 'punch_voids.punchId', 'punches.id')
    .select(['type', 'deviceTime as time', 'punch_voids.punchId as voided'])
    .where('personId', '=', member.personId)
    .where('deviceTime', '>=', (wanted[0]?.time ?? now) - MAX_STINT_MS)
    .where('deviceTime', '<=', (wanted.at(-1)?.time ?? now) + MAX_STINT_MS)
    .where(PUNCH_COUNTS)
    .execute();

  // A voided punch is known too, or importing again would undo its correction.
  const known = new Set(stored.map(minuteOf));
  const seen = new Set<string>();
  const partlyKnown = new Set<number>();
  const added: Row[] = [];
  for (const { line, type, time } of wanted) {
    const punch = { line, type, time };
    if (known.has(minuteOf(punch)) || seen.has(type + time)) {
      draft.known();
      partlyKnown.add(line);
    } else if (time > now) draft.refuse([punch], 'It is in the future.');
    else if (rules.locks.length > 0 && periodHolding(rules.locks, localDate(time, timeZone))) {
      draft.refuse([punch], IN_LOCKED_PERIOD);
    } else added.push(punch);
    seen.add(type + time);
  }
  added.sort(inCountingOrder);
  const standing = stored.filter(({ voided }) => !voided).sort(inCountingOrder);
  draft.refuse(
    overlapping(added, standing, partlyKnown),
    'It overlaps other punches of this person, in the file or stored.',
  );

  const [first, last] = [added[0], added.at(-1)];
  if (!first || !last) return;
  draft.addRecords(member, added, {
    since: first.time,
    first: localDate(first.time, timeZone),
    last: localDate(last.time, timeZone),
    openAt: last.type === 'out' ? null : last.time,
  });
  draft.show(member.name, added, ({ type, time }) => ({
    date: localDate(time, timeZone),
    time: localTime(time, timeZone),
    type,
  }));
}
