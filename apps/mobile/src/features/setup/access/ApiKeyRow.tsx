import { API_KEY_PREFIX } from '@timekeeping/contract';
import { MINUTE } from '@timekeeping/rules';
import { useWorkspace } from '@/data/me';
import { type ApiKey, revokeApiKey } from '@/data/security';
import { useFormat, useTranslation } from '@/i18n';
import { useDateOf } from '@/i18n/useDateOf';
import { useNow } from '@/platform/use-now';
import { Badge, Banner, Button, confirm, ListRow, Row, Text, toast, useAttempt, useIsWide } from '@/ui';

export function ApiKeyRow({ apiKey }: { apiKey: ApiKey }) {
  const { id, name, ending, scopes, madeBy, createdAt, expiresAt, lastUsedAt, revokedAt } = apiKey;
  const { t } = useTranslation('security');
  const { companyId, timeZone } = useWorkspace();
  const format = useFormat();
  const wide = useIsWide();
  const now = useNow(MINUTE);
  const { run, busy, failure } = useAttempt();
  const dateOf = useDateOf(timeZone);
  const expired = expiresAt !== null && Date.parse(expiresAt) <= now;

  async function revoke() {
    const question = {
      title: t('keys.revokeOne', { name }),
      message: t('keys.revokeEffect'),
      confirmLabel: t('keys.revoke'),
    };
    if (!(await confirm({ ...question, danger: true }))) return;
    await revokeApiKey({ companyId, id });
    toast.success(t('keys.revoked'));
  }

  const state = revokedAt ? (
    <Badge icon="void" label={t('keys.revoked')} />
  ) : (
    <Button
      label={t('keys.revoke')}
      aria-label={t('keys.revokeOne', { name })}
      busy={busy}
      onPress={() => run(revoke)}
    />
  );

  return (
    <ListRow title={name} tone={revokedAt ? 'muted' : undefined} trailing={wide && state}>
      <Row wrap gap={4} style={{ marginVertical: 4 }}>
        <Text mono variant="small" tone="muted" style={{ marginRight: 4 }}>{`${API_KEY_PREFIX}…${ending}`}</Text>
        {scopes.map((scope) => (
          <Badge key={scope} label={t(`scope.${scope}.title`)} />
        ))}
        {expired && !revokedAt && <Badge tone="caution" label={t('keys.expired')} />}
      </Row>
      <Text variant="small">
        {lastUsedAt ? t('keys.used', { ago: format.ago(Date.parse(lastUsedAt), now) }) : t('keys.unused')}
      </Text>
      <Text variant="small" tone="muted">
        {t(expiresAt ? 'keys.madeUntil' : 'keys.made', {
          madeBy,
          date: dateOf(createdAt),
          until: expiresAt && dateOf(expiresAt),
        })}
      </Text>
      {!wide && <Row style={{ marginVertical: 6 }}>{state}</Row>}
      {failure && <Banner kind="error" message={failure} />}
    </ListRow>
  );
}
