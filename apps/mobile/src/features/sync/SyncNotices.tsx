import { useEffect, useState } from 'react';
import { useTranslation } from '@/i18n';
import { useOnSettled, useOutbox } from '@/sync';
import { isPunch } from '@/sync/items';
import { toast } from '@/ui';
import { useItemName } from './use-item-name';

/** A punch that goes up sooner than this only waited for its fix, and its swipe has had a toast already. */
const PROMPT_MS = 30_000;

/** Tells, on whichever screen is open, what became of the items that were waiting. */
export function SyncNotices() {
  const { t } = useTranslation('sync');
  const name = useItemName();
  const { pending, problem } = useOutbox();
  const [delayed] = useState(() => new Set<string>());

  useEffect(() => {
    if (problem) for (const { id } of pending) delayed.add(id);
  }, [problem, pending, delayed]);

  useOnSettled((settled) => {
    const waited = settled.filter(
      (item) => isPunch(item) && (delayed.delete(item.id) || Date.now() - item.at > PROMPT_MS),
    );
    const refused = settled.find(({ delivery }) => delivery.state === 'failed');
    const held = settled.find(({ delivery }) => delivery.state === 'synced' && delivery.held);
    if (refused?.kind === 'punch') toast.error(t('refused.title'), name.full(refused));
    else if (refused) toast.error(t('refused.otherTitle', { item: name.full(refused) }));
    else if (held) toast.error(t('held.title'), name.full(held));
    else if (waited.length > 0) toast.success(t('sent', { count: waited.length }));
  });

  return null;
}
