import { PASSWORD, signUp, uniqueEmail } from '../../support/index.ts';
import { ADMINS, ANYONE, type Expectation, SIGNED_IN } from '../world.ts';

const refreshToken = async ({ server }) => ({ refreshToken: (await signUp(server)).session.refreshToken });

export const expectations: Record<string, Expectation> = {
  'accounts.server': { allowed: ANYONE },
  'accounts.signUp': {
    allowed: ANYONE,
    input: () => ({ email: uniqueEmail(), password: PASSWORD, displayName: 'New' }),
  },
  'accounts.signIn': { allowed: ANYONE, input: ({ stranger }) => ({ email: stranger.email, password: PASSWORD }) },
  'accounts.refresh': { allowed: ANYONE, input: refreshToken },
  'accounts.signOut': { allowed: ANYONE, input: refreshToken },
  'accounts.resetPassword': {
    allowed: ANYONE,
    async input({ company, admin }) {
      const { resetToken } = await admin.api.accounts.issuePasswordReset((await company.hire()).key);
      return { resetToken, password: PASSWORD };
    },
  },
  'accounts.changePassword': { allowed: SIGNED_IN, input: () => ({ currentPassword: PASSWORD, password: PASSWORD }) },
  'accounts.issuePasswordReset': { allowed: ADMINS, input: ({ self }) => self.key },
  'accounts.me': { allowed: SIGNED_IN },
};
