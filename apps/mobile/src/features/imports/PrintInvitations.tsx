import { useState } from 'react';
import { invitationsOf } from '@/data/imports';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { printCards } from '@/platform/print-cards';
import { Banner, Button, drawQrCode, Text, toast, useAttempt } from '@/ui';

export function PrintInvitations({ importId }: { importId: string }) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const { companyName, timeZone } = useWorkspace();
  const { run, busy, failure } = useAttempt();
  const [after, setAfter] = useState<string>();

  async function print() {
    const { invitations, next } = await invitationsOf(importId, after);
    setAfter(next ?? undefined);
    if (invitations.length === 0) return toast.error(t('cards.none'));
    printCards?.(
      invitations.map(({ name, email, url, expiresAt }) => {
        const how = t('cards.how', { company: companyName, expiry: format.dateTime(Date.parse(expiresAt), timeZone) });
        return { title: name, lines: name === email ? [how] : [email, how], code: drawQrCode(url) };
      }),
    );
  }

  if (!printCards) return <Text>{t('cards.inBrowser')}</Text>;
  return (
    <>
      <Text>{t('cards.about')}</Text>
      {failure && <Banner kind="error" message={failure} />}
      <Button
        variant="primary"
        icon="invite"
        label={t(after ? 'cards.printMore' : 'cards.print')}
        busy={busy}
        onPress={() => run(print)}
      />
    </>
  );
}
