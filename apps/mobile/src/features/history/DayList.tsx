import {
  daysBetween,
  type Instant,
  type LocalDate,
  localDate,
  type Period,
  periodHolding,
  stateOf,
  totalsOf,
} from '@timekeeping/rules';
import type { HistoryDay } from '@/data/history';
import type { Adjustment } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import {
  Badge,
  type Column,
  DataTable,
  DayTimeline,
  FlagBadges,
  Lamp,
  Row,
  Stack,
  sharedAxis,
  Text,
  type Tone,
} from '@/ui';
import { signedMinutes } from '../explain/figures';
import { DeliveryBadge } from '../sync/DeliveryBadge';
import { WarningBadges } from '../warnings/WarningBadges';

interface DayListProps {
  days: readonly HistoryDay[];
  timeZone: string;
  now: Instant;
  /** The dates that have punches still on this device. */
  pendingDates: readonly LocalDate[];
  locks: readonly Period[];
  changedSinceLock: readonly Adjustment[];
  activeDate?: LocalDate | null;
  onOpen: (date: LocalDate) => void;
}

const BUCKETS = [
  { name: 'regular', field: 'regularMin', tone: 'text', width: 68 },
  { name: 'overtime', field: 'overtimeMin', tone: 'overtime', width: 76 },
  { name: 'doubleTime', field: 'doubleTimeMin', tone: 'overtime', width: 96 },
] as const satisfies { name: string; field: keyof HistoryDay; tone: Tone; width: number }[];

const NO_TIME = '—';

/** A row for each day, the latest first. */
export function DayList({
  days,
  timeZone,
  now,
  pendingDates,
  locks,
  changedSinceLock,
  activeDate,
  onOpen,
}: DayListProps) {
  const { t } = useTranslation(['history', 'common']);
  const format = useFormat();
  const axis = sharedAxis(days, timeZone, now);
  const timeWidth = format.uses24Hours ? 72 : 92;

  function timeOf({ date }: HistoryDay, at: Instant | null) {
    if (at === null) return NO_TIME;
    const time = format.time(at, timeZone);
    const count = daysBetween(date, localDate(at, timeZone));
    return count > 0 ? t('laterDay', { time, count }) : time;
  }

  const timeline = (day: HistoryDay) => (
    <DayTimeline compact {...day} axis={axis(day.date)} timeZone={timeZone} now={now} />
  );

  function marks({ date, flags, warnings, stints }: HistoryDay) {
    const last = stints.at(-1);
    const pending = pendingDates.includes(date);
    // A punch that is still on the device may have ended it.
    const running = !pending && last?.end === null && now < last.deadline;
    const locked = periodHolding(locks, date);
    const changes = changedSinceLock.filter((change) => change.date === date);
    if (!running && !pending && !locked && flags.length + warnings.length === 0) return null;
    return (
      <Row wrap gap={4}>
        {running && <Lamp state={stateOf(last)} size={12} />}
        {pending && <DeliveryBadge state="pending" />}
        {locked && changes.length === 0 && <Badge icon="lock" label={t('locked')} />}
        {changes.length > 0 && (
          <Badge
            icon="lock"
            tone="caution"
            label={t('changedSinceLock', { minutes: signedMinutes(totalsOf(changes).workedMin) })}
          />
        )}
        <FlagBadges flags={flags} />
        <WarningBadges warnings={warnings} />
      </Row>
    );
  }

  const minutes = (day: HistoryDay, { field, tone }: (typeof BUCKETS)[number]) => (
    <Text variant="small" mono strong={day[field] > 0} tone={day[field] > 0 ? tone : 'muted'}>
      {format.duration(day[field])}
    </Text>
  );

  const columns: Column<HistoryDay>[] = [
    {
      title: t('common:word.date'),
      width: 92,
      render: ({ date }) => (
        <Text variant="small" strong>
          {format.date(date)}
        </Text>
      ),
    },
    { title: t('column.firstIn'), width: timeWidth, mono: true, render: (day) => timeOf(day, day.firstIn) },
    { title: t('column.lastOut'), width: timeWidth, mono: true, render: (day) => timeOf(day, day.lastOut) },
    { title: t('column.timeline'), flex: 1.6, optional: true, render: timeline },
    ...BUCKETS.filter(({ name, field }) => name !== 'doubleTime' || days.some((day) => day[field] > 0)).map(
      (bucket) => ({
        title: t(`common:hours.${bucket.name}`),
        width: bucket.width,
        align: 'right' as const,
        render: (day: HistoryDay) => minutes(day, bucket),
      }),
    ),
    { title: t('column.flags'), render: marks },
  ];

  const narrowRow = (day: HistoryDay) => (
    <>
      <Row align="flex-start" justify="space-between">
        <Stack grow gap={0}>
          <Text strong>{format.date(day.date)}</Text>
          {day.firstIn !== null && (
            <Text variant="small" mono tone="muted">
              {t('common:format.range', {
                from: timeOf(day, day.firstIn),
                to: day.lastOut === null ? '…' : timeOf(day, day.lastOut),
              })}
            </Text>
          )}
        </Stack>
        <Stack gap={2} align="flex-end">
          {BUCKETS.filter(({ name, field }) => name === 'regular' || day[field] > 0).map((bucket) => (
            <Text key={bucket.name} variant="small" tone="muted">
              {t(`common:hours.${bucket.name}`)} {minutes(day, bucket)}
            </Text>
          ))}
        </Stack>
      </Row>
      {timeline(day)}
      {marks(day)}
    </>
  );

  return (
    <DataTable
      label={t('days')}
      rows={[...days].reverse()}
      keyOf={({ date }) => date}
      columns={columns}
      renderRow={narrowRow}
      activeKey={activeDate}
      onRowPress={({ date }) => onOpen(date)}
    />
  );
}
