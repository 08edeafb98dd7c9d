import { ANYONE, type Expectation } from '../world.ts';

export const expectations: Record<string, Expectation> = {
  'evidence.keys': { allowed: ANYONE },
};
