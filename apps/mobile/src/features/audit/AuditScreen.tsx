import { router, useLocalSearchParams } from 'expo-router';
import { refreshAudit } from '@/data/audit';
import { useTranslation } from '@/i18n';
import { Screen, Tabs } from '@/ui';
import { CorrectionReport } from './CorrectionReport';
import { DownloadButton } from './DownloadButton';
import { useTrailFilter } from './filters';
import { TeamTrail } from './TeamTrail';

const VIEWS = ['trail', 'report'] as const;

/** The choices are in the address, so that what was found can be bookmarked and sent on. */
export function AuditScreen() {
  const { t } = useTranslation('audit');
  const view = useLocalSearchParams<{ view?: string }>().view === 'report' ? 'report' : 'trail';
  const filter = useTrailFilter();
  const download = view === 'trail' && <DownloadButton file={filter} of={t('view.trail')} />;
  return (
    <Screen title={t('title')} actions={download} onRefresh={refreshAudit}>
      <Tabs
        options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={(chosen) => router.setParams({ view: chosen })}
      />
      {view === 'trail' ? <TeamTrail /> : <CorrectionReport />}
    </Screen>
  );
}
