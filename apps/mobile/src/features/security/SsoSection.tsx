import type { Security } from '@/data/security';
import { unlinkSso } from '@/data/sso';
import { SsoButton } from '@/features/auth/SsoButton';
import { useTranslation } from '@/i18n';
import { Banner, Button, confirm, Face, ListRow, Section, useAttempt } from '@/ui';

export function SsoSection({ sso, hasPassword }: { sso: NonNullable<Security['sso']>; hasPassword: boolean }) {
  const { t } = useTranslation('security');
  const { run, busy, failure } = useAttempt();
  const { name } = sso;

  async function unlink() {
    const question = {
      title: t('sso.unlinkTitle', { name }),
      message: t('sso.unlinkEffect'),
      confirmLabel: t('sso.unlink'),
    };
    if (await confirm(question)) await unlinkSso();
  }

  return (
    <Section title={t('sso.title')} description={t(hasPassword ? 'sso.description' : 'sso.onlyWay', { name })}>
      {failure && <Banner kind="error" message={failure} />}
      {sso.linked ? (
        <Face rows>
          <ListRow
            icon="link"
            title={t('sso.linked')}
            subtitle={sso.email ?? undefined}
            trailing={hasPassword && <Button label={t('sso.unlink')} busy={busy} onPress={() => run(unlink)} />}
          />
        </Face>
      ) : (
        <SsoButton linking next="/security" />
      )}
    </Section>
  );
}
