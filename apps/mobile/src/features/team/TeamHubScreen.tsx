import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useDeferredValue, useMemo } from 'react';
import { useWorkspace } from '@/data/me';
import { POLL_MS, type TeamMember, useTeamStatus } from '@/data/status';
import { useTranslation } from '@/i18n';
import { MasterDetail, QueryView, Screen, Stack, useIsSplit, useIsWide } from '@/ui';
import { CrewButton } from '../crew/CrewButton';
import { CountsReadout } from './CountsReadout';
import { filterMembers, useFilter } from './filter';
import { HubFilters, PlaceFilter } from './HubFilters';
import { MemberPane } from './MemberPane';
import { MemberTable, NowContext } from './MemberTable';
import { StaleBanner } from './StaleBanner';
import { useFreshness } from './useFreshness';

// As constants they are not drawn again with each event.
const FILTERS = <HubFilters />;
const ACTIONS = (
  <>
    <CrewButton />
    <PlaceFilter />
  </>
);

export function TeamHubScreen() {
  const { t } = useTranslation(['team', 'nav']);
  const { auditor } = useWorkspace();
  const wide = useIsWide();
  const split = useIsSplit();
  const { member } = useLocalSearchParams<{ member?: string }>();
  const { board, connection } = useTeamStatus();
  const { now, ...freshness } = useFreshness(board);
  const staleSince = connection === 'connecting' ? null : freshness.staleSince;
  // Typing and scrolling come first, and the rows follow.
  const filter = useDeferredValue(useFilter()[0]);
  const members = useDeferredValue(board.data?.members) ?? board.data?.members;
  const { counts, rows } = useMemo(() => filterMembers(members ?? [], filter), [members, filter]);

  const chosenId = split ? member : undefined;
  const open = useCallback(
    ({ membershipId }: TeamMember) =>
      split ? router.setParams({ member: membershipId }) : router.push(`/team/${membershipId}`),
    [split],
  );
  const close = () => router.setParams({ member: undefined });

  const list = (
    <Stack gap={16} grow={wide}>
      {FILTERS}
      <NowContext value={now}>
        <MemberTable rows={rows} activeId={chosenId} onOpen={open} />
      </NowContext>
    </Stack>
  );
  const pane = chosenId && (
    <MemberPane
      key={chosenId}
      membershipId={chosenId}
      row={members?.find(({ membershipId }) => membershipId === chosenId)}
      onClose={close}
    />
  );

  return (
    <Screen
      title={t(auditor ? 'nav:place.people' : 'title')}
      subtitle={t(`connection.${staleSince === null ? connection : 'stale'}`, { seconds: POLL_MS / 1000 })}
      actions={ACTIONS}
      scroll={!wide}
      width="full"
    >
      <QueryView query={board}>
        {() => (
          <>
            <StaleBanner since={staleSince} />
            <CountsReadout counts={counts} />
            {wide ? <MasterDetail master={list} detail={pane} onClose={close} /> : list}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
