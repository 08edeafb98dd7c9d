import { errorMessage, useTranslation } from '@/i18n';
import { type OutboxItem, useOutbox } from '@/sync';
import { isPunch } from '@/sync/items';
import { Actions, Banner, Button, confirm, Face, Text, toast } from '@/ui';
import { CrewRefusals } from '../crew/CrewRefusals';
import { useItemName } from './use-item-name';

const report = (error: unknown) => toast.error(errorMessage(error));

/** What the server refused. It stays in view, in any workspace, since its own may be the one that was taken away. */
export function Refusals() {
  const { t } = useTranslation('sync');
  const name = useItemName();
  const { failed, retry, discard } = useOutbox();
  const punches = failed.filter(({ kind }) => kind === 'punch');
  const [punch] = punches;
  // A note on a refused punch is retried with it.
  const others = failed.filter((item) =>
    item.kind === 'note' ? !punches.some(({ id }) => id === item.punchId) : !isPunch(item),
  );

  async function giveUp(item: OutboxItem) {
    const message = t('refused.discardMessage', { item: name.full(item) });
    const question = { title: t('refused.discardTitle'), message, confirmLabel: t('refused.discard'), danger: true };
    if (await confirm(question)) await discard(item.id).catch(report);
  }

  return (
    <>
      {punch && (
        <Banner
          kind="error"
          title={t('refused.title')}
          message={t('refused.punch', { count: punches.length, item: name.full(punch) })}
          action={{ label: t('refused.retry'), onPress: () => retry().catch(report) }}
        />
      )}
      <CrewRefusals />
      {others.map((item) => (
        <Face key={item.id} role="alert" padding={12} gap={8}>
          <Text strong tone="error">
            {t('refused.otherTitle', { item: name.full(item) })}
          </Text>
          <Text variant="small">{errorMessage(item.delivery)}</Text>
          {item.kind === 'note' && (
            <Text variant="small" tone="muted" selectable>
              {item.note}
            </Text>
          )}
          <Actions>
            <Button label={t('refused.discard')} onPress={() => giveUp(item)} />
            <Button label={t('refused.retry')} onPress={() => retry(item.id).catch(report)} />
          </Actions>
        </Face>
      ))}
    </>
  );
}
