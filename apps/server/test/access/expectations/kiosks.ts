import { ADMINS, ANYONE, type Expectation, type World } from '../world.ts';

const inCompany = ({ companyId }: World) => ({ companyId });
const newKiosk = ({ companyId, company }: World) => ({ companyId, name: 'Gate', branchId: company.branchId });

/** At a branch of its own: what a kiosk learns of its people is tested with the kiosk. */
async function newCode({ admin, companyId, company }: World) {
  return admin.api.kiosks.create({ companyId, name: 'Gate', branchId: await company.addBranch() });
}
const newSecret = async (world: World) => world.anonymous.api.kiosks.pair(await newCode(world));

export const expectations: Record<string, Expectation> = {
  'kiosks.create': { allowed: ADMINS, input: newKiosk },
  'kiosks.list': { allowed: ADMINS, input: inCompany },
  'kiosks.revoke': {
    allowed: ADMINS,
    input: async (world) => ({ ...inCompany(world), id: (await world.admin.api.kiosks.create(newKiosk(world))).id }),
  },
  'kiosks.people': { allowed: ADMINS, input: inCompany },
  'kiosks.setPin': {
    allowed: ADMINS,
    async input({ admin, membershipId }) {
      await admin.api.members.update({ membershipId, employeeNumber: '7001' });
      return { membershipId };
    },
  },
  'kiosks.issueBadges': {
    allowed: ADMINS,
    input: ({ companyId, membershipId }) => ({ companyId, membershipIds: [membershipId] }),
  },
  'kiosks.clearKeys': { allowed: ADMINS, input: ({ membershipId }) => ({ membershipId }) },

  // The code or the secret is all that counts here, whoever is signed in.
  'kiosks.pair': { allowed: ANYONE, input: newCode },
  'kiosks.roster': { allowed: ANYONE, input: newSecret },
  'kiosks.upload': { allowed: ANYONE, input: async (world) => ({ ...(await newSecret(world)), punches: [] }) },
};
