import { router } from 'expo-router';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { Face, ListRow, Screen, Section } from '@/ui';
import { SetupChecklist } from './SetupChecklist';
import { SECTION_GROUPS } from './sections';

export function OverviewScreen() {
  const { t } = useTranslation('setup');
  return (
    <Screen title={t('title')} subtitle={useWorkspace().companyName}>
      <SetupChecklist />
      {SECTION_GROUPS.map(({ group, sections }) => (
        <Section key={group} title={t(`group.${group}`)}>
          <Face rows>
            {sections.map(({ key, icon }) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`section.${key}.title`)}
                subtitle={t(`section.${key}.summary`)}
                onPress={() => router.push(`/workspace/${key}`)}
              />
            ))}
          </Face>
        </Section>
      ))}
    </Screen>
  );
}
