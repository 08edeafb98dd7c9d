import { addDays, HOUR, instantOf, localDate, MINUTE, stateOf, workedMs } from '@timekeeping/rules';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { DayTimeline, Lamp, Readout, Row, Stack, Text, Timer, useIsWide } from '@/ui';
import { LiveTimer } from './LiveTimer';
import type { Standing } from './use-standing';

function Detail({ label, value, align }: { label: string; value: string; align: 'left' | 'right' }) {
  return (
    <Stack gap={0} accessible role="group" aria-label={`${label} ${value}`} style={{ flexShrink: 1 }}>
      <Text variant="label" align={align}>
        {label}
      </Text>
      <Text strong mono={/\d/.test(value)} align={align}>
        {value}
      </Text>
    </Stack>
  );
}

/** The state, the timer and the day so far. */
export function ClockFace({ standing: { running, clock, days, today, now } }: { standing: Standing }) {
  const { t } = useTranslation(['punch', 'common']);
  const format = useFormat();
  const wide = useIsWide();
  const { timeZone } = useWorkspace();
  const stint = running?.stint;
  const lastBreak = stint?.breaks.at(-1);
  const since = lastBreak?.end === null ? lastBreak.start : stint?.start;

  const shift =
    clock.shifts.find(({ end }) => end > (stint?.start ?? now)) ??
    clock.shifts.filter(({ date }) => date === today).at(-1);
  const shiftDay = shift?.date === addDays(today, 1) ? t('common:word.tomorrow') : shift && format.date(shift.date);

  const date = stint
    ? (days?.find((day) => day.stints.some(({ inId }) => inId === stint.inId))?.date ??
      localDate(stint.start, timeZone))
    : today;
  const day = days?.find((each) => each.date === date);
  // A stint with no end is drawn from the clock, which also knows the punches that are still on this device.
  const finished = day?.stints.filter(({ end, inId }) => end !== null && inId !== stint?.inId) ?? [];
  const stints = stint ? [...finished, { ...stint, deadline: undefined }] : finished;
  const shifts = clock.shifts.filter((each) => each.date === date);
  const noon = instantOf(today, '12:00', timeZone);
  const emptyAxis = { start: Math.min(now, noon - 6 * HOUR), end: Math.max(now, noon + 6 * HOUR) };

  return (
    <Readout
      gap={wide ? 20 : 4}
      justify="space-between"
      style={{ flexGrow: 1, maxHeight: 380, ...(!wide && { paddingTop: 22, paddingBottom: 12 }) }}
    >
      <Row wrap justify="space-between" role="status">
        <Lamp state={stateOf(stint ?? null)} size={20} variant="title" />
        {since !== undefined && (
          <Text variant="small" tone="muted">
            {t('since', {
              time:
                localDate(since, timeZone) === today ? format.time(since, timeZone) : format.dateTime(since, timeZone),
            })}
          </Text>
        )}
      </Row>
      <Stack align="center">
        {stint ? <LiveTimer stint={stint} /> : <Timer tone="muted">{format.timer(0)}</Timer>}
      </Stack>
      <Stack gap={wide ? 12 : 4}>
        <DayTimeline
          {...{ stints, shifts, timeZone, now }}
          axis={stints.length + shifts.length ? undefined : emptyAxis}
        />
        <Row align="flex-start" justify="space-between">
          {stint ? (
            <Detail
              align="left"
              label={t('breaks')}
              value={t('minutes', {
                count: Math.max(0, Math.round((now - stint.start - workedMs(stint, now)) / MINUTE)),
              })}
            />
          ) : (
            <Detail align="left" label={t('workedToday')} value={format.duration(day?.workedMin ?? 0)} />
          )}
          <Detail
            align="right"
            label={shift && shift.date !== today ? t('shift.on', { day: shiftDay }) : t('shift.today')}
            value={shift ? format.timeRange(shift.start, shift.end, timeZone) : t('shift.none')}
          />
        </Row>
      </Stack>
    </Readout>
  );
}
