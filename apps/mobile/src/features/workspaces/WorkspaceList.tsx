import { router } from 'expo-router';
import { chooseWorkspace, useActiveWorkspace, type Workspace } from '@/data/me';
import { useWantedPage } from '@/features/shell/detour';
import { useTranslation } from '@/i18n';
import { Avatar, Badge, Face, ListRow } from '@/ui';

export function WorkspaceList({ workspaces }: { workspaces: readonly Workspace[] }) {
  const { t } = useTranslation(['workspaces', 'common']);
  const wanted = useWantedPage();
  const activeId = useActiveWorkspace()?.membershipId;
  return (
    <Face rows>
      {workspaces.map(({ membershipId, companyName, branchName, role, auditor }) => (
        <ListRow
          key={membershipId}
          leading={<Avatar name={companyName} />}
          title={auditor?.wholeCompany ? companyName : t('name', { companyName, branchName })}
          subtitle={t(`common:role.${role}`)}
          active={membershipId === activeId}
          trailing={membershipId === activeId && <Badge tone="action" label={t('active')} />}
          onPress={() => {
            chooseWorkspace(membershipId);
            router.replace(wanted);
          }}
        />
      ))}
    </Face>
  );
}
