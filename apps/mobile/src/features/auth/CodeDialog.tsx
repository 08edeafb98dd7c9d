import { WithCode } from '@timekeeping/contract';
import { useState } from 'react';
import { hasCode } from '@/data/errors';
import { useTranslation } from '@/i18n';
import { Button, FormDialog, Text, TextField, useForm } from '@/ui';

interface CodeDialogProps {
  title: string;
  message?: string;
  submitLabel: string;
  danger?: boolean;
  onCode: (code: string) => Promise<unknown>;
  onClose: () => void;
}

export function CodeDialog({ message, onCode, ...dialog }: CodeDialogProps) {
  const { t } = useTranslation('security');
  const [source, setSource] = useState<'app' | 'recovery'>('app');
  const form = useForm(WithCode, { code: '' }, ({ code }) => onCode(code));
  const fromApp = source === 'app';
  return (
    <FormDialog {...dialog} form={{ ...form, dirty: false }}>
      {message ? <Text>{message}</Text> : null}
      <TextField
        key={source}
        autoFocus
        kind={fromApp ? 'digits' : 'code'}
        autoComplete={fromApp ? 'one-time-code' : 'off'}
        label={t(`code.${source}.label`)}
        hint={t(`code.${source}.hint`)}
        {...form.field('code')}
      />
      <Button
        variant="quiet"
        label={t(`code.${source}.other`)}
        onPress={() => setSource(fromApp ? 'recovery' : 'app')}
      />
    </FormDialog>
  );
}

type Enter = (code?: string) => Promise<unknown>;

/** `attempt` tries a way into an account. Where the server wants a code, `dialog` asks for one and tries again. */
export function useSecondStep() {
  const { t } = useTranslation(['security', 'common']);
  const [waiting, setWaiting] = useState<{ enter: Enter }>();
  const close = () => setWaiting(undefined);
  return {
    attempt: (enter: Enter) =>
      enter().catch((error) => {
        if (!hasCode(error, 'CODE_NEEDED')) throw error;
        setWaiting({ enter });
      }),
    dialog: waiting && (
      <CodeDialog
        title={t('twoStep.title')}
        submitLabel={t('common:action.continue')}
        onCode={(code) => waiting.enter(code).then(close)}
        onClose={close}
      />
    ),
  };
}
