import { useEffect, useRef } from 'react';
import { refreshHistory } from '@/data/history';
import { useMe } from '@/data/me';
import type { MemberStatus } from '@/data/status';
import { useTranslation } from '@/i18n';
import { Section } from '@/ui';
import { HistoryView } from '../history/HistoryView';
import { LastPunch } from './LastPunch';

/** Who someone is, for the line under their name. */
export function useMemberLine(member: MemberStatus | undefined): string | undefined {
  const { t } = useTranslation();
  if (!member) return undefined;
  return [t(`role.${member.role}`), member.teamName, member.branchName, member.email].filter(Boolean).join(' · ');
}

export function MemberDetail({ member, now }: { member: MemberStatus; now: number }) {
  const { t } = useTranslation('team');
  // The member's own company decides whether a map host may learn where they punched.
  const tiles = useMe().data?.workspaces.find(({ companyId }) => companyId === member.companyId)?.tiles ?? null;

  const punchInHistory = useRef(member.lastPunchAt);
  useEffect(() => {
    if (punchInHistory.current !== member.lastPunchAt) refreshHistory();
    punchInHistory.current = member.lastPunchAt;
  }, [member.lastPunchAt]);

  return (
    <>
      <LastPunch member={member} now={now} tiles={tiles} />
      <Section title={t('member.history')}>
        <HistoryView membershipId={member.membershipId} />
      </Section>
    </>
  );
}
