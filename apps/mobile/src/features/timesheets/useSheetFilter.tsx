import { useDeferredValue, useMemo, useState } from 'react';
import type { Timesheet } from '@/data/periods';
import { useTranslation } from '@/i18n';
import { Chips, Row, SearchField, Select, Stack } from '@/ui';
import { countsOf, FILTER_KEYS, type FilterKey, having, searched } from './standing';
import { useOwnIds } from './useApproval';

/** The totals and the counts follow the branch, but not the search or the chips. */
export function useSheetFilter(sheets: readonly Timesheet[]) {
  const { t } = useTranslation(['timesheets', 'common']);
  const ownIds = useOwnIds();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<FilterKey>('all');
  const [branchId, setBranchId] = useState<string | null>(null);
  const words = useDeferredValue(search);

  const branches = useMemo(() => {
    const names = new Map(sheets.map((sheet) => [sheet.branchId, sheet.branchName]));
    return [...names].map(([value, label]) => ({ value, label })).sort((a, b) => a.label.localeCompare(b.label));
  }, [sheets]);
  const inBranch = useMemo(
    () => sheets.filter((sheet) => !branchId || sheet.branchId === branchId),
    [sheets, branchId],
  );
  const counts = useMemo(() => countsOf(inBranch, ownIds), [inBranch, ownIds]);
  // When the last of a kind is dealt with, the list goes back to everyone.
  const filter = counts[chosen] > 0 ? chosen : 'all';
  const rows = useMemo(() => searched(having(inBranch, filter, ownIds), words), [inBranch, filter, ownIds, words]);

  const options = FILTER_KEYS.filter((key) => key === 'all' || counts[key] > 0).map((value) => ({
    value,
    label: t(`filter.${value}`),
    count: counts[value],
  }));
  const controls = (
    <Row wrap>
      <Stack style={{ flexGrow: 1, flexBasis: 150 }}>
        <SearchField label={t('common:action.search')} value={search} onChange={setSearch} />
      </Stack>
      {branches.length > 1 && (
        <Stack style={{ flexGrow: 1, flexBasis: 150, maxWidth: 240 }}>
          <Select
            hideLabel
            label={t('common:word.branch')}
            noneLabel={t('filter.allBranches')}
            options={branches}
            value={branchId}
            onChange={setBranchId}
          />
        </Stack>
      )}
      <Stack style={{ flexShrink: 1 }}>
        <Chips label={t('filter.label')} options={options} value={filter} onChange={setChosen} />
      </Stack>
    </Row>
  );
  return { inBranch, rows, controls };
}
