import { type Coordinates, judgeGeofence } from '@timekeeping/rules';
import type { WorkJob } from '@/data/work-jobs';

export const offeredAt = (jobs: readonly WorkJob[], branchId: string) =>
  jobs.filter((job) => !job.archived && (job.branchId ?? branchId) === branchId);

/** The jobs whose site a fix falls in. */
export const jobsAround = (jobs: readonly WorkJob[], fix: Coordinates | null) =>
  jobs.filter(({ site }) => site && judgeGeofence(fix, [site]) === 'inside');

export const jobOption = ({ id, name, code, site }: WorkJob) => ({
  value: id,
  label: name,
  detail: [code, site?.name].filter(Boolean).join(' · '),
});
