import { OfMembership, Reason } from '@timekeeping/contract';
import * as v from 'valibot';
import { eraseFormerMember, type PrivacyOverview } from '@/data/privacy';
import { useTranslation } from '@/i18n';
import { FormDialog, Select, Stack, TextField, toast, useForm } from '@/ui';
import { EraseWarning } from './EraseWarning';

const Erasure = v.object({ ...OfMembership, reason: Reason });

export function FormerMemberDialog({ overview, onClose }: { overview: PrivacyOverview; onClose: () => void }) {
  const { t } = useTranslation('privacy');
  const form = useForm(Erasure, { membershipId: '', reason: '' }, async (erasure) => {
    await eraseFormerMember(erasure);
    toast.success(t('decide.saved.done'));
    onClose();
  });
  // With the address, so that two people of one name are not mixed up.
  const options = overview.formerMembers.map(({ membershipId, name, email }) => ({
    value: membershipId,
    label: email && email !== name ? `${name} (${email})` : name,
  }));
  return (
    <FormDialog danger title={t('former.title')} form={form} submitLabel={t('decide.submit.done')} onClose={onClose}>
      <Stack role="form" gap={16}>
        <Select label={t('former.who')} options={options} {...form.field('membershipId')} />
        <EraseWarning retentionYears={overview.settings.retentionYears} />
        <TextField multiline label={t('decide.reason')} hint={t('former.reasonHint')} {...form.field('reason')} />
      </Stack>
    </FormDialog>
  );
}
