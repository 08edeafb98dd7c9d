import type { ReviewKind } from '@timekeeping/contract';
import type { ReviewItem } from '@/data/review';
import { useTranslation } from '@/i18n';
import { Badge, Stack, Text, type Tone } from '@/ui';
import { useEvidence } from './useEvidence';

const TONES: Partial<Record<ReviewKind, Tone>> = {
  request: 'action',
  missing_punch: 'error',
  held_punch: 'error',
  mock_location: 'error',
  late_upload: 'muted',
};
const BRIEF_LINES = 2;

export function useKindName() {
  const { t } = useTranslation(['inbox', 'common']);
  return (kind: ReviewKind) => (kind === 'request' ? t('request') : t(`common:finding.${kind}`));
}

export function KindBadge({ kind }: { kind: ReviewKind }) {
  return <Badge label={useKindName()(kind)} tone={TONES[kind] ?? 'caution'} />;
}

/** With `brief`, a row's worth: the record has the rest. A request and a fix are never cut, since a tap applies them. */
export function Evidence({ item, brief }: { item: ReviewItem; brief?: boolean }) {
  const { t } = useTranslation(['inbox', 'record']);
  const { lines, fix } = useEvidence(item);
  const shown = brief && !item.request ? lines.slice(0, BRIEF_LINES) : lines;
  const rest = lines.length > shown.length ? [t('more', { count: lines.length - shown.length })] : [];
  return (
    <Stack gap={2}>
      <Text variant={brief ? 'small' : 'body'}>{[...shown, ...rest].join('\n')}</Text>
      {item.request && (
        <Text variant="small" tone="muted" numberOfLines={brief ? 2 : undefined}>
          {t('record:quoted', { text: item.request.reason })}
        </Text>
      )}
      {fix && (
        <Text variant="small" strong tone="action">
          {t('suggested', { fix })}
        </Text>
      )}
    </Stack>
  );
}
