import * as v from 'valibot';
import { problems } from './problem.ts';
import { openRoute, route } from './route.ts';
import { Done, Id, InCompany, InstantOut, OfMembership, Reason, Secret, wholeNumber } from './values.ts';

export const privacyProblem = problems({
  OWN_DELETION: [403, 'Another admin decides your own request.'],
  DELETION_CLOSED: [409, 'This request has already been decided or withdrawn.'],
  STILL_ON_SHIFT: [409, 'This person is clocked in. Wait for their clock-out, or add it with a correction.'],
  STILL_A_MEMBER: [409, 'This person is still a member or invited. Remove them first.'],
  ALREADY_ERASED: [409, 'This person’s data has already been erased.'],
});

/** The longest record-keeping duty among the presets' places: British Columbia's and Spain's. */
export const DEFAULT_RETENTION_YEARS = 4;
/** How long the person can read the outcome and the admin's reason. */
export const OUTCOME_DAYS = 90;

export const PrivacySettings = v.object({
  /** How long an erased person's hours are kept, from the decision on. */
  retentionYears: wholeNumber(1, 30),
  /** How long a punch's coordinates are kept, from their arrival on. Null keeps them as long as the punch. */
  coordinateDays: v.nullable(wholeNumber(7, 3650)),
});

export const DeletionDecision = v.object({
  status: v.picklist(['done', 'refused'], 'Use done or refused'),
  reason: Reason,
});

/** `erasing` is "done" while the server is still at work on it. */
export const DELETION_STATUSES = ['open', 'withdrawn', 'refused', 'erasing', 'done'] as const;

const Outcome = v.object({
  companyName: v.string(),
  timeZone: v.string(),
  status: v.picklist(DELETION_STATUSES),
  reason: v.nullable(v.string()),
  createdAt: InstantOut,
  decidedAt: v.nullable(InstantOut),
  /** When the hours that are kept under a pseudonym go, or went. */
  purgeAt: v.nullable(InstantOut),
});

const OwnRequest = v.object({
  ...Outcome.entries,
  id: v.string(),
  companyId: v.string(),
  /** Opens the outcome without an account. */
  statusToken: v.string(),
  statusUrl: v.string(),
});

const Request = v.object({
  ...Outcome.entries,
  id: v.string(),
  name: v.string(),
  email: v.nullable(v.string()),
  own: v.boolean(),
  decidedByName: v.nullable(v.string()),
  purged: v.boolean(),
});

const FormerMember = v.object({ membershipId: v.string(), name: v.string(), email: v.nullable(v.string()) });

export const privacy = {
  download: route('GET', '/me/data', 'All that is stored about the caller, in every company, as JSON').output(v.file()),

  ownRequests: route('GET', '/me/deletion-requests', 'The caller’s deletion requests, newest first').output(
    v.object({ requests: v.array(OwnRequest) }),
  ),

  request: route('POST', '/companies/{companyId}/deletion-requests', 'Ask a company to delete the caller’s data')
    .input(v.object(InCompany))
    .output(OwnRequest),

  withdraw: route('POST', '/deletion-requests/{id}/withdraw', 'Withdraw one’s own open request')
    .input(v.object({ id: Id }))
    .output(Done),

  outcome: openRoute('POST', '/deletion-status', 'The status of a request, by the secret of its status link')
    .input(v.object({ statusToken: Secret }))
    .output(Outcome),

  overview: route('GET', '/companies/{companyId}/privacy', 'Retention, deletion requests and who could be erased')
    .input(v.object(InCompany))
    .output(v.object({ settings: PrivacySettings, requests: v.array(Request), formerMembers: v.array(FormerMember) })),

  setSettings: route('PUT', '/companies/{companyId}/privacy', 'Set how long erased hours and coordinates are kept')
    .input(v.object({ ...InCompany, ...PrivacySettings.entries }))
    .output(Done),

  decide: route('POST', '/deletion-requests/{id}/decision', 'Refuse a request, or erase the person for good')
    .input(v.object({ id: Id, ...DeletionDecision.entries }))
    .output(Done),

  eraseFormer: route('POST', '/memberships/{membershipId}/erase', 'Erase a former member for good')
    .input(v.object({ ...OfMembership, reason: Reason }))
    .output(Done),
};
