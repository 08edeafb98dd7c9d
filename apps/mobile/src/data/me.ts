import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '@timekeeping/rules';
import { createContext, use, useEffect } from 'react';
import { activeWorkspace, type Workspace } from './active-workspace';
import { query } from './api';
import { alwaysKeptOffline } from './offline-cache';
import { queryClient } from './query-client';
import { session, useSession } from './session';

export type { Me, Workspace } from './active-workspace';

export const meQuery = query.accounts.me.queryOptions({ ...alwaysKeptOffline, refetchInterval: 5 * MINUTE });

export function useMe() {
  return useQuery({ ...meQuery, enabled: useSession().account !== null });
}

/** Await it after a change to one's own workspaces, such as a new company or an accepted invitation. */
export const refreshMe = () => queryClient.invalidateQueries({ queryKey: meQuery.queryKey, refetchType: 'all' });

export const { chooseWorkspace } = session;

/** Null until `useMe` has data, and while the user has a workspace to choose. */
export function useActiveWorkspace(): Workspace | null {
  return activeWorkspace(useMe().data?.workspaces ?? [], useSession().workspaceId);
}

/** Stores a sole workspace as the chosen one, so that gaining a second does not send the user to the picker. */
export function useKeptChosen(workspace: Workspace | null): void {
  const id = workspace?.membershipId;
  useEffect(() => {
    if (id && id !== session.store.getState().workspaceId) chooseWorkspace(id);
  }, [id]);
}

/** The layout of the signed-in screens provides the active workspace, so that none of them handles its absence. */
export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace needs a WorkspaceContext above it');
  return workspace;
}
