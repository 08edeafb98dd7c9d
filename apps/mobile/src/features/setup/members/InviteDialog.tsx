import { NewInvite } from '@timekeeping/contract';
import { useState } from 'react';
import type { Company } from '@/data/company';
import { useWorkspace } from '@/data/me';
import { inviteMember, type Member } from '@/data/members';
import { useTranslation } from '@/i18n';
import { Button, FormDialog, Text, TextField, useForm } from '@/ui';
import { type IssuedLink, LinkDialog } from './LinkDialog';
import { onlyTeamAt, PlaceFields } from './PlaceFields';

interface InviteDialogProps {
  company: Company;
  /** Invites someone who is already a member to one more branch. */
  member?: Member;
  onNoEmail?: () => void;
  onClose: () => void;
}

export function InviteDialog({ company, member, onNoEmail, onClose }: InviteDialogProps) {
  const { t } = useTranslation(['setup', 'imports', 'common']);
  const workspace = useWorkspace();
  const [link, setLink] = useState<IssuedLink>();
  const branches = company.branches.filter(({ id }) => id !== member?.branchId);
  const branchId = member ? branches[0]?.id : workspace.branchId;
  const form = useForm(
    NewInvite,
    { email: member?.email ?? '', role: member?.role ?? 'employee', branchId, teamId: onlyTeamAt(company, branchId) },
    async (invite) => {
      const issued = await inviteMember({ companyId: company.id, ...invite });
      setLink({ ...issued, kind: 'invite', name: member?.name ?? invite.name ?? invite.email });
    },
  );

  function inviteAnother() {
    form.reset({ ...form.values, email: '', name: undefined });
    setLink(undefined);
  }

  if (link) return <LinkDialog link={link} onAnother={member ? undefined : inviteAnother} onClose={onClose} />;
  return (
    <FormDialog
      form={form}
      title={member ? t('member.addBranch') : t('invite.title')}
      subtitle={member?.name}
      submitLabel={t('invite.submit')}
      onClose={onClose}
    >
      {member ? (
        <Text>{t('member.addBranchEffect')}</Text>
      ) : (
        <>
          <TextField
            {...form.field('email')}
            autoFocus
            kind="email"
            autoComplete="off"
            label={t('common:word.email')}
          />
          <TextField
            {...form.field('name')}
            kind="name"
            label={t('invite.name')}
            hint={t('invite.nameHint')}
            onChange={(name) => form.set('name', name || undefined)}
          />
        </>
      )}
      <PlaceFields company={company} branches={branches} form={form} />
      {onNoEmail && <Button variant="quiet" icon="plus" label={t('imports:noEmail.open')} onPress={onNoEmail} />}
    </FormDialog>
  );
}
