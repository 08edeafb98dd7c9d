import { NewLeave } from '@timekeeping/contract';
import { LEAVE_PARTS, type LocalDate } from '@timekeeping/rules';
import { useState } from 'react';
import * as v from 'valibot';
import { requestLeave, useLeavePreview, useLeaveSetup } from '@/data/leave';
import { errorMessage, useTranslation } from '@/i18n';
import { newId } from '@/platform/ids';
import { Banner, Chips, Columns, DateField, Face, FormDialog, QueryView, TextField, toast, useForm } from '@/ui';
import type { MemberDialogProps } from './AllowanceDialog';
import { Cost } from './Cost';

export function LeaveDialog({ membershipId, leave: { name, today, can }, onClose }: MemberDialogProps) {
  const { t } = useTranslation(['leave', 'common']);
  const setup = useLeaveSetup();
  const offered = setup.data?.types.filter(({ retired }) => !retired) ?? [];
  // The same for each try, so that an answer lost on the way files nothing twice.
  const [id] = useState(newId);
  const form = useForm(NewLeave, { from: today, to: today, part: 'whole', note: '' }, async (fields) => {
    const { status } = await requestLeave({ id, membershipId, ...fields, typeId });
    toast.success(t(status === 'pending' ? 'form.sent' : 'form.given'));
    onClose();
  });
  const { from, to, part } = form.values;
  const typeId: string | undefined = form.values.typeId ?? offered[0]?.id;
  const asked = { from, to, part, typeId };
  const preview = useLeavePreview(typeId && v.is(NewLeave, asked) ? { membershipId, ...asked } : undefined);

  /** The other end follows, so that the range never runs backwards. */
  function setDates(first: LocalDate, last: LocalDate) {
    form.set('from', first);
    form.set('to', last);
    if (first !== last) form.set('part', 'whole');
  }

  return (
    <FormDialog
      form={form}
      title={t(can.manage ? 'form.give' : 'form.request')}
      subtitle={can.request ? undefined : name}
      submitLabel={can.manage ? undefined : t('form.send')}
      onClose={onClose}
    >
      <QueryView query={setup}>
        {() => (
          <Chips
            label={t('form.type')}
            options={offered.map((type) => ({ value: type.id, label: type.name }))}
            value={typeId}
            onChange={(chosen) => form.set('typeId', chosen)}
          />
        )}
      </QueryView>
      <Columns minWidth={140}>
        <DateField
          {...form.field('from')}
          label={t('form.from')}
          onChange={(date) => setDates(date, to && to >= date && from !== to ? to : date)}
        />
        <DateField {...form.field('to')} label={t('form.to')} min={from} onChange={(date) => setDates(from, date)} />
      </Columns>
      {from === to && (
        <Chips
          label={t('form.part')}
          options={LEAVE_PARTS.map((value) => ({ value, label: t(`part.${value}`) }))}
          value={part}
          onChange={(chosen) => form.set('part', chosen)}
        />
      )}
      {preview.data?.overlaps && !form.busy && <Banner kind="caution" message={t('form.overlaps')} />}
      {preview.error && <Banner kind="caution" message={errorMessage(preview.error)} />}
      {preview.data && !preview.data.overlaps && (
        <Face aria-live="polite">
          <Cost cost={preview.data} />
        </Face>
      )}
      <TextField {...form.field('note')} multiline label={t('form.note')} hint={t('form.noteHint')} />
    </FormDialog>
  );
}
