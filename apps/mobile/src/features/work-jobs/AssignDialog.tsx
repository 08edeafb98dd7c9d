import { LocalTime } from '@timekeeping/contract';
import { datesIn, instantsOf, localDate, localTime } from '@timekeeping/rules';
import * as v from 'valibot';
import type { DayRecord } from '@/data/record';
import { assignWorkJob, type WorkJob } from '@/data/work-jobs';
import { useTranslation } from '@/i18n';
import { FormDialog, Select, TimeField, toast, useForm } from '@/ui';
import { jobOption } from './offer';
import type { DayPart } from './useDayJobs';

/** The first instant of a part at which the clock shows this time. */
function instantIn(part: DayPart, time: string, zone: string) {
  const [start, end] = [Date.parse(part.start), part.end ? Date.parse(part.end) : Date.now()];
  if (time === localTime(start, zone)) return start;
  return datesIn(localDate(start, zone), localDate(end, zone))
    .flatMap((date) => instantsOf(date, time, zone))
    .find((instant) => start < instant && instant < end);
}

interface AssignDialogProps {
  record: DayRecord;
  part: DayPart;
  jobs: WorkJob[];
  onClose: () => void;
}

export function AssignDialog({ record: { member, timeZone }, part, jobs, onClose }: AssignDialogProps) {
  const { t } = useTranslation(['jobs', 'common']);
  const schema = v.object({
    jobId: v.nullable(v.string()),
    from: v.pipe(
      LocalTime,
      v.transform((time) => instantIn(part, time, timeZone)),
      v.number(t('assign.outside')),
    ),
  });
  const defaults = { jobId: part.jobId, from: localTime(Date.parse(part.start), timeZone) };
  const form = useForm(schema, defaults, async ({ jobId, from }) => {
    await assignWorkJob({ membershipId: member.membershipId, jobId, from: new Date(from).toISOString() });
    toast.success(t('saved'));
    onClose();
  });
  return (
    <FormDialog form={form} title={t('assign.title')} onClose={onClose}>
      <Select {...form.field('jobId')} label={t('job')} noneLabel={t('none')} options={jobs.map(jobOption)} />
      <TimeField {...form.field('from')} label={t('common:word.from')} hint={t('assign.fromHint')} />
    </FormDialog>
  );
}
