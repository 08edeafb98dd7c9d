import type { Outputs, ReviewKind } from '@timekeeping/contract';
import { useTranslation } from '@/i18n';
import { Chips, Select, useIsWide } from '@/ui';
import { useKindName } from './Evidence';

interface KindFilterProps {
  counts: Outputs['review']['counts'];
  value: ReviewKind | undefined;
  onChange: (kind: ReviewKind | undefined) => void;
}

export function KindFilter({ counts, value, onChange }: KindFilterProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const kindName = useKindName();
  const options = [
    { value: 'all' as const, label: t('common:word.all'), count: counts.total },
    ...counts.kinds.map(({ kind, count }) => ({ value: kind, label: kindName(kind), count })),
  ];
  const props = {
    label: t('show'),
    value: value ?? ('all' as const),
    onChange: (kind: ReviewKind | 'all') => onChange(kind === 'all' ? undefined : kind),
  };
  // A dozen chips would fill a phone's screen.
  return useIsWide() ? (
    <Chips {...props} options={options} />
  ) : (
    <Select
      {...props}
      hideLabel
      options={options.map((option) => ({ value: option.value, label: t('counted', option) }))}
    />
  );
}
