import type { LocalDate } from '@timekeeping/rules';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useWorkspace, WorkspaceContext } from '@/data/me';
import { useSession } from '@/data/session';
import { useTranslation } from '@/i18n';
import { MasterDetail, Screen, Section, useIsSplit } from '@/ui';
import { EvidenceRows } from '../receipts/EvidenceRows';
import { Detour } from '../shell/detour';
import { WithMe } from '../shell/WithMe';
import { HistoryView } from './HistoryView';
import { RecordPane } from './RecordPane';

/** One's days at a company that one has left. It stands outside the app's shell, which needs a present workspace. */
export function FormerHistoryScreen() {
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  if (!useSession().account) return <Detour to="/sign-in" />;
  return (
    <WithMe>
      {({ formerWorkspaces }) => {
        const workspace = formerWorkspaces.find((former) => former.membershipId === membershipId && former.leftOn);
        if (!workspace) return <Redirect href="/workspaces" />;
        return (
          <WorkspaceContext value={workspace}>
            <FormerHistory />
          </WorkspaceContext>
        );
      }}
    </WithMe>
  );
}

function FormerHistory() {
  const { t } = useTranslation(['history', 'workspaces', 'receipts']);
  const { membershipId, companyId, companyName, branchName } = useWorkspace();
  const [date, setDate] = useState<LocalDate | null>(null);
  const split = useIsSplit();
  const close = () => setDate(null);
  const list = (
    <ScrollView contentContainerStyle={{ gap: 16 }}>
      <HistoryView membershipId={membershipId} activeDate={date} onOpenDay={setDate} />
      <Section title={t('receipts:copies')}>
        <EvidenceRows activeCompanyId={companyId} />
      </Section>
    </ScrollView>
  );
  const record = date && <RecordPane membershipId={membershipId} date={date} onClose={close} />;
  const subtitle = t('workspaces:name', { companyName, branchName });
  return (
    <Screen title={t('title')} subtitle={subtitle} back={date && !split ? undefined : '/workspaces'} scroll={false}>
      <MasterDetail master={list} detail={record} detailWidth="40%" onClose={close} />
    </Screen>
  );
}
