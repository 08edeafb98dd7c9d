import { randomUUID } from 'node:crypto';
import { clientFor } from './client.ts';
import type { TestServer } from './server.ts';

export const PASSWORD = 'correct horse battery';
export const MADRID = { lat: 40.4168, lng: -3.7038, accuracyM: 12 };

export const uniqueEmail = (name = 'user') =>
  `${name.toLowerCase().replace(/[^a-z]+/g, '')}.${randomUUID().slice(0, 8)}@example.test`;

export async function signUp(server: TestServer, { name = 'Sam Doe', email = uniqueEmail(name), ...links } = {}) {
  const session = await server.anonymous.api.accounts.signUp({
    email,
    password: PASSWORD,
    displayName: name,
    ...links,
  });
  return { ...clientFor(server.url, session.token), email, name, session };
}

function asMember(server: TestServer, account, membershipId: string) {
  const { api } = account;

  /** Uploads one punch, dated `deviceTime`, now. */
  async function upload(type, deviceTime: string | number, more = {}) {
    const punch = { id: randomUUID(), membershipId, type, deviceTime: new Date(deviceTime).toISOString(), ...MADRID };
    return (await api.punches.upload({ punches: [{ ...punch, ...more }] })).results[0];
  }

  /** Moves the server's clock to `time` and punches then, as someone who is online would. */
  function punch(type, time: string | number, more = {}) {
    server.setClock(time);
    return upload(type, time, more);
  }

  return {
    ...account,
    membershipId,
    key: { membershipId },
    upload,
    punch,
    work: async (from: string | number, to: string | number) => [await punch('in', from), await punch('out', to)],
    day: (date: string) => api.history.day({ membershipId, date }),
    days: async (from: string, to = from) => (await api.history.days({ membershipId, from, to })).days,
    alerts: async () => (await api.alerts.list()).alerts,
  };
}

/** A company with its owner, made through the API. */
export async function foundCompany(server: TestServer, { timeZone = 'Europe/Madrid', name = 'Acme', preset } = {}) {
  const account = await signUp(server, { name: 'Olga Owner' });
  const { id: companyId, membershipId, ...first } = await account.api.companies.create({ name, timeZone, preset });
  const owner = asMember(server, account, membershipId);

  const invite = ({ email, role = 'employee', branchId = first.branchId, ...place }) => {
    const { teamId = branchId === first.branchId ? first.teamId : null } = place;
    return owner.api.invites.create({ companyId, email, role, branchId, teamId });
  };

  return {
    companyId,
    ...first,
    owner,
    invite,
    /** A new account that joins; by default an employee in the first team. */
    async hire({ name = 'Ana Ruiz', email = uniqueEmail(name), ...place } = {}) {
      const { inviteToken, membershipId } = await invite({ email, ...place });
      return asMember(server, await signUp(server, { name, email, inviteToken }), membershipId);
    },
    /** Another membership for someone who has an account. */
    async place(member, place = {}) {
      const { inviteToken, membershipId } = await invite({ email: member.email, ...place });
      await member.api.invites.accept({ inviteToken });
      return asMember(server, member, membershipId);
    },
    /** A new account that audits; by default the whole company, for a month. */
    async addAuditor({ name = 'Ida Inspector', email = uniqueEmail(name), ...terms } = {}) {
      const lastDate = new Date(server.now() + 30 * 86_400_000).toISOString().slice(0, 10);
      const { id, inviteToken } = await owner.api.auditors.invite({ companyId, name, email, lastDate, ...terms });
      return { id, ...asMember(server, await signUp(server, { name, email, inviteToken }), id) };
    },
    addBranch: async (fields = {}) =>
      (await owner.api.branches.create({ companyId, name: 'North', timeZone, ...fields })).id,
    addDepartment: async (name = 'Field') => (await owner.api.departments.create({ companyId, name })).id,
    async addTeam({ name = 'Crew', branchId = first.branchId, departmentId = first.departmentId } = {}) {
      return (await owner.api.teams.create({ companyId, name, branchId, departmentId })).id;
    },
    async schedule({ membershipId }, date: string, startLocal: string, endLocal: string, breakMin = 0) {
      return (await owner.api.shifts.create({ membershipId, date, startLocal, endLocal, breakMin })).id;
    },
    /** Queues an export, waits for it and downloads it. */
    async exportFile(request, by = owner) {
      let job = await by.api.exports.create({ companyId, ...request });
      while (job.status === 'queued') {
        await new Promise((resolve) => setTimeout(resolve, 25));
        job = await by.api.exports.get({ id: job.id });
      }
      const bytes = Buffer.from(await (await by.api.exports.file({ id: job.id })).arrayBuffer());
      return { ...job, bytes, text: bytes.toString() };
    },
  };
}
