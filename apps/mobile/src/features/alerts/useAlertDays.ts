import { addDays, localDate } from '@timekeeping/rules';
import type { Alert } from '@/data/alerts';
import { useMe, useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';

export interface AlertLine {
  alert: Alert;
  sentence: string;
  /** The day of the record that it is about. */
  record: string;
  /** Null for the workspace that the user is in. */
  place: string | null;
  time: string;
}

export interface AlertDay {
  date: string;
  title: string;
  lines: AlertLine[];
}

/** Alerts in words, under the days on which they came. */
export function useAlertDays(alerts: readonly Alert[]): AlertDay[] {
  const { t } = useTranslation(['alerts', 'common']);
  const format = useFormat();
  const here = useWorkspace();
  const workspaces = useMe().data?.workspaces ?? [];
  const today = localDate(Date.now(), here.timeZone);

  function titleOf(date: string): string {
    if (date === today) return t('common:word.today');
    return date === addDays(today, -1) ? t('common:word.yesterday') : format.date(date);
  }

  function placeOf({ companyId, branchName }: Alert): string | null {
    if (companyId === here.companyId) return branchName === here.branchName ? null : branchName;
    const companyName = workspaces.find((workspace) => workspace.companyId === companyId)?.companyName;
    return [companyName, branchName].filter(Boolean).join(' › ');
  }

  const days = new Map<string, AlertDay>();
  for (const alert of alerts) {
    const createdAt = Date.parse(alert.createdAt);
    const date = localDate(createdAt, here.timeZone);
    const day = days.get(date) ?? { date, title: titleOf(date), lines: [] };
    days.set(date, day);
    day.lines.push({
      alert,
      sentence: t(`${alert.own ? 'own' : 'other'}.${alert.kind}`, {
        name: alert.name,
        context: alert.outcome ?? undefined,
      }),
      record: format.date(alert.date),
      place: placeOf(alert),
      time: format.time(createdAt, here.timeZone),
    });
  }
  return [...days.values()];
}
