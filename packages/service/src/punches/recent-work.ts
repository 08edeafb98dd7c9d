import { type Day, hasLimits, type Policy } from '@timekeeping/rules';

/** What the device needs to warn of a limit by itself. The window of `days` holds the week wherever a limit needs it. */
export function recentWork(days: readonly Day[], policy: Policy) {
  if (!hasLimits(policy)) return null;
  const ended = days.flatMap(({ date, stints }) =>
    stints.filter(({ end }) => end !== null).map((stint) => ({ ...stint, date })),
  );
  return { limits: policy, ended: ended.sort((a, b) => a.start - b.start) };
}
