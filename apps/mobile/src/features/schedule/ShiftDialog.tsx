import { ShiftFields } from '@timekeeping/contract';
import { useScheduleChanges } from '@/data/schedule';
import { useFormat, useTranslation } from '@/i18n';
import { Banner, Button, confirm, DateField, FormDialog, Row, useAttempt, useForm } from '@/ui';
import { WarningLines } from '../warnings/WarningLines';
import { dayOf, OFFICE_HOURS, type ShiftTimes, type Slot, timesOf, usualTimes } from './plan';
import { TimesFields } from './TimesFields';

interface ShiftDialogProps {
  slot: Slot;
  usual: ShiftTimes[];
  onRepeat: (shift: ShiftTimes & { date: string }) => void;
  /** Asks for a further shift on the same day. */
  onSplit: () => void;
  onClose: () => void;
}

/** A new shift starts as the person's commonest one, or as the rest of a day that already has one. */
function firstGuess({ member, date }: Slot, usual: ShiftTimes[]): ShiftTimes {
  const last = dayOf(member, date)?.shifts.at(-1);
  if (last) return { startLocal: last.endLocal, endLocal: '', breakMin: 0 };
  return usualTimes([member])[0] ?? usual[0] ?? OFFICE_HOURS;
}

export function ShiftDialog({ slot, usual, onRepeat, onSplit, onClose }: ShiftDialogProps) {
  const { t } = useTranslation(['schedule', 'common']);
  const format = useFormat();
  const changes = useScheduleChanges();
  const deletion = useAttempt();
  const { member, date, shift } = slot;

  const form = useForm(ShiftFields, { date, ...timesOf(shift ?? firstGuess(slot, usual)) }, async (fields) => {
    if (shift) await changes.update({ id: shift.id, ...fields });
    else await changes.add({ membershipId: member.membershipId, ...fields });
    onClose();
  });

  async function remove({ id, startLocal, endLocal }: NonNullable<typeof shift>) {
    const times = format.clockRange(startLocal, endLocal);
    const sure = await confirm({
      title: t('shift.deleteTitle'),
      message: t('shift.describe', { name: member.name, date: format.date(date), times }),
      confirmLabel: t('shift.deleteConfirm'),
      danger: true,
    });
    if (sure) deletion.run(() => changes.remove(id).then(onClose));
  }

  // Leaving for another dialog would drop an unsaved edit. A new shift's values go along to the pattern.
  const mustSaveFirst = member.removed || (shift !== undefined && form.dirty);
  return (
    <FormDialog
      title={t(shift ? 'shift.edit' : 'shift.add')}
      subtitle={member.name}
      width={600}
      form={form}
      onClose={onClose}
    >
      <DateField label={t('common:word.date')} {...form.field('date')} />
      <TimesFields
        usual={usual}
        start={form.field('startLocal')}
        end={form.field('endLocal')}
        pause={form.field('breakMin')}
      />
      {shift && !form.dirty && <WarningLines warnings={dayOf(member, date)?.warningDetails} />}
      <Row wrap>
        <Button
          icon="repeat"
          label={t('shift.repeat')}
          disabled={mustSaveFirst}
          onPress={() => onRepeat({ breakMin: 0, ...form.values, date: form.values.date || date })}
        />
        {shift && <Button icon="plus" label={t('shift.split')} disabled={mustSaveFirst} onPress={onSplit} />}
        {shift && (
          <Button
            variant="danger"
            icon="trash"
            label={t('common:action.delete')}
            busy={deletion.busy}
            onPress={() => remove(shift)}
          />
        )}
      </Row>
      {deletion.failure ? <Banner kind="error" message={deletion.failure} /> : null}
    </FormDialog>
  );
}
