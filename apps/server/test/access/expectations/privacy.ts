import { ADMINS, ANYONE, type Expectation, SELF_AND_MANAGERS, SIGNED_IN, type World } from '../world.ts';

const reason = 'As the law allows';
const inCompany = ({ companyId }: World) => ({ companyId });
const selfsRequest = (world: World) => world.self.api.privacy.request(inCompany(world));

export const expectations: Record<string, Expectation> = {
  'privacy.download': { allowed: SIGNED_IN },
  'privacy.ownRequests': { allowed: SIGNED_IN },
  'privacy.request': {
    allowed: [...SELF_AND_MANAGERS, 'colleague', 'otherTeamsLead', 'otherDepartmentsManager'],
    // The only admin cannot ask.
    async input(world, actor) {
      if (actor === 'admin') await world.company.hire({ role: 'admin' });
      return inCompany(world);
    },
  },
  'privacy.withdraw': { allowed: ['self'], input: async (world) => ({ id: (await selfsRequest(world)).id }) },
  'privacy.outcome': {
    allowed: ANYONE,
    input: async (world) => ({ statusToken: (await selfsRequest(world)).statusToken }),
  },
  'privacy.overview': { allowed: ADMINS, input: inCompany },
  'privacy.setSettings': {
    allowed: ADMINS,
    input: (world) => ({ ...inCompany(world), retentionYears: 5, coordinateDays: null }),
  },
  'privacy.decide': {
    allowed: ADMINS,
    input: async (world) => ({ id: (await selfsRequest(world)).id, status: 'refused', reason }),
  },
  'privacy.eraseFormer': {
    allowed: ADMINS,
    async input({ company, admin }) {
      const { membershipId } = await company.invite({ email: `leaver.${crypto.randomUUID()}@example.test` });
      await admin.api.members.remove({ membershipId });
      return { membershipId, reason };
    },
  },
};
