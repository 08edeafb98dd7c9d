import { Pin } from '@timekeeping/contract';
import { useState } from 'react';
import * as v from 'valibot';
import type { Company } from '@/data/company';
import { clearKeys, type KeyHolder, setPin } from '@/data/kiosk/setup';
import { useTranslation } from '@/i18n';
import { Banner, confirm, Dialog, Face, FormDialog, ListRow, TextField, useAttempt, useForm } from '@/ui';
import { canPrint, printBadges } from './print-badges';
import { ShownOnce } from './ShownOnce';

interface KeysDialogProps {
  company: Company;
  holder: KeyHolder;
  onClose: () => void;
}

const Fields = v.object({ pin: Pin });

export function KeysDialog({ company, holder, onClose }: KeysDialogProps) {
  const { membershipId, name, employeeNumber: number, hasPin, hasBadge } = holder;
  const { t } = useTranslation(['kiosk', 'common']);
  const [step, setStep] = useState<'type' | { pin: string }>();
  const { run, failure } = useAttempt();
  const savePin = (pin?: string) => setPin({ membershipId, pin }).then(setStep);
  const form = useForm(Fields, { pin: '' }, ({ pin }) => savePin(pin));

  async function newBadge() {
    const question = { title: t('keys.replaceBadge'), message: t('keys.replaceEffect') };
    if (hasBadge && !(await confirm({ ...question, confirmLabel: t('keys.replace') }))) return;
    await printBadges(company, [holder]);
  }

  async function clear() {
    const question = { title: t('keys.clear'), message: t('keys.clearEffect', { name }), danger: true };
    if (await confirm({ ...question, confirmLabel: t('common:action.remove') })) await clearKeys({ membershipId });
  }

  if (typeof step === 'object') {
    return (
      <ShownOnce title={t('keys.pin')} subtitle={name} secret={step.pin} onClose={onClose}>
        <Banner kind="caution" message={t('keys.handOver', { name, number })} />
      </ShownOnce>
    );
  }
  if (step) {
    return (
      <FormDialog title={t('keys.typePin')} subtitle={name} form={form} onClose={onClose}>
        <TextField
          kind="digits"
          autoComplete="off"
          label={t('keys.pin')}
          hint={t('keys.pinHint')}
          {...form.field('pin')}
        />
      </FormDialog>
    );
  }
  return (
    <Dialog title={name} subtitle={number ?? undefined} onClose={onClose}>
      {!number && <Banner message={t('keys.needsNumber')} />}
      {failure && <Banner kind="error" message={failure} />}
      <Face rows>
        {number && <ListRow icon="key" title={t('keys.makePin')} onPress={() => run(() => savePin())} />}
        {number && <ListRow icon="edit" title={t('keys.typePin')} onPress={() => setStep('type')} />}
        <ListRow
          icon="qr"
          title={t(hasBadge ? 'keys.replaceBadge' : 'keys.makeBadge')}
          subtitle={canPrint ? undefined : t('keys.inBrowser')}
          onPress={canPrint ? () => run(newBadge) : undefined}
        />
        {(hasPin || hasBadge) && (
          <ListRow icon="void" tone="error" title={t('keys.clear')} onPress={() => run(clear)} />
        )}
      </Face>
    </Dialog>
  );
}
