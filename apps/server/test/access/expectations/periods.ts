import { NO_MINUTES } from '@timekeeping/rules';
import {
  ADMINS,
  ALL_MANAGERS,
  type Expectation,
  MANAGERS_IN_SCOPE,
  SELF_AND_MANAGERS,
  WORKED_DATE,
  type World,
} from '../world.ts';

const range = { from: WORKED_DATE, to: WORKED_DATE };
const inCompany =
  (more = {}) =>
  ({ companyId }: World) => ({ companyId, ...more });

// Long before any other expectation's dates, which a lock would get in the way of.
let year = 1990;
function emptyRange({ companyId }: World) {
  year++;
  return { companyId, from: `${year}-01-01`, to: `${year}-01-31` };
}

export const expectations: Record<string, Expectation> = {
  'periods.list': { allowed: ['self', 'colleague', ...ALL_MANAGERS], input: inCompany() },
  'periods.setSchedule': { allowed: ADMINS, input: inCompany({ frequency: 'weekly', anchor: WORKED_DATE }) },
  'periods.timesheets': { allowed: ALL_MANAGERS, input: inCompany(range) },
  'periods.timesheet': { allowed: SELF_AND_MANAGERS, input: ({ self }) => ({ ...self.key, ...range }) },
  'periods.answer': {
    allowed: ['self'],
    input: ({ self }) => ({ ...self.key, ...range, status: 'confirmed', totals: NO_MINUTES }),
  },
  'periods.approve': {
    allowed: MANAGERS_IN_SCOPE,
    input: ({ companyId, self }) => ({ companyId, ...range, timesheets: [{ ...self.key, totals: NO_MINUTES }] }),
  },
  'periods.lock': { allowed: ADMINS, input: emptyRange },
  'periods.reopen': {
    allowed: ADMINS,
    input: async (world) => ({
      companyId: world.companyId,
      ...(await world.admin.api.periods.lock(emptyRange(world))),
      reason: 'Wrong month',
    }),
  },
};
