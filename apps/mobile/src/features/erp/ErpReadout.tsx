import { MAX_ERP_COUNT } from '@timekeeping/contract';
import type { ErpConnection } from '@/data/erp';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Columns, Figure, Icon, type IconName, Readout, Row, Stack, Text, type Tone } from '@/ui';

const COUNT_TONES = { pending: 'text', retrying: 'caution', error: 'error' } as const;

const HEALTH = {
  idle: { tone: 'muted', icon: 'link' },
  good: { tone: 'success', icon: 'success' },
  sending: { tone: 'action', icon: 'sync' },
  resending: { tone: 'action', icon: 'sync' },
  retrying: { tone: 'caution', icon: 'warning' },
  error: { tone: 'error', icon: 'error' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

function healthOf({ counts, resending, lastSentAt }: ErpConnection): keyof typeof HEALTH {
  if (counts.retrying > 0) return 'retrying';
  if (counts.error > 0) return 'error';
  if (resending) return 'resending';
  if (counts.pending > 0) return 'sending';
  return lastSentAt ? 'good' : 'idle';
}

export function ErpReadout({ connection }: { connection: ErpConnection }) {
  const { t } = useTranslation('erp');
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const { counts, lastSentAt } = connection;
  const health = healthOf(connection);
  const { tone, icon } = HEALTH[health];
  return (
    <Readout gap={16}>
      <Row gap={12}>
        <Icon name={icon} tone={tone} size={28} />
        <Stack grow gap={0}>
          <Text strong tone={tone}>
            {t(`health.${health}`)}
          </Text>
          {lastSentAt && (
            <Text variant="small" tone="muted">
              {t('health.lastSent', { time: format.dateTime(Date.parse(lastSentAt), timeZone) })}
            </Text>
          )}
        </Stack>
      </Row>
      <Columns minWidth={84} gap={4}>
        {(['pending', 'retrying', 'error'] as const).map((state) => (
          <Figure
            key={state}
            label={t(`count.${state}`)}
            value={counts[state] < MAX_ERP_COUNT ? counts[state] : t('count.capped', { count: MAX_ERP_COUNT })}
            tone={counts[state] > 0 ? COUNT_TONES[state] : 'muted'}
          />
        ))}
      </Columns>
    </Readout>
  );
}
