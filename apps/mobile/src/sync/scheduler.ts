import { type Instant, MINUTE } from '@timekeeping/rules';
import { createStore } from 'zustand/vanilla';
import { waitAfter } from '@/data/errors';

const FIRST_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 2 * MINUTE;

export interface Timing {
  now(): Instant;
  random(): number;
  /** Returns a way to cancel. */
  after(ms: number, task: () => void): () => void;
}

/** Runs `round` when woken, never twice at once, and again when it fails or returns a number of milliseconds. */
export function createScheduler(round: () => Promise<number | null>, { now, random, after }: Timing) {
  const store = createStore(() => ({ problem: null as unknown }));
  let running: Promise<void> | undefined;
  let wokenMeanwhile = false;
  let stopped = false;
  let failures = 0;
  let quiet = { from: 0, until: 0 };
  let cancelTimer = () => {};

  function runIn(ms: number | null): void {
    cancelTimer();
    if (ms !== null && !stopped) cancelTimer = after(ms, wake);
  }

  // The jitter spreads out a workplace's phones, which all lost the server at the same moment.
  function backOff(problem: unknown): void {
    const asked = waitAfter(problem, random);
    const ceiling = Math.min(FIRST_BACKOFF_MS * 2 ** failures++, MAX_BACKOFF_MS);
    quiet = { from: now(), until: now() + asked };
    runIn(asked + (ceiling * (1 + random())) / 2);
  }

  const isQuiet = () => quiet.from <= now() && now() < quiet.until;

  async function run(): Promise<void> {
    let problem: unknown;
    do {
      wokenMeanwhile = false;
      try {
        runIn(await round());
        problem = null;
        failures = 0;
      } catch (error) {
        problem = error;
        backOff(error);
      }
    } while (wokenMeanwhile && !stopped && !isQuiet());
    running = undefined;
    store.setState({ problem });
  }

  /** Cuts a backoff short, but not a wait that the server asked for. It never rejects. */
  async function wake(): Promise<void> {
    if (stopped) return;
    if (isQuiet()) return runIn(quiet.until - now() + random() * FIRST_BACKOFF_MS);
    wokenMeanwhile = true;
    running ??= Promise.resolve().then(run);
    await running;
  }

  function stop(): void {
    stopped = true;
    cancelTimer();
  }

  return { store, wake, stop };
}
