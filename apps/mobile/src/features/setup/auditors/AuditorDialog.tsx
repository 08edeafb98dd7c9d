import { MAX_AUDIT_DAYS, NewAuditor } from '@timekeeping/contract';
import { addDays, localDate } from '@timekeeping/rules';
import { useState } from 'react';
import { type Auditor, changeAuditor, endAuditor, inviteAuditor } from '@/data/auditors';
import type { Company } from '@/data/company';
import { useTranslation } from '@/i18n';
import { Columns, DateField, FormDialog, Select, Switch, TextField, toast, useForm } from '@/ui';
import { DangerButton } from '../DangerButton';
import { type IssuedLink, LinkDialog } from '../members/LinkDialog';
import { optionsOf } from '../parts';

const USUAL_DAYS = 30;

interface AuditorDialogProps {
  company: Company;
  auditor?: Auditor;
  onClose: () => void;
}

/** Changes the terms of someone who has accepted. Anyone else gets a new link with them. */
export function AuditorDialog({ company, auditor, onClose }: AuditorDialogProps) {
  const { t } = useTranslation(['auditor', 'setup', 'common']);
  const [link, setLink] = useState<IssuedLink>();
  const companyId = company.id;
  const today = localDate(Date.now(), company.timeZone);
  const running = auditor && auditor.status !== 'ended' ? auditor : undefined;
  const defaults = {
    ...{ name: '', branchId: null, seesCoordinates: false, seesPayrollDetails: false, ...auditor },
    email: auditor?.email ?? '',
    lastDate: running?.lastDate ?? addDays(today, USUAL_DAYS),
  };
  const form = useForm(NewAuditor, defaults, async ({ name, email, ...terms }) => {
    if (!auditor?.accepted) {
      return setLink({ ...(await inviteAuditor({ companyId, name, email, ...terms })), kind: 'audit', name });
    }
    await changeAuditor({ companyId, id: auditor.id, ...terms });
    toast.success(t('setup:saved', { name }));
    onClose();
  });

  async function end({ id, name }: Auditor) {
    await endAuditor({ companyId, id });
    toast.success(t('form.endDone', { name }));
    onClose();
  }

  if (link) return <LinkDialog link={link} onClose={onClose} />;
  const again = auditor?.accepted ? (running ? 'change' : 'renew') : 'inviteAgain';
  return (
    <FormDialog
      form={form}
      title={t(auditor ? `form.${again}` : 'list.invite')}
      subtitle={auditor?.name}
      submitLabel={auditor?.accepted ? undefined : t('setup:invite.submit')}
      onClose={onClose}
    >
      {!auditor && (
        <>
          <TextField
            {...form.field('name')}
            autoFocus
            kind="name"
            autoComplete="off"
            label={t('common:word.name')}
            hint={t('form.nameHint')}
          />
          <TextField {...form.field('email')} kind="email" autoComplete="off" label={t('common:word.email')} />
        </>
      )}
      <Columns minWidth={180} gap={16}>
        <DateField
          {...form.field('lastDate')}
          label={t('form.lastDay')}
          hint={t('form.lastDayHint')}
          min={today}
          max={addDays(today, MAX_AUDIT_DAYS)}
        />
        <Select
          {...form.field('branchId')}
          label={t('form.scope')}
          noneLabel={t('wholeCompany')}
          options={optionsOf(company.branches)}
        />
      </Columns>
      <Switch {...form.field('seesCoordinates')} label={t('coordinates')} hint={t('coordinatesHint')} />
      <Switch {...form.field('seesPayrollDetails')} label={t('payrollDetails')} hint={t('payrollDetailsHint')} />
      {running && (
        <DangerButton
          icon="lock"
          label={t('form.end')}
          question={{
            title: t('form.endQuestion', { name: running.name }),
            message: t('form.endEffect'),
            confirmLabel: t('form.end'),
          }}
          onConfirmed={() => end(running)}
        />
      )}
    </FormDialog>
  );
}
