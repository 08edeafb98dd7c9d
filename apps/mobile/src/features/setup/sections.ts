import type { IconName } from '@/ui';

/** Each section is the route `/workspace/<key>`, and has its words under `section.<key>` in the setup namespace. */
export const SECTIONS = [{ key: 'members', icon: 'user', group: 'people' }] as const satisfies {
  key: string;
  icon: IconName;
  group: string;
}[];

export type SectionKey = (typeof SECTIONS)[number]['key'];

export const SECTION_GROUPS = [...new Set(SECTIONS.map(({ group }) => group))].map((group) => ({
  group,
  sections: SECTIONS.filter((section) => section.group === group),
}));
