import * as v from 'valibot';
import { problems } from './problem.ts';
import { openRoute, route } from './route.ts';
import {
  Done,
  Email,
  Id,
  InCompany,
  InstantOut,
  Name,
  OfMembership,
  Role,
  RoleOrAuditor,
  Secret,
  text,
} from './values.ts';

export const memberProblem = problems({
  INVITE_FOR_SOMEONE_ELSE: [403, 'This invitation is for another account. Sign in with that one.'],
  ALREADY_MEMBER: [409, 'This person is already a member of that branch.'],
  ALREADY_IN_COMPANY: [409, 'You are in this company under another address. Ask your admin to invite that one.'],
  EMPLOYEE_NUMBER_TAKEN: [409, 'Someone else in this company, present or former, has that employee number.'],
  ADDRESS_IN_COMPANY: [409, 'Someone else in this company, present or former, has that e-mail address.'],
  HAS_ACCOUNT: [409, 'This member already has an account.'],
  LAST_ADMIN: [409, 'A company needs an admin. Make someone else an admin first.'],
  MEMBER_REMOVED: [409, 'This member has been removed. Invite them again first.'],
});

export const MEMBERSHIP_STATUSES = ['invited', 'active', 'removed'] as const;

export const NewInvite = v.object({
  email: Email,
  role: Role,
  branchId: Id,
  teamId: v.nullish(Id),
  /** Without it, the name comes from the account that accepts. */
  name: v.optional(Name),
});

/** An employee number or a payroll id. It is text, so leading zeros stay, and a blank clears it. */
export const PersonNumber = v.pipe(
  v.nullable(text(40)),
  v.transform((number) => number || null),
);

export const MemberChange = v.partial(
  v.object({
    name: Name,
    role: Role,
    branchId: Id,
    teamId: v.nullable(Id),
    employeeNumber: PersonNumber,
    payrollId: PersonNumber,
  }),
);

export const Member = v.object({
  membershipId: v.string(),
  personId: v.string(),
  name: v.string(),
  email: v.nullable(v.string()),
  branchId: v.string(),
  teamId: v.nullable(v.string()),
  role: Role,
  status: v.picklist(MEMBERSHIP_STATUSES),
});

/** Both are null unless an admin or an auditor asks. */
const numbers = { employeeNumber: v.nullable(v.string()), payrollId: v.nullable(v.string()) };

export const InvitationLink = v.object({
  inviteToken: v.string(),
  url: v.string(),
  expiresAt: InstantOut,
  /** The link also goes out by e-mail. */
  mailed: v.boolean(),
});

const Invitation = v.object({ membershipId: v.string(), ...InvitationLink.entries });

export const NewMember = v.object({
  name: Name,
  employeeNumber: v.pipe(text(40), v.nonEmpty('Enter an employee number')),
  branchId: Id,
  teamId: v.nullish(Id),
});

export const AccountInvite = v.object({ email: v.optional(Email) });

export const invites = {
  create: route('POST', '/companies/{companyId}/invites', 'Invite someone; inviting again replaces the earlier link')
    .input(v.object({ ...InCompany, ...NewInvite.entries }))
    .output(Invitation),
  // A POST keeps the token out of proxies' logs.
  preview: openRoute('POST', '/invites/preview', 'What an invitation is for')
    .input(v.object({ inviteToken: Secret }))
    .output(
      v.object({
        companyName: v.string(),
        /** Null for an auditor of the whole company. */
        branchName: v.nullable(v.string()),
        role: RoleOrAuditor,
        email: v.nullable(v.string()),
        /** The person already uses an account in this company, and must accept with it. */
        hasAccount: v.boolean(),
      }),
    ),
  accept: route('POST', '/invites/accept', 'Accept an invitation with an existing account')
    .input(v.object({ inviteToken: Secret }))
    .output(v.object({ membershipId: v.string() })),
};

export const members = {
  create: route('POST', '/companies/{companyId}/members', 'Add an employee who has no e-mail address; active at once')
    .input(v.object({ ...InCompany, ...NewMember.entries }))
    .output(v.object({ membershipId: v.string() })),
  invite: route('POST', '/memberships/{membershipId}/invite', 'Offer an account to a member who has none')
    .input(v.object({ ...OfMembership, ...AccountInvite.entries }))
    .output(Invitation),
  list: route('GET', '/companies/{companyId}/members', 'The members in scope, invited and removed ones too')
    .input(v.object({ ...InCompany, branchId: v.optional(Id) }))
    .output(v.object({ members: v.array(v.object({ ...Member.entries, ...numbers, hasAccount: v.boolean() })) })),
  update: route('PATCH', '/memberships/{membershipId}', 'Rename or number a member, change their role, or move them')
    .input(v.object({ ...OfMembership, ...MemberChange.entries }))
    // A move to another branch gives a new id: the history stays with the branch where it was worked.
    .output(v.object({ membershipId: v.string() })),
  remove: route('DELETE', '/memberships/{membershipId}', 'Remove a member and keep their history')
    .input(v.object(OfMembership))
    .output(Done),
};
