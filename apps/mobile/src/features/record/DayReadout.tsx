import { type Instant, MINUTE } from '@timekeeping/rules';
import { useState } from 'react';
import type { DayRecord } from '@/data/record';
import { deviceTimeZone, useFormat, useTranslation } from '@/i18n';
import { Badge, Columns, DayTimeline, FlagBadges, Readout, Row, Stack, Text } from '@/ui';
import { ExplainDay } from '../explain/ExplainDialog';
import { type FigureKey, totalFiguresOf } from '../explain/figures';
import { MinuteFigure } from '../explain/MinuteFigure';
import { WarningLines } from '../warnings/WarningLines';
import { timelineOf } from './timeline';
import type { ShownDay } from './useShownDay';

export function DayReadout({ day: { record, date, timeZone, queued } }: { day: ShownDay }) {
  const { t } = useTranslation('record');
  const format = useFormat();
  const shifts = record?.shifts.map(({ start, end }) => format.timeRange(Date.parse(start), Date.parse(end), timeZone));
  const facts = [
    shifts && (shifts.length > 0 ? t('scheduled', { shifts: format.list(shifts) }) : t('noShift')),
    timeZone !== deviceTimeZone() && t('inZone', { zone: timeZone.replaceAll('_', ' ') }),
  ].filter(Boolean);
  const flags = record?.flags ?? [];
  const unsent = queued.some(({ delivery }) => delivery.state !== 'synced');
  const requested = queued.length > 0 || record?.corrections.some(({ status }) => status === 'pending');
  return (
    <Readout>
      <Stack gap={2}>
        <Text variant="heading" role="heading" aria-level={2}>
          {format.date(date, 'long')}
        </Text>
        {facts.length > 0 && (
          <Text variant="small" tone="muted">
            {facts.join(' · ')}
          </Text>
        )}
      </Stack>
      {record && <Figures record={record} />}
      {(requested || flags.length > 0) && (
        <Row wrap gap={4}>
          <FlagBadges flags={flags} />
          {requested && <Badge icon="clock" tone="caution" label={t(unsent ? 'requestUnsent' : 'requestWaiting')} />}
        </Row>
      )}
      <WarningLines warnings={record?.warningDetails} />
    </Readout>
  );
}

/** The stretch of work that is going on now, which the day's figures take in only once it ends. */
function runningMin({ stints }: ReturnType<typeof timelineOf>, now: Instant): number | null {
  const stint = stints.at(-1);
  if (!stint || stint.end !== null || now >= stint.deadline) return null;
  const lastBreak = stint.breaks.at(-1);
  const since = lastBreak ? lastBreak.end : stint.start;
  return since === null ? null : Math.max(0, Math.floor((now - since) / MINUTE));
}

function Figures({ record }: { record: DayRecord }) {
  const { t } = useTranslation('record');
  const { duration } = useFormat();
  const [explained, setExplained] = useState<FigureKey>();
  const figures = totalFiguresOf(record);
  figures.splice(1, 0, 'breakMin');
  const now = Date.now();
  const timeline = timelineOf(record);
  const running = runningMin(timeline, now);
  return (
    <>
      <Columns minWidth={100}>
        {figures.map((figure) => (
          <MinuteFigure
            key={figure}
            of={record}
            figure={figure}
            detail={
              figure === 'workedMin' && running !== null ? t('running', { duration: duration(running) }) : undefined
            }
            onExplain={setExplained}
          />
        ))}
      </Columns>
      {timeline.stints.length + timeline.shifts.length > 0 && (
        <DayTimeline {...timeline} timeZone={record.timeZone} now={now} legend />
      )}
      {explained && (
        <ExplainDay
          membershipId={record.member.membershipId}
          date={record.date}
          figure={explained}
          onClose={() => setExplained(undefined)}
        />
      )}
    </>
  );
}
