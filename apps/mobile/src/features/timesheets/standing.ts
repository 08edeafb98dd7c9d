import { foldForSearch, holdsWordsOf } from '@timekeeping/contract';
import type { Timesheet } from '@/data/periods';

export const isApproved = ({ approval }: Timesheet) => approval !== null && !approval.outdated;

/** Nobody approves their own. Locking does that for the admin who locks. */
export const awaitsApproval = (sheet: Timesheet, ownIds: readonly string[]) =>
  !ownIds.includes(sheet.membershipId) && (!isApproved(sheet) || isDisputed(sheet));

/** A dispute stands until the worker confirms, or a manager approves after it. */
export function isDisputed({ answer, approval }: Timesheet): boolean {
  return answer?.status === 'disputed' && !(approval && approval.at > answer.at);
}

/** What the list can be narrowed to, the most pressing first. */
const FILTERS = {
  all: () => true,
  unresolved: ({ unresolved }) => unresolved.length > 0,
  disputed: isDisputed,
  unapproved: awaitsApproval,
  silent: ({ silentDevices }) => silentDevices.length > 0,
  late: ({ lateUploads }) => lateUploads.length > 0,
  adjusted: ({ adjustments }) => adjustments.length > 0,
} satisfies Record<string, (sheet: Timesheet, ownIds: readonly string[]) => boolean>;

export type FilterKey = keyof typeof FILTERS;
export const FILTER_KEYS = Object.keys(FILTERS) as FilterKey[];
export type Counts = Record<FilterKey, number>;

export const having = (sheets: readonly Timesheet[], filter: FilterKey, ownIds: readonly string[]) =>
  sheets.filter((sheet) => FILTERS[filter](sheet, ownIds));

export const countsOf = (sheets: readonly Timesheet[], ownIds: readonly string[]) =>
  Object.fromEntries(FILTER_KEYS.map((key) => [key, having(sheets, key, ownIds).length])) as Counts;

export function searched(sheets: readonly Timesheet[], search: string) {
  if (!search) return sheets;
  const matches = holdsWordsOf(search);
  return sheets.filter(({ name, email }) => matches(foldForSearch(`${name} ${email ?? ''}`)));
}
