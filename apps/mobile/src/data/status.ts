import { focusManager, useQuery } from '@tanstack/react-query';
import type { Outputs } from '@timekeeping/contract';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useOnline } from '@/platform/signals';
import { api, query } from './api';
import { isRefusal } from './errors';
import { refreshMe, useWorkspace } from './me';
import { queryClient } from './query-client';
import { applyEvent, type Board, boardOf } from './status-board';
import { gatherEvents } from './status-events';
import { followStatuses } from './status-stream';

export type { TeamMember } from './status-board';
export type MemberStatus = Outputs['status']['member'];
export type Connection = 'connecting' | 'live' | 'polling';

export const POLL_MS = 5000;

const boardKey = (companyId: string) => ['status board', companyId];

/** Everyone in the user's scope. The stream keeps it current, and polling does whenever the stream cannot. */
export function useTeamStatus() {
  const { companyId } = useWorkspace();
  const [connection, setConnection] = useState<Connection>('connecting');
  const online = useOnline();
  // A browser allows few connections to one server, so hidden tabs give theirs up.
  const inView = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    // A device that calls itself offline may still reach its server, which polling finds out.
    setConnection(online ? 'connecting' : 'polling');
    if (!online || !inView) return;
    const queryKey = boardKey(companyId);
    const events = gatherEvents((event) => {
      // A poll that is still on its way would put older rows over these.
      if (event.type === 'snapshot') queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Board>(queryKey, (board) => applyEvent(board, event));
      setConnection('live');
    });
    const stop = followStatuses(companyId, {
      onEvent: events.add,
      onDown() {
        events.drop();
        setConnection('polling');
      },
    });
    return () => {
      stop();
      events.drop();
    };
  }, [companyId, online, inView]);

  const board = useQuery({
    queryKey: boardKey(companyId),
    queryFn: async ({ signal }) => boardOf(await api.status.list({ companyId }, { signal })),
    enabled: connection === 'polling',
    refetchInterval: POLL_MS,
    staleTime: 0,
    retry: false,
    structuralSharing: false,
  });

  // The user's role has changed, and the navigation should follow.
  const refused = isRefusal(board.error);
  useEffect(() => {
    if (refused) refreshMe();
  }, [refused]);

  return { board, connection };
}

export function useMemberStatus(membershipId: string) {
  return useQuery(
    query.status.member.queryOptions({ input: { membershipId }, refetchInterval: POLL_MS, staleTime: 0 }),
  );
}

export const refreshMemberStatus = (membershipId: string) =>
  queryClient.invalidateQueries({ queryKey: query.status.member.key({ input: { membershipId } }) });
