import { refreshHistory } from '@/data/history';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { Screen } from '@/ui';
import { HistoryView } from './HistoryView';

export function HistoryScreen() {
  const { t } = useTranslation('history');
  const { membershipId, branchName } = useWorkspace();
  return (
    <Screen title={t('title')} subtitle={branchName} onRefresh={refreshHistory}>
      <HistoryView membershipId={membershipId} />
    </Screen>
  );
}
