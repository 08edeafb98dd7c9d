import { router } from 'expo-router';
import { useCompany } from '@/data/company';
import { useWorkspace } from '@/data/me';
import { useMembers } from '@/data/members';
import { useFormat, useTranslation } from '@/i18n';
import { Columns, Face, ListRow, Screen, Section } from '@/ui';
import { SetupChecklist } from './SetupChecklist';
import { SECTION_GROUPS, type SectionKey } from './sections';

export function OverviewScreen() {
  const { t } = useTranslation('setup');
  const facts = useFacts();
  const lists = SECTION_GROUPS.map(({ group, sections }) => (
    <Section key={group} title={t(`group.${group}`)}>
      <Face rows>
        {sections.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`section.${key}.title`)}
            subtitle={t(`section.${key}.summary`)}
            trailing={facts[key]}
            onPress={() => router.push(`/workspace/${key}`)}
          />
        ))}
      </Face>
    </Section>
  ));
  return (
    <Screen title={t('title')} subtitle={useWorkspace().companyName}>
      <SetupChecklist />
      <Columns minWidth={380} gap={16}>
        {lists}
      </Columns>
    </Screen>
  );
}

/** How many there are of what a section holds. */
function useFacts(): Partial<Record<SectionKey, string>> {
  const { number } = useFormat();
  const company = useCompany().data;
  const current = useMembers().data?.filter(({ status }) => status !== 'removed');
  return {
    members: current && number(current.length),
    teams: company && number(company.teams.length),
    branches: company && number(company.branches.length),
  };
}
