import { MEMBER_STATUSES } from '@timekeeping/contract';
import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { useCompany } from '@/data/company';
import { useTranslation } from '@/i18n';
import { Chips, Row, SearchField, Select } from '@/ui';
import { useFilter } from './filter';

export function HubFilters() {
  const { t } = useTranslation(['team', 'common']);
  const [filter, change] = useFilter();
  const statuses = MEMBER_STATUSES.map((value) => ({ value, label: t(`common:state.${value}`), lamp: value }));
  return (
    <Row wrap>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 260 }}>
        <SearchField label={t('search')} value={filter.search} onChange={(search) => change({ search })} />
      </View>
      {/* One line, so that on a phone the list starts on the first screen. */}
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={{ flexGrow: 0 }}>
        <Chips
          label={t('common:word.status')}
          options={[{ value: 'all' as const, label: t('common:word.all') }, ...statuses]}
          value={filter.status}
          onChange={(status) => change({ status })}
        />
      </ScrollView>
    </Row>
  );
}

/** Offers branches and teams only where there are several. */
export function PlaceFilter() {
  const { t } = useTranslation(['team', 'common']);
  const [filter, change] = useFilter();
  const company = useCompany().data;
  const options = useMemo(() => {
    const { branches = [], teams = [] } = company ?? {};
    const branchNames = new Map(branches.map(({ id, name }) => [id, name]));
    return [
      branches.map(({ id, name }) => ({ value: id, label: name, detail: t('common:word.branch') })),
      teams.map(({ id, name, branchId }) => ({ value: id, label: name, detail: branchNames.get(branchId) })),
    ].flatMap((places) => (places.length > 1 ? places : []));
  }, [company, t]);
  if (options.length === 0) return null;
  return (
    <View style={{ width: 156 }}>
      <Select
        hideLabel
        label={t('place')}
        noneLabel={t('everywhere')}
        options={options}
        value={filter.placeId}
        onChange={(placeId: string | null) => change({ placeId })}
      />
    </View>
  );
}
