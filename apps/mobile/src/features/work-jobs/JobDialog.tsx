import { WorkJobFields } from '@timekeeping/contract';
import type { Company } from '@/data/company';
import { useWorkspace } from '@/data/me';
import { createWorkJob, removeWorkJob, updateWorkJob, type WorkJob } from '@/data/work-jobs';
import { useTranslation } from '@/i18n';
import { FormDialog, Select, Switch, TextField, toast, useForm } from '@/ui';
import { DeleteButton } from '../setup/DeleteButton';
import { optionsOf } from '../setup/parts';

const NEW_JOB = { name: '', code: '', branchId: null, siteId: null, archived: false };

export function JobDialog({ job, company, onClose }: { job?: WorkJob; company: Company; onClose: () => void }) {
  const { t } = useTranslation(['jobs', 'common']);
  const { companyId } = useWorkspace();
  const form = useForm(WorkJobFields, job ?? NEW_JOB, async (fields) => {
    await (job ? updateWorkJob({ companyId, id: job.id, ...fields }) : createWorkJob({ companyId, ...fields }));
    toast.success(t('saved'));
    onClose();
  });
  const { code, branchId, archived = false } = form.values;
  const sites = company.sites.filter((site) => !branchId || site.branchId === branchId);
  return (
    <FormDialog form={form} title={t(job ? 'setup.edit' : 'setup.add')} onClose={onClose}>
      <TextField {...form.field('name')} autoFocus={!job} label={t('common:word.name')} />
      <TextField {...form.field('code')} value={code ?? ''} label={t('setup.code')} hint={t('setup.codeHint')} />
      <Select
        {...form.field('branchId')}
        label={t('common:word.branch')}
        noneLabel={t('setup.everywhere')}
        options={optionsOf(company.branches)}
        onChange={(id: string | null) => {
          form.set('branchId', id);
          form.set('siteId', null);
        }}
      />
      <Select
        {...form.field('siteId')}
        label={t('setup.site')}
        hint={t('setup.siteHint')}
        noneLabel={t('setup.noSite')}
        options={optionsOf(sites)}
        onChange={(id: string | null) => {
          form.set('siteId', id);
          form.set('branchId', sites.find((site) => site.id === id)?.branchId ?? branchId);
        }}
      />
      {job && (
        <>
          <Switch
            {...form.field('archived')}
            value={archived}
            label={t('setup.archived')}
            hint={t('setup.archivedHint')}
          />
          <DeleteButton
            kind="job"
            name={job.name}
            remove={() => removeWorkJob({ companyId, id: job.id })}
            onDeleted={onClose}
          />
        </>
      )}
    </FormDialog>
  );
}
