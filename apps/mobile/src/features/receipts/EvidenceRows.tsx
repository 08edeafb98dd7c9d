import { useState } from 'react';
import { saveReceipts, useReceiptCount, useReceiptReport } from '@/data/receipts';
import { useTranslation } from '@/i18n';
import { Banner, Face, ListRow, useAttempt } from '@/ui';
import { PackDialog } from './PackDialog';

/** Needs no workspace, since someone who has been removed may need these most. */
export function EvidenceRows({ activeCompanyId }: { activeCompanyId?: string }) {
  const { t } = useTranslation('receipts');
  const { employers } = useReceiptReport();
  const hasReceipts = Boolean(useReceiptCount().data);
  const saving = useAttempt();
  const [choosing, setChoosing] = useState(false);
  const companyId = activeCompanyId ?? employers[0]?.companyId;
  if (!hasReceipts && !companyId) return null;
  return (
    <>
      <Face rows>
        {hasReceipts && (
          <ListRow
            icon="download"
            title={t('save.title')}
            subtitle={t('save.about')}
            onPress={() => saving.run(saveReceipts)}
          />
        )}
        {companyId && (
          <ListRow icon="file" title={t('pack.title')} subtitle={t('pack.about')} onPress={() => setChoosing(true)} />
        )}
      </Face>
      {saving.failure && <Banner kind="error" message={saving.failure} />}
      {choosing && companyId && (
        <PackDialog companyId={companyId} employers={employers} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
