import { HOUR, MINUTE } from '@timekeeping/rules';
import { useFormat, useTranslation } from '@/i18n';
import { Stack, Text, Timer } from '@/ui';
import type { Standing } from './use-standing';

const COUNTS_DOWN_FROM_MS = 12 * HOUR;

/** In the timer's place while no shift runs: the day's total, and how far off the next shift is. */
export function AtRest({ standing: { clock, day, today, now } }: { standing: Standing }) {
  const { t } = useTranslation('punch');
  const format = useFormat();
  const label = day.date === today ? t('workedToday') : t('workedOn', { day: format.weekday(day.date) });
  const total = format.duration(day.workedMin);
  const next = clock.shifts.find(({ start }) => start > now && start - now <= COUNTS_DOWN_FROM_MS);
  return (
    <>
      <Stack gap={0} align="center" accessible role="group" aria-label={`${label} ${total}`}>
        <Text variant="label">{label}</Text>
        <Timer tone={day.workedMin > 0 ? 'text' : 'muted'}>{total}</Timer>
      </Stack>
      {next && (
        <Text strong align="center">
          {t('shift.startsIn', { length: format.length(Math.ceil((next.start - now) / MINUTE)) })}
        </Text>
      )}
    </>
  );
}
