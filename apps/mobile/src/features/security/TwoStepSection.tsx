import { useState } from 'react';
import { useWorkspace } from '@/data/me';
import { renewRecoveryCodes, type Security, turnOffTwoStep } from '@/data/security';
import { CodeDialog } from '@/features/auth/CodeDialog';
import { useTranslation } from '@/i18n';
import { useDateOf } from '@/i18n/useDateOf';
import { Banner, Button, Face, ListRow, Section, toast } from '@/ui';
import { EnrolDialog } from './EnrolDialog';
import { RecoveryCodesDialog } from './RecoveryCodesDialog';

const FEW_CODES = 3;

export function TwoStepSection({ twoStep, hasPassword }: Pick<Security, 'twoStep' | 'hasPassword'>) {
  const { t } = useTranslation(['security', 'auditor']);
  const { heldBack, companyName, timeZone, auditor } = useWorkspace();
  const dateOf = useDateOf(timeZone);
  const [open, setOpen] = useState<'enrol' | 'renew' | 'turnOff' | { recoveryCodes: string[] }>();
  const close = () => setOpen(undefined);

  async function turnOff(code: string) {
    await turnOffTwoStep({ code });
    toast.success(t('twoStep.turnedOff'));
    close();
  }

  return (
    <Section title={t('twoStep.title')} description={t('twoStep.description')}>
      {heldBack && (
        <Banner kind="caution" message={t(auditor ? 'auditor:heldBack' : 'heldBack.message', { companyName })} />
      )}
      <Face rows>
        {twoStep ? (
          <ListRow
            icon="shield"
            title={t('twoStep.on')}
            subtitle={t('twoStep.since', {
              date: dateOf(twoStep.since),
            })}
            trailing={<Button label={t('twoStep.turnOff')} onPress={() => setOpen('turnOff')} />}
          />
        ) : (
          <ListRow
            icon="unlock"
            title={t('twoStep.off')}
            subtitle={t('twoStep.needs')}
            trailing={<Button variant="primary" label={t('twoStep.setUp')} onPress={() => setOpen('enrol')} />}
          />
        )}
        {twoStep && (
          <ListRow
            icon="key"
            tone={twoStep.recoveryCodesLeft <= FEW_CODES ? 'caution' : undefined}
            title={t('recovery.title')}
            subtitle={t('recovery.left', { count: twoStep.recoveryCodesLeft })}
            trailing={<Button label={t('recovery.renew')} onPress={() => setOpen('renew')} />}
          />
        )}
      </Face>
      {open === 'enrol' && <EnrolDialog hasPassword={hasPassword} onEnrolled={setOpen} onClose={close} />}
      {open === 'renew' && (
        <CodeDialog
          title={t('recovery.renewTitle')}
          message={t('recovery.renewEffect')}
          submitLabel={t('recovery.renew')}
          onCode={(code) => renewRecoveryCodes(code).then(setOpen)}
          onClose={close}
        />
      )}
      {open === 'turnOff' && (
        <CodeDialog
          danger
          title={t('twoStep.turnOffTitle')}
          message={t('twoStep.turnOffEffect')}
          submitLabel={t('twoStep.turnOff')}
          onCode={turnOff}
          onClose={close}
        />
      )}
      {typeof open === 'object' && <RecoveryCodesDialog codes={open.recoveryCodes} onClose={close} />}
    </Section>
  );
}
