import { BranchFields, Preset } from '@timekeeping/contract';
import { type PresetName, suggestPreset } from '@timekeeping/rules';
import * as v from 'valibot';
import { type Company, createBranch, updateBranch } from '@/data/company';
import { PresetField } from '@/features/workspaces/PresetField';
import { useTranslation } from '@/i18n';
import { Banner, Divider, FormDialog, Switch, TextField, TimeZoneField, toast, useForm } from '@/ui';
import { FenceFields } from './FenceFields';
import { type Branch, Fence, fenceOf, USUAL_RADIUS_M } from './fences';

interface BranchDialogProps {
  company: Company;
  /** Left out for a new one. */
  branch?: Branch;
  /** Opens with the fence switched on. */
  fencing?: boolean;
  onClose: () => void;
}

const BranchForm = v.object({
  ...v.pick(BranchFields, ['name', 'timeZone']).entries,
  fence: v.nullable(Fence),
  /** Null follows the company's policy. Until it is chosen, it follows the zone. */
  preset: v.nullish(Preset),
});

/** The centre is left for the person to give, and the schema asks for it. */
const NEW_FENCE = { radiusM: USUAL_RADIUS_M } as v.InferInput<typeof Fence>;

export function BranchDialog({ company, branch, fencing, onClose }: BranchDialogProps) {
  const { t } = useTranslation(['setup', 'common']);
  const companyId = company.id;
  const startingFence = (branch && fenceOf(branch)) ?? null;

  function presetFor(timeZone: string, chosen: PresetName | null | undefined) {
    if (chosen !== undefined) return chosen;
    return suggestPreset(timeZone) === suggestPreset(company.timeZone) ? null : suggestPreset(timeZone);
  }

  const form = useForm(
    BranchForm,
    {
      name: branch?.name ?? '',
      timeZone: (branch ?? company).timeZone,
      fence: startingFence ?? (fencing ? NEW_FENCE : null),
    },
    async ({ name, timeZone, fence, preset }) => {
      const fields = {
        name,
        timeZone,
        geofenceLat: fence?.lat,
        geofenceLng: fence?.lng,
        geofenceRadiusM: fence?.radiusM,
      };
      if (branch) await updateBranch({ companyId, id: branch.id, ...fields });
      else await createBranch({ companyId, ...fields, preset: presetFor(timeZone, preset) ?? undefined });
      toast.success(t('saved'));
      onClose();
    },
  );
  const { timeZone, fence } = form.values;
  const preset = presetFor(timeZone, form.values.preset);

  return (
    <FormDialog form={form} title={t(branch ? 'branches.edit' : 'branches.add')} onClose={onClose}>
      <TextField {...form.field('name')} kind="name" label={t('common:word.name')} />
      <TimeZoneField {...form.field('timeZone')} label={t('common:word.timeZone')} />
      {branch && branch.timeZone !== timeZone && <Banner kind="caution" message={t('branches.zoneChange')} />}
      {!branch && (
        <Switch
          label={t('branches.followPolicy')}
          hint={t('branches.followPolicyHint')}
          value={preset === null}
          onChange={(follow) => form.set('preset', follow ? null : suggestPreset(timeZone))}
        />
      )}
      {!branch && preset && <PresetField value={preset} onChange={(chosen) => form.set('preset', chosen)} />}
      <Divider />
      <Switch
        label={t('branches.hasFence')}
        hint={t('branches.hasFenceHint')}
        value={fence !== null}
        onChange={(on) => form.set('fence', on ? (startingFence ?? NEW_FENCE) : null)}
      />
      {fence && (
        <FenceFields lat={form.field('fence.lat')} lng={form.field('fence.lng')} radius={form.field('fence.radiusM')} />
      )}
    </FormDialog>
  );
}
