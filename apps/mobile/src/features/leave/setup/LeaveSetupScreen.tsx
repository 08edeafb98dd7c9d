import { LeaveSettings } from '@timekeeping/contract';
import { useState } from 'react';
import { configureLeave, type LeaveSetup, type LeaveType, useLeaveSetup } from '@/data/leave';
import { useWorkspace } from '@/data/me';
import { SectionScreen } from '@/features/setup/SectionScreen';
import { useTranslation } from '@/i18n';
import {
  Badge,
  Columns,
  DurationField,
  Face,
  FormActions,
  ListRow,
  NumberField,
  QueryView,
  Section,
  Text,
  toast,
  useForm,
} from '@/ui';
import { TypeDialog } from './TypeDialog';

function Settings({ setup: { allowanceDays, standardDayMin } }: { setup: LeaveSetup }) {
  const { t } = useTranslation('leave');
  const { companyId } = useWorkspace();
  const form = useForm(LeaveSettings, { allowanceDays, standardDayMin }, async (settings) => {
    await configureLeave({ companyId, ...settings });
    toast.success(t('saved'));
  });
  return (
    <Section title={t('balance.allowanceDays')}>
      <Face gap={16}>
        <Columns minWidth={240} gap={16}>
          <NumberField
            {...form.field('allowanceDays')}
            kind="decimal"
            label={t('allowance.label')}
            hint={t('allowance.hint')}
          />
          <DurationField
            {...form.field('standardDayMin')}
            label={t('setup.standardDay')}
            hint={t('setup.standardDayHint')}
          />
        </Columns>
        <FormActions form={form} />
      </Face>
    </Section>
  );
}

export function LeaveSetupScreen() {
  const { t } = useTranslation('leave');
  const [open, setOpen] = useState<{ type?: LeaveType }>();
  const termsOf = ({ paid, usesAllowance }: LeaveType) =>
    [t(paid ? 'type.paid' : 'type.unpaid'), usesAllowance && t('type.usesAllowance')].filter(Boolean).join(' · ');
  return (
    <SectionScreen section="leave">
      <QueryView query={useLeaveSetup()}>
        {(setup) => (
          <>
            <Settings setup={setup} />
            <Section title={t('type.title')} description={t('type.privacy')}>
              <Face rows>
                {setup.types.map((type) => (
                  <ListRow
                    key={type.id}
                    title={type.name}
                    subtitle={termsOf(type)}
                    trailing={
                      type.retired ? (
                        <Badge label={t('type.retired')} />
                      ) : (
                        <Text variant="small" mono tone="muted">
                          {type.payCode}
                        </Text>
                      )
                    }
                    onPress={() => setOpen({ type })}
                  />
                ))}
                <ListRow icon="plus" tone="action" title={t('type.add')} onPress={() => setOpen({})} />
              </Face>
            </Section>
          </>
        )}
      </QueryView>
      {open && <TypeDialog {...open} onClose={() => setOpen(undefined)} />}
    </SectionScreen>
  );
}
