import type { IconName } from '@/ui';

/** Each section is the route `/workspace/<key>`, and has its words under `section.<key>` in the setup namespace. */
const SECTIONS = [
  { key: 'members', icon: 'user', group: 'people' },
  { key: 'teams', icon: 'team', group: 'people' },
  { key: 'auditors', icon: 'show', group: 'people' },
  { key: 'branches', icon: 'pin', group: 'work' },
  { key: 'jobs', icon: 'job', group: 'work' },
  { key: 'kiosks', icon: 'device', group: 'work' },
  { key: 'policy', icon: 'clock', group: 'work' },
  { key: 'leave', icon: 'leave', group: 'work' },
  { key: 'holidays', icon: 'flag', group: 'work' },
  { key: 'periods', icon: 'calendar', group: 'work' },
  { key: 'payroll-files', icon: 'export', group: 'work' },
  { key: 'company', icon: 'company', group: 'company' },
  { key: 'maps', icon: 'globe', group: 'company' },
  { key: 'erp', icon: 'sync', group: 'company' },
  { key: 'security', icon: 'shield', group: 'company' },
  { key: 'api-keys', icon: 'key', group: 'company' },
  { key: 'privacy', icon: 'hide', group: 'company' },
] as const satisfies {
  key: string;
  icon: IconName;
  group: string;
}[];

export type SectionKey = (typeof SECTIONS)[number]['key'];

export const SECTION_GROUPS = [...new Set(SECTIONS.map(({ group }) => group))].map((group) => ({
  group,
  sections: SECTIONS.filter((section) => section.group === group),
}));
