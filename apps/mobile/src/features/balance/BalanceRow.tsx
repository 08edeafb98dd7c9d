import { useState } from 'react';
import { useBalance } from '@/data/contract-hours';
import { useFormat, useTranslation } from '@/i18n';
import { Face, ListRow, Text } from '@/ui';
import { signedMinutes } from '../explain/figures';
import { BalanceDialog } from './BalanceDialog';

/** Draws nothing for someone who has no contract hours. */
export function BalanceRow({ membershipId }: { membershipId: string }) {
  const { t } = useTranslation('warnings');
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const balance = useBalance(membershipId).data?.balance;
  if (!balance) return null;
  const { balanceMin, weeklyMin, through } = balance;
  const facts = { weekly: format.duration(weeklyMin ?? 0), date: format.date(through, 'short') };
  return (
    <>
      <Face rows>
        <ListRow
          title={t('balance.title')}
          subtitle={t(weeklyMin === null ? 'balance.ended' : 'balance.against', facts)}
          trailing={
            <Text variant="heading" mono tone={balanceMin < 0 ? 'caution' : 'text'}>
              {signedMinutes(balanceMin)}
            </Text>
          }
          onPress={() => setOpen(true)}
        />
      </Face>
      {open && <BalanceDialog membershipId={membershipId} onClose={() => setOpen(false)} />}
    </>
  );
}
