import { ALL_MANAGERS, type Expectation, SELF_AND_MANAGERS, WORKED_DATE } from '../world.ts';

const range = { from: WORKED_DATE, to: WORKED_DATE };
const aboutOne: Expectation = {
  allowed: SELF_AND_MANAGERS,
  async input({ companyId, admin, membershipId }) {
    const { members } = await admin.api.members.list({ companyId });
    return { companyId, personId: members.find((member) => member.membershipId === membershipId).personId };
  },
};

export const expectations: Record<string, Expectation> = {
  'audit.list': aboutOne,
  'audit.listFile': aboutOne,
  'audit.report': { allowed: ALL_MANAGERS, input: ({ companyId }) => ({ companyId, ...range }) },
  'audit.reportFile': {
    allowed: ALL_MANAGERS,
    input: ({ companyId }) => ({ companyId, ...range, part: 'unanswered' }),
  },
};
