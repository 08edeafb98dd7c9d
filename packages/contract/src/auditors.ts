import * as v from 'valibot';
import { InvitationLink } from './members.ts';
import { problems } from './problem.ts';
import { route } from './route.ts';
import { Done, Email, Id, InCompany, InstantOut, LocalDate, Name } from './values.ts';

export const MAX_AUDIT_DAYS = 366;

export const auditorProblem = problems({
  BAD_LAST_DAY: [400, 'Choose a last day from today up to a year ahead.'],
  AUDITOR_READS_ONLY: [403, 'An auditor’s access does not include this.'],
  AUDITOR_ACCESS_ENDED: [403, 'Your access to this company has ended.'],
  AUDITOR_NEEDS_TWO_STEP: [403, 'This company requires two-step sign-in. Set it up first.'],
  NEEDS_PAYROLL_DETAILS: [403, 'This file holds payroll details, which your access does not include.'],
  MEMBER_CANNOT_AUDIT: [409, 'A member cannot audit their own company with the same account. Use another address.'],
  ALREADY_AUDITOR: [409, 'This person is an auditor of this company. Change or end that access first.'],
});

export const AuditorTerms = v.object({
  /** Access ends with this day, in the company's time zone. */
  lastDate: LocalDate,
  /** Null for the whole company. */
  branchId: v.nullable(Id),
  seesCoordinates: v.boolean(),
  /** Kinds of leave, and in files also e-mail addresses and payroll ids. */
  seesPayrollDetails: v.boolean(),
});

export const NewAuditor = v.object({
  email: Email,
  name: Name,
  lastDate: LocalDate,
  branchId: v.nullish(Id, null),
  seesCoordinates: v.optional(v.boolean(), false),
  seesPayrollDetails: v.optional(v.boolean(), false),
});

const Auditor = v.object({
  id: v.string(),
  name: v.string(),
  email: v.nullable(v.string()),
  status: v.picklist(['invited', 'active', 'ended']),
  /** False until they have used their invitation. */
  accepted: v.boolean(),
  endsAt: InstantOut,
  lastDate: v.string(),
  branchId: v.nullable(v.string()),
  seesCoordinates: v.boolean(),
  seesPayrollDetails: v.boolean(),
});

const PATH = '/companies/{companyId}/auditors';
const One = { ...InCompany, id: Id };

export const auditors = {
  list: route('GET', PATH, 'The auditors, with those whose access has ended')
    .input(v.object(InCompany))
    .output(v.object({ auditors: v.array(Auditor) })),
  invite: route('POST', PATH, 'Invite an auditor; inviting again replaces the earlier link and terms')
    .input(v.object({ ...InCompany, ...NewAuditor.entries }))
    .output(v.object({ id: v.string(), ...InvitationLink.entries })),
  change: route('PATCH', `${PATH}/{id}`, 'Change an auditor’s terms; only a new `lastDate` renews ended access')
    .input(v.object({ ...One, ...v.partial(AuditorTerms).entries }))
    .output(Done),
  end: route('DELETE', `${PATH}/{id}`, 'End an auditor’s access now').input(v.object(One)).output(Done),
};
