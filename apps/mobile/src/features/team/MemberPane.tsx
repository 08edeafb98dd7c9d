import { useEffect } from 'react';
import { refreshMemberStatus, type TeamMember, useMemberStatus } from '@/data/status';
import { useTranslation } from '@/i18n';
import { IconButton, QueryView, Row, Stack, Text } from '@/ui';
import { MemberDetail, useMemberLine } from './MemberDetail';
import { useFreshness } from './useFreshness';

interface MemberPaneProps {
  membershipId: string;
  /** The member's row in the hub, which hears of a punch first. */
  row: TeamMember | undefined;
  onClose: () => void;
}

/** Member detail beside the hub's table. */
export function MemberPane({ membershipId, row, onClose }: MemberPaneProps) {
  const { t } = useTranslation(['team', 'common']);
  const status = useMemberStatus(membershipId);
  const { now } = useFreshness(status);
  const line = useMemberLine(status.data);

  const behind =
    row && status.data && (row.lastPunchAt !== status.data.lastPunchAt || row.status !== status.data.status);
  useEffect(() => {
    if (behind) refreshMemberStatus(membershipId);
  }, [behind, membershipId]);

  return (
    <>
      <Row align="flex-start">
        <Stack grow gap={2}>
          <Text variant="heading" role="heading" aria-level={2}>
            {status.data?.name ?? row?.name ?? t('member.title')}
          </Text>
          <Text variant="small" tone="muted">
            {line}
          </Text>
        </Stack>
        <IconButton icon="close" label={t('common:action.close')} onPress={onClose} />
      </Row>
      <QueryView query={status}>{(member) => <MemberDetail member={member} now={now} />}</QueryView>
    </>
  );
}
