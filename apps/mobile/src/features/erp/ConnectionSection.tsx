import { type ReactNode, useState } from 'react';
import { disconnectErp, useErpTest } from '@/data/erp';
import { useWorkspace } from '@/data/me';
import { errorMessage, useTranslation } from '@/i18n';
import { Actions, Banner, Button, confirm, Divider, Face, Row, Section, Stack, Text, useAttempt } from '@/ui';
import { AddressDialog } from './AddressForms';
import { ResendDialog } from './ResendDialog';
import { useAnswerWords } from './useAnswerWords';

function Setting({ label, value, children }: { label: string; value: string; children: ReactNode }) {
  return (
    <Row>
      <Stack grow gap={2}>
        <Text variant="label">{label}</Text>
        <Text numberOfLines={2}>{value}</Text>
      </Stack>
      {children}
    </Row>
  );
}

export function ConnectionSection({ url, onNewSecret }: { url: string; onNewSecret: (url: string) => Promise<void> }) {
  const { t } = useTranslation('erp');
  const { companyId } = useWorkspace();
  const [dialog, setDialog] = useState<'address' | 'resend'>();
  const attempt = useAttempt();
  const test = useErpTest();
  const answerWords = useAnswerWords();
  const failure = attempt.failure ?? (test.error && errorMessage(test.error));

  function closeDialog() {
    setDialog(undefined);
    test.reset();
  }

  async function replaceSecret() {
    const question = { title: t('secret.replaceTitle'), message: t('secret.replaceMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('secret.replace'), danger: true }))) return;
    test.reset();
    attempt.run(() => onNewSecret(url));
  }

  async function disconnect() {
    const question = { title: t('disconnect.title'), message: t('disconnect.message') };
    if (!(await confirm({ ...question, confirmLabel: t('disconnect.label'), danger: true }))) return;
    attempt.run(() => disconnectErp({ companyId }));
  }

  return (
    <Section
      title={t('connection')}
      action={<Button variant="quiet" label={t('disconnect.label')} disabled={attempt.busy} onPress={disconnect} />}
    >
      <Face gap={12}>
        <Setting label={t('address.label')} value={url}>
          <Button
            variant="quiet"
            label={t('address.changeShort')}
            aria-label={t('address.change')}
            onPress={() => setDialog('address')}
          />
        </Setting>
        <Divider />
        <Setting label={t('secret.label')} value={t('secret.hidden')}>
          <Button
            variant="quiet"
            label={t('secret.replaceShort')}
            aria-label={t('secret.replace')}
            onPress={replaceSecret}
          />
        </Setting>
        <Divider />
        {failure && <Banner kind="error" message={failure} />}
        {test.data && (
          <Banner
            kind={test.data.accepted ? 'success' : 'error'}
            title={t(test.data.accepted ? 'test.accepted' : 'test.refused')}
            message={answerWords(test.data)}
          />
        )}
        <Actions>
          <Button icon="history" label={t('resend.title')} onPress={() => setDialog('resend')} />
          <Button variant="primary" label={t('test.send')} busy={test.isPending} onPress={() => test.mutate()} />
        </Actions>
      </Face>
      {dialog === 'address' && <AddressDialog url={url} onClose={closeDialog} />}
      {dialog === 'resend' && <ResendDialog onClose={closeDialog} />}
    </Section>
  );
}
