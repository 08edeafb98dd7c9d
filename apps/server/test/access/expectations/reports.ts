import { ALL_MANAGERS, type Expectation, WORKED_DATE } from '../world.ts';

const range = { from: WORKED_DATE, to: WORKED_DATE };
const forManagers = (more = {}): Expectation => ({
  allowed: ALL_MANAGERS,
  input: ({ companyId }) => ({ companyId, ...more }),
});

export const expectations: Record<string, Expectation> = {
  'reports.summary': forManagers(range),
  'reports.summaryFile': forManagers({ ...range, report: 'punctuality-by-person' }),
  'reports.overtime': forManagers(),
  'reports.overtimeFile': forManagers(),
};
