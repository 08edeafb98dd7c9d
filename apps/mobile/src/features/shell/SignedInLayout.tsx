import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useActiveWorkspace, useKeptChosen, WorkspaceContext } from '@/data/me';
import { useSession } from '@/data/session';
import { Notifier } from '@/features/notifications/Notifier';
import { AppShell } from './AppShell';
import { Detour } from './detour';
import { WithMe } from './WithMe';

export function SignedInLayout() {
  const { account } = useSession();
  const workspace = useActiveWorkspace();
  useKeptChosen(workspace);
  const [cameSignedIn] = useState(account !== null);
  // After a sign-out, the next person starts at Punch and not on the page that the last one left.
  if (!account) return cameSignedIn ? <Redirect href="/sign-in" /> : <Detour to="/sign-in" />;
  return (
    <WithMe>
      {() =>
        workspace ? (
          <WorkspaceContext key={`${account.owner} ${workspace.membershipId}`} value={workspace}>
            <AppShell />
            <Notifier />
          </WorkspaceContext>
        ) : (
          <Detour to="/workspaces" />
        )
      }
    </WithMe>
  );
}
