import { createBell, type Job, type Outage, outageOf, type Service } from '@timekeeping/service';
import type { Logger } from 'pino';
import { jobRuns, observed } from './observed.ts';

/** So that an hourly job which meets an outage does not lose its hour. */
const OUTAGE_RETRY_MS = 60_000;

/** Runs each job in a loop of its own, so that a slow one holds up no other. Returns the way to stop them all. */
export function startJobs(service: Service, jobs: Record<string, Job>, log: Logger): () => Promise<void> {
  const stops = Object.entries(jobs).map(([name, job]) => {
    let stopped = false;
    let outage: Outage | undefined;
    const bell = createBell();
    const unsubscribe = service.events.subscribe(bell.ring, name);

    async function runOnce() {
      const known = outage;
      outage = undefined;
      await observed(jobRuns, name, () => job.run(service)).catch((err) => {
        outage = outageOf(err);
        // An outage is logged as it begins, and not again every second.
        if (!outage || outage !== known) log.error({ err, job: name }, 'A job failed, and will run again');
      });
    }

    async function loop() {
      while (!stopped) {
        await runOnce();
        await bell.sleep(outage ? Math.min(job.everyMs, OUTAGE_RETRY_MS) : job.everyMs);
      }
    }

    const running = loop();
    return () => {
      stopped = true;
      unsubscribe();
      bell.ring();
      return running;
    };
  });
  return async () => void (await Promise.all(stops.map((stop) => stop())));
}
