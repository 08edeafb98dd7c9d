import { addDays, HOUR, instantOf, MINUTE, type Stint, stateOf, workedMs } from '@timekeeping/rules';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { DayTimeline, Lamp, Readout, Row, Stack, Text, useIsWide } from '@/ui';
import { AtRest } from './AtRest';
import { LiveTimer } from './LiveTimer';
import type { Standing } from './use-standing';
import { useWhen } from './use-when';

function breakMinOf(stints: readonly Stint[], now: number): number {
  const total = stints.reduce((sum, stint) => sum + (stint.end ?? now) - stint.start - workedMs(stint, now), 0);
  return Math.max(0, Math.round(total / MINUTE));
}

/** The state, the timer and the day so far. */
export function ClockFace({ standing }: { standing: Standing }) {
  const { t } = useTranslation('punch');
  const wide = useIsWide();
  const { timeZone } = useWorkspace();
  const { running, clock, day, today, now } = standing;
  const when = useWhen(today);
  const stint = running?.stint;
  const lastBreak = stint?.breaks.at(-1);
  const since = lastBreak?.end === null ? lastBreak.start : stint?.start;

  // With no deadline it is drawn as running for as long as the timer runs.
  const stints = stint ? [...day.stints, { ...stint, deadline: undefined }] : day.stints;
  const shifts = clock.shifts.filter(({ date }) => date === day.date);
  const noon = instantOf(today, '12:00', timeZone);
  const daytime = { start: noon - 6 * HOUR, end: noon + 8 * HOUR };

  return (
    <Readout
      gap={wide ? 20 : 4}
      justify="space-between"
      style={{ flexGrow: 1, maxHeight: 440, ...(!wide && { paddingTop: 22, paddingBottom: 12 }) }}
    >
      <Row wrap justify="space-between" role="status">
        <Lamp state={stateOf(stint ?? null)} size={20} variant="title" />
        {since !== undefined && (
          <Text variant="small" tone="muted">
            {t('since', { time: when(since) })}
          </Text>
        )}
      </Row>
      <Stack align="center">{stint ? <LiveTimer stint={stint} /> : <AtRest standing={standing} />}</Stack>
      <Stack gap={wide ? 12 : 4}>
        <DayTimeline
          {...{ stints, shifts, timeZone, now }}
          axis={stints.length + shifts.length ? undefined : daytime}
        />
        <Row align="flex-start" justify="space-between">
          <Detail label={t('breaks')} value={t('minutes', { count: breakMinOf(stint ? [stint] : day.stints, now) })} />
          <ShiftDetail standing={standing} />
        </Row>
      </Stack>
    </Readout>
  );
}

/** The shift being worked, or else the next, or else today's last. */
function ShiftDetail({ standing: { clock, running, today, now } }: { standing: Standing }) {
  const { t } = useTranslation(['punch', 'common']);
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const from = running?.stint.start ?? now;
  const shift = clock.shifts.find(({ end }) => end > from) ?? clock.shifts.filter(({ date }) => date === today).at(-1);
  if (!shift) return <Detail align="right" mono={false} label={t('shift.today')} value={t('shift.none')} />;
  const day = shift.date === addDays(today, 1) ? t('common:word.tomorrow') : format.date(shift.date);
  const label = shift.date === today ? t('shift.today') : t('shift.on', { day });
  return <Detail align="right" label={label} value={format.timeRange(shift.start, shift.end, timeZone)} />;
}

function Detail({
  label,
  value,
  align,
  mono = true,
}: {
  label: string;
  value: string;
  align?: 'right';
  mono?: boolean;
}) {
  return (
    <Stack gap={0} accessible role="group" aria-label={`${label} ${value}`} style={{ flexShrink: 1 }}>
      <Text variant="label" align={align}>
        {label}
      </Text>
      <Text strong mono={mono} align={align}>
        {value}
      </Text>
    </Stack>
  );
}
