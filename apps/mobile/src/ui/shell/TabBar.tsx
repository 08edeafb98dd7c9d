import { Link } from 'expo-router';
import { type ComponentProps, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n';
import { Icon } from '../Icon';
import { Divider, Row, Stack } from '../layout';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useTextScale } from '../text-scale';
import { useRoom, useTheme } from '../theme';
import { Count } from './Count';
import { NavLink, spokenName } from './NavLink';
import type { NavItem, Navigation } from './navigation';
import { WorkspaceButton } from './WorkspaceButton';

/** Fewer places fit where text is large. The others go under "More". */
const placesIn = (room: number) => Math.min(5, Math.max(3, Math.floor(room / 60)));

export function TabBar({ items, active, workspace, footer }: Navigation & { active: NavItem | undefined }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const places = placesIn(useRoom());
  const tabs = items.length > places ? items.slice(0, places - 1) : items;
  const rest = items.slice(tabs.length);
  const more = {
    label: t('action.more'),
    icon: 'more',
    badge: rest.reduce((sum, { badge = 0 }) => sum + badge, 0),
  } as const;

  function switchWorkspace() {
    close();
    workspace.onPress?.();
  }

  return (
    <Row
      role="navigation"
      aria-label={t('shell.navigation')}
      gap={0}
      align="stretch"
      style={{
        paddingBottom: insets.bottom,
        backgroundColor: colors.ground,
        borderTopWidth: 1,
        borderColor: colors.line,
      }}
    >
      {tabs.map((item) => (
        <Link key={item.key} asChild href={item.href}>
          <Tab role="link" aria-current={item === active ? 'page' : undefined} item={item} active={item === active} />
        </Link>
      ))}
      {rest.length > 0 && (
        <Tab
          aria-haspopup="dialog"
          item={more}
          active={rest.some((item) => item === active)}
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <Sheet title={more.label} onClose={close} footer={footer}>
          <Stack gap={8} style={{ margin: -12 }}>
            <WorkspaceButton {...workspace} onPress={workspace.onPress && switchWorkspace} />
            <Divider />
            <Stack gap={4}>
              {rest.map((item) => (
                <NavLink key={item.key} item={item} active={item === active} onPress={close} />
              ))}
            </Stack>
          </Stack>
        </Sheet>
      )}
    </Row>
  );
}

interface TabProps extends ComponentProps<typeof Touchable> {
  item: Pick<NavItem, 'label' | 'icon' | 'badge'>;
  active: boolean;
}

function Tab({ item, active, ...props }: TabProps) {
  const scale = useTextScale();
  const { colors } = useTheme();
  return (
    <Touchable
      {...props}
      aria-label={spokenName(item)}
      style={{ flex: 1, minHeight: 60, paddingTop: 9 * scale, paddingBottom: 4, gap: 4, alignItems: 'center' }}
    >
      {active && (
        <View style={{ position: 'absolute', top: 0, width: 28, height: 3, backgroundColor: colors.action }} />
      )}
      <Icon name={item.icon} size={22} tone={active ? 'action' : 'muted'} />
      <Text variant="caption" strong tone={active ? 'text' : 'muted'} align="center" numberOfLines={1}>
        {item.label}
      </Text>
      {/* It grows both ways from the icon's corner, so that three characters stay inside the last tab. */}
      <View style={{ position: 'absolute', top: 4, left: '50%', width: 32 * scale, alignItems: 'center' }}>
        <Count count={item.badge} />
      </View>
    </Touchable>
  );
}
