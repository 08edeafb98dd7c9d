import type { IconName } from '@/ui';

/** Each section is the route `/workspace/<key>`, and has its words under `section.<key>` in the setup namespace. */
const SECTIONS = [
  { key: 'members', icon: 'user', group: 'people' },
  { key: 'teams', icon: 'team', group: 'people' },
  { key: 'branches', icon: 'pin', group: 'people' },
  { key: 'kiosks', icon: 'device', group: 'people' },
  { key: 'policy', icon: 'clock', group: 'work' },
  { key: 'leave', icon: 'leave', group: 'work' },
  { key: 'holidays', icon: 'flag', group: 'work' },
  { key: 'jobs', icon: 'job', group: 'work' },
  { key: 'periods', icon: 'calendar', group: 'payroll' },
  { key: 'payroll-files', icon: 'export', group: 'payroll' },
  { key: 'erp', icon: 'sync', group: 'payroll' },
  { key: 'api-keys', icon: 'key', group: 'payroll' },
  { key: 'company', icon: 'company', group: 'company' },
  { key: 'maps', icon: 'globe', group: 'company' },
  { key: 'security', icon: 'shield', group: 'company' },
  { key: 'auditors', icon: 'show', group: 'company' },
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
