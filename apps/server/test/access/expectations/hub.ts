import { ALL_MANAGERS, type Expectation, SIGNED_IN } from '../world.ts';

export const expectations: Record<string, Expectation> = {
  'status.list': { allowed: ALL_MANAGERS, input: ({ companyId }) => ({ companyId }) },
  'alerts.list': { allowed: SIGNED_IN },
};
