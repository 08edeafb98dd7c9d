import { DEFAULT_POLICY, derive, instantOf, type Policy, type Punch, type Rulebook, type Shift } from '../src/index.ts';

const MADRID = 'Europe/Madrid';

/** `03-02 09:00`, with optional year, seconds and offset. The year is 2026 unless given. */
export function at(text: string, zone = MADRID): number {
  const [day, time] = text.split(' ');
  const date = day.length === 5 ? `2026-${day}` : day;
  if (/[Z+-]/.test(time)) return Date.parse(`${date}T${time}`);
  return instantOf(date, time.slice(0, 5), zone) + Number(time.slice(6) || 0) * 1000;
}

export const punch = (fields: Partial<Punch>): Punch => ({
  id: 'p',
  branchId: 'a',
  type: 'in',
  deviceTime: 0,
  serverTime: null,
  clockOffsetMs: null,
  source: 'self',
  restart: false,
  voided: false,
  hasFix: true,
  mocked: false,
  geofenceResult: 'none',
  afterRemoval: false,
  ...fields,
});

export const branch = (timeZone: string, policy: Partial<Policy> = {}) => ({
  timeZone,
  policies: [{ effectiveFrom: '2000-01-01', policy: { ...DEFAULT_POLICY, ...policy } }],
});

/** Splits entries at commas. One that names no date takes the one before, and `@b` puts it at branch b. */
function entries(text: string) {
  let date = '03-02';
  return (text ? text.split(/,\s*/) : []).map((entry) => {
    const words = entry.trim().split(' ');
    if (/^[\d-]+$/.test(words[0])) date = words.shift();
    return { date, words, branchId: words.find((word) => word.startsWith('@'))?.slice(1) ?? 'a' };
  });
}

export interface Story {
  /** `03-02 09:00 in, 17:00 out`; a punch may also say `restart`, `voided` or `correction`. Ids are p0, p1… */
  punches?: string;
  /** `03-02 09:00-17:00 30`, where the last figure is the planned break. */
  shifts?: string;
  /** Further fields of punches, by position. */
  with?: Record<number, Partial<Punch>>;
  now?: string;
  zone?: string;
  policy?: Partial<Policy>;
  rulebook?: Rulebook;
}

export function timesheet({ zone = MADRID, policy, now = '12-31 12:00', ...story }: Story) {
  const rulebook = story.rulebook ?? new Map(['a', 'b'].map((id) => [id, branch(zone, policy)]));
  const punches = entries(story.punches).map(({ date, words: [time, type, ...marks], branchId }, index) =>
    punch({
      id: `p${index}`,
      branchId,
      type,
      deviceTime: at(`${date} ${time}`, rulebook.get(branchId).timeZone),
      restart: marks.includes('restart'),
      voided: marks.includes('voided'),
      source: marks.includes('correction') ? 'correction' : 'self',
      ...story.with?.[index],
    }),
  );
  const shifts = entries(story.shifts).map(({ date, words: [times, breakMin], branchId }, index): Shift => {
    const [startLocal, endLocal] = times.split('-');
    return { id: `s${index}`, branchId, date: `2026-${date}`, startLocal, endLocal, breakMin: Number(breakMin) || 0 };
  });
  return { punches, shifts, rulebook, now: at(now, zone) };
}

export const derived = (story: Story) => derive(timesheet(story));

/** One value for each day, keyed by `03-02`, or by `03-02@b` at another branch than a. */
export function byDay(story: Story, pick: (day) => unknown) {
  const keyOf = ({ date, branchId }) => date.replace('2026-', '') + (branchId === 'a' ? '' : `@${branchId}`);
  return Object.fromEntries(derived(story).days.map((day) => [keyOf(day), pick(day)]));
}

export const flagsByDay = (story: Story) => byDay(story, ({ flags }) => flags.join(' '));

/** The same hours on each of some dates. */
export const everyDay = (dates: string, from: string, to: string) =>
  dates
    .split(' ')
    .map((date) => `${date} ${from} in, ${to} out`)
    .join(', ');
