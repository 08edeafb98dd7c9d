import { WORK_STATES } from '@timekeeping/rules';
import * as v from 'valibot';
import { problems } from './problem.ts';
import { PunchAnswers, PunchSending } from './punches.ts';
import { openRoute, route } from './route.ts';
import { Done, Id, InCompany, InstantOut, Name, OfMembership, Secret, text } from './values.ts';

export const kioskProblem = problems({
  WRONG_PAIRING_CODE: [400, 'That code is wrong, used or expired. Ask an admin for a new one.'],
  KIOSK_REFUSED: [401, 'This kiosk is unknown or revoked. An admin can pair it again.'],
  PIN_NEEDS_NUMBER: [409, 'Give this person an employee number first.'],
});

/** Tells a badge from an employee number, since a USB scanner types both into one field. */
export const BADGE_PREFIX = 'TKBADGE';
export const MAX_BADGES_AT_ONCE = 500;
export const MAX_PIN_LENGTH = 8;

/** The text whose SHA-256, in base64url, a kiosk compares with `pin.verifier`. */
export const saltedPin = (salt: string, pin: string) => `${salt}:${pin}`;

export const Pin = v.pipe(v.string('Enter 4 to 8 digits'), v.regex(/^[0-9]{4,8}$/, 'Enter 4 to 8 digits'));
export const NewKiosk = v.object({ name: Name, branchId: Id });
export const PairingCode = v.pipe(
  text(40),
  v.transform((code) => code.toUpperCase().replace(/[\s-]/g, '')),
  v.length(8, 'Enter the 8 characters of the code'),
);

const Kiosk = v.object({
  id: v.string(),
  name: v.string(),
  branchId: v.string(),
  /** Set while it waits for its device. */
  codeExpiresAt: v.nullable(InstantOut),
  lastSeenAt: v.nullable(InstantOut),
  revokedAt: v.nullable(InstantOut),
});

const Worker = { membershipId: v.string(), name: v.string(), employeeNumber: v.nullable(v.string()) };

const RosterEntry = v.object({
  ...Worker,
  pin: v.nullable(v.object({ salt: v.string(), verifier: v.string() })),
  badgeDigest: v.nullable(v.string()),
  /** Across all of the person's branches, since that decides which punches count. */
  state: v.picklist(WORK_STATES),
  lastPunchAt: v.nullable(InstantOut),
  /** When the running stint becomes a missing punch. */
  deadline: v.nullable(InstantOut),
});

const Posting = { name: v.string(), branchId: v.string(), branchName: v.string(), timeZone: v.string() };

export const kiosks = {
  create: route('POST', '/companies/{companyId}/kiosks', 'Add a kiosk, and get the one-time code that pairs its device')
    .input(v.object({ ...InCompany, ...NewKiosk.entries }))
    .output(v.object({ id: v.string(), code: v.string(), expiresAt: InstantOut })),
  list: route('GET', '/companies/{companyId}/kiosks', 'The kiosks, with those revoked in the last 30 days')
    .input(v.object(InCompany))
    .output(v.object({ kiosks: v.array(Kiosk) })),
  revoke: route('DELETE', '/companies/{companyId}/kiosks/{id}', 'Revoke a kiosk, or its unused code')
    .input(v.object({ ...InCompany, id: Id }))
    .output(Done),

  people: route('GET', '/companies/{companyId}/kiosk-keys', 'Which members have a PIN or a badge')
    .input(v.object(InCompany))
    .output(
      v.object({
        people: v.array(v.object({ ...Worker, branchId: v.string(), hasPin: v.boolean(), hasBadge: v.boolean() })),
      }),
    ),
  setPin: route('PUT', '/memberships/{membershipId}/pin', 'Set a person’s PIN, or have one made')
    .input(v.object({ ...OfMembership, pin: v.optional(Pin) }))
    .output(v.object({ pin: v.string() })),
  issueBadges: route('POST', '/companies/{companyId}/badges', 'Make badges, shown only this once; older ones stop')
    .input(
      v.object({ ...InCompany, membershipIds: v.pipe(v.array(Id), v.nonEmpty(), v.maxLength(MAX_BADGES_AT_ONCE)) }),
    )
    .output(v.object({ badges: v.array(v.object({ ...Worker, badge: v.string() })) })),
  clearKeys: route('DELETE', '/memberships/{membershipId}/kiosk-keys', 'Take away a person’s PIN and badge')
    .input(v.object(OfMembership))
    .output(Done),

  // The secret is in the body and is no access token, so no other operation can be called with it.
  pair: openRoute('POST', '/kiosk/pair', 'Trade a pairing code for the kiosk’s secret')
    .input(v.object({ code: PairingCode }))
    .output(v.object({ secret: v.string(), ...Posting })),
  roster: openRoute('POST', '/kiosk/roster', 'Who can punch at this kiosk, and how each stands now')
    .input(v.object({ secret: Secret }))
    .output(v.object({ ...Posting, people: v.array(RosterEntry), dataEpoch: v.string() })),
  upload: openRoute('POST', '/kiosk/punches', 'Store punches made at this kiosk; each is judged alone')
    .input(v.object({ secret: Secret, ...PunchSending.entries }))
    .output(PunchAnswers),
};
