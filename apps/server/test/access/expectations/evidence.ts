import { ANYONE, type Expectation, SIGNED_IN } from '../world.ts';

export const expectations: Record<string, Expectation> = {
  'evidence.ownPunches': { allowed: SIGNED_IN, input: () => ({}) },
  'evidence.keys': { allowed: ANYONE },
};
