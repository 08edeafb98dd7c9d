import { jobShares } from '@timekeeping/rules';
import { useFormat, useTranslation } from '@/i18n';
import { Section } from '@/ui';
import { Line, Note, type PartProps, useExact } from '../explain/parts/part';
import { useDayJobs } from './useDayJobs';

/** The part of "every minute explained" that says which minutes went to which job. */
export function JobSplit({ day }: PartProps) {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const { span } = useExact(day);
  const { nameOf } = useDayJobs(day);
  const { jobs, jobParts = [] } = day;
  if (!jobs?.length) return null;
  return (
    <Section title={t('title')}>
      {jobShares(day).map(({ jobId, minutes, overtimeMin, doubleTimeMin }) => (
        <Line
          key={jobId ?? ''}
          text={nameOf(jobId)}
          value={format.duration(minutes)}
          notes={[
            ...jobParts
              .filter((part) => part.jobId === jobId && part.minutes > 0)
              .map((part) => `${span(part.start, part.end)} · ${format.duration(part.minutes)}`),
            overtimeMin > 0 && t('explain.overtime', { length: format.duration(overtimeMin) }),
            doubleTimeMin > 0 && t('explain.doubleTime', { length: format.duration(doubleTimeMin) }),
          ]}
        />
      ))}
      <Note>{t('explain.note')}</Note>
    </Section>
  );
}
