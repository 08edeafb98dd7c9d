import type { Expectation } from '../world.ts';

// Nobody in the world operates the server, not even an admin. The backup tests call these as the operator.
export const expectations: Record<string, Expectation> = {
  'operator.overview': { allowed: [] },
  'operator.backUp': { allowed: [] },
};
