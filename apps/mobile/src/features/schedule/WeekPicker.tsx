import { ShiftFields } from '@timekeeping/contract';
import { addDays, type LocalDate } from '@timekeeping/rules';
import { useState } from 'react';
import * as v from 'valibot';
import type { Week } from '@/data/schedule';
import { useFormat, useTranslation } from '@/i18n';
import { Button, DateField, Dialog, FormActions, IconButton, Row, useForm, useIsWide } from '@/ui';

interface WeekPickerProps {
  /** Any day of the wanted week. */
  date: LocalDate;
  week: Week | undefined;
  onChange: (date: LocalDate) => void;
}

export function WeekPicker({ date, week, onChange }: WeekPickerProps) {
  const { t } = useTranslation('schedule');
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const range = week ? format.dateRange(week.from, week.to) : format.date(date, 'withYear');
  return (
    <Row gap={4} style={{ flexGrow: useIsWide() ? 0 : 1, flexShrink: 1 }}>
      <IconButton outlined icon="chevronLeft" label={t('week.previous')} onPress={() => onChange(addDays(date, -7))} />
      <Button
        label={range}
        aria-label={t('week.pick', { range })}
        style={{ flexGrow: 1, flexShrink: 1, minWidth: 200 }}
        onPress={() => setPicking(true)}
      />
      <IconButton outlined icon="chevronRight" label={t('week.next')} onPress={() => onChange(addDays(date, 7))} />
      {picking && <JumpDialog date={date} onChange={onChange} onClose={() => setPicking(false)} />}
    </Row>
  );
}

const Jump = v.pick(ShiftFields, ['date']);

function JumpDialog({ date, onChange, onClose }: Omit<WeekPickerProps, 'week'> & { onClose: () => void }) {
  const { t } = useTranslation('schedule');
  const form = useForm(Jump, { date }, (chosen) => {
    onChange(chosen.date);
    onClose();
  });
  const footer = <FormActions form={form} submitLabel={t('week.go')} />;
  return (
    <Dialog title={t('week.pickTitle')} width={380} footer={footer} onClose={onClose}>
      <DateField label={t('week.pickDate')} {...form.field('date')} />
    </Dialog>
  );
}
