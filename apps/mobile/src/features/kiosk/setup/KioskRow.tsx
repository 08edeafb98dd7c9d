import { MINUTE } from '@timekeeping/rules';
import type { Company } from '@/data/company';
import { type ListedKiosk, revokeKiosk } from '@/data/kiosk/setup';
import { nameOf } from '@/features/setup/parts';
import { useFormat, useTranslation } from '@/i18n';
import { useNow } from '@/platform/use-now';
import { Badge, Banner, Button, confirm, ListRow, useAttempt } from '@/ui';

export function KioskRow({ company, kiosk }: { company: Company; kiosk: ListedKiosk }) {
  const { id, name, branchId, lastSeenAt, revokedAt } = kiosk;
  const { t } = useTranslation('kiosk');
  const format = useFormat();
  const now = useNow(MINUTE);
  const { run, busy, failure } = useAttempt();
  const seen = lastSeenAt ? t('setup.seen', { ago: format.ago(Date.parse(lastSeenAt), now) }) : t('setup.unpaired');
  const [label, title] = [t('setup.revoke'), t('setup.revokeOne', { name })];

  async function revoke() {
    if (await confirm({ title, message: t('setup.revokeEffect'), confirmLabel: label, danger: true })) {
      await revokeKiosk({ companyId: company.id, id });
    }
  }

  return (
    <ListRow
      icon="device"
      title={name}
      subtitle={`${nameOf(company.branches, branchId)} · ${seen}`}
      tone={revokedAt ? 'muted' : undefined}
      trailing={
        revokedAt ? (
          <Badge icon="void" label={t('setup.revoked')} />
        ) : (
          <Button label={label} aria-label={title} busy={busy} onPress={() => run(revoke)} />
        )
      }
    >
      {failure && <Banner kind="error" message={failure} />}
    </ListRow>
  );
}
