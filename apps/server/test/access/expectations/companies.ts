import { foundCompany, uniqueEmail } from '../../support/index.ts';
import { ADMINS, ALL_MANAGERS, ANYONE, type Expectation, SIGNED_IN, type World } from '../world.ts';

const timeZone = 'Europe/Madrid';
const site = { name: 'Depot', lat: 1, lng: 1, radiusM: 100 };

const asAdmin = (more: (world: World) => object | Promise<object>): Expectation => ({
  allowed: ADMINS,
  input: async (world) => ({ companyId: world.companyId, ...(await more(world)) }),
});
const newSite = ({ admin, companyId, company }: World) =>
  admin.api.sites.create({ companyId, branchId: company.branchId, ...site });
const newInvitee = async ({ company }: World) => ({
  membershipId: (await company.invite({ email: uniqueEmail() })).membershipId,
});

async function inviteElsewhere({ server }: World) {
  const { inviteToken } = await (await foundCompany(server)).invite({ email: uniqueEmail() });
  return { inviteToken };
}

export const expectations: Record<string, Expectation> = {
  'companies.create': { allowed: SIGNED_IN, input: () => ({ name: 'Side job', timeZone }) },
  'companies.get': { allowed: ALL_MANAGERS, input: ({ companyId }) => ({ companyId }) },
  'companies.progress': asAdmin(() => ({})),
  'companies.update': asAdmin(() => ({ name: 'Acme' })),
  'branches.create': asAdmin(() => ({ name: 'South', timeZone })),
  'branches.update': asAdmin(({ company }) => ({ id: company.branchId, name: 'Main', timeZone })),
  'branches.remove': asAdmin(async ({ company }) => ({ id: await company.addBranch() })),
  'sites.create': asAdmin(({ company }) => ({ branchId: company.branchId, ...site })),
  'sites.update': asAdmin(async (world) => ({ ...(await newSite(world)), ...site })),
  'sites.remove': asAdmin(newSite),
  'departments.create': asAdmin(() => ({ name: 'Office' })),
  'departments.update': asAdmin(({ company }) => ({ id: company.departmentId, name: 'General' })),
  'departments.remove': asAdmin(async ({ company }) => ({ id: await company.addDepartment() })),
  'teams.create': asAdmin(({ company: { branchId, departmentId } }) => ({ name: 'Night', branchId, departmentId })),
  'teams.update': asAdmin(({ company: { teamId, departmentId } }) => ({ id: teamId, name: 'Day', departmentId })),
  'teams.remove': asAdmin(async ({ company }) => ({ id: await company.addTeam() })),
  'policies.change': asAdmin(() => ({ graceMin: 5 })),
  'policies.preview': asAdmin(() => ({ graceMin: 10 })),
  'policies.get': asAdmin(() => ({})),
  'invites.create': asAdmin(({ company }) => ({ email: uniqueEmail(), role: 'employee', branchId: company.branchId })),
  'invites.preview': { allowed: ANYONE, input: inviteElsewhere },
  'invites.accept': { allowed: SIGNED_IN, input: inviteElsewhere },
  'members.list': { allowed: ALL_MANAGERS, input: ({ companyId }) => ({ companyId }) },
  'members.update': { allowed: ADMINS, input: ({ membershipId }) => ({ membershipId, role: 'employee' }) },
  'members.remove': { allowed: ADMINS, input: newInvitee },
};
