import { useTranslation } from '@/i18n';
import { type OutboxItem, syncNow } from '@/sync';
import { Button, Face, ListRow, Section } from '@/ui';
import { DeliveryBadge } from './DeliveryBadge';
import { useItemName } from './use-item-name';

/** The items that the server does not have. */
export function WaitingList({ items }: { items: readonly OutboxItem[] }) {
  const { t } = useTranslation('sync');
  const name = useItemName();
  if (items.length === 0) return null;
  return (
    <Section
      title={t('waitingTitle')}
      description={t('waitingHint')}
      action={<Button variant="quiet" icon="sync" label={t('sendNow')} onPress={syncNow} />}
    >
      <Face rows>
        {items.map((item) => (
          <ListRow
            key={item.id}
            title={name.what(item)}
            subtitle={name.when(item)}
            trailing={<DeliveryBadge state={item.delivery.state} />}
          />
        ))}
      </Face>
    </Section>
  );
}
