import { useState } from 'react';
import { type DeletionRequest, type PrivacyOverview, usePrivacyOverview } from '@/data/privacy';
import { SectionScreen } from '@/features/setup/SectionScreen';
import { useTranslation } from '@/i18n';
import { Face, ListRow, QueryView, Section } from '@/ui';
import { DecisionDialog } from './DecisionDialog';
import { FormerMemberDialog } from './FormerMemberDialog';
import { RequestList } from './RequestList';
import { RetentionForm } from './RetentionForm';

export function PrivacyScreen() {
  const overview = usePrivacyOverview();
  return (
    <SectionScreen section="privacy" onRefresh={overview.refetch}>
      <QueryView query={overview}>{(loaded) => <Privacy overview={loaded} />}</QueryView>
    </SectionScreen>
  );
}

function Privacy({ overview }: { overview: PrivacyOverview }) {
  const { t } = useTranslation('privacy');
  const { settings, requests, formerMembers } = overview;
  const [dialog, setDialog] = useState<DeletionRequest | 'former' | null>(null);
  const close = () => setDialog(null);
  return (
    <>
      <Section title={t('requests.title')}>
        <RequestList requests={requests} onDecide={setDialog} />
        {formerMembers.length > 0 && (
          <Face rows>
            <ListRow
              icon="trash"
              title={t('former.title')}
              subtitle={t('former.subtitle', { count: formerMembers.length })}
              onPress={() => setDialog('former')}
            />
          </Face>
        )}
      </Section>
      <Section title={t('keep.title')}>
        <RetentionForm key={`${settings.retentionYears} ${settings.coordinateDays}`} settings={settings} />
      </Section>
      {dialog === 'former' ? (
        <FormerMemberDialog overview={overview} onClose={close} />
      ) : (
        dialog && <DecisionDialog request={dialog} retentionYears={settings.retentionYears} onClose={close} />
      )}
    </>
  );
}
