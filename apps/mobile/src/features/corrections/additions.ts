import type { PunchType } from '@timekeeping/rules';
import type { ShownDay } from '@/features/record/useShownDay';
import { newId } from '@/platform/ids';
import { type DraftPunch, wallTimeOf } from './draft';

export const ADDITIONS = ['punch', 'break', 'shift'] as const;

/** The punch that the lines so far most likely lack. */
function likelyMissing(draft: DraftPunch[]): PunchType {
  const count = (type: PunchType) => draft.filter((line) => line.type === type && !line.voided).length;
  if (count('in') === 0) return 'in';
  if (count('break_start') !== count('break_end'))
    return count('break_start') > count('break_end') ? 'break_end' : 'break_start';
  return count('in') > count('out') ? 'out' : 'in';
}

/** New lines for the form. A clock-in or clock-out starts at the scheduled time, where no line has that part yet. */
export function linesFor(addition: (typeof ADDITIONS)[number], draft: DraftPunch[], day: ShownDay): DraftPunch[] {
  const types = { punch: [likelyMissing(draft)], break: ['break_start', 'break_end'], shift: ['in', 'out'] } as const;
  return types[addition].map((type) => {
    const shift = day.record?.shifts[draft.filter((line) => line.type === type && !line.voided).length];
    const planned = type === 'in' ? shift?.start : type === 'out' ? shift?.end : undefined;
    return {
      key: newId(),
      type,
      wall: planned ? wallTimeOf(Date.parse(planned), day.timeZone) : { date: day.date, time: '' },
    };
  });
}
