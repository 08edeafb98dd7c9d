import { problems } from '@timekeeping/contract';
import { type Instant, MINUTE, type PunchType } from '@timekeeping/rules';
import { allowedAt, type ClockView } from './clock-view';

const swipeProblem = problems({ NOT_ALLOWED_NOW: [409, 'Not allowed now'] });

function lastTypeOf({ state, open }: ClockView): PunchType {
  if (!open) return 'out';
  if (state === 'on_break') return 'break_start';
  return open.stint.breaks.length > 0 ? 'break_end' : 'in';
}

/** The server orders punches by this time, so it has to rise even when the device's clock has stepped back. */
export const timeAfter = (last: Instant | null, now: Instant): Instant => Math.max(now, (last ?? -1) + 1);

/** The time to give a swipe, or null when it only repeats the last one. Throws when the state does not allow it. */
export function timeOfSwipe(view: ClockView, type: PunchType, restart: boolean, now: Instant): Instant | null {
  const last = view.lastPunchAt;
  if (last !== null && type === lastTypeOf(view) && now - last <= MINUTE) return null;
  if (!allowedAt(view, now).includes(type) && !(restart && type === 'in')) throw swipeProblem('NOT_ALLOWED_NOW');
  return timeAfter(last, now);
}
