import type { DayKey } from '@/data/record';
import { useTranslation } from '@/i18n';
import { IconButton, Row, Text, useIsSplit } from '@/ui';
import { RecordView } from '../record/RecordView';

/** A day as the detail of a `MasterDetail`, which has its own way back where the list is hidden. */
export function RecordPane({ onClose, ...key }: DayKey & { onClose: () => void }) {
  const { t } = useTranslation(['history', 'common']);
  return (
    <>
      {useIsSplit() && (
        <Row>
          <Text grow variant="heading" role="heading" aria-level={2}>
            {t('record')}
          </Text>
          <IconButton icon="close" label={t('common:action.close')} onPress={onClose} />
        </Row>
      )}
      <RecordView {...key} />
    </>
  );
}
