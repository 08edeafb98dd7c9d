import { useEffect } from 'react';
import { toSpan } from '@/data/instants';
import { useWorkspace } from '@/data/me';
import { useComingShifts } from '@/data/schedule';
import { useFormat, useTranslation } from '@/i18n';
import { reminders } from '@/platform/reminders';
import { useClock } from '@/sync';
import { planReminders } from './plan-reminders';

/** Keeps the phone's reminders in step with the schedule and with each swipe, offline too. */
export function ShiftReminders() {
  const { t } = useTranslation('notifications');
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const { open, loading } = useClock();
  const coming = useComingShifts();

  const worded = planReminders(coming.data?.shifts.map(toSpan) ?? [], open, Date.now()).map((reminder) => {
    const { at, kind } = reminder;
    const values =
      kind === 'starts'
        ? { time: format.time(reminder.shift.start, reminder.shift.timeZone), branch: reminder.shift.branchName }
        : { time: format.time(reminder.end, timeZone), branch: '' };
    return { at, title: t(`reminders.${kind}.title`, values), body: t(`reminders.${kind}.body`, values) };
  });
  // As text, so that only a different plan schedules anew.
  const plan = loading ? null : JSON.stringify(worded);
  const name = t('reminders.label');
  useEffect(() => {
    if (plan) reminders?.replace(JSON.parse(plan), name);
  }, [plan, name]);
  return null;
}
