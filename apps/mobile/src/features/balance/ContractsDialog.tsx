import { useState } from 'react';
import { type Contract, removeContract, useContracts } from '@/data/contract-hours';
import { useFormat, useTranslation } from '@/i18n';
import { Banner, Button, confirm, Dialog, EmptyState, Face, IconButton, ListRow, QueryView, useAttempt } from '@/ui';
import { signedMinutes } from '../explain/figures';
import { ContractForm } from './ContractForm';

interface ContractsDialogProps {
  member: { membershipId: string; name: string };
  onClose: () => void;
}

export function ContractsDialog({ member, onClose }: ContractsDialogProps) {
  const { t } = useTranslation(['warnings', 'common']);
  const format = useFormat();
  const { membershipId, name } = member;
  const query = useContracts(membershipId);
  const [editing, setEditing] = useState(false);
  const { run, failure } = useAttempt();
  const latest = query.data?.contracts.at(-1);
  if (editing) return <ContractForm member={member} latest={latest} onClose={() => setEditing(false)} />;

  async function remove(effectiveFrom: string, title: string) {
    const question = { title, message: t('contract.removeEffect'), confirmLabel: t('common:action.remove') };
    if (await confirm({ ...question, danger: true })) await removeContract({ membershipId, effectiveFrom });
  }

  function row({ effectiveFrom, weeklyMin, weekdays, openingMin }: Contract) {
    const date = format.date(effectiveFrom, 'withYear');
    const removal = t('contract.remove', { date });
    const facts = [
      t('contract.since', { date }),
      weeklyMin !== null && format.list(weekdays.map((weekday) => t(`common:weekday.${weekday}`))),
      openingMin !== 0 && t('balance.opening', { value: signedMinutes(openingMin) }),
    ];
    return (
      <ListRow
        key={effectiveFrom}
        title={weeklyMin === null ? t('contract.none') : t('contract.weekly', { value: format.duration(weeklyMin) })}
        subtitle={facts.filter(Boolean).join(' · ')}
        trailing={<IconButton icon="trash" label={removal} onPress={() => run(() => remove(effectiveFrom, removal))} />}
      />
    );
  }

  return (
    <Dialog title={t('contract.title')} subtitle={name} onClose={onClose}>
      {failure && <Banner kind="error" message={failure} />}
      <QueryView query={query}>
        {({ contracts }) => (
          <>
            {latest ? (
              <Face rows>{[...contracts].reverse().map(row)}</Face>
            ) : (
              <EmptyState icon="clock" title={t('contract.none')} message={t('contract.noneHint')} />
            )}
            <Button
              variant="primary"
              label={t(latest ? 'contract.change' : 'contract.set')}
              onPress={() => setEditing(true)}
            />
          </>
        )}
      </QueryView>
    </Dialog>
  );
}
