import { type Outputs, TypedPassword, WithCode } from '@timekeeping/contract';
import { useState } from 'react';
import * as v from 'valibot';
import { beginTwoStep, confirmTwoStep } from '@/data/security';
import { useTranslation } from '@/i18n';
import { CopyField, FormDialog, QrCode, Stack, Text, TextField, useForm } from '@/ui';

interface EnrolDialogProps {
  hasPassword: boolean;
  onEnrolled: (answer: Outputs['twoStep']['confirm']) => void;
  onClose: () => void;
}

const Start = v.object({ password: v.optional(TypedPassword) });

export function EnrolDialog({ hasPassword, onEnrolled, onClose }: EnrolDialogProps) {
  const { t } = useTranslation(['security', 'common']);
  const [begun, setBegun] = useState<Outputs['twoStep']['begin']>();
  const start = useForm(Start, hasPassword ? { password: '' } : {}, ({ password }) =>
    beginTwoStep(password).then(setBegun),
  );
  const finish = useForm(WithCode, { code: '' }, (code) => confirmTwoStep(code).then(onEnrolled));
  return (
    <FormDialog
      title={t('enrol.title')}
      form={begun ? finish : start}
      submitLabel={t(begun ? 'enrol.turnOn' : 'common:action.continue')}
      onClose={onClose}
    >
      {begun ? (
        <>
          <Text>{t('enrol.scan')}</Text>
          <QrCode value={begun.uri} label={t('enrol.qr')} size={184} />
          <CopyField label={t('enrol.key')} hint={t('enrol.keyHint')} value={begun.secret} />
          <TextField kind="digits" autoComplete="one-time-code" label={t('code.app.label')} {...finish.field('code')} />
        </>
      ) : (
        <Stack role="form" gap={16}>
          <Text>{t('enrol.intro')}</Text>
          {hasPassword && <TextField kind="password" label={t('common:word.password')} {...start.field('password')} />}
        </Stack>
      )}
    </FormDialog>
  );
}
