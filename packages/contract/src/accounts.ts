import * as v from 'valibot';
import { problems } from './problem.ts';
import { openRoute, route } from './route.ts';
import { Done, Email, InstantOut, Name, OfMembership, Role, RoleOrAuditor, Secret } from './values.ts';

export const accountProblem = problems({
  SIGN_IN_FAILED: [401, 'Sign-in failed, try again'],
  SIGN_UP_CLOSED: [403, 'This server takes new accounts by invitation. Ask your admin to invite you.'],
  LINK_EXPIRED: [403, 'This link has expired or was already used. Ask for a new one.'],
  WRONG_PASSWORD: [403, 'That is not your current password.'],
  RESET_NOT_ALLOWED: [403, 'This account reaches beyond your company, so only the server’s operator can reset it.'],
  EMAIL_TAKEN: [409, 'There is already an account with this e-mail address. Sign in instead.'],
  NO_ACCOUNT_YET: [409, 'This member has no account yet. Send an invitation instead.'],
});

/** A browser sends this header, with any value, to keep its refresh token in an HttpOnly cookie. */
export const COOKIE_SESSION_HEADER = 'x-cookie-session';

export const TypedPassword = v.pipe(
  v.string('Enter your password'),
  v.nonEmpty('Enter your password'),
  v.maxLength(256, 'Use at most 256 characters'),
);
export const NewPassword = v.pipe(TypedPassword, v.minLength(8, 'Use at least 8 characters'));

/** Six digits from an authenticator app, or a recovery code. */
export const TwoStepCode = v.pipe(
  v.string('Enter the code'),
  v.maxLength(40, 'That is too long for a code'),
  v.transform((code) => code.replace(/[\s-]/g, '').toUpperCase()),
  v.nonEmpty('Enter the code'),
);

export const SignIn = v.object({ email: Email, password: TypedPassword, code: v.optional(TwoStepCode) });
export const SignUp = v.object({
  email: Email,
  password: NewPassword,
  displayName: Name,
  inviteToken: v.optional(Secret),
  /** From the first-run link. */
  setupToken: v.optional(Secret),
});
export const ChangePassword = v.object({ currentPassword: TypedPassword, password: NewPassword });

const User = v.object({ id: v.string(), email: v.string(), displayName: v.string(), isOperator: v.boolean() });

export const Session = v.object({
  token: v.string(),
  expiresInSec: v.number(),
  /** Left out where it went into the cookie. */
  refreshToken: v.optional(v.string()),
  user: User,
});

const HeldRefreshToken = v.optional(v.object({ refreshToken: v.optional(Secret) }), {});

export const MapTiles = v.object({ url: v.string(), size: v.picklist([256, 512]), attribution: v.string() });

const Workspace = v.object({
  /** An auditor has no membership, and this is their id as an auditor. */
  membershipId: v.string(),
  companyId: v.string(),
  companyName: v.string(),
  branchId: v.string(),
  branchName: v.string(),
  timeZone: v.string(),
  teamId: v.nullable(v.string()),
  role: RoleOrAuditor,
  /** The highest role in any branch of the company: a manager's scope is not bound to the chosen branch. */
  companyRole: Role,
  /** The company requires two-step sign-in of this manager. Until they have it, both roles are `employee`. */
  heldBack: v.boolean(),
  tiles: v.nullable(MapTiles),
  /** In a former workspace, once the caller has left its whole company: the day on which this membership ended. */
  leftOn: v.optional(v.string()),
  /** An auditor's terms. They manage nobody, so their `companyRole` is `employee`. */
  auditor: v.optional(
    v.object({
      endsAt: InstantOut,
      lastDate: v.string(),
      /** The workspace's branch is then only the first of them. */
      wholeCompany: v.boolean(),
      seesCoordinates: v.boolean(),
      seesPayrollDetails: v.boolean(),
    }),
  ),
});

export const accounts = {
  server: openRoute('GET', '/server', 'What this server offers before sign-in').output(
    v.object({ firstRun: v.boolean(), signUpOpen: v.boolean(), ssoName: v.nullable(v.string()) }),
  ),
  signUp: openRoute('POST', '/auth/sign-up', 'Create an account').input(SignUp).output(Session),
  signIn: openRoute('POST', '/auth/sign-in', 'Sign in; with two-step sign-in on, `code` is needed too')
    .input(SignIn)
    .output(Session),
  refresh: openRoute('POST', '/auth/refresh', 'Trade a refresh token for a new pair of tokens')
    .input(HeldRefreshToken)
    .output(Session),
  signOut: openRoute('POST', '/auth/sign-out', 'End the session of a refresh token')
    .input(HeldRefreshToken)
    .output(Done),
  resetPassword: openRoute('POST', '/auth/reset-password', 'Set a new password with a reset link')
    .input(v.object({ resetToken: Secret, password: NewPassword, code: v.optional(TwoStepCode) }))
    .output(Session),
  changePassword: route('POST', '/auth/change-password', 'Change the password and end all other sessions')
    .input(ChangePassword)
    .output(Done),
  issuePasswordReset: route('POST', '/memberships/{membershipId}/password-reset', 'Make a reset link for a member')
    .input(v.object(OfMembership))
    .output(v.object({ resetToken: v.string(), url: v.string(), expiresAt: InstantOut })),
  me: route('GET', '/me', 'The caller and their workspaces').output(
    v.object({
      user: User,
      canCreateCompany: v.boolean(),
      workspaces: v.array(Workspace),
      /** Branches and companies that the caller has left. Their history stays readable. */
      formerWorkspaces: v.array(Workspace),
      /** Companies where the caller's access as an auditor ended in the last 90 days. */
      endedAudits: v.array(v.object({ companyId: v.string(), companyName: v.string(), lastDate: v.string() })),
      /** Changes when the server is restored from a backup. Devices then send their recent punches again. */
      dataEpoch: v.string(),
    }),
  ),
};
