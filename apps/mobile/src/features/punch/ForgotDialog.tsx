import { LocalDate, LocalTime, Reason } from '@timekeeping/contract';
import { instantOf, instantsOf, localDate, localTime, MAX_STINT_MS, type PunchType, stateOf } from '@timekeeping/rules';
import * as v from 'valibot';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { useOutbox } from '@/sync';
import { Chips, Columns, DateField, Field, FormDialog, Text, TextField, TimeField, toast, useForm } from '@/ui';
import type { Standing } from './use-standing';

const Moment = v.object({ date: LocalDate, time: LocalTime });
const Leaving = v.object({ ...Moment.entries, occurrence: v.number(), reason: Reason });

/** Asks when the person left, and files that as a correction request. */
export function ForgotDialog({ running, onClose }: { running: NonNullable<Standing['running']>; onClose: () => void }) {
  const { t } = useTranslation(['punch', 'common']);
  const format = useFormat();
  const { membershipId, timeZone } = useWorkspace();
  const { requestCorrection } = useOutbox();
  const { stint, shiftEnd } = running;
  const lastBreak = stint.breaks.at(-1);
  const lastPunchAt = lastBreak?.end ?? lastBreak?.start ?? stint.start;
  const onBreak = stateOf(stint) === 'on_break';

  const leftAt = ({ date, time, occurrence }: v.InferOutput<typeof Leaving>) =>
    instantsOf(date, time, timeZone)[occurrence] ?? instantOf(date, time, timeZone);
  const timeRule = (holds: (at: number) => boolean, message: string) =>
    v.forward(
      v.check((values: v.InferOutput<typeof Leaving>) => !v.is(Moment, values) || holds(leftAt(values)), message),
      ['time'],
    );
  const schema = v.pipe(
    Leaving,
    timeRule((at) => at > lastPunchAt, t('forgot.tooEarly', { when: format.dateTime(lastPunchAt, timeZone) })),
    timeRule((at) => at <= Date.now(), t('forgot.future')),
    timeRule((at) => at - stint.start <= MAX_STINT_MS, t('forgot.tooLate')),
  );

  // With no shift to go by the time is left empty, since a guess would be sent as it stands.
  const suggested = shiftEnd !== null && shiftEnd > lastPunchAt ? shiftEnd : null;
  const defaults = {
    date: localDate(suggested ?? lastPunchAt, timeZone),
    time: suggested === null ? '' : localTime(suggested, timeZone),
    occurrence: 0,
    reason: t('forgot.reason'),
  };
  const form = useForm(schema, defaults, async (values) => {
    const time = new Date(leftAt(values)).toISOString();
    const types: PunchType[] = onBreak ? ['break_end', 'out'] : ['out'];
    await requestCorrection({ membershipId, addPunches: types.map((type) => ({ type, time })), reason: values.reason });
    toast.success(t('forgot.saved'));
    onClose();
  });
  const { date, time } = form.values;
  const repeated = v.is(Moment, form.values) && instantsOf(date, time, timeZone).length > 1;

  return (
    <FormDialog
      form={form}
      title={t('forgot.title')}
      subtitle={t('forgot.subtitle', { when: format.dateTime(stint.start, timeZone) })}
      submitLabel={t('forgot.submit')}
      onClose={onClose}
    >
      <Columns>
        <DateField
          label={t('common:word.date')}
          min={localDate(lastPunchAt, timeZone)}
          max={localDate(Date.now(), timeZone)}
          {...form.field('date')}
        />
        <TimeField label={t('common:word.time')} {...form.field('time')} />
      </Columns>
      {repeated && (
        <Field label={t('forgot.repeated')}>
          <Chips
            label={t('forgot.repeated')}
            options={(['first', 'second'] as const).map((name, value) => ({
              value,
              label: t(`forgot.${name}`, { time: format.clock(time) }),
            }))}
            {...form.field('occurrence')}
          />
        </Field>
      )}
      {onBreak && (
        <Text variant="small" tone="muted">
          {t('forgot.endsBreak')}
        </Text>
      )}
      <TextField label={t('common:word.reason')} {...form.field('reason')} />
    </FormDialog>
  );
}
