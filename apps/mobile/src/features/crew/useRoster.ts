import { foldForSearch } from '@timekeeping/contract';
import { useMemo } from 'react';
import { useMe, useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { type CrewMember, useClock, useOutbox } from '@/sync';
import { isPunch } from '@/sync/items';

export type RosterRow = ReturnType<typeof useRoster>[number];

/** The user first, then the crew by name, each with what became of the last punch that this device made for them. */
export function useRoster(members: readonly CrewMember[]) {
  const { t } = useTranslation('crew');
  const { membershipId } = useWorkspace();
  const name = t('you', { name: useMe().data?.user.displayName ?? '' });
  const { state, lastPunchAt, open, loading } = useClock();
  const { items } = useOutbox();
  const deadline = open?.deadline ?? null;
  // A stint at another branch is ended there.
  const isHere = !loading && (!open || open.membershipId === membershipId);

  return useMemo(() => {
    const deliveries = new Map(items.filter(isPunch).map((item) => [item.membershipId, item.delivery.state]));
    const rowOf = (member: CrewMember) => ({
      ...member,
      searchKey: foldForSearch(member.name),
      delivery: deliveries.get(member.membershipId),
    });
    const own = isHere ? [rowOf({ membershipId, name, state, lastPunchAt, deadline, own: true })] : [];
    return [...own, ...members.map(rowOf).sort((a, b) => (a.searchKey < b.searchKey ? -1 : 1))];
  }, [members, items, isHere, membershipId, name, state, lastPunchAt, deadline]);
}

export const isOverdue = ({ deadline }: CrewMember, now: number): boolean => deadline !== null && deadline <= now;
