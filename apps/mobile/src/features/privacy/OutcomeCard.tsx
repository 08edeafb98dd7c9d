import type { ReactNode } from 'react';
import type { DeletionOutcome } from '@/data/privacy';
import { useTranslation } from '@/i18n';
import { useDateOf } from '@/i18n/useDateOf';
import { Face, Row, Stack, Text } from '@/ui';
import { StatusBadge } from './StatusBadge';

/** A request as the person who made it sees it. */
export function OutcomeCard({ outcome, children }: { outcome: DeletionOutcome; children?: ReactNode }) {
  const { t } = useTranslation('privacy');
  const { companyName, status, reason, createdAt, decidedAt, purgeAt } = outcome;
  const dateOf = useDateOf(outcome.timeZone);
  return (
    <Face gap={12}>
      <Row gap={12} align="flex-start">
        <Stack grow gap={2}>
          <Text strong>{t('outcome.title', { company: companyName })}</Text>
          <Text variant="small" tone="muted">
            {t(decidedAt ? 'outcome.datesDecided' : 'outcome.dates', {
              asked: dateOf(createdAt),
              decided: dateOf(decidedAt),
            })}
          </Text>
        </Stack>
        <Stack>
          <StatusBadge status={status} />
        </Stack>
      </Row>
      <Text>{t(`outcome.${status}`, { date: dateOf(purgeAt) })}</Text>
      {reason && (
        <Stack gap={2}>
          <Text variant="label">{t('outcome.reason')}</Text>
          <Text>{reason}</Text>
        </Stack>
      )}
      {children}
    </Face>
  );
}
