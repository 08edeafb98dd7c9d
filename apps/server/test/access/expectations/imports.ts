import { randomUUID } from 'node:crypto';
import { importer } from '../../support/imports.ts';
import { ADMINS, ALL_MANAGERS, type Expectation, SIGNED_IN, type World } from '../world.ts';

const shiftFile = ({ self, freshDate }: World) => ['email,date,start,end', `${self.email},${freshDate()},08:00,09:00`];
const leadsDraft = async (world: World) => ({
  id: (await importer(world.company, world.lead).preview('shifts', shiftFile(world))).id,
});

/** One import runs at a time, so each waits for the one that the attempt before it started. */
async function whenQuiet(world: World) {
  const { imports } = await world.admin.api.imports.list({ companyId: world.companyId });
  for (const job of imports) await importer(world.company, world.admin).finished(job);
}

async function leadsImport(world: World) {
  await whenQuiet(world);
  return { id: (await importer(world.company, world.lead).run('shifts', shiftFile(world))).id };
}

const newMember = ({ companyId, company }: World) => ({
  companyId,
  branchId: company.branchId,
  teamId: company.teamId,
  name: 'Nora Nomail',
  employeeNumber: randomUUID(),
});

export const expectations: Record<string, Expectation> = {
  'members.create': { allowed: ADMINS, input: newMember },
  'members.invite': { allowed: ADMINS, input: (world) => world.admin.api.members.create(newMember(world)) },

  'imports.upload': {
    allowed: ALL_MANAGERS,
    input: ({ companyId, company }) => ({
      params: { companyId },
      query: { kind: 'shifts', branchId: company.branchId },
      body: new Blob(['email,date,start,end']),
    }),
  },
  'imports.list': { allowed: ALL_MANAGERS, input: ({ companyId }) => ({ companyId }) },
  'imports.get': { allowed: ['lead'], input: leadsDraft },
  'imports.choose': { allowed: ['lead'], input: leadsDraft },
  'imports.discard': { allowed: ['lead'], input: leadsDraft },
  'imports.start': {
    allowed: ['lead'],
    input: (world) => whenQuiet(world).then(() => leadsDraft(world)),
  },
  'imports.undo': { allowed: ['lead', 'admin'], input: leadsImport },
  'imports.invitations': {
    allowed: ADMINS,
    async input(world) {
      await whenQuiet(world);
      const file = ['email', `${randomUUID()}@example.test`];
      return { id: (await importer(world.company, world.admin).run('members', file)).id };
    },
  },
  'imports.template': { allowed: SIGNED_IN, input: () => ({ kind: 'members' }) },
};
