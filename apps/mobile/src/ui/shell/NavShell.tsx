import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaletteContext, palettes, useIsWide } from '../theme';
import { activeItem, type Navigation } from './navigation';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

/** A sidebar or a tab bar around the signed-in screens. The screens stay mounted when one gives way to the other. */
export function NavShell({ children, ...navigation }: Navigation & { children: ReactNode }) {
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const active = activeItem(navigation.items, usePathname());
  return (
    <View style={{ flex: 1, flexDirection: wide ? 'row' : 'column' }}>
      <PaletteContext value={palettes.panel}>{wide && <Sidebar {...navigation} active={active} />}</PaletteContext>
      {/* The bar has taken the inset on its own side. */}
      <SafeAreaInsetsContext value={{ ...insets, [wide ? 'left' : 'bottom']: 0 }}>
        <View style={{ flex: 1, minWidth: 0 }}>{children}</View>
      </SafeAreaInsetsContext>
      <PaletteContext value={palettes.panel}>{!wide && <TabBar {...navigation} active={active} />}</PaletteContext>
    </View>
  );
}
