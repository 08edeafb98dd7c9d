import type { ReactNode } from 'react';
import { useCompany } from '@/data/company';
import { useTranslation } from '@/i18n';
import { SearchField, Select, Stack, useIsWide } from '@/ui';

export interface CrewFilter {
  branchId?: string;
  teamId?: string;
  search: string;
}

/** Only the choices that the user has: one branch or one team needs no picker. */
export function CrewFilters({ filter, onChange }: { filter: CrewFilter; onChange: (filter: CrewFilter) => void }) {
  const { t } = useTranslation(['schedule', 'common']);
  const wide = useIsWide();
  const { branches = [], teams = [] } = useCompany().data ?? {};
  const teamsHere = teams.filter(({ branchId }) => branchId === (filter.branchId ?? branchId));
  const branchOf = (id: string) => (filter.branchId ? undefined : branches.find((branch) => branch.id === id)?.name);
  const sized = (field: ReactNode) => (
    <Stack style={wide && { flexGrow: 1, flexBasis: 140, maxWidth: 220 }}>{field}</Stack>
  );
  return (
    <>
      {branches.length > 1 &&
        sized(
          <Select
            hideLabel={wide}
            label={t('common:word.branch')}
            noneLabel={t('filter.allBranches')}
            options={branches.map(({ id, name }) => ({ value: id, label: name }))}
            value={filter.branchId}
            onChange={(branchId: string | null) => onChange({ search: filter.search, branchId: branchId ?? undefined })}
          />,
        )}
      {teamsHere.length > 1 &&
        sized(
          <Select
            hideLabel={wide}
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
      {sized(
        <SearchField
          label={t('filter.search')}
          value={filter.search}
          onChange={(search) => onChange({ ...filter, search })}
        />,
      )}
    </>
  );
}
