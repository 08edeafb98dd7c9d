import { NewKiosk } from '@timekeeping/contract';
import { useState } from 'react';
import type { Company } from '@/data/company';
import { createKiosk, useKiosks } from '@/data/kiosk/setup';
import { useSession } from '@/data/session';
import { useTranslation } from '@/i18n';
import { Banner, FormDialog, Select, TextField, useForm } from '@/ui';
import { ShownOnce } from './ShownOnce';

export function NewKioskDialog({ company, onClose }: { company: Company; onClose: () => void }) {
  const { t } = useTranslation(['kiosk', 'common']);
  const address = `${useSession().server}/kiosk`;
  const [made, setMade] = useState<{ id: string; code: string }>();
  const paired = useKiosks().data?.kiosks.some(({ id, lastSeenAt }) => id === made?.id && lastSeenAt);
  const form = useForm(NewKiosk, { name: '', branchId: company.branches[0]?.id }, (fields) =>
    createKiosk({ companyId: company.id, ...fields }).then(setMade),
  );

  if (made) {
    return (
      <ShownOnce title={t('pair.code')} subtitle={form.values.name} secret={made.code} onClose={onClose}>
        <Banner kind={paired ? 'success' : 'info'} message={t(paired ? 'setup.paired' : 'setup.howTo', { address })} />
      </ShownOnce>
    );
  }
  return (
    <FormDialog title={t('setup.add')} form={form} submitLabel={t('setup.getCode')} onClose={onClose}>
      <TextField label={t('common:word.name')} hint={t('setup.nameHint')} {...form.field('name')} />
      <Select
        label={t('common:word.branch')}
        options={company.branches.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.field('branchId')}
      />
    </FormDialog>
  );
}
