import type { Instant } from './time.ts';

/** From `at` on, the running stint is worked on this job, or on none. */
export interface JobSwitch {
  id: string;
  at: Instant;
  jobId: string | null;
  /** Of two switches at one instant, the one chosen later holds. */
  chosenAt: Instant;
}

/** A part of one stint under one job. `end` is null while the stint has none. */
export interface JobPart {
  inId: string;
  jobId: string | null;
  start: Instant;
  end: Instant | null;
  minutes: number;
}

/** A day's paid minutes on one job. Overtime and double time are part of `minutes`. */
export interface JobMinutes {
  jobId: string;
  minutes: number;
  overtimeMin: number;
  doubleTimeMin: number;
}

export type JobShare = Omit<JobMinutes, 'jobId'> & { jobId: string | null };

/** A day's jobs and, last, what is left under no job. Together they are the day's figures. */
export function jobShares(day: {
  workedMin: number;
  overtimeMin: number;
  doubleTimeMin: number;
  jobs?: readonly JobMinutes[];
}): JobShare[] {
  const { jobs = [], overtimeMin, doubleTimeMin } = day;
  const rest = { jobId: null, minutes: day.workedMin, overtimeMin, doubleTimeMin };
  for (const job of jobs) {
    rest.minutes -= job.minutes;
    rest.overtimeMin -= job.overtimeMin;
    rest.doubleTimeMin -= job.doubleTimeMin;
  }
  return rest.minutes || rest.overtimeMin || rest.doubleTimeMin ? [...jobs, rest] : [...jobs];
}
