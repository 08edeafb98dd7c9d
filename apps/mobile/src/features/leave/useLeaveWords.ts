import type { LeavePart } from '@timekeeping/rules';
import { useFormat, useTranslation } from '@/i18n';

export function useLeaveWords() {
  const { t } = useTranslation('leave');
  const format = useFormat();
  return {
    days: (count: number) => t('days', { count, days: format.number(count) }),
    when({ from, to, part }: { from: string; to: string; part: LeavePart }) {
      if (from !== to) return format.dateRange(from, to);
      return part === 'whole' ? format.date(from) : t(`on.${part}`, { date: format.date(from) });
    },
  };
}
