import type { ReactNode } from 'react';
import { useCompany } from '@/data/company';
import { useTranslation } from '@/i18n';
import { SearchField, Select, Stack, useIsWide } from '@/ui';

interface PlaceFilter {
  branchId?: string;
  teamId?: string;
}

export interface CrewFilter extends PlaceFilter {
  search: string;
}

interface PlaceFiltersProps {
  filter: PlaceFilter;
  onChange: (filter: PlaceFilter) => void;
  /** Side by side with no labels, or else stacked as in a form. */
  inRow: boolean;
}

const IN_ROW = { flexGrow: 1, flexBasis: 140, maxWidth: 220 };

/** Only the choices that the user has: one branch or one team needs no picker. */
export function PlaceFilters({ filter, onChange, inRow }: PlaceFiltersProps) {
  const { t } = useTranslation(['schedule', 'common']);
  const { branches = [], teams = [] } = useCompany().data ?? {};
  const teamsHere = teams.filter(({ branchId }) => branchId === (filter.branchId ?? branchId));
  const branchOf = (id: string) => (filter.branchId ? undefined : branches.find((branch) => branch.id === id)?.name);
  const sized = (field: ReactNode) => <Stack style={inRow && IN_ROW}>{field}</Stack>;
  return (
    <>
      {branches.length > 1 &&
        sized(
          <Select
            hideLabel={inRow}
            label={t('common:word.branch')}
            noneLabel={t('filter.allBranches')}
            options={branches.map(({ id, name }) => ({ value: id, label: name }))}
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

export function CrewFilters({ filter, onChange }: { filter: CrewFilter; onChange: (filter: CrewFilter) => void }) {
  const { t } = useTranslation('schedule');
  const wide = useIsWide();
  return (
    <>
      <PlaceFilters inRow={wide} filter={filter} onChange={(place) => onChange({ ...place, search: filter.search })} />
      <Stack style={wide && IN_ROW}>
        <SearchField
          label={t('filter.search')}
          value={filter.search}
          onChange={(search) => onChange({ ...filter, search })}
        />
      </Stack>
    </>
  );
}
