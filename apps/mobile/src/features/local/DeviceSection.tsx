import { Preset } from '@timekeeping/contract';
import { PRESETS, suggestPreset } from '@timekeeping/rules';
import { useState } from 'react';
import * as v from 'valibot';
import { useWorkspace } from '@/data/me';
import { changePolicy } from '@/data/policy';
import { signOut } from '@/data/session';
import { PresetField } from '@/features/workspaces/PresetField';
import { useTranslation } from '@/i18n';
import { Face, FormDialog, ListRow, Section, toast, useForm } from '@/ui';
import { OnlyHereNotice } from './OnlyHereNotice';

const Rules = v.object({ preset: Preset });

export function DeviceSection() {
  const { t } = useTranslation('local');
  const [changingRules, setChangingRules] = useState(false);
  return (
    <Section title={t('title')}>
      <OnlyHereNotice />
      <Face rows>
        <ListRow
          icon="clock"
          title={t('rules.title')}
          subtitle={t('rules.hint')}
          onPress={() => setChangingRules(true)}
        />
        <ListRow icon="signOut" title={t('leave')} subtitle={t('leaveHint')} onPress={signOut} />
      </Face>
      {changingRules && <RulesDialog onClose={() => setChangingRules(false)} />}
    </Section>
  );
}

function RulesDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('local');
  const { companyId, timeZone } = useWorkspace();
  const form = useForm(Rules, { preset: suggestPreset(timeZone) }, async ({ preset }) => {
    await changePolicy({ companyId, ...PRESETS[preset] });
    toast.success(t('rules.changed'));
    onClose();
  });
  return (
    <FormDialog title={t('rules.title')} form={form} onClose={onClose}>
      <PresetField {...form.field('preset')} />
    </FormDialog>
  );
}
