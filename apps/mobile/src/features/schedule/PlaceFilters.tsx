import type { ReactNode } from 'react';
import { useCompany } from '@/data/company';
import { useTranslation } from '@/i18n';
import { Select, Stack } from '@/ui';
import { optionsOf } from '../setup/parts';

export interface PlaceFilter {
  branchId?: string;
  teamId?: string;
}

interface PlaceFiltersProps {
  filter: PlaceFilter;
  onChange: (filter: PlaceFilter) => void;
  /** Side by side with no labels, or else stacked as in a form. */
  inRow: boolean;
}

export const FILTER_SIZE = { flexGrow: 1, flexBasis: 140, maxWidth: 240 };

/** Only the choices that the user has: one branch or one team needs no picker. */
export function PlaceFilters({ filter, onChange, inRow }: PlaceFiltersProps) {
  const { t } = useTranslation(['schedule', 'common']);
  const { branches = [], teams = [] } = useCompany().data ?? {};
  const teamsHere = teams.filter(({ branchId }) => branchId === (filter.branchId ?? branchId));
  const branchOf = (id: string) => (filter.branchId ? undefined : branches.find((branch) => branch.id === id)?.name);
  const sized = (field: ReactNode) => <Stack style={inRow && FILTER_SIZE}>{field}</Stack>;
  return (
    <>
      {branches.length > 1 &&
        sized(
          <Select
            hideLabel={inRow}
            label={t('common:word.branch')}
            noneLabel={t('filter.allBranches')}
            options={optionsOf(branches)}
            value={filter.branchId}
            onChange={(branchId: string | null) => onChange({ branchId: branchId ?? undefined })}
          />,
        )}
      {teamsHere.length > 1 &&
        sized(
          <Select
            hideLabel={inRow}
            label={t('common:word.team')}
            noneLabel={t('filter.allTeams')}
            options={teamsHere.map(({ id, name, branchId }) => ({
              value: id,
              label: name,
              detail: branchOf(branchId),
            }))}
            value={filter.teamId}
            onChange={(teamId: string | null) => onChange({ ...filter, teamId: teamId ?? undefined })}
          />,
        )}
    </>
  );
}
