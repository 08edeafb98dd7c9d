import { Link } from 'expo-router';
import { View } from 'react-native';
import { i18n } from '@/i18n';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { mix, radius, size, useTheme } from '../theme';
import { Count } from './Count';
import type { NavItem } from './navigation';

export const spokenName = ({ label, badge }: Pick<NavItem, 'label' | 'badge'>): string =>
  badge ? i18n.t('shell.badge', { label, count: badge }) : label;

export function NavLink({ item, active, onPress }: { item: NavItem; active: boolean; onPress?: () => void }) {
  const { colors } = useTheme();
  return (
    <Link asChild href={item.href}>
      <Touchable
        role="link"
        onPress={onPress}
        aria-label={spokenName(item)}
        aria-current={active ? 'page' : undefined}
        fill={active ? mix(colors.face, colors.action, 0.05) : undefined}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          gap: 12,
          minHeight: size.target,
          paddingHorizontal: 12,
          borderRadius: radius.face,
        }}
      >
        {active && (
          <View
            style={{ position: 'absolute', left: 0, top: 12, bottom: 12, width: 3, backgroundColor: colors.action }}
          />
        )}
        <Icon name={item.icon} tone={active ? 'action' : 'muted'} />
        <Text grow strong={active}>
          {item.label}
        </Text>
        <Count count={item.badge} />
      </Touchable>
    </Link>
  );
}
