import type { Period } from '@timekeeping/rules';
import { useMemo } from 'react';
import { useMe } from '@/data/me';
import { approveTimesheets, type Timesheet } from '@/data/periods';
import { useTranslation } from '@/i18n';
import { confirm, toast, useAttempt } from '@/ui';
import { isDisputed } from './standing';

export function useOwnIds(): string[] {
  const workspaces = useMe().data?.workspaces;
  return useMemo(() => workspaces?.map(({ membershipId }) => membershipId) ?? [], [workspaces]);
}

/** Approves the figures as they are on screen, after a question where some of them are in doubt. */
export function useApproval(companyId: string, period: Period) {
  const { t } = useTranslation('timesheets');
  const { run, ...attempt } = useAttempt();

  async function approve(timesheets: Timesheet[], onDone?: () => void) {
    const count = timesheets.length;
    const doubted = timesheets.filter((sheet) => isDisputed(sheet) || sheet.unresolved.length > 0).length;
    const question = {
      title: t('approve.question', { count }),
      message: t('approve.doubted', { count: doubted }),
      confirmLabel: t('approve.anyway'),
    };
    if (doubted > 0 && !(await confirm(question))) return;
    run(async () => {
      await approveTimesheets({ companyId, ...period, timesheets });
      toast.success(t('approve.done', { count }));
      onDone?.();
    });
  }
  return { approve, ...attempt };
}
