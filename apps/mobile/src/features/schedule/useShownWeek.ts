import { foldForSearch, holdsWordsOf } from '@timekeeping/contract';
import { localDate, MINUTE } from '@timekeeping/rules';
import { useMemo, useState } from 'react';
import { useCompany } from '@/data/company';
import { useWorkspace } from '@/data/me';
import { useWeek } from '@/data/schedule';
import { useNow } from '@/platform/use-now';
import type { CrewFilter } from './CrewFilters';

/** The week and the people that the editor shows. It opens on today, at the active branch. */
export function useShownWeek() {
  const workspace = useWorkspace();
  const [filter, setFilter] = useState<CrewFilter>({ branchId: workspace.branchId, search: '' });
  const { search, ...crew } = filter;
  const company = useCompany().data;
  const branch = company?.branches.find(({ id }) => id === crew.branchId);
  const team = company?.teams.find(({ id }) => id === crew.teamId);
  const today = localDate(useNow(MINUTE), (branch ?? workspace).timeZone);
  const [date, setDate] = useState(today);

  const query = useWeek({ date, ...crew });
  const week = useMemo(() => {
    if (!query.data || !search) return query.data;
    const matches = holdsWordsOf(search);
    return { ...query.data, members: query.data.members.filter(({ name }) => matches(foldForSearch(name))) };
  }, [query.data, search]);

  const isCurrent = week ? week.from <= today && today <= week.to : date === today;
  return { query, week, today, isCurrent, date, setDate, filter, setFilter, branch, team };
}
