import type { Member } from '@/data/members';
import { useTranslation } from '@/i18n';
import { Badge, Row } from '@/ui';
import { managesNobody } from './roster';

export function MemberBadges({ member }: { member: Member }) {
  const { t } = useTranslation('setup');
  const { status } = member;
  return (
    <Row wrap gap={4}>
      <Badge label={t(`members.status.${status}`)} tone={status === 'invited' ? 'action' : 'muted'} />
      {status !== 'removed' && managesNobody(member) && <Badge tone="caution" icon="warning" label={t('noTeam')} />}
    </Row>
  );
}
