import { type Expectation, WORKED_DATE, type World } from '../world.ts';

const range = { from: WORKED_DATE, to: WORKED_DATE };
const managersExport = async ({ company, manager }: World) => ({ id: (await company.exportFile(range, manager)).id });

let made: Promise<{ id: string }>;
const anExport = (world: World) => {
  made ??= managersExport(world);
  return made;
};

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
};
