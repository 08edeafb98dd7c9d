import { router } from 'expo-router';
import type { Workspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Face, ListRow, Section } from '@/ui';

/** The companies that the user has left, each leading to their days there. */
export function FormerWorkplaces({ left }: { left: readonly Workspace[] }) {
  const { t } = useTranslation('workspaces');
  const format = useFormat();
  if (left.length === 0) return null;
  return (
    <Section title={t('former.title')}>
      <Face rows>
        {left.map(({ membershipId, companyName, branchName, leftOn }) => (
          <ListRow
            key={membershipId}
            icon="history"
            title={t('name', { companyName, branchName })}
            subtitle={leftOn && t('former.until', { date: format.date(leftOn, 'withYear') })}
            onPress={() => router.push(`/former/${membershipId}`)}
          />
        ))}
      </Face>
    </Section>
  );
}
