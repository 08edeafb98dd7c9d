import type { DayRecord } from '@/data/record';
import { useWorkJobs } from '@/data/work-jobs';
import { useTranslation } from '@/i18n';

export type DayPart = Omit<NonNullable<DayRecord['jobParts']>[number], 'minutes'> & { minutes?: number };

/** The jobs of a record's company, and a name for each. */
export function useDayJobs({ hasJobs, companyId }: DayRecord) {
  const { t } = useTranslation('jobs');
  const { jobs = [] } = useWorkJobs(hasJobs === true, companyId).data ?? {};
  const nameOf = (jobId: string | null) =>
    jobId === null ? t('none') : (jobs.find(({ id }) => id === jobId)?.name ?? t('job'));
  return { jobs, nameOf };
}
