import { ADMINS, type Expectation, SELF_AND_MANAGERS } from '../world.ts';

const effectiveFrom = '2090-01-01';

export const expectations: Record<string, Expectation> = {
  'contractHours.list': { allowed: ADMINS, input: ({ self }) => self.key },
  'contractHours.set': { allowed: ADMINS, input: ({ self }) => ({ ...self.key, effectiveFrom, weeklyMin: 2400 }) },
  'contractHours.remove': { allowed: ADMINS, input: ({ self }) => ({ ...self.key, effectiveFrom }) },
  'contractHours.balance': { allowed: SELF_AND_MANAGERS, input: ({ self }) => self.key },
};
