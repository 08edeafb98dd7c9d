export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Half a minute goes up. */
export const roundToMinutes = (ms: number): number => Math.floor(ms / MINUTE + 0.5);

export const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

/** `H:MM`, with a minus sign for an adjustment downwards. */
export function formatMinutes(minutes: number): string {
  const size = Math.abs(minutes);
  return `${minutes < 0 ? '-' : ''}${Math.floor(size / 60)}:${twoDigits(size % 60)}`;
}
