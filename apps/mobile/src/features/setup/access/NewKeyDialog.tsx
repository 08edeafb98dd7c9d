import { KEY_SCOPES, NewApiKey } from '@timekeeping/contract';
import { useState } from 'react';
import { useWorkspace } from '@/data/me';
import { createApiKey } from '@/data/security';
import { useTranslation } from '@/i18n';
import { Checkbox, Field, FormDialog, Select, TextField, useForm } from '@/ui';
import { SecretDialog } from '../SecretDialog';

const LIFETIMES_IN_DAYS = [30, 90, 365];

export function NewKeyDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['security', 'common']);
  const { companyId } = useWorkspace();
  const [made, setMade] = useState<{ key: string }>();
  const form = useForm(NewApiKey, { name: '', scopes: [], expiresInDays: 365 }, (fields) =>
    createApiKey({ companyId, ...fields }).then(setMade),
  );
  const scopes = form.field('scopes');

  if (made) {
    return (
      <SecretDialog
        title={t('keys.copyTitle')}
        subtitle={form.values.name}
        warning={t('keys.shownOnce')}
        field={{ label: t('keys.label'), hint: t('keys.howToSend'), value: made.key }}
        doneLabel={t('common:action.done')}
        onClose={onClose}
      />
    );
  }
  return (
    <FormDialog title={t('keys.new')} form={form} submitLabel={t('keys.make')} onClose={onClose}>
      <TextField label={t('common:word.name')} hint={t('keys.nameHint')} {...form.field('name')} />
      <Field label={t('keys.scopes')} error={scopes.error}>
        {KEY_SCOPES.map((scope) => (
          <Checkbox
            key={scope}
            label={t(`scope.${scope}.title`)}
            hint={t(`scope.${scope}.hint`)}
            value={scopes.value.includes(scope)}
            onChange={(chosen) =>
              scopes.onChange(chosen ? [...scopes.value, scope] : scopes.value.filter((other) => other !== scope))
            }
          />
        ))}
      </Field>
      <Select
        label={t('keys.lifetime')}
        noneLabel={t('keys.never')}
        options={LIFETIMES_IN_DAYS.map((value) => ({ value, label: t('keys.inDays', { days: value }) }))}
        {...form.field('expiresInDays')}
      />
    </FormDialog>
  );
}
