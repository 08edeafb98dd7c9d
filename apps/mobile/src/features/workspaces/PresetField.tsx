import { hasLimits, PRESET_NAMES, PRESETS, type PresetName } from '@timekeeping/rules';
import { useFormat, useTranslation } from '@/i18n';
import { Select } from '@/ui';

interface PresetFieldProps {
  /** Start from `suggestPreset(timeZone)`, and follow the zone until the person picks one. */
  value: PresetName;
  onChange: (preset: PresetName) => void;
  error?: string;
}

const LIMITS = ['dailyOvertimeAfterMin', 'weeklyOvertimeAfterMin', 'doubleTimeAfterMin'] as const;

/** The overtime rules that a company or branch starts from, told in words so that they can be checked. */
export function PresetField({ value, onChange, error }: PresetFieldProps) {
  const { t } = useTranslation(['workspaces', 'common']);
  const format = useFormat();

  function inWords(preset: PresetName): string {
    const policy = PRESETS[preset];
    const limits = LIMITS.flatMap((limit) => {
      const minutes = policy[limit];
      return minutes === null ? [] : t(`preset.rule.${limit}`, { hours: format.number(minutes / 60) });
    });
    return [
      ...limits,
      policy.seventhDay && t('preset.rule.seventhDay'),
      policy.weeklyOvertimeAfterMin !== null &&
        t('preset.rule.weekStart', { day: t(`common:weekday.${policy.weekStart}`) }),
      policy.paidBreakUpToMin > 0 && t('preset.rule.paidBreak', { minutes: policy.paidBreakUpToMin }),
      hasLimits(policy) && t('preset.rule.warnings'),
    ]
      .filter(Boolean)
      .join(' ');
  }

  return (
    <Select
      label={t('preset.label')}
      hint={t('preset.hint', { rules: inWords(value) })}
      options={PRESET_NAMES.map((name) => ({ value: name, label: t(`preset.name.${name}`), detail: inWords(name) }))}
      value={value}
      onChange={onChange}
      error={error}
    />
  );
}
