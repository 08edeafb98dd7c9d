import { foldForSearch } from '@timekeeping/contract';
import { create } from 'zustand';
import { useWorkspace } from '@/data/me';
import type { TeamMember } from '@/data/status';

export type Counts = Record<TeamMember['status'], number>;

export interface Filter {
  search: string;
  status: TeamMember['status'] | 'all';
  /** A branch's id or a team's. */
  placeId: string | null;
}

export const NO_FILTER: Filter = { search: '', status: 'all', placeId: null };

/** The counts follow the branch or team, but not the search or the chips. Words may be typed in any order. */
export function filterMembers(members: readonly TeamMember[], { search, status, placeId }: Filter) {
  const words = foldForSearch(search).split(/\s+/).filter(Boolean);
  const counts: Counts = { on_shift: 0, on_break: 0, absent: 0, off: 0 };
  const rows: TeamMember[] = [];
  for (const member of members) {
    if (placeId && placeId !== member.branchId && placeId !== member.teamId) continue;
    counts[member.status]++;
    if (status !== 'all' && status !== member.status) continue;
    if (words.length === 0 || words.every((word) => member.searchKey.includes(word))) rows.push(member);
  }
  return { counts, rows };
}

const useKept = create(() => ({ membershipId: '', filter: NO_FILTER }));

/** It outlives the screen, so that coming back from a member finds the same list. Another workspace starts afresh. */
export function useFilter() {
  const { membershipId } = useWorkspace();
  const filter = useKept((kept) => (kept.membershipId === membershipId ? kept.filter : NO_FILTER));
  const change = (part: Partial<Filter>) => useKept.setState({ membershipId, filter: { ...filter, ...part } });
  return [filter, change] as const;
}
