import { type Role, rankOf } from '@timekeeping/rules';
import type { NavItem } from '@/ui';

type Address = Pick<NavItem, 'href' | 'icon' | 'alsoAt'>;

export interface Place extends Address {
  key: string;
  group: 'mine' | 'team' | 'company';
  /** The lowest role that may open it and the routes under it. */
  role: Role;
  /** Its rank in a phone's tab bar. The places without one come last, under "More". */
  tab?: number;
}

/** Every place in the signed-in app, in the sidebar's order. The server checks each read again. */
const PLACES = [
  { key: 'punch', href: '/', icon: 'punch', group: 'mine', role: 'employee', tab: 1 },
  {
    key: 'history',
    href: '/history',
    icon: 'history',
    group: 'mine',
    role: 'employee',
    tab: 2,
    alsoAt: ['/record', '/timesheet', '/changes', '/receipts'],
  },
  { key: 'shifts', href: '/shifts', icon: 'calendar', group: 'mine', role: 'employee', tab: 5 },
  { key: 'leave', href: '/leave', icon: 'leave', group: 'mine', role: 'employee' },
  { key: 'alerts', href: '/alerts', icon: 'alerts', group: 'mine', role: 'employee', tab: 6 },
  { key: 'team', href: '/team', icon: 'team', group: 'team', role: 'team_lead', tab: 3, alsoAt: ['/crew', '/record'] },
  { key: 'schedule', href: '/schedule', icon: 'schedule', group: 'team', role: 'team_lead' },
  { key: 'inbox', href: '/inbox', icon: 'inbox', group: 'team', role: 'team_lead', tab: 4 },
  { key: 'timesheets', href: '/timesheets', icon: 'file', group: 'team', role: 'team_lead', alsoAt: ['/timesheet'] },
  { key: 'reports', href: '/reports', icon: 'chart', group: 'team', role: 'team_lead' },
  { key: 'audit', href: '/audit', icon: 'shield', group: 'team', role: 'team_lead' },
  { key: 'import', href: '/import', icon: 'upload', group: 'company', role: 'team_lead' },
  { key: 'export', href: '/export', icon: 'export', group: 'company', role: 'dept_manager' },
  { key: 'workspace', href: '/workspace', icon: 'setup', group: 'company', role: 'admin' },
  {
    key: 'settings',
    href: '/settings',
    icon: 'settings',
    group: 'company',
    role: 'employee',
    alsoAt: ['/security', '/server'],
  },
] as const satisfies readonly Place[];

/** An auditor has these and no others, in this order on a phone too. */
export const AUDITOR_PLACES = [
  { key: 'overview', href: '/', icon: 'show' },
  { key: 'people', href: '/team', icon: 'team', alsoAt: ['/record'] },
  { key: 'timesheets', href: '/timesheets', icon: 'file', alsoAt: ['/timesheet'] },
  { key: 'audit', href: '/audit', icon: 'shield' },
  { key: 'reports', href: '/reports', icon: 'chart' },
  { key: 'schedule', href: '/schedule', icon: 'schedule' },
  { key: 'rules', href: '/rules', icon: 'clock' },
  { key: 'export', href: '/export', icon: 'export' },
  { key: 'settings', href: '/settings', icon: 'settings', alsoAt: ['/security', '/server'] },
] as const satisfies readonly (Address & { key: string })[];

export type PlaceKey = (typeof PLACES)[number]['key'];
export const places: readonly (Place & { key: PlaceKey })[] = PLACES;

/** What one person with no server has a use for. */
export const ON_DEVICE_PLACES: readonly string[] = ['punch', 'history', 'export', 'settings'] satisfies PlaceKey[];

export const isOpenTo = (role: Role, place: Place): boolean => rankOf(role) >= rankOf(place.role);

export const isAmong = (some: readonly Address[], pathname: string): boolean =>
  some.some(({ href, alsoAt = [] }) => [href, ...alsoAt].includes(`/${pathname.split('/')[1]}`));
