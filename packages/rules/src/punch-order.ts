import { PUNCH_TYPES, type Punch, type PunchType, type WorkState } from './model.ts';
import { compareText } from './sorted.ts';

/** What counting needs to know of a punch. */
export type Swipe = Pick<Punch, 'id' | 'type' | 'deviceTime'> & Partial<Pick<Punch, 'restart' | 'serverTime'>>;

const ALLOWED: Record<WorkState, readonly PunchType[]> = {
  off: ['in'],
  on_shift: ['break_start', 'out'],
  on_break: ['break_end'],
};

const STATE_AFTER: Record<PunchType, WorkState> = {
  in: 'on_shift',
  break_start: 'on_break',
  break_end: 'on_shift',
  out: 'off',
};

export const allowedPunches = (state: WorkState): PunchType[] => [...ALLOWED[state]];

export const isAllowed = (state: WorkState, type: PunchType): boolean => ALLOWED[state].includes(type);

export const stateAfter = (type: PunchType): WorkState => STATE_AFTER[type];

const rankOf = ({ type, restart }: Swipe) => (type === 'in' && restart ? -1 : PUNCH_TYPES.indexOf(type));

/** A total order, so that the order of arrival never shows. */
export const comparePunches = (a: Swipe, b: Swipe): number =>
  a.deviceTime - b.deviceTime || rankOf(a) - rankOf(b) || compareText(a.id, b.id);

/** Hands out the sorted punches of one instant, each chosen by what the ones before it did. */
export function tieBreaker<P extends Swipe>(tied: readonly P[]) {
  const waiting: Record<PunchType, P[]> = { in: [], break_start: [], break_end: [], out: [] };
  for (const punch of [...tied].reverse()) waiting[punch.type].push(punch);
  return (justCounted: PunchType | null, state: WorkState): P => {
    const preferred = [...(justCounted ? [justCounted] : []), ...ALLOWED[state], ...PUNCH_TYPES];
    const type = preferred.find((candidate) => waiting[candidate].length > 0) as PunchType;
    return waiting[type].pop() as P;
  };
}
