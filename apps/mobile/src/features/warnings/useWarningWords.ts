import type { Warning } from '@timekeeping/rules';
import { useFormat, useTranslation } from '@/i18n';

/** A warning's figure and limit in one sentence. */
export function useWarningWords() {
  const { t } = useTranslation('warnings');
  const { length } = useFormat();
  return ({ kind, minutes, limitMin, afterMin = 0 }: Warning): string => {
    const limits = { limit: length(limitMin), after: length(afterMin) };
    if (minutes === null) return t(`elsewhere.${kind}`, limits);
    if (kind === 'short_break' && minutes === 0) return t('figures.no_break', limits);
    return t(`figures.${kind}`, { ...limits, value: length(minutes) });
  };
}
