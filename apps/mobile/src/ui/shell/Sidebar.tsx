import { Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n';
import { Divider, Stack } from '../layout';
import { Text } from '../Text';
import { useTextScale } from '../text-scale';
import { useTheme } from '../theme';
import { NavLink } from './NavLink';
import type { NavItem, Navigation } from './navigation';
import { SkipLink } from './SkipLink';
import { WorkspaceButton } from './WorkspaceButton';

const WIDTH = 240;

export function Sidebar({ items, active, workspace, footer }: Navigation & { active: NavItem | undefined }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const groups = [...new Set(items.map(({ group }) => group))];
  return (
    <Stack
      role="navigation"
      aria-label={t('shell.navigation')}
      gap={0}
      style={{
        width: WIDTH * useTextScale() + insets.left,
        paddingLeft: insets.left,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        backgroundColor: colors.ground,
        borderRightWidth: 1,
        borderColor: colors.line,
      }}
    >
      {Platform.OS === 'web' && <SkipLink />}
      <Stack padding={12}>
        <WorkspaceButton {...workspace} />
      </Stack>
      <Divider />
      <ScrollView contentContainerStyle={{ padding: 12, gap: 20 }}>
        {groups.map((group) => (
          <Stack key={group ?? ''} gap={0}>
            {group ? (
              <Text variant="label" style={{ paddingHorizontal: 12, paddingBottom: 6 }}>
                {group}
              </Text>
            ) : null}
            {items
              .filter((item) => item.group === group)
              .map((item) => (
                <NavLink key={item.key} item={item} active={item === active} />
              ))}
          </Stack>
        ))}
      </ScrollView>
      {footer ? (
        <>
          <Divider />
          <Stack padding={16}>{footer}</Stack>
        </>
      ) : null}
    </Stack>
  );
}
