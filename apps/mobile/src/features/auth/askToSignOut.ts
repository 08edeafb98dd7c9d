import { signOut } from '@/data/session';
import { i18n } from '@/i18n';
import { currentOutbox } from '@/sync/current-outbox';
import { isFailed, isPending } from '@/sync/items';
import { confirm } from '@/ui';

/** Signs out, after a question where something has not reached the server yet. */
export async function askToSignOut(): Promise<void> {
  const items = currentOutbox()?.items.getState().items ?? [];
  const count = items.filter((item) => isPending(item) || isFailed(item)).length;
  const sure =
    count === 0 ||
    (await confirm({
      title: i18n.t('auth:signOut.waiting', { count }),
      message: i18n.t('auth:signOut.kept', { count }),
      confirmLabel: i18n.t('auth:signOut.anyway'),
    }));
  if (sure) await signOut();
}
