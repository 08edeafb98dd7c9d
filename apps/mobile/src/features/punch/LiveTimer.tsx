import { type Stint, stateOf, workedMs } from '@timekeeping/rules';
import { useFormat } from '@/i18n';
import { useNow } from '@/platform/use-now';
import { Timer } from '@/ui';

const SECOND = 1000;

/** The one part of the screen that renders each second, on the seconds of worked time so that none is skipped. */
export function LiveTimer({ stint }: { stint: Stint }) {
  const format = useFormat();
  const resumedAt = stint.breaks.at(-1)?.end ?? stint.start;
  const now = useNow(SECOND, resumedAt - workedMs(stint, resumedAt));
  return <Timer tone={stateOf(stint) === 'on_break' ? 'caution' : 'text'}>{format.timer(workedMs(stint, now))}</Timer>;
}
