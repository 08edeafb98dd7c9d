import { ALL_MANAGERS, type Expectation, SELF_AND_MANAGERS, SIGNED_IN } from '../world.ts';

export const expectations: Record<string, Expectation> = {
  'status.list': { allowed: ALL_MANAGERS, input: ({ companyId }) => ({ companyId }) },
  'status.stream': { allowed: ALL_MANAGERS, input: ({ companyId }) => ({ companyId }) },
  'status.member': { allowed: SELF_AND_MANAGERS, input: ({ membershipId }) => ({ membershipId }) },
  'alerts.list': { allowed: SIGNED_IN },
  'alerts.unread': { allowed: SIGNED_IN },
  'alerts.markRead': { allowed: ['self'], input: async ({ self }) => ({ id: (await self.alerts())[0].id }) },
  'alerts.markAllRead': { allowed: SIGNED_IN },
};
