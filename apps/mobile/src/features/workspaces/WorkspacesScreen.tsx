import { router } from 'expo-router';
import { chooseWorkspace, useMe } from '@/data/me';
import { useWantedPage } from '@/features/shell/detour';
import { useTranslation } from '@/i18n';
import { Face, ListRow, QueryView, Screen } from '@/ui';

export function WorkspacesScreen() {
  const { t } = useTranslation(['workspaces', 'common']);
  const wanted = useWantedPage();
  return (
    <Screen title={t('title')} width="narrow">
      <QueryView query={useMe()}>
        {({ workspaces }) => (
          <Face rows>
            {workspaces.map(({ membershipId, companyName, branchName, role }) => (
              <ListRow
                key={membershipId}
                title={`${companyName} › ${branchName}`}
                subtitle={t(`common:role.${role}`)}
                onPress={() => {
                  chooseWorkspace(membershipId);
                  router.replace(wanted);
                }}
              />
            ))}
          </Face>
        )}
      </QueryView>
    </Screen>
  );
}
