import { localDate, type Period, rankOf } from '@timekeeping/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWorkspace } from '@/data/me';
import type { Lock, Timesheet } from '@/data/periods';
import { refreshRecords } from '@/data/record';
import { useFormat, useTranslation } from '@/i18n';
import { Actions, Button } from '@/ui';
import { LockDialog } from './LockDialog';
import { locksOn } from './locks';
import { ReopenDialog } from './ReopenDialog';

interface PeriodActionsProps {
  period: Period;
  locks: readonly Lock[];
  sheets: readonly Timesheet[] | undefined;
}

/** Lock or reopen, and on to the files. The next step is the primary one. */
export function PeriodActions({ period, locks, sheets }: PeriodActionsProps) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const { companyRole, auditor, timeZone } = useWorkspace();
  const [locking, setLocking] = useState(false);
  const [reopening, setReopening] = useState<Lock>();
  const { touching, locked } = locksOn(locks, period);
  const admin = companyRole === 'admin';
  const isOver = period.to < localDate(Date.now(), timeZone);
  const reopenLabel = ({ from, to }: Lock) =>
    from === period.from && to === period.to
      ? t('reopen.action')
      : t('reopen.range', { range: format.dateRange(from, to) });
  if (!auditor && rankOf(companyRole) < rankOf('dept_manager')) return null;

  function offerLock() {
    // Others may have settled points, or raised some, since the list was read.
    refreshRecords();
    setLocking(true);
  }

  return (
    <>
      <Actions>
        {admin &&
          touching.map((lock) => (
            <Button key={lock.id} icon="unlock" label={reopenLabel(lock)} onPress={() => setReopening(lock)} />
          ))}
        <Button
          icon="export"
          variant={locked ? 'primary' : 'secondary'}
          label={t('files')}
          onPress={() => router.push(`/export?from=${period.from}&to=${period.to}`)}
        />
        {admin && touching.length === 0 && (
          <Button
            icon="lock"
            variant={isOver ? 'primary' : 'secondary'}
            label={t('lock.action')}
            disabled={!sheets}
            onPress={offerLock}
          />
        )}
      </Actions>
      {locking && sheets && <LockDialog period={period} sheets={sheets} onClose={() => setLocking(false)} />}
      {reopening && <ReopenDialog lock={reopening} onClose={() => setReopening(undefined)} />}
    </>
  );
}
