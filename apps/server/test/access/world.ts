import { foundCompany, signUp, type TestServer } from '../support/index.ts';
import type { startProvider } from '../support/oidc.ts';

/** Everyone who might call an operation about `self`, an employee in the company's first team. */
export const ACTORS = [
  'anonymous',
  'stranger',
  'otherCompanysAdmin',
  'removedAdmin',
  'self',
  'colleague',
  'lead',
  'otherTeamsLead',
  'manager',
  'otherDepartmentsManager',
  'admin',
  'auditor',
  'otherBranchsAuditor',
  'expiredAuditor',
] as const;
export type Actor = (typeof ACTORS)[number];

export const ANYONE = [...ACTORS];
export const SIGNED_IN = ACTORS.filter((actor) => actor !== 'anonymous');
export const ADMINS: Actor[] = ['admin'];
/** Those whose scope has `self` in it. */
export const MANAGERS_IN_SCOPE: Actor[] = ['lead', 'manager', 'admin'];
export const SELF_AND_MANAGERS: Actor[] = ['self', ...MANAGERS_IN_SCOPE];
export const ALL_MANAGERS: Actor[] = [...MANAGERS_IN_SCOPE, 'otherTeamsLead', 'otherDepartmentsManager'];

export const WORKED_DATE = '2026-03-02';

export async function buildWorld(server: TestServer, provider: Awaited<ReturnType<typeof startProvider>>) {
  provider.serve(server);
  const company = await foundCompany(server);
  const elsewhere = await company.addTeam({ departmentId: await company.addDepartment() });
  const farBranchId = await company.addBranch();
  const today = server.now();
  server.setClock('2026-03-01T23:58:00+01:00');
  const expiredAuditor = await company.addAuditor({ lastDate: '2026-03-01', seesCoordinates: true });
  server.setClock(today);
  const actors = {
    anonymous: server.anonymous,
    stranger: await signUp(server),
    otherCompanysAdmin: (await foundCompany(server)).owner,
    removedAdmin: await company.hire({ role: 'admin' }),
    self: await company.hire({ name: 'Selma Subject' }),
    colleague: await company.hire(),
    lead: await company.hire({ role: 'team_lead' }),
    otherTeamsLead: await company.hire({ role: 'team_lead', teamId: await company.addTeam() }),
    // In the same department, but at another branch.
    manager: await company.hire({
      role: 'dept_manager',
      branchId: farBranchId,
      teamId: await company.addTeam({ branchId: farBranchId }),
    }),
    otherDepartmentsManager: await company.hire({ role: 'dept_manager', teamId: elsewhere }),
    admin: company.owner,
    auditor: await company.addAuditor({ lastDate: '2027-03-01' }),
    otherBranchsAuditor: await company.addAuditor({ lastDate: '2027-03-01', branchId: farBranchId }),
    expiredAuditor,
  };
  await company.owner.api.members.remove(actors.removedAdmin.key);

  // A late, unlocated day gives the lists something that they could leak.
  await company.schedule(actors.self, WORKED_DATE, '08:00', '12:00');
  const clockIn = await actors.self.punch('in', `${WORKED_DATE}T08:30:00+01:00`, { lat: null, lng: null });
  await actors.self.punch('out', `${WORKED_DATE}T12:00:00+01:00`);

  let days = 0;
  return {
    server,
    provider,
    company,
    ...actors,
    companyId: company.companyId,
    membershipId: actors.self.membershipId,
    punchId: clockIn.id,
    /** A past date that no other call has used. */
    freshDate: () => new Date(Date.UTC(2026, 0, 1 - ++days * 2)).toISOString().slice(0, 10),
  };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;

export interface Expectation {
  /** Everyone else must get 401, 403 or 404. */
  allowed: Actor[];
  /** Called before each attempt, so it can make something to delete or decide. */
  input?(world: World, actor: Actor): unknown;
  /** For an operation that refuses inside a successful answer. */
  refusedIf?(output): boolean;
}
