import { useActiveWorkspace, useMe, WorkspaceContext } from '@/data/me';
import { useSession } from '@/data/session';
import { useTranslation } from '@/i18n';
import { QueryView, Screen } from '@/ui';
import { AppShell } from './AppShell';
import { Detour } from './detour';

export function SignedInLayout() {
  const { t } = useTranslation();
  const { account } = useSession();
  const me = useMe();
  const workspace = useActiveWorkspace();
  if (!account) return <Detour to="/sign-in" />;
  if (!me.data) {
    return (
      <Screen title={t('appName')} bare>
        <QueryView query={me}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (!workspace) return <Detour to="/workspaces" />;
  return (
    <WorkspaceContext key={`${account.owner} ${workspace.membershipId}`} value={workspace}>
      <AppShell />
    </WorkspaceContext>
  );
}
