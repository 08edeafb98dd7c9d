import { ContractTerms } from '@timekeeping/contract';
import { addDays, localDate, startOfWeek, WEEKDAYS } from '@timekeeping/rules';
import { useState } from 'react';
import { type Contract, setContract } from '@/data/contract-hours';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Chips, DateField, DurationField, Field, FormDialog, MultiChips, Switch, useForm } from '@/ui';

const FULL_TIME_MIN = 40 * 60;

interface ContractFormProps {
  member: { membershipId: string; name: string };
  latest: Contract | undefined;
  onClose: () => void;
}

export function ContractForm({ member: { membershipId, name }, latest, onClose }: ContractFormProps) {
  const { t } = useTranslation('warnings');
  const format = useFormat();
  const today = localDate(Date.now(), useWorkspace().timeZone);
  const [sign, setSign] = useState<1 | -1>(1);
  const usual = { weeklyMin: latest?.weeklyMin ?? FULL_TIME_MIN, weekdays: latest?.weekdays ?? WEEKDAYS.slice(0, 5) };
  const form = useForm(ContractTerms, { effectiveFrom: today, ...usual, openingMin: 0 }, async (terms) => {
    await setContract({ membershipId, ...terms, openingMin: sign * terms.openingMin });
    onClose();
  });
  const [weekly, days, opening] = [form.field('weeklyMin'), form.field('weekdays'), form.field('openingMin')];
  const ends = form.values.weeklyMin === null;
  const monday = startOfWeek(today, 'monday');

  return (
    <FormDialog
      form={form}
      title={t(latest ? 'contract.change' : 'contract.set')}
      subtitle={name}
      width={600}
      onClose={onClose}
    >
      <DateField {...form.field('effectiveFrom')} label={t('contract.from')} hint={t('contract.fromHint')} />
      {latest && (
        <Switch
          label={t('contract.end')}
          value={ends}
          onChange={(on) => weekly.onChange(on ? null : usual.weeklyMin)}
        />
      )}
      {!ends && (
        <>
          <DurationField
            label={t('contract.weeklyMin')}
            error={weekly.error && t('contract.weeklyRange')}
            // Null would end the contract, so an emptied field holds a value that the schema refuses.
            value={Number.isNaN(weekly.value) ? null : weekly.value}
            onChange={(minutes) => weekly.onChange(minutes ?? Number.NaN)}
          />
          <Field label={t('contract.weekdays')} error={days.error}>
            <MultiChips
              label={t('contract.weekdays')}
              options={WEEKDAYS.map((value, index) => ({ value, label: format.weekday(addDays(monday, index)) }))}
              value={days.value ?? []}
              onChange={days.onChange}
            />
          </Field>
        </>
      )}
      <DurationField
        label={t(latest ? 'contract.adjust' : 'contract.opening')}
        error={opening.error && t('contract.openingRange')}
        value={opening.value || null}
        onChange={(minutes) => opening.onChange(minutes ?? 0)}
      />
      {opening.value ? (
        <Chips
          label={t('contract.side')}
          options={[
            { value: 1, label: t('contract.add') },
            { value: -1, label: t('contract.subtract') },
          ]}
          value={sign}
          onChange={setSign}
        />
      ) : null}
    </FormDialog>
  );
}
