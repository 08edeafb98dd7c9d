import { type Instant, localDate, type PunchType } from '@timekeeping/rules';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import type { Problem } from '@/receipts/report';

/** Words both sides of a problem. */
export function useProblemWords() {
  const { t } = useTranslation(['receipts', 'common']);
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const named = ({ type, at }: { type: PunchType; at: Instant }) =>
    t('punch', {
      what: t(`common:punchType.${type}`),
      date: format.date(localDate(at, timeZone), 'withYear'),
      time: format.time(at, timeZone),
    });

  return (problem: Problem) => {
    const receipt = named(problem);
    if (problem.kind !== 'changed') return { receipt, server: t(`server.${problem.kind}`) };
    const server = named(problem.now);
    return { receipt, server: server === receipt ? t('server.seconds') : server };
  };
}
