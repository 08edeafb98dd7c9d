import type { LeaveCost } from '@/data/leave';
import { useFormat, useTranslation } from '@/i18n';
import { Stack, Text } from '@/ui';
import { useLeaveWords } from './useLeaveWords';

/** What leave counts, and what it leaves of the allowance. */
export function Cost({ cost: { days, minutes, balances } }: { cost: LeaveCost }) {
  const { t } = useTranslation('leave');
  const format = useFormat();
  const words = useLeaveWords();
  return (
    <Stack gap={2}>
      <Text strong>
        {days === 0 ? t('cost.nothing') : t('cost.counts', { days: words.days(days), hours: format.duration(minutes) })}
      </Text>
      {balances.map(
        ({ year, leftDays }) =>
          leftDays !== null && (
            <Text key={year} variant="small" strong={leftDays < 0} tone={leftDays < 0 ? 'error' : 'muted'}>
              {t(leftDays < 0 ? 'cost.over' : 'cost.left', { year, days: words.days(Math.abs(leftDays)) })}
            </Text>
          ),
      )}
    </Stack>
  );
}
