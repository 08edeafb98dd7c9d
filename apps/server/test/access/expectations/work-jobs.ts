import { ADMINS, ALL_MANAGERS, type Expectation, MANAGERS_IN_SCOPE, WORKED_DATE, type World } from '../world.ts';

let made = 0;
const aJob = ({ companyId }: World) => ({ companyId, name: `Job ${++made}` });
const existing = async (world: World) => ({ ...aJob(world), ...(await world.admin.api.workJobs.create(aJob(world))) });
const aChange = ({ membershipId }: World) => ({ membershipId, from: `${WORKED_DATE}T09:00:00+01:00`, jobId: null });

export const expectations: Record<string, Expectation> = {
  'workJobs.list': { allowed: ['self', 'colleague', ...ALL_MANAGERS], input: ({ companyId }) => ({ companyId }) },
  'workJobs.create': { allowed: ADMINS, input: aJob },
  'workJobs.update': { allowed: ADMINS, input: existing },
  'workJobs.remove': { allowed: ADMINS, input: existing },
  'workJobs.switch': { allowed: ['self'], input: (world) => ({ ...aChange(world), id: crypto.randomUUID() }) },
  'workJobs.assign': { allowed: MANAGERS_IN_SCOPE, input: aChange },
};
