import { type Day, formatMinutes, type Instant, localTime, type Minutes } from '@timekeeping/rules';

const MINUTE_COLUMNS = {
  worked: 'workedMin',
  break: 'breakMin',
  regular: 'regularMin',
  overtime: 'overtimeMin',
  'double time': 'doubleTimeMin',
  night: 'nightMin',
  sunday: 'sundayMin',
  holiday: 'holidayMin',
} satisfies Record<string, keyof Minutes>;

/** The other flags change with the passing of time alone. */
const LASTING_FLAGS = ['late', 'corrected'];

export const CHECKED_COLUMNS = [
  'date',
  'state',
  'first in',
  'last out',
  ...Object.keys(MINUTE_COLUMNS),
  'flags',
  'branch id',
];

export type Figures = Minutes & Pick<Day, 'firstIn' | 'lastOut'> & { flags: readonly string[] };

function cellsOf(day: Figures | null | undefined, timeZone: string): string[] {
  const clock = (instant: Instant | null = null) => (instant === null ? '' : localTime(instant, timeZone));
  return [
    clock(day?.firstIn),
    clock(day?.lastOut),
    ...Object.values(MINUTE_COLUMNS).map((field) => formatMinutes(day?.[field] ?? 0)),
    day?.firstIn === null ? '' : LASTING_FLAGS.filter((flag) => day?.flags.includes(flag)).join(';'),
  ];
}

/**
 * The lines of one date at one branch, in the order of `CHECKED_COLUMNS`. A date with no work has none. A locked one
 * has a second where later records have changed it.
 */
export function linesOfDate(
  { date, branchId, timeZone }: { date: string; branchId: string; timeZone: string },
  live: Figures | null | undefined,
  locked?: { day: Figures | null | undefined },
): string[][] {
  const line = (state: string, cells: string[]) => [date, state, ...cells, branchId];
  const [now, nothing] = [cellsOf(live, timeZone), cellsOf(null, timeZone).join()];
  if (!locked) return now.join() === nothing ? [] : [line('open', now)];
  const then = cellsOf(locked.day, timeZone);
  if (then.join() !== now.join()) return [line('locked', then), line('changed since the lock', now)];
  return then.join() === nothing ? [] : [line('locked', then)];
}

export const DAMAGED = 'damaged';

/** For a stored day that cannot be read. */
export const damagedLine = ({ date, branchId }: { date: string; branchId: string }) => [
  date,
  DAMAGED,
  ...cellsOf(null, 'UTC'),
  branchId,
];
