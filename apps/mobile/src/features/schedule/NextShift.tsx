import { addDays, DAY, type Instant, localDate, MINUTE } from '@timekeeping/rules';
import type { ComingShift } from '@/data/schedule';
import { useFormat, useTranslation } from '@/i18n';
import { Badge, Readout, Row, Stack, Text } from '@/ui';
import { DayScale } from './DayScale';
import { isOvernight } from './plan';

export function NextShift({ shift, place, now }: { shift: ComingShift; place: string; now: Instant }) {
  const { t } = useTranslation(['schedule', 'common']);
  const format = useFormat();
  const today = localDate(now, shift.timeZone);
  const nearDays = { [today]: t('common:word.today'), [addDays(today, 1)]: t('common:word.tomorrow') };
  const wait = Date.parse(shift.start) - now;
  const minutes = Math.ceil(wait / MINUTE);
  const parts = { hours: Math.floor(minutes / 60), minutes: minutes % 60 };

  return (
    <Readout gap={12}>
      <Row wrap justify="space-between">
        <Text variant="label" role="heading" aria-level={2}>
          {t(wait > 0 ? 'mine.next' : 'mine.now')}
        </Text>
        {wait > 0 && wait < DAY && (
          <Text variant="small" strong tone="action">
            {t(parts.hours > 0 ? 'mine.startsInHours' : 'mine.startsInMinutes', parts)}
          </Text>
        )}
      </Row>
      <Stack gap={4}>
        <Text variant="title">{[nearDays[shift.date], format.date(shift.date)].filter(Boolean).join(', ')}</Text>
        <Text variant="figure">{format.clockRange(shift.startLocal, shift.endLocal)}</Text>
      </Stack>
      <DayScale times={shift} />
      <Row wrap>
        <Text tone="muted">{place}</Text>
        {shift.breakMin > 0 && <Badge icon="break" label={t('shift.breakOf', { count: shift.breakMin })} />}
        {isOvernight(shift) && <Badge icon="night" label={t('shift.endsNextDay')} />}
      </Row>
    </Readout>
  );
}
