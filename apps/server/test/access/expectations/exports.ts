import { DEFAULT_PAYROLL_SETTINGS } from '@timekeeping/contract';
import { type Actor, ADMINS, type Expectation, SELF_AND_MANAGERS, WORKED_DATE, type World } from '../world.ts';

const range = { from: WORKED_DATE, to: WORKED_DATE };
const managersExport = async ({ company, manager }: World) => ({ id: (await company.exportFile(range, manager)).id });

let made = { id: 'none yet' };
/** Made again once it is gone: an erasure removes the company's exports. */
async function anExport(world: World, actor: Actor) {
  if (actor === 'auditor') return { id: (await world.company.exportFile(range, world.auditor)).id };
  made = await world.admin.api.exports.get(made).then(
    ({ id }) => ({ id }),
    () => managersExport(world),
  );
  return made;
}

export const expectations: Record<string, Expectation> = {
  'exports.create': {
    allowed: ['manager', 'admin'],
    input: ({ companyId, company }) => ({ companyId, teamId: company.teamId, ...range }),
  },
  'exports.list': {
    allowed: ['manager', 'otherDepartmentsManager', 'admin'],
    input: ({ companyId }) => ({ companyId }),
  },
  'exports.get': { allowed: ['manager', 'admin'], input: anExport },
  'exports.file': { allowed: ['manager', 'admin'], input: anExport },
  'exports.timesheet': { allowed: SELF_AND_MANAGERS, input: ({ self }) => ({ ...self.key, ...range }) },
  'exports.settings': { allowed: ADMINS, input: ({ companyId }) => ({ companyId }) },
  'exports.saveSettings': { allowed: ADMINS, input: ({ companyId }) => ({ companyId, ...DEFAULT_PAYROLL_SETTINGS }) },
};
