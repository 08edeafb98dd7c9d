import type { Job, Service } from '@timekeeping/service';
import type { Logger } from 'pino';
import { jobRuns, observed } from './observed.ts';

/** Runs each job in a loop of its own, so that a slow one holds up no other. Returns the way to stop them all. */
export function startJobs(service: Service, jobs: Record<string, Job>, log: Logger): () => Promise<void> {
  const stops = Object.entries(jobs).map(([name, job]) => {
    let stopped = false;
    let wanted = false;
    let wake = () => {};
    const unsubscribe = service.events.subscribe((event) => {
      if (event.type !== 'work' || event.job !== name) return;
      wanted = true;
      wake();
    });

    async function loop() {
      while (!stopped) {
        wanted = false;
        await observed(jobRuns, name, () => job.run(service)).catch((err) =>
          log.error({ err, job: name }, 'A job failed, and will run again'),
        );
        if (wanted || stopped) continue;
        let timer: NodeJS.Timeout | undefined;
        await new Promise<void>((resolve) => {
          wake = resolve;
          timer = setTimeout(resolve, job.everyMs);
        });
        clearTimeout(timer);
      }
    }

    const running = loop();
    return () => {
      stopped = true;
      unsubscribe();
      wake();
      return running;
    };
  });
  return async () => void (await Promise.all(stops.map((stop) => stop())));
}
