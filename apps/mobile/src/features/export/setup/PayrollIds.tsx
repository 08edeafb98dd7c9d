import { PersonNumber } from '@timekeeping/contract';
import { useState } from 'react';
import * as v from 'valibot';
import { type Member, setPayrollIds, useMembers } from '@/data/members';
import { useTranslation } from '@/i18n';
import { Button, Columns, Dialog, FormDialog, ListRow, QueryView, Text, TextField, toast, useForm } from '@/ui';

const PAGE = 40;
const IdsByMembership = v.record(v.string(), PersonNumber);

/** Each person once, whatever their branches. Leavers come last, since only their last pay needs an id. */
function withoutId(members: readonly Member[]): Member[] {
  const lacking = members.filter(({ payrollId }) => !payrollId);
  const current = lacking.filter(({ status }) => status !== 'removed');
  const people = new Map<string, Member>();
  for (const member of [...current, ...lacking]) if (!people.has(member.personId)) people.set(member.personId, member);
  return [...people.values()];
}

export function PayrollIdsRow() {
  const { t } = useTranslation('export');
  const [open, setOpen] = useState(false);
  const members = useMembers().data;
  const count = members && withoutId(members).length;
  return (
    <>
      <ListRow
        icon="user"
        title={t('ids.enter')}
        subtitle={count === undefined ? undefined : t(count ? 'ids.missing' : 'ids.complete', { count })}
        onPress={count === 0 ? undefined : () => setOpen(true)}
      />
      {open && <PayrollIdsDialog onClose={() => setOpen(false)} />}
    </>
  );
}

export function PayrollIdsDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('export');
  const query = useMembers();
  if (query.data) return <IdsForm members={query.data} onClose={onClose} />;
  return (
    <Dialog title={t('ids.enter')} onClose={onClose}>
      <QueryView query={query}>{() => null}</QueryView>
    </Dialog>
  );
}

function IdsForm({ members, onClose }: { members: Member[]; onClose: () => void }) {
  const { t } = useTranslation(['export', 'setup']);
  const [shown, setShown] = useState(PAGE);
  const people = withoutId(members);
  const form = useForm(IdsByMembership, {}, async (ids) => {
    await setPayrollIds(ids);
    toast.success(t('setup:saved'));
    onClose();
  });
  return (
    <FormDialog title={t('ids.enter')} width={640} form={form} onClose={onClose}>
      <Text tone="muted">{t(people.length > 0 ? 'ids.hint' : 'ids.complete')}</Text>
      <Columns minWidth={240}>
        {people.slice(0, shown).map(({ membershipId, name, email, employeeNumber, status }) => (
          <TextField
            key={membershipId}
            kind="code"
            autoComplete="off"
            label={status === 'removed' ? t('ids.former', { name }) : name}
            hint={email ?? (employeeNumber ? t('ids.number', { employeeNumber }) : undefined)}
            {...form.field(membershipId)}
          />
        ))}
      </Columns>
      {people.length > shown && <Button label={t('ids.more')} onPress={() => setShown(shown + PAGE)} />}
    </FormDialog>
  );
}
