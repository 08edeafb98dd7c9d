import { type Channel, channel } from 'node:diagnostics_channel';

export const operationRuns = channel('timekeeping:operation');
export const jobRuns = channel('timekeeping:job');

export interface Run {
  name: string;
  outcome: 'ok' | 'refused' | 'failed';
  seconds: number;
}

/** Times some work for whoever listens. With no listener it costs nothing. */
export async function observed<Result>(runs: Channel, name: string, work: () => Promise<Result>): Promise<Result> {
  if (!runs.hasSubscribers) return work();
  const start = performance.now();
  let outcome: Run['outcome'] = 'ok';
  try {
    return await work();
  } catch (error) {
    outcome = ((error as { status?: number }).status ?? 500) < 500 ? 'refused' : 'failed';
    throw error;
  } finally {
    runs.publish({ name, outcome, seconds: (performance.now() - start) / 1000 } satisfies Run);
  }
}
