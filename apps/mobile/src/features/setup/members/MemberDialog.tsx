import { router } from 'expo-router';
import { useState } from 'react';
import type { Company } from '@/data/company';
import { addMember, inviteMember, issuePasswordReset, type Member, removeMember } from '@/data/members';
import { useTranslation } from '@/i18n';
import { Avatar, Banner, confirm, Dialog, Face, ListRow, Row, Stack, Text, toast, useAttempt } from '@/ui';
import { ContractsDialog } from '../../balance/ContractsDialog';
import { nameOf } from '../parts';
import { ChangeMemberDialog } from './ChangeMemberDialog';
import { InviteDialog } from './InviteDialog';
import { type IssuedLink, LinkDialog } from './LinkDialog';
import { MemberBadges } from './MemberBadges';
import { OfferAccountDialog } from './OfferAccountDialog';

interface MemberDialogProps {
  company: Company;
  member: Member;
  onClose: () => void;
}

/** A member's place, and everything that an admin can do about it. */
export function MemberDialog({ company, member, onClose }: MemberDialogProps) {
  const { t } = useTranslation(['setup', 'imports', 'warnings', 'common']);
  const [step, setStep] = useState<'edit' | 'move' | 'addBranch' | 'contract' | 'account' | IssuedLink>();
  const { run, failure } = useAttempt();
  const { membershipId, name, email, role, branchId, teamId, status, hasAccount, employeeNumber } = member;
  const branch = nameOf(company.branches, branchId);

  async function inviteAgain(address: string) {
    const issued = await inviteMember({ companyId: company.id, email: address, role, branchId, teamId });
    setStep({ ...issued, kind: 'invite', name });
  }

  async function resetPassword() {
    const question = { title: t('member.resetTitle', { name }), message: t('member.resetEffect') };
    if (!(await confirm({ ...question, confirmLabel: t('member.resetSubmit') }))) return;
    setStep({ ...(await issuePasswordReset({ membershipId })), kind: 'reset', name });
  }

  async function remove() {
    const question = { title: t('member.removeTitle', { name, branch }), message: t('member.removeEffect') };
    if (!(await confirm({ ...question, confirmLabel: t('common:action.remove'), danger: true }))) return;
    await removeMember({ membershipId });
    toast.success(t('member.removed', { name }));
    onClose();
  }

  if (typeof step === 'object') return <LinkDialog link={step} onClose={onClose} />;
  if (step === 'contract') return <ContractsDialog member={member} onClose={onClose} />;
  if (step === 'account') return <OfferAccountDialog member={member} onClose={onClose} />;
  if (step === 'addBranch') return <InviteDialog company={company} member={member} onClose={onClose} />;
  if (step) return <ChangeMemberDialog company={company} member={member} moving={step === 'move'} onClose={onClose} />;

  const current = status !== 'removed';
  const hasOtherBranch = company.branches.length > 1;
  return (
    <Dialog title={name} subtitle={email === name ? undefined : (email ?? undefined)} onClose={onClose}>
      <Row gap={12}>
        <Avatar name={name} size={44} />
        <Stack grow gap={0}>
          <Text strong>{t(`common:role.${role}`)}</Text>
          <Text variant="small" tone="muted">
            {[branch, nameOf(company.teams, teamId)].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <MemberBadges member={member} />
      </Row>
      {failure && <Banner kind="error" message={failure} />}
      <Face rows>
        {status !== 'active' && email && (
          <ListRow
            icon={current ? 'link' : 'undo'}
            title={t(current ? 'member.inviteAgain' : 'member.bringBack')}
            subtitle={t(current ? 'member.inviteAgainEffect' : 'member.bringBackEffect')}
            onPress={() => run(() => inviteAgain(email))}
          />
        )}
        {!current && !email && !hasAccount && employeeNumber && (
          <ListRow
            icon="undo"
            title={t('member.bringBack')}
            subtitle={t('imports:noEmail.bringBackEffect')}
            onPress={() => run(() => addMember({ companyId: company.id, name, employeeNumber, branchId, teamId }))}
          />
        )}
        {!hasAccount && (status === 'active' || (current && !email)) && (
          <ListRow icon="invite" title={t('imports:noEmail.offer')} onPress={() => setStep('account')} />
        )}
        {status !== 'invited' && (
          <ListRow
            icon="history"
            title={t('member.hours')}
            onPress={() => {
              onClose();
              router.push(`/timesheet/${membershipId}`);
            }}
          />
        )}
        {current && <ListRow icon="edit" title={t('member.edit')} onPress={() => setStep('edit')} />}
        <ListRow icon="clock" title={t('warnings:contract.title')} onPress={() => setStep('contract')} />
        {current && hasOtherBranch && (
          <ListRow icon="arrowRight" title={t('member.move')} onPress={() => setStep('move')} />
        )}
        {hasOtherBranch && email && (
          <ListRow icon="plus" title={t('member.addBranch')} onPress={() => setStep('addBranch')} />
        )}
        {status === 'active' && hasAccount && (
          <ListRow icon="key" title={t('member.reset')} onPress={() => run(resetPassword)} />
        )}
        {current && (
          <ListRow icon="void" tone="error" title={t('member.remove', { branch })} onPress={() => run(remove)} />
        )}
      </Face>
    </Dialog>
  );
}
