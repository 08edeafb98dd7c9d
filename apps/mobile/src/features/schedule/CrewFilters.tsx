import { useTranslation } from '@/i18n';
import { SearchField, Stack, useIsWide } from '@/ui';
import { FILTER_SIZE, type PlaceFilter, PlaceFilters } from './PlaceFilters';

export interface CrewFilter extends PlaceFilter {
  search: string;
}

export function CrewFilters({ filter, onChange }: { filter: CrewFilter; onChange: (filter: CrewFilter) => void }) {
  const { t } = useTranslation('schedule');
  const wide = useIsWide();
  return (
    <>
      <PlaceFilters inRow={wide} filter={filter} onChange={(place) => onChange({ ...place, search: filter.search })} />
      <Stack style={wide && FILTER_SIZE}>
        <SearchField
          label={t('filter.search')}
          value={filter.search}
          onChange={(search) => onChange({ ...filter, search })}
        />
      </Stack>
    </>
  );
}
