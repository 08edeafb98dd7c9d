import { randomUUID } from 'node:crypto';
import { PASSWORD, uniqueEmail } from '../../support/index.ts';
import { authenticatorApp, enrol } from '../../support/two-step.ts';
import { type Actor, ADMINS, ANYONE, type Expectation, SIGNED_IN, type World } from '../world.ts';

const inCompany = ({ companyId }: World) => ({ companyId });
const newKey = ({ companyId }: World) => ({ companyId, name: 'ERP', scopes: ['exports'] });
const password = () => ({ password: PASSWORD });

const withoutTwoStep = ({ server }: World) =>
  server.service.store.transact((db) => db.deleteFrom('authenticators').execute());

/** Gives a caller two-step sign-in, or only its beginning, and takes it from everyone else. */
const codeAfter = (step: 'begin' | 'confirm') => async (world: World, actor: Actor) => {
  await withoutTwoStep(world);
  if (actor === 'anonymous') return { code: '123456' };
  if (step === 'confirm') return { code: (await enrol(world.server, world[actor])).nextCode() };
  return { code: authenticatorApp(world.server, (await world[actor].api.twoStep.begin(password())).secret)() };
};

const newIdentity = ({ provider, server }: World) => provider.proofOf(server, randomUUID());

export const expectations: Record<string, Expectation> = {
  'security.overview': { allowed: SIGNED_IN },
  'security.signOutOthers': { allowed: SIGNED_IN },
  'security.signOutDevice': {
    allowed: ['self'],
    async input({ self }) {
      await self.api.accounts.signIn({ email: self.email, ...password() });
      return (await self.api.security.overview()).devices.find(({ current }) => !current);
    },
  },

  'twoStep.confirm': { allowed: SIGNED_IN, input: codeAfter('begin') },
  'twoStep.renewCodes': { allowed: SIGNED_IN, input: codeAfter('confirm') },
  'twoStep.turnOff': { allowed: SIGNED_IN, input: codeAfter('confirm') },
  // After the three above, so that it leaves everyone signing in with a password alone.
  'twoStep.begin': { allowed: SIGNED_IN, input: (world) => withoutTwoStep(world).then(password) },
  'twoStep.rule': { allowed: ADMINS, input: inCompany },
  'twoStep.setRule': { allowed: ADMINS, input: ({ companyId }) => ({ companyId, required: false }) },

  'sso.start': { allowed: ANYONE, input: () => ({ returnTo: 'web' }) },
  'sso.signIn': {
    allowed: ANYONE,
    async input(world) {
      const { inviteToken } = await world.company.invite({ email: uniqueEmail() });
      return { ...(await newIdentity(world)), inviteToken };
    },
  },
  'sso.link': { allowed: SIGNED_IN, input: async (world) => ({ ...(await newIdentity(world)), ...password() }) },
  'sso.unlink': { allowed: SIGNED_IN },

  'apiKeys.create': { allowed: ADMINS, input: newKey },
  'apiKeys.list': { allowed: ADMINS, input: inCompany },
  'apiKeys.revoke': {
    allowed: ADMINS,
    input: async (world) => ({ ...inCompany(world), id: (await world.admin.api.apiKeys.create(newKey(world))).id }),
  },
};
