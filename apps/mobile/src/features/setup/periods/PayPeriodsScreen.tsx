import { PaySchedule } from '@timekeeping/contract';
import { addDays, isLocalDate, localDate, PAY_FREQUENCIES, payPeriodOf } from '@timekeeping/rules';
import { router } from 'expo-router';
import { useWorkspace } from '@/data/me';
import { type PayPeriods, setPaySchedule, usePayPeriods } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { Chips, DateField, Face, FormActions, ListRow, QueryView, Section, Text, toast, useForm } from '@/ui';
import { SectionScreen } from '../SectionScreen';

export function PayPeriodsScreen() {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const { timeZone } = useWorkspace();
  return (
    <SectionScreen section="periods">
      <QueryView query={usePayPeriods()}>
        {({ schedule, locks }) => (
          <>
            <ScheduleForm key={schedule.frequency + schedule.anchor} schedule={schedule} />
            <Section title={t('setup.locks')} description={t(locks.length > 0 ? 'setup.locksHint' : 'setup.noLocks')}>
              {locks.length > 0 && (
                <Face rows>
                  {[...locks].reverse().map(({ id, from, to, lockedBy, lockedAt }) => (
                    <ListRow
                      key={id}
                      icon="lock"
                      title={format.dateRange(from, to)}
                      subtitle={t('state.lockedBy', {
                        name: lockedBy,
                        time: format.dateTime(Date.parse(lockedAt), timeZone),
                      })}
                      onPress={() => router.push(`/timesheets?from=${from}&to=${to}`)}
                    />
                  ))}
                </Face>
              )}
            </Section>
          </>
        )}
      </QueryView>
    </SectionScreen>
  );
}

function ScheduleForm({ schedule }: Pick<PayPeriods, 'schedule'>) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const { companyId, timeZone } = useWorkspace();
  const form = useForm(PaySchedule, schedule, async (chosen) => {
    await setPaySchedule({ companyId, ...chosen });
    toast.success(t('setup.saved'));
  });
  const { frequency, anchor } = form.values;
  const current = isLocalDate(anchor) && payPeriodOf(localDate(Date.now(), timeZone), form.values);
  const next = current && payPeriodOf(addDays(current.to, 1), form.values);
  return (
    <Face gap={16}>
      <Text strong>{t('setup.frequency')}</Text>
      <Chips
        label={t('setup.frequency')}
        options={PAY_FREQUENCIES.map((value) => ({ value, label: t(`setup.every.${value}`) }))}
        value={frequency}
        onChange={(value) => form.set('frequency', value)}
      />
      {(frequency.endsWith('weekly') || !current) && (
        <DateField label={t('setup.anchor')} hint={t('setup.anchorHint')} {...form.field('anchor')} />
      )}
      {current && next && (
        <Text variant="small" tone="muted" aria-live="polite">
          {t('setup.example', {
            current: format.dateRange(current.from, current.to),
            next: format.dateRange(next.from, next.to),
          })}
        </Text>
      )}
      <FormActions form={form} />
    </Face>
  );
}
