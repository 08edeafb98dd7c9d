import type { Tally } from '@timekeeping/contract';
import { type JobMinutes, jobShares } from '@timekeeping/rules';
import type { Db } from '../db/database.ts';
import { byMostHours } from './tally.ts';

export function addJobs(sums: Map<string, JobMinutes>, jobs: readonly JobMinutes[]): void {
  for (const job of jobs) {
    const sum = sums.get(job.jobId);
    if (!sum) {
      sums.set(job.jobId, { ...job });
      continue;
    }
    sum.minutes += job.minutes;
    sum.overtimeMin += job.overtimeMin;
    sum.doubleTimeMin += job.doubleTimeMin;
  }
}

/** The jobs by their hours, and last the rest of `totals`: time under no job, and adjustments. */
export async function jobLines(db: Db, companyId: string, sums: Map<string, JobMinutes>, totals: Tally) {
  if (sums.size === 0) return [];
  const named = await db.selectFrom('work_jobs').select(['id', 'name']).where('companyId', '=', companyId).execute();
  const names = new Map<string | null, string>(named.map(({ id, name }) => [id, name]));
  return jobShares({ ...totals, jobs: [...sums.values()] })
    .map(({ minutes, ...share }) => ({
      ...share,
      name: names.get(share.jobId) ?? null,
      workedMin: minutes,
      regularMin: minutes - share.overtimeMin - share.doubleTimeMin,
    }))
    .sort((a, b) => Number(a.jobId === null) - Number(b.jobId === null) || byMostHours(a, b));
}
