import { comingWarnings } from '@timekeeping/rules';
import { toStint } from '@/data/instants';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Banner } from '@/ui';
import type { Standing } from '../punch/use-standing';

/** What carrying on would run into. It works from what the device holds, and never stops a swipe. */
export function ComingWarnings({ standing: { clock, running, day, today, now } }: { standing: Standing }) {
  const { t } = useTranslation('warnings');
  const format = useFormat();
  const { timeZone } = useWorkspace();
  // A stint that was forgotten, or runs at another branch, says nothing of what is being worked here.
  if (!clock.recentWork || (clock.open && !running) || (running && now >= running.stint.deadline)) return null;

  const served = clock.recentWork.ended.map((stint) => ({ ...toStint(stint), date: stint.date }));
  const ended = [...served, ...day.unheard.filter(({ inId }) => !served.some((stint) => stint.inId === inId))];
  const recent = {
    limits: clock.recentWork.limits,
    ended,
    today,
    running: running && { ...running.stint, date: day.date },
  };

  return comingWarnings(recent, now).map(({ kind, at, limitMin, afterMin = 0 }) => {
    const figures = {
      time: format.time(at, timeZone),
      limit: format.length(limitMin),
      after: format.length(afterMin),
    };
    return (
      <Banner
        key={kind}
        kind={kind === 'on_break' ? 'info' : 'caution'}
        title={t(`coming.${kind}.${at > now ? 'ahead' : 'passed'}`, figures)}
        message={t(`coming.${kind}.why`, figures)}
      />
    );
  });
}
