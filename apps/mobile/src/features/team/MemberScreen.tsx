import { useLocalSearchParams } from 'expo-router';
import { useMemberStatus } from '@/data/status';
import { useTranslation } from '@/i18n';
import { QueryView, Screen } from '@/ui';
import { MemberDetail, useMemberLine } from './MemberDetail';
import { StaleBanner } from './StaleBanner';
import { useFreshness } from './useFreshness';

export function MemberScreen() {
  const { t } = useTranslation('team');
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  const status = useMemberStatus(membershipId);
  const { now, staleSince } = useFreshness(status);
  const line = useMemberLine(status.data);
  return (
    <Screen title={status.data?.name ?? t('member.title')} subtitle={line} back="/team" onRefresh={status.refetch}>
      <QueryView query={status}>
        {(member) => (
          <>
            <StaleBanner since={staleSince} />
            <MemberDetail member={member} now={now} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
