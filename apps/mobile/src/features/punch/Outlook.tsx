import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Face, Row, Text } from '@/ui';
import { daysIn, rangeOf } from '../history/period';
import { Totals } from '../history/Totals';
import type { Standing } from './use-standing';

const SHIFTS_SHOWN = 5;

/** The days behind and the shifts ahead, where the screen has room for more than the clock. */
export function Outlook({ standing: { days, today, clock, now } }: { standing: Standing }) {
  const { t } = useTranslation('punch');
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const range = rangeOf({ days: 7 }, today);
  const coming = clock.shifts.filter(({ start }) => start > now).slice(0, SHIFTS_SHOWN);
  return (
    <>
      {days && (
        <Face padding={20} gap={4}>
          <Text variant="label" role="heading" aria-level={2}>
            {t('week')}
          </Text>
          <Totals days={daysIn(days, range)} range={range} barHeight={112} />
        </Face>
      )}
      {coming.length > 0 && (
        <Face padding={20}>
          <Text variant="label" role="heading" aria-level={2}>
            {t('shift.coming')}
          </Text>
          {coming.map(({ id, date, start, end }) => (
            <Row key={id} justify="space-between">
              <Text>{format.date(date)}</Text>
              <Text mono>{format.timeRange(start, end, timeZone)}</Text>
            </Row>
          ))}
        </Face>
      )}
    </>
  );
}
