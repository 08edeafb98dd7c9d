import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import type { IconName } from '../Icon';

export interface NavItem {
  key: string;
  href: Extract<Href, string>;
  label: string;
  icon: IconName;
  badge?: number;
  /** The sidebar's heading above this item. */
  group?: string;
  /** Other paths that belong to this place, such as `/record` under History. */
  alsoAt?: readonly string[];
}

export interface Navigation {
  /** The first ones become the phone's tabs. */
  items: readonly NavItem[];
  workspace: { name: string; detail?: string; onPress?: () => void };
  /** At the foot of the sidebar and of the "More" sheet. */
  footer?: ReactNode;
}

export function activeItem(items: readonly NavItem[], pathname: string): NavItem | undefined {
  const holds = (path: string) => pathname === path || pathname.startsWith(`${path}/`);
  return (
    items.find(({ href }) => href === pathname) ?? items.find(({ href, alsoAt = [] }) => [href, ...alsoAt].some(holds))
  );
}
