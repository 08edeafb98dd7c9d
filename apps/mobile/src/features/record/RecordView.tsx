import { useState } from 'react';
import type { DayKey } from '@/data/record';
import { CorrectionDialog } from '@/features/corrections/CorrectionDialog';
import { DayReview } from '@/features/inbox/DayReview';
import { LeaveOnDay } from '@/features/leave/LeaveDays';
import { JobsOnDay } from '@/features/work-jobs/JobsOnDay';
import { useFormat, useTranslation } from '@/i18n';
import { Banner, Button, Columns, QueryView, Section, Stack } from '@/ui';
import { CorrectionHistory } from './CorrectionHistory';
import { DayReadout } from './DayReadout';
import { LockNotice } from './LockNotice';
import { PunchList } from './PunchList';
import { PunchMap } from './PunchMap';
import { PunchNotes } from './PunchNotes';
import { type ShownDay, useShownDay } from './useShownDay';

/** One member's day, for a page or a pane. It takes two columns where they fit. */
export function RecordView(key: DayKey) {
  const { query, day } = useShownDay(key);
  return (
    <QueryView query={{ ...query, data: day }}>
      {(shown) => <Day key={key.membershipId + key.date} day={shown} />}
    </QueryView>
  );
}

function Day({ day }: { day: ShownDay }) {
  const { t } = useTranslation('record');
  const format = useFormat();
  const [correcting, setCorrecting] = useState<{ punchId?: string }>();
  const { record, membershipId, date, timeZone, staleSince } = day;
  const correct = day.own || record?.can.correct ? (punchId?: string) => setCorrecting({ punchId }) : undefined;

  return (
    <Stack gap={16}>
      {staleSince !== null && (
        <Banner
          kind="caution"
          icon="offline"
          message={record ? t('stale', { time: format.dateTime(staleSince, timeZone) }) : t('notKept')}
        />
      )}
      <Columns minWidth={400} gap={24}>
        <Stack gap={16}>
          <DayReadout day={day} />
          {record && <LockNotice record={record} />}
          {record && <LeaveOnDay day={record} />}
          {record && <DayReview record={record} onCorrect={correct} />}
          <Section
            title={t('punches')}
            action={
              correct && <Button icon="edit" label={t(day.own ? 'request' : 'correct')} onPress={() => correct()} />
            }
          >
            <PunchList day={day} onPress={correct} />
          </Section>
        </Stack>
        <Stack gap={16}>
          {record && <JobsOnDay record={record} />}
          <PunchNotes day={day} />
          <CorrectionHistory day={day} />
          <PunchMap day={day} />
        </Stack>
      </Columns>
      {correcting && (
        <CorrectionDialog
          membershipId={membershipId}
          date={date}
          {...correcting}
          onClose={() => setCorrecting(undefined)}
        />
      )}
    </Stack>
  );
}
