import { MAX_BULK_DAYS, patternDates, ShiftPattern } from '@timekeeping/contract';
import { datesIn, daysBetween, type LocalDate, WEEKDAYS, weekdayOf } from '@timekeeping/rules';
import * as v from 'valibot';
import { type BulkOutcome, useScheduleChanges, type Week } from '@/data/schedule';
import { useFormat, useTranslation } from '@/i18n';
import { Columns, DateField, Field, FormDialog, MultiChips, Select, useForm } from '@/ui';
import { PeopleField } from './PeopleField';
import { firstOpenDay, OFFICE_HOURS, type ShiftTimes } from './plan';
import { TimesFields } from './TimesFields';

export type Pattern = v.InferInput<typeof ShiftPattern>;

export interface BulkDialogProps {
  week: Week;
  onDone: (outcome: BulkOutcome) => void;
  onClose: () => void;
}

const INTERVALS = [1, 2, 3, 4, 5, 6];

/** How many shifts the form stands for, or 0 while it is incomplete. */
function sizeOf(values: Pattern, week: Week): number {
  const { success, output } = v.safeParse(ShiftPattern, values);
  if (!success || daysBetween(output.from, output.to) >= MAX_BULK_DAYS) return 0;
  return patternDates(output, weekdayOf(week.from)).length * output.membershipIds.length;
}

export function FillDialog(
  props: BulkDialogProps & { today: LocalDate; usual: ShiftTimes[]; given?: Partial<Pattern> },
) {
  const { week, today, usual, given, onDone, onClose } = props;
  const { t } = useTranslation(['schedule', 'common']);
  const format = useFormat();
  const changes = useScheduleChanges();
  const weekdays = WEEKDAYS.slice(0, 5);
  const blank = { membershipIds: [], from: firstOpenDay(week, today), to: week.to, weekdays, everyWeeks: 1 };
  const form = useForm(ShiftPattern, { ...blank, ...(usual[0] ?? OFFICE_HOURS), ...given }, async (pattern) =>
    onDone(await changes.fill(pattern)),
  );
  const days = form.field('weekdays');
  const count = sizeOf(form.values, week);

  return (
    <FormDialog
      title={t('fill.title')}
      subtitle={t('fill.subtitle')}
      width={600}
      form={form}
      submitLabel={count > 0 ? t('fill.submit', { count }) : t('fill.title')}
      onClose={onClose}
    >
      <PeopleField members={week.members.filter(({ removed }) => !removed)} {...form.field('membershipIds')} />
      <TimesFields
        usual={usual}
        start={form.field('startLocal')}
        end={form.field('endLocal')}
        pause={form.field('breakMin')}
      />
      <Field label={t('fill.days')} error={days.error}>
        <MultiChips
          label={t('fill.days')}
          options={datesIn(week.from, week.to).map((date) => ({ value: weekdayOf(date), label: format.weekday(date) }))}
          value={days.value ?? []}
          onChange={days.onChange}
        />
      </Field>
      <Columns minWidth={150}>
        <DateField label={t('common:word.from')} {...form.field('from')} />
        <DateField label={t('fill.until')} min={form.values.from} {...form.field('to')} />
        <Select
          label={t('fill.every')}
          options={INTERVALS.map((weeks) => ({ value: weeks, label: t('fill.everyWeeks', { count: weeks }) }))}
          {...form.field('everyWeeks')}
        />
      </Columns>
    </FormDialog>
  );
}
