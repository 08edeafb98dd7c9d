import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import type { OutboxItem } from '@/sync';

/** Names an item of the outbox in the worker's terms. */
export function useItemName() {
  const { t } = useTranslation(['sync', 'common', 'crew']);
  const format = useFormat();
  const { timeZone } = useWorkspace();
  function what(item: OutboxItem): string {
    if (item.kind === 'crew') return t('crew:item', { what: t(`common:punchType.${item.type}`), name: item.name });
    return item.kind === 'punch' ? t(`common:punchType.${item.type}`) : t(`item.${item.kind}`);
  }
  const when = ({ at }: OutboxItem) => format.dateTime(at, timeZone);
  return { what, when, full: (item: OutboxItem) => t('named', { what: what(item), when: when(item) }) };
}
