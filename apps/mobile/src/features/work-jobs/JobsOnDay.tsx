import { useState } from 'react';
import type { DayRecord } from '@/data/record';
import { useFormat, useTranslation } from '@/i18n';
import { Face, ListRow, Section, Text } from '@/ui';
import { useDayTime } from '../record/useDayTime';
import { AssignDialog } from './AssignDialog';
import { offeredAt } from './offer';
import { type DayPart, useDayJobs } from './useDayJobs';

/** On the record: each stint's parts. A manager opens one to set its job. */
export function JobsOnDay({ record }: { record: DayRecord }) {
  const { t } = useTranslation(['jobs', 'common']);
  const format = useFormat();
  const time = useDayTime(record);
  const { jobs, nameOf } = useDayJobs(record);
  const [open, setOpen] = useState<DayPart>();
  const { can, locked, jobParts, stints, member } = record;
  const offered = offeredAt(jobs, member.branchId);
  const mayAssign = !locked && (can.request ? can.review : can.correct);
  const unassigned = mayAssign && offered.length > 0 ? stints.map((stint) => ({ ...stint, jobId: null })) : [];
  const parts: DayPart[] = jobParts ?? unassigned;
  if (parts.length === 0) return null;

  return (
    <Section title={t('title')}>
      <Face rows>
        {parts.map((part) => (
          <ListRow
            key={part.inId + part.start}
            icon="job"
            tone={part.jobId === null ? 'muted' : undefined}
            title={nameOf(part.jobId)}
            subtitle={t('common:format.range', { from: time(part.start), to: part.end ? time(part.end) : '…' })}
            trailing={part.end && part.minutes !== undefined ? <Text mono>{format.duration(part.minutes)}</Text> : null}
            onPress={mayAssign ? () => setOpen(part) : undefined}
          />
        ))}
      </Face>
      {open && (
        <AssignDialog
          record={record}
          part={open}
          jobs={[...offered, ...jobs.filter((job) => job.id === open.jobId && !offered.includes(job))]}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Section>
  );
}
