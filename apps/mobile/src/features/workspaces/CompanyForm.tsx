import { type Inputs, Name, NewCompany } from '@timekeeping/contract';
import { suggestPreset } from '@timekeeping/rules';
import { useState } from 'react';
import * as v from 'valibot';
import { deviceTimeZone, useTranslation } from '@/i18n';
import { FormActions, TextField, TimeZoneField, useForm } from '@/ui';
import { PresetField } from './PresetField';

const Fields = v.object({ ...NewCompany.entries, personName: v.optional(Name) });

interface CompanyFormProps {
  nameLabel: string;
  submitLabel: string;
  /** Where no account gives the person's name. */
  asksPersonName?: boolean;
  save: (company: Inputs['companies']['create'], personName: string) => Promise<unknown>;
}

export function CompanyForm({ nameLabel, submitLabel, asksPersonName, save }: CompanyFormProps) {
  const { t } = useTranslation(['workspaces', 'common', 'auth']);
  const [presetPicked, setPresetPicked] = useState(false);
  const timeZone = deviceTimeZone();
  const form = useForm(
    Fields,
    { name: '', timeZone, preset: suggestPreset(timeZone), personName: asksPersonName ? '' : undefined },
    ({ personName = '', ...company }) => save(company, personName),
  );
  return (
    <>
      {asksPersonName && (
        <TextField kind="name" autoComplete="name" label={t('auth:yourName')} {...form.field('personName')} />
      )}
      <TextField kind="name" autoComplete="organization" label={nameLabel} {...form.field('name')} />
      <TimeZoneField
        label={t('common:word.timeZone')}
        hint={t('create.zoneHint')}
        {...form.field('timeZone')}
        onChange={(zone) => {
          form.set('timeZone', zone);
          if (!presetPicked) form.set('preset', suggestPreset(zone));
        }}
      />
      <PresetField
        value={form.values.preset ?? 'standard'}
        onChange={(preset) => {
          setPresetPicked(true);
          form.set('preset', preset);
        }}
      />
      <FormActions block form={form} submitLabel={submitLabel} />
    </>
  );
}
