import { SiteFields } from '@timekeeping/contract';
import { createSite, removeSite, updateSite } from '@/data/company';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { FormDialog, TextField, toast, useForm } from '@/ui';
import { DeleteButton } from '../DeleteButton';
import { FenceFields } from './FenceFields';
import { type Branch, type Site, USUAL_RADIUS_M } from './fences';

export function SiteDialog({ branch, site, onClose }: { branch: Branch; site?: Site; onClose: () => void }) {
  const { t } = useTranslation(['setup', 'common']);
  const { companyId } = useWorkspace();
  const form = useForm(SiteFields, site ?? { name: '', radiusM: USUAL_RADIUS_M }, async (fields) => {
    if (site) await updateSite({ companyId, id: site.id, ...fields });
    else await createSite({ companyId, branchId: branch.id, ...fields });
    toast.success(t('saved'));
    onClose();
  });
  return (
    <FormDialog form={form} title={t(site ? 'sites.edit' : 'sites.add')} subtitle={branch.name} onClose={onClose}>
      <TextField {...form.field('name')} kind="name" label={t('common:word.name')} />
      <FenceFields lat={form.field('lat')} lng={form.field('lng')} radius={form.field('radiusM')} />
      {site && (
        <DeleteButton
          kind="site"
          name={site.name}
          remove={() => removeSite({ companyId, id: site.id })}
          onDeleted={onClose}
        />
      )}
    </FormDialog>
  );
}
