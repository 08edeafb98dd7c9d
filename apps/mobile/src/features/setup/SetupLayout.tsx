import { Slot, usePathname } from 'expo-router';
import { ScrollView } from 'react-native';
import { useTranslation } from '@/i18n';
import { Row, Stack, Text, useIsSplit, useTextScale, useTheme } from '@/ui';
import { NavLink } from '@/ui/shell/NavLink';
import { SECTION_GROUPS } from './sections';

export function SetupLayout() {
  const split = useIsSplit();
  return (
    <Row grow gap={0} align="stretch">
      {split && <SectionList />}
      <Stack grow>
        <Slot />
      </Stack>
    </Row>
  );
}

function SectionList() {
  const { t } = useTranslation('setup');
  const { colors } = useTheme();
  const pathname = usePathname();
  return (
    <ScrollView
      role="navigation"
      aria-label={t('title')}
      style={{
        width: 208 * useTextScale(),
        flexGrow: 0,
        backgroundColor: colors.ground,
        borderRightWidth: 1,
        borderColor: colors.line,
      }}
      contentContainerStyle={{ paddingHorizontal: 12, paddingVertical: 6, gap: 6 }}
    >
      <NavLink
        item={{ key: 'overview', href: '/workspace', icon: 'setup', label: t('overview') }}
        active={pathname === '/workspace'}
      />
      {SECTION_GROUPS.map(({ group, sections }) => (
        <Stack key={group} gap={0}>
          <Text variant="label" style={{ paddingHorizontal: 12, paddingBottom: 2 }}>
            {t(`group.${group}`)}
          </Text>
          {sections.map(({ key, icon }) => (
            <NavLink
              key={key}
              item={{ key, icon, href: `/workspace/${key}`, label: t(`section.${key}.title`) }}
              active={pathname.split('/')[2] === key}
            />
          ))}
        </Stack>
      ))}
    </ScrollView>
  );
}
