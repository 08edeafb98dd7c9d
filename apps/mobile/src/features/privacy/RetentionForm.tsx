import { PrivacySettings } from '@timekeeping/contract';
import { useWorkspace } from '@/data/me';
import { type PrivacyOverview, setPrivacySettings } from '@/data/privacy';
import { useTranslation } from '@/i18n';
import { confirm, Face, FormActions, NumberField, Select, toast, useForm } from '@/ui';

type Settings = PrivacyOverview['settings'];

const USUAL_DAYS = [7, 30, 60, 90, 180, 365, 730];

const keepsLess = (next: Settings, now: Settings) =>
  next.retentionYears < now.retentionYears || (next.coordinateDays ?? Infinity) < (now.coordinateDays ?? Infinity);

export function RetentionForm({ settings }: { settings: Settings }) {
  const { t } = useTranslation('privacy');
  const { companyId } = useWorkspace();
  const form = useForm(PrivacySettings, settings, async (next) => {
    const question = {
      title: t('keep.shorter'),
      message: t('keep.shorterEffect'),
      confirmLabel: t('keep.shorterConfirm'),
    };
    if (keepsLess(next, settings) && !(await confirm({ ...question, danger: true })))
      throw new Error(t('keep.notSaved'));
    await setPrivacySettings({ companyId, ...next });
    toast.success(t('keep.saved'));
  });
  // The API takes any number of days.
  const days = [...new Set([...USUAL_DAYS, settings.coordinateDays ?? 30])].sort((a, b) => a - b);
  return (
    <Face gap={16}>
      <Select
        label={t('keep.coordinates')}
        hint={t('keep.coordinatesHint')}
        noneLabel={t('keep.withPunch')}
        options={days.map((count) => ({ value: count, label: t('keep.days', { count }) }))}
        {...form.field('coordinateDays')}
      />
      <NumberField
        label={t('keep.hours')}
        hint={t('keep.hoursHint')}
        unit={t('keep.years')}
        {...form.field('retentionYears')}
      />
      <FormActions form={form} />
    </Face>
  );
}
