import { useHasReceipt } from '@/data/receipts';
import { useTranslation } from '@/i18n';
import { Icon, Row, Text } from '@/ui';

export function ReceiptMark({ punch }: { punch: Parameters<typeof useHasReceipt>[0] }) {
  const { t } = useTranslation('receipts');
  if (!useHasReceipt(punch)) return null;
  return (
    <Row gap={4}>
      <Icon name="shield" size={12} tone="muted" />
      <Text grow variant="caption" tone="muted">
        {t('mark')}
      </Text>
    </Row>
  );
}
