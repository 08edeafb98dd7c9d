import { ShiftPattern } from '@timekeeping/contract';
import type { LocalDate } from '@timekeeping/rules';
import * as v from 'valibot';
import { useScheduleChanges, type Week } from '@/data/schedule';
import { useTranslation } from '@/i18n';
import { Banner, Columns, DateField, FormDialog, toast, useForm } from '@/ui';
import { PeopleField } from './PeopleField';
import { firstOpenDay } from './plan';

const Clearing = v.pick(ShiftPattern, ['membershipIds', 'from', 'to']);

export function ClearDialog({ week, today, onClose }: { week: Week; today: LocalDate; onClose: () => void }) {
  const { t } = useTranslation(['schedule', 'common']);
  const changes = useScheduleChanges();
  const { members, to } = week;
  const from = firstOpenDay(week, today);
  const membershipIds = members.map(({ membershipId }) => membershipId);

  const form = useForm(Clearing, { membershipIds, from, to }, async (range) => {
    const { removed } = await changes.clear(range);
    toast.success(t('clear.done', { count: removed.length }));
    onClose();
  });

  return (
    <FormDialog danger title={t('clear.title')} form={form} submitLabel={t('clear.submit')} onClose={onClose}>
      <PeopleField members={members} {...form.field('membershipIds')} />
      <Columns>
        <DateField label={t('common:word.from')} {...form.field('from')} />
        <DateField label={t('fill.until')} min={form.values.from} {...form.field('to')} />
      </Columns>
      <Banner kind="caution" message={t('clear.warning')} />
    </FormDialog>
  );
}
