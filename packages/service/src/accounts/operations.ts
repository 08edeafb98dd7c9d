import { me } from './me.ts';
import { changePassword, issuePasswordReset, resetPassword } from './passwords.ts';
import { refresh, signOut } from './sessions.ts';
import { server, signIn, signUp } from './sign-in.ts';

export const accounts = {
  server,
  signUp,
  signIn,
  refresh,
  signOut,
  resetPassword,
  changePassword,
  issuePasswordReset,
  me,
};
