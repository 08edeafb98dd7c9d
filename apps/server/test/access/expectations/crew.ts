import { randomUUID } from 'node:crypto';
import { ALL_MANAGERS, type Expectation, MANAGERS_IN_SCOPE } from '../world.ts';

export const expectations: Record<string, Expectation> = {
  'crew.list': {
    allowed: ALL_MANAGERS,
    input: ({ companyId, company }) => ({ companyId, branchId: company.branchId }),
  },
  'crew.punch': {
    allowed: MANAGERS_IN_SCOPE,
    input: ({ membershipId, freshDate }) => ({
      punches: [{ id: randomUUID(), membershipId, type: 'in', deviceTime: `${freshDate()}T08:00:00Z` }],
    }),
    refusedIf: ({ results }) => results[0].state === 'refused',
  },
};
