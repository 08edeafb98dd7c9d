import { foldForSearch, holdsWordsOf } from '@timekeeping/contract';
import type { Member } from '@/data/members';

export interface RosterFilter {
  search: string;
  /** `current` is everyone who has not been removed. */
  status: Member['status'] | 'current';
  role: Member['role'] | null;
}

export const NO_FILTER: RosterFilter = { search: '', status: 'current', role: null };

export const hasStatus = (member: Member, status: RosterFilter['status']) =>
  status === 'current' ? member.status !== 'removed' : member.status === status;

/** Folds each name once, so that a keystroke only compares. */
export function searchRoster(members: readonly Member[]) {
  const texts = members.map(({ name, email, employeeNumber }) =>
    foldForSearch([name, email, employeeNumber].join('\t')),
  );
  return (search: string, role: RosterFilter['role']) => {
    const matches = holdsWordsOf(search);
    return members.filter((member, index) => (!role || member.role === role) && matches(texts[index] ?? ''));
  };
}

/** A lead's and a manager's scope comes from their team, so without one they manage nobody. */
export const managesNobody = ({ role, teamId }: { role: Member['role']; teamId?: string | null }) =>
  !teamId && (role === 'team_lead' || role === 'dept_manager');
