/** `FAULTS=long` runs each test many times over, and waits out the real timeouts. */
export const IS_LONG = process.env.FAULTS === 'long';

export const sized = (short: number, long: number) => (IS_LONG ? long : short);

export const TIME_LIMIT = { timeout: sized(2, 14) * 60_000 };
export const PATIENCE = { timeout: sized(1, 5) * 60_000, interval: 20 };

export function report(figures: string) {
  if (IS_LONG) console.log(figures);
}
