import { refreshHistory } from '@/data/history';
import { useWorkspace } from '@/data/me';
import { useIsOnDevice } from '@/data/on-device';
import { useFormat, useTranslation } from '@/i18n';
import { useOnline } from '@/platform/signals';
import { syncNow, useOutbox } from '@/sync';
import {
  Badge,
  Banner,
  EmptyState,
  Face,
  Loading,
  Readout,
  Row,
  Screen,
  Stack,
  Text,
  useIsSplit,
  useIsWide,
} from '@/ui';
import { CrewButton } from '../crew/CrewButton';
import { JobRow } from '../work-jobs/JobRow';
import { useStintJob } from '../work-jobs/useStintJob';
import { ClockFace } from './ClockFace';
import { ComingShifts } from './ComingShifts';
import { Controls } from './Controls';
import { LastPunchRow } from './LastPunchRow';
import { NoteField, NoteRow } from './Note';
import { Notices } from './Notices';
import { PastWeek } from './PastWeek';
import { useNote } from './use-note';
import { useStanding } from './use-standing';

export function PunchScreen() {
  const { t } = useTranslation(['punch', 'sync']);
  const format = useFormat();
  const { branchName } = useWorkspace();
  const wide = useIsWide();
  const split = useIsSplit();
  const online = useOnline();
  const onDevice = useIsOnDevice();
  const { pending, problem } = useOutbox();
  const standing = useStanding();
  const note = useNote(standing);
  const job = useStintJob(standing);
  const { clock, elsewhere, lastPunch, today } = standing;

  if (clock.loading) {
    return (
      <Screen title={t('title')} bare={!split}>
        <Loading />
      </Screen>
    );
  }

  const offline = !onDevice && (!online || clock.unreachable) && <Badge icon="offline" label={t('sync:offline')} />;
  const waiting = pending.length > 0 && problem !== null && (
    <Banner icon="offline" message={t('sync:waiting', { count: pending.length })} />
  );
  const controls = <Controls standing={standing} note={note} />;
  const receipt = lastPunch && <LastPunchRow punch={lastPunch} today={today} />;
  const face = elsewhere ? (
    <Readout>
      <EmptyState
        icon="company"
        tone="action"
        title={t('elsewhere.title', { branch: elsewhere.branchName })}
        message={t('elsewhere.message')}
      />
    </Readout>
  ) : (
    <ClockFace standing={standing} />
  );

  if (split) {
    return (
      <Screen
        title={t('title')}
        subtitle={`${format.date(today, 'long')} · ${branchName}`}
        actions={
          <>
            {offline}
            <CrewButton />
          </>
        }
      >
        <Row gap={24} align="flex-start">
          <Stack gap={16} style={{ flex: 6 }}>
            <Notices standing={standing} />
            {face}
            {controls}
            {waiting}
            {receipt && <Face rows>{receipt}</Face>}
            <ComingShifts standing={standing} />
          </Stack>
          <Stack gap={16} style={{ flex: 5 }}>
            {job && (
              <Face rows>
                <JobRow job={job} />
              </Face>
            )}
            {!elsewhere && (
              <Face padding={20}>
                <NoteField note={note} />
              </Face>
            )}
            <PastWeek standing={standing} />
          </Stack>
        </Row>
      </Screen>
    );
  }

  return (
    <Screen
      bare
      title={t('title')}
      width="medium"
      footer={controls}
      onRefresh={() => Promise.all([syncNow(), clock.refetch(), refreshHistory()])}
    >
      <Stack gap={8} style={{ flexGrow: 1 }}>
        <Row justify="space-between">
          <Text strong grow numberOfLines={1} role="heading" aria-level={1}>
            {branchName}
          </Text>
          {offline}
          <Text variant="small" tone="muted">
            {format.date(today)}
          </Text>
          <CrewButton />
        </Row>
        <Notices standing={standing} />
        {face}
        {waiting}
        {!elsewhere && (
          <Face rows>
            {receipt}
            {job && <JobRow job={job} />}
            <NoteRow note={note} />
          </Face>
        )}
        {wide && <PastWeek standing={standing} />}
        {wide && <ComingShifts standing={standing} />}
      </Stack>
    </Screen>
  );
}
