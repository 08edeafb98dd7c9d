import { LocalDate, PolicyFields } from '@timekeeping/contract';
import { localDate, type Policy, PRESETS, type PresetName, suggestPreset } from '@timekeeping/rules';
import { useState } from 'react';
import * as v from 'valibot';
import type { Company } from '@/data/company';
import { readPolicy, usePolicyOnDate } from '@/data/policy';
import { PresetField } from '@/features/workspaces/PresetField';
import { useFormat, useTranslation } from '@/i18n';
import { Banner, Button, DateField, Divider, FormDialog, Section, useForm } from '@/ui';
import { type Draft, PreviewDialog } from './PreviewDialog';
import { RuleField } from './RuleField';
import { branchesKeeping, changedFrom, inEffect, type Owner, RULE_GROUPS, rulesIn } from './rules';

/** Holds only what was edited. The other rules show as they stand on the chosen date. */
const Edits = v.object({ ...PolicyFields.entries, effectiveFrom: LocalDate });

/** Presets describe a place's law, which says nothing about attendance. */
const PRESET_RULES = RULE_GROUPS.flatMap(({ group, rules }) => (group === 'attendance' ? [] : rules));

interface PolicyDialogProps {
  company: Company;
  owner: Owner;
  current: Policy;
  onClose: () => void;
}

export function PolicyDialog({ company, owner, current, onClose }: PolicyDialogProps) {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const { companyId, branchId } = owner;
  const today = localDate(Date.now(), owner.timeZone);
  const [preset, setPreset] = useState<PresetName>();
  const [draft, setDraft] = useState<Draft>();

  const form = useForm(Edits, { effectiveFrom: today }, async ({ effectiveFrom, ...edits }) => {
    const { policy, changes } = await readPolicy({ companyId, branchId, date: effectiveFrom });
    const fields = changedFrom(policy, edits);
    if (rulesIn(fields).length === 0) throw new Error(t('policy.unchanged'));
    const keptAt = branchId ? [] : branchesKeeping(company, changes, fields, effectiveFrom).map(({ name }) => name);
    setDraft({ effectiveFrom, fields, before: policy, keptAt });
  });
  const date = v.is(LocalDate, form.values.effectiveFrom) ? form.values.effectiveFrom : today;
  const base = usePolicyOnDate({ companyId, branchId, date }).data?.policy ?? current;
  const changed = changedFrom(base, form.values);

  function applyPreset(name: PresetName) {
    setPreset(name);
    for (const rule of PRESET_RULES) form.set(rule, PRESETS[name][rule]);
  }

  if (draft) return <PreviewDialog owner={owner} draft={draft} onBack={() => setDraft(undefined)} onClose={onClose} />;
  return (
    <FormDialog
      form={{ ...form, dirty: rulesIn(changed).length > 0 }}
      title={t('policy.change')}
      subtitle={owner.name}
      submitLabel={t('policy.review')}
      onClose={onClose}
    >
      <DateField {...form.field('effectiveFrom')} label={t('policy.from')} hint={t('policy.fromHint')} />
      {date < today && (
        <Banner kind="caution" message={t('policy.backdated', { date: format.date(date, 'withYear') })} />
      )}
      {preset ? (
        <PresetField value={preset} onChange={applyPreset} />
      ) : (
        <Button icon="globe" label={t('policy.preset')} onPress={() => applyPreset(suggestPreset(owner.timeZone))} />
      )}
      {RULE_GROUPS.map(({ group, rules }) => [
        <Divider key={`above ${group}`} />,
        <Section key={group} title={t(`policy.group.${group}`)}>
          {inEffect(rules, { ...base, ...changed }).map((rule) => (
            <RuleField
              key={rule}
              rule={rule}
              policy={{ ...base, ...changed }}
              error={form.field(rule).error}
              onChange={(value) => form.set(rule, value)}
            />
          ))}
        </Section>,
      ])}
    </FormDialog>
  );
}
