import {
  ALL_MANAGERS,
  type Expectation,
  MANAGERS_IN_SCOPE,
  SELF_AND_MANAGERS,
  WORKED_DATE,
  type World,
} from '../world.ts';
import { missedShift } from './records.ts';

const ofCompany = { allowed: ALL_MANAGERS, input: ({ companyId }: World) => ({ companyId }) };
const refusedIf = ({ results }) => !results[0].ok;

export const expectations: Record<string, Expectation> = {
  'review.list': ofCompany,
  'review.counts': ofCompany,
  'review.badge': ofCompany,
  'review.day': { allowed: SELF_AND_MANAGERS, input: ({ membershipId }) => ({ membershipId, date: WORKED_DATE }) },
  'review.accept': {
    allowed: MANAGERS_IN_SCOPE,
    async input({ self, membershipId, freshDate }) {
      const date = freshDate();
      const { id } = await self.upload('in', `${date}T08:00:00Z`);
      return { items: [{ membershipId, date, kind: 'late_upload', punchIds: [id] }] };
    },
    refusedIf,
  },
  'review.decide': {
    allowed: MANAGERS_IN_SCOPE,
    input: async (world) => ({
      items: [{ id: (await world.self.api.corrections.create(missedShift(world))).id, status: 'approved' }],
    }),
    refusedIf,
  },
  'review.correct': { allowed: SELF_AND_MANAGERS, input: (world) => ({ items: [missedShift(world)] }), refusedIf },
};
