import type { Outputs } from '@timekeeping/contract';

export type Me = Outputs['accounts']['me'];
export type Workspace = Me['workspaces'][number];

/** The chosen workspace, or else the only one. Among several the app never guesses, since punches would follow. */
export function activeWorkspace(workspaces: readonly Workspace[], chosenId: string | null): Workspace | null {
  const [only, second] = workspaces;
  return workspaces.find(({ membershipId }) => membershipId === chosenId) ?? (second ? null : (only ?? null));
}
