import * as v from 'valibot';
import { Session, TwoStepCode, TypedPassword } from './accounts.ts';
import { problems } from './problem.ts';
import { openRoute, route } from './route.ts';
import { Done, Id, InCompany, InstantOut, Secret } from './values.ts';

export const securityProblem = problems({
  CODE_NEEDED: [401, 'Enter the code from your authenticator app, or a recovery code.'],
  WRONG_CODE: [403, 'That code is wrong or was already used. Wait for the next one, or use a recovery code.'],
  SSO_EXPIRED: [403, 'This sign-in has expired, or began on another device. Start it again.'],
  SSO_NOT_LINKED: [
    403,
    'No account is linked to this identity. Sign in with your password and link it under Settings, Security, or open your invitation.',
  ],
  SSO_TAKEN: [409, 'This identity is linked to another account.'],
  ONLY_WAY_IN: [409, 'This is your only way to sign in. Get a password with a reset link first.'],
  TWO_STEP_IS_ON: [409, 'Two-step sign-in is already on.'],
  TWO_STEP_IS_OFF: [409, 'Set up two-step sign-in for your own account first.'],
  SSO_UNAVAILABLE: [503, 'The sign-in provider does not answer. Try again later, or use your password.'],
});

/** An account that came by single sign-on has none to give. */
const OwnPassword = { password: v.optional(TypedPassword) };
export const WithCode = v.object({ code: TwoStepCode });
const RecoveryCodes = v.object({ recoveryCodes: v.array(v.string()) });

export const security = {
  overview: route('GET', '/me/security', 'How the caller signs in, and where').output(
    v.object({
      hasPassword: v.boolean(),
      twoStep: v.nullable(v.object({ since: InstantOut, recoveryCodesLeft: v.number() })),
      /** Null where the server has no provider. */
      sso: v.nullable(v.object({ name: v.string(), linked: v.boolean(), email: v.nullable(v.string()) })),
      devices: v.array(
        v.object({
          id: v.string(),
          name: v.nullable(v.string()),
          signedInAt: InstantOut,
          lastSeenAt: InstantOut,
          current: v.boolean(),
        }),
      ),
    }),
  ),
  signOutDevice: route('DELETE', '/me/devices/{id}', 'Sign a device out')
    .input(v.object({ id: Id }))
    .output(Done),
  signOutOthers: route('DELETE', '/me/devices', 'Sign out every device but this one').output(Done),
};

export const twoStep = {
  begin: route('POST', '/me/two-step', 'Get a secret for an authenticator app')
    .input(v.object(OwnPassword))
    .output(v.object({ secret: v.string(), uri: v.string() })),
  confirm: route('POST', '/me/two-step/confirm', 'Turn two-step sign-in on, and end all other sessions')
    .input(WithCode)
    .output(RecoveryCodes),
  renewCodes: route('POST', '/me/two-step/recovery-codes', 'Replace the recovery codes')
    .input(WithCode)
    .output(RecoveryCodes),
  turnOff: route('POST', '/me/two-step/turn-off', 'Turn two-step sign-in off').input(WithCode).output(Done),
  rule: route('GET', '/companies/{companyId}/two-step', 'Whether managers must use two-step sign-in, and who does')
    .input(v.object(InCompany))
    .output(
      v.object({
        required: v.boolean(),
        managers: v.array(
          v.object({ personId: v.string(), name: v.string(), email: v.nullable(v.string()), enrolled: v.boolean() }),
        ),
      }),
    ),
  setRule: route('PUT', '/companies/{companyId}/two-step', 'Require two-step sign-in of managers, or stop')
    .input(v.object({ ...InCompany, required: v.boolean() }))
    .output(Done),
};

/** Where the provider's answer is passed on to the phone app. */
export const SSO_APP_LINK = 'timekeeping://sso';

/** The app that began holds the ticket, and the browser brings the handoff. Neither is of use alone. */
const SsoProof = { ticket: Secret, handoff: Secret };

export const sso = {
  start: openRoute('POST', '/auth/sso/start', 'Begin single sign-on')
    .input(v.object({ returnTo: v.picklist(['web', 'app']) }))
    .output(v.object({ url: v.string(), ticket: v.string() })),
  signIn: openRoute('POST', '/auth/sso/sign-in', 'Sign in, or accept an invitation, as the identity that came back')
    .input(v.object({ ...SsoProof, inviteToken: v.optional(Secret), code: v.optional(TwoStepCode) }))
    .output(Session),
  link: route('PUT', '/me/sso', 'Link the identity that came back to the caller’s account')
    .input(v.object({ ...SsoProof, ...OwnPassword }))
    .output(Done),
  unlink: route('DELETE', '/me/sso', 'Unlink the caller’s identity').output(Done),
};
