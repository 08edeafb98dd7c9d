import { ShiftPattern } from '@timekeeping/contract';
import { addDays, isLocalDate, startOfWeek, weekdayOf } from '@timekeeping/rules';
import * as v from 'valibot';
import { useScheduleChanges } from '@/data/schedule';
import { useFormat, useTranslation } from '@/i18n';
import { DateField, FormDialog, Text, useForm } from '@/ui';
import type { BulkDialogProps } from './FillDialog';
import { PeopleField } from './PeopleField';

const Copy = v.pick(ShiftPattern, ['membershipIds', 'from']);

export function CopyDialog({ week, onDone, onClose }: BulkDialogProps) {
  const { t } = useTranslation('schedule');
  const format = useFormat();
  const changes = useScheduleChanges();
  const members = week.members.filter(({ removed }) => !removed);
  const startOf = (date: string) => startOfWeek(date, weekdayOf(week.from));

  const everyone = members.map(({ membershipId }) => membershipId);
  const form = useForm(
    Copy,
    { membershipIds: everyone, from: addDays(week.from, -7) },
    async ({ membershipIds, from }) =>
      onDone(await changes.copyWeek({ membershipIds, sourceStart: startOf(from), targetStart: week.from })),
  );
  const source = isLocalDate(form.values.from) ? startOf(form.values.from) : undefined;

  return (
    <FormDialog
      title={t('copy.title')}
      subtitle={t('copy.subtitle', { range: format.dateRange(week.from, week.to) })}
      form={form}
      submitLabel={t('copy.submit')}
      onClose={onClose}
    >
      <DateField
        label={t('copy.source')}
        hint={source && format.dateRange(source, addDays(source, 6))}
        {...form.field('from')}
      />
      <PeopleField members={members} {...form.field('membershipIds')} />
      <Text variant="small" tone="muted">
        {t('copy.note')}
      </Text>
    </FormDialog>
  );
}
