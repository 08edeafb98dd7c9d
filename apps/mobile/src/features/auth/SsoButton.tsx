import { useServerOffer } from '@/data/account';
import { type SsoIntent, startSso } from '@/data/sso';
import { useTranslation } from '@/i18n';
import { Banner, Button, useAttempt } from '@/ui';

/** Shows nothing on a server that has no provider. */
export function SsoButton({ linking, inviteToken, next }: SsoIntent) {
  const { t } = useTranslation('security');
  const name = useServerOffer().data?.ssoName;
  const { run, busy, failure } = useAttempt();
  if (!name) return null;
  return (
    <>
      {failure && <Banner kind="error" message={failure} />}
      <Button
        icon={linking ? 'link' : 'company'}
        label={t(linking ? 'sso.link' : 'sso.continue', { name })}
        busy={busy}
        onPress={() => run(() => startSso({ linking, inviteToken, next }))}
      />
    </>
  );
}
