import { AccountInvite } from '@timekeeping/contract';
import { useState } from 'react';
import { type Member, offerAccount } from '@/data/members';
import { useTranslation } from '@/i18n';
import { FormDialog, Text, TextField, useForm } from '@/ui';
import { type IssuedLink, LinkDialog } from './LinkDialog';

export function OfferAccountDialog({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useTranslation(['imports', 'setup']);
  const { membershipId, name } = member;
  const [link, setLink] = useState<IssuedLink>();
  const form = useForm(AccountInvite, { email: member.email ?? undefined }, async ({ email }) =>
    setLink({ ...(await offerAccount({ membershipId, email })), kind: 'invite', name }),
  );
  if (link) return <LinkDialog link={link} onClose={onClose} />;
  return (
    <FormDialog
      form={form}
      title={t('noEmail.offer')}
      subtitle={name}
      submitLabel={t('setup:invite.submit')}
      onClose={onClose}
    >
      <Text>{t('noEmail.offerEffect')}</Text>
      <TextField
        {...form.field('email')}
        kind="email"
        autoComplete="off"
        label={t('noEmail.email')}
        onChange={(email) => form.set('email', email || undefined)}
      />
    </FormDialog>
  );
}
