import { router } from 'expo-router';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { Face, ListRow, Section } from '@/ui';

export function WorkspaceSection() {
  const { t } = useTranslation(['settings', 'common', 'workspaces']);
  const { companyName, branchName, role, timeZone, auditor } = useWorkspace();
  return (
    <Section title={t('workspace')}>
      <Face rows>
        <ListRow
          icon="company"
          title={auditor?.wholeCompany ? companyName : t('workspaces:name', { companyName, branchName })}
          subtitle={`${t(`common:role.${role}`)} · ${timeZone.replaceAll('_', ' ')}`}
        />
        <ListRow icon="switch" title={t('common:shell.switchWorkspace')} onPress={() => router.push('/workspaces')} />
      </Face>
    </Section>
  );
}
