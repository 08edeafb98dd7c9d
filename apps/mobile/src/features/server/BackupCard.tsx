import { MINUTE } from '@timekeeping/rules';
import type { Backups } from '@/data/operator';
import { deviceTimeZone, useFormat, useTranslation } from '@/i18n';
import { useNow } from '@/platform/use-now';
import { Badge, Banner, Columns, Divider, Face, Figure, Icon, Row, Stack, Text } from '@/ui';

const ICONS = { folder: 'server', bucket: 'lock' } as const;
const BADGES = {
  underWay: { tone: 'action', icon: 'sync' },
  failed: { tone: 'error', icon: 'error' },
  good: { tone: 'success', icon: 'success' },
} as const;

function sizeOf(bytes: number) {
  if (bytes < 1e6) return { unit: 'kB', value: Math.ceil(bytes / 1e3) } as const;
  return bytes < 1e9 ? ({ unit: 'MB', value: bytes / 1e6 } as const) : ({ unit: 'GB', value: bytes / 1e9 } as const);
}

export function BackupCard({ backups: { target, place, underWay, nextAt, lastGood, failure } }: { backups: Backups }) {
  const { t } = useTranslation('server');
  const format = useFormat();
  const now = useNow(MINUTE);
  const when = (time: string) => format.dateTime(Date.parse(time), deviceTimeZone());
  const state = underWay ? 'underWay' : failure ? 'failed' : 'good';
  const size = lastGood && sizeOf(lastGood.bytes);
  return (
    <Face role="group" aria-label={t(`target.${target}.title`)}>
      <Row gap={12} align="flex-start">
        <Icon name={ICONS[target]} tone="muted" />
        <Stack grow gap={2}>
          <Text strong>{t(`target.${target}.title`)}</Text>
          <Text variant="small" tone="muted">
            {t(`target.${target}.summary`)}
          </Text>
        </Stack>
        <Badge label={t(`state.${state}`)} {...BADGES[state]} />
      </Row>
      {failure && <Banner kind="error" title={t('failedAt', { time: when(failure.at) })} message={failure.message} />}
      <Columns minWidth={240}>
        <Figure
          label={t('lastGood')}
          value={lastGood ? format.ago(Date.parse(lastGood.at), now) : t('noneYet')}
          detail={lastGood ? when(lastGood.at) : undefined}
        />
        {size && <Figure label={t('size')} value={t(`unit.${size.unit}`, { value: format.number(size.value) })} />}
      </Columns>
      <Divider />
      <Stack gap={2}>
        <Text variant="small" selectable>
          {lastGood ? `${place.replace(/\/$/, '')}/${lastGood.name}` : place}
        </Text>
        {!underWay && (
          <Text variant="small" tone="muted">
            {t('next', { time: when(nextAt) })}
          </Text>
        )}
      </Stack>
    </Face>
  );
}
