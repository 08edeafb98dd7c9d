import { type Instant, MINUTE } from '@timekeeping/rules';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWorkspace } from '@/data/me';
import { useWorkJobs } from '@/data/work-jobs';
import { errorMessage } from '@/i18n';
import { toast } from '@/ui';
import type { Standing } from '../punch/use-standing';
import { jobsAround, offeredAt } from './offer';

/** A job chosen this soon after clocking in is the one that the stint began with. */
const FROM_START_MS = 5 * MINUTE;

export type StintJob = NonNullable<ReturnType<typeof useStintJob>>;

/** The job of the running stint, or of the next one. Null where there is none to choose. */
export function useStintJob({ clock, running, lastPunch, elsewhere }: Standing) {
  const { membershipId, branchId } = useWorkspace();
  const { jobs = [] } = useWorkJobs(clock.hasJobs).data ?? {};
  const [planned, setPlanned] = useState<{ membershipId: string; jobId: string | null }>();
  const plannedId = planned?.membershipId === membershipId ? planned.jobId : null;
  const switchTo = (jobId: string | null, from: Instant) =>
    clock.switchJob(jobId, from).catch((error) => toast.error(errorMessage(error)));

  // Queued apart from the clock-in and after it, so that nothing about a job can hold up a punch.
  const startedAt = running?.stint.start;
  const begin = useEffectEvent((start: Instant) => {
    if (plannedId) switchTo(plannedId, start);
    setPlanned(undefined);
  });
  useEffect(() => {
    if (startedAt !== undefined) begin(startedAt);
  }, [startedAt]);

  const offered = offeredAt(jobs, branchId);
  const current = jobs.find(({ id }) => id === (running ? running.job.jobId : plannedId));
  if (!clock.hasJobs || elsewhere || (offered.length === 0 && !current)) return null;

  const located = running && lastPunch && lastPunch.at >= running.stint.start ? lastPunch : null;
  const here = jobsAround(offered, typeof located?.place === 'object' ? located.place : null);
  const [only] = here;
  const isOpen = running && located && !current && running.job.since <= located.at && here.length === 1;

  return {
    current,
    /** Null before clocking in. */
    since: running?.job.since ?? null,
    choices: [...here, ...offered.filter((job) => !here.includes(job))],
    /** It counts from the punch that was made at its site. */
    suggestion: isOpen && only ? { job: only, accept: () => switchTo(only.id, located.at) } : null,
    choose(jobId: string | null) {
      if (!running) return setPlanned({ membershipId, jobId });
      if (jobId === running.job.jobId) return;
      const now = Date.now();
      switchTo(
        jobId,
        now - running.stint.start <= FROM_START_MS ? running.job.since : Math.max(now, running.job.since),
      );
    },
  };
}
