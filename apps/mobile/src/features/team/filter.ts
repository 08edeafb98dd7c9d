import { holdsWordsOf } from '@timekeeping/contract';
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

/** The counts follow the branch or team, but not the search or the chips. */
export function filterMembers(members: readonly TeamMember[], { search, status, placeId }: Filter) {
  const isSought = holdsWordsOf(search);
  const counts: Counts = { on_shift: 0, on_break: 0, absent: 0, off: 0 };
  const rows: TeamMember[] = [];
  for (const member of members) {
    if (placeId && placeId !== member.branchId && placeId !== member.teamId) continue;
    counts[member.status]++;
    if (status !== 'all' && status !== member.status) continue;
    if (isSought(member.searchKey)) rows.push(member);
  }
  return { counts, rows };
}

const URGENCY: Counts = { absent: 1, on_break: 2, on_shift: 3, off: 4 };
const urgencyOf = ({ status, forgotClockOut }: TeamMember) => (forgotClockOut ? 0 : URGENCY[status]);

/** For a phone, which has no headings to sort by and shows few rows: what is wrong, then who is in, then the rest. */
export const mostUrgentFirst = (rows: readonly TeamMember[]) => [...rows].sort((a, b) => urgencyOf(a) - urgencyOf(b));

const useKept = create(() => ({ membershipId: '', filter: NO_FILTER }));

/** It outlives the screen, so that coming back from a member finds the same list. Another workspace starts afresh. */
export function useFilter() {
  const { membershipId } = useWorkspace();
  const filter = useKept((kept) => (kept.membershipId === membershipId ? kept.filter : NO_FILTER));
  const change = (part: Partial<Filter>) => useKept.setState({ membershipId, filter: { ...filter, ...part } });
  return [filter, change] as const;
}
