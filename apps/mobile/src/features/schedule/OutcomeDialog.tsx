import { useState } from 'react';
import { type BulkOutcome, type PlannedMember, useScheduleChanges } from '@/data/schedule';
import { useFormat, useTranslation } from '@/i18n';
import { Actions, Badge, Banner, Button, Dialog, Face, ListRow, Stack, Text, toast, useAttempt } from '@/ui';

interface OutcomeDialogProps {
  outcome: BulkOutcome;
  members: readonly PlannedMember[];
  onClose: () => void;
}

const PAGE = 30;

export function OutcomeDialog({ outcome: { added, skipped }, members, onClose }: OutcomeDialogProps) {
  const { t } = useTranslation(['schedule', 'common']);
  const format = useFormat();
  const changes = useScheduleChanges();
  const undoing = useAttempt();
  const [shown, setShown] = useState(PAGE);
  const refused = skipped.filter(({ reason }) => reason !== 'already_there');
  const alreadyThere = skipped.length - refused.length;
  const nameOf = (id: string) => members.find(({ membershipId }) => membershipId === id)?.name ?? '';

  async function undo() {
    const dates = added.map(({ date }) => date).sort();
    const range = { from: dates[0] as string, to: dates.at(-1) as string };
    const { removed } = await changes.clear({ ...range, shiftIds: added.map(({ id }) => id) });
    toast.success(t('clear.done', { count: removed.length }));
    onClose();
  }

  const footer = (
    <Stack>
      {undoing.failure ? <Banner kind="error" message={undoing.failure} /> : null}
      <Actions>
        {added.length > 0 && (
          <Button icon="undo" label={t('common:action.undo')} busy={undoing.busy} onPress={() => undoing.run(undo)} />
        )}
        <Button variant="primary" label={t('common:action.done')} onPress={onClose} />
      </Actions>
    </Stack>
  );

  return (
    <Dialog title={t('outcome.added', { count: added.length })} footer={footer} onClose={onClose}>
      {skipped.length === 0 && <Text>{t(added.length > 0 ? 'outcome.clean' : 'outcome.nothing')}</Text>}
      {alreadyThere > 0 && <Text>{t('outcome.alreadyThere', { count: alreadyThere })}</Text>}
      {refused.length > 0 && (
        <Stack gap={8}>
          <Text variant="label">{t('outcome.skipped', { count: refused.length })}</Text>
          <Face rows>
            {refused.slice(0, shown).map(({ membershipId, date, startLocal, endLocal, reason }) => (
              <ListRow
                key={membershipId + date + startLocal}
                title={nameOf(membershipId)}
                subtitle={`${format.date(date)}, ${format.clockRange(startLocal, endLocal)}`}
              >
                <Badge tone="caution" label={t(`outcome.reason.${reason}`)} />
              </ListRow>
            ))}
          </Face>
          {refused.length > shown && <Button label={t('outcome.showMore')} onPress={() => setShown(shown + PAGE)} />}
        </Stack>
      )}
    </Dialog>
  );
}
