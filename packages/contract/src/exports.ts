import * as v from 'valibot';
import { PayrollSettings } from './payroll.ts';
import { problems } from './problem.ts';
import { route } from './route.ts';
import { Done, Id, InCompany, InstantOut, LanguageTag, LocalDate, OfMembership } from './values.ts';

export * from './payroll.ts';

export const exportProblem = problems({
  EXPORT_NOT_READY: [409, 'This export has no file. Wait until it is ready, or generate it again.'],
  PACK_NOT_PERMITTED: [403, 'Only an admin, or an auditor of the whole company, can export other people’s evidence.'],
});

export const MAX_EXPORT_DAYS = 93;
/** Forty years. */
export const MAX_EVIDENCE_DAYS = 14_610;
export const EXPORT_FORMATS = ['csv', 'xlsx', 'pdf', 'summary', 'jobs', 'gusto', 'adp', 'paychex', 'evidence'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
/** Those that pay people, and so need their payroll ids and kinds of leave. */
export const PAYROLL_FORMATS: readonly ExportFormat[] = ['summary', 'gusto', 'adp', 'paychex'];
export const EXPORT_STATUSES = ['queued', 'ready', 'failed'] as const;

/** Each stops a file that would pay the wrong person, or nobody. */
export const EXPORT_REFUSALS = [
  'no_company_code',
  'no_pay_code',
  'no_payroll_id',
  'shared_payroll_id',
  'unusable_payroll_id',
  'no_employee_number',
] as const;
const EXPORT_WARNINGS = ['negative_hours', 'name_not_split', 'leave_columns', 'erased_left_out'] as const;

const ExportNotice = v.object({
  reason: v.picklist([...EXPORT_REFUSALS, ...EXPORT_WARNINGS]),
  count: v.number(),
  /** The first of the people, or of the kinds of hours, that it is about. */
  names: v.array(v.string()),
});
export type ExportNotice = v.InferOutput<typeof ExportNotice>;

export const NewExport = v.object({
  from: LocalDate,
  to: LocalDate,
  branchId: v.nullish(Id),
  teamId: v.nullish(Id),
  format: v.optional(v.picklist(EXPORT_FORMATS, `Use one of ${EXPORT_FORMATS.join(', ')}`), 'csv'),
  language: LanguageTag,
  /** For `evidence`: only the caller’s own records, which is also what anyone but an admin or an auditor gets. */
  own: v.optional(v.boolean()),
});

const Export = v.object({
  id: v.string(),
  status: v.picklist(EXPORT_STATUSES),
  percentDone: v.number(),
  format: v.picklist(EXPORT_FORMATS),
  from: v.string(),
  to: v.string(),
  branchId: v.nullable(v.string()),
  teamId: v.nullable(v.string()),
  fileName: v.string(),
  createdAt: InstantOut,
  /** Once ready: the member-days in the file, and how many of them still await a manager. */
  dayCount: v.nullable(v.number()),
  unresolvedDayCount: v.nullable(v.number()),
  /** Why the file was refused, or what to check in one that is ready. */
  notices: v.array(ExportNotice),
});

const ById = v.object({ id: Id });

export const exportFiles = {
  create: route('POST', '/companies/{companyId}/exports', 'Queue a timesheet file of everyone in scope')
    .input(v.object({ ...InCompany, ...NewExport.entries }))
    .output(Export),
  list: route('GET', '/companies/{companyId}/exports', 'The caller’s exports of the last week, newest first')
    .input(v.object(InCompany))
    .output(v.object({ exports: v.array(Export) })),
  get: route('GET', '/exports/{id}', 'An export’s status').input(ById).output(Export),
  file: route('GET', '/exports/{id}/file', 'An export’s file').input(ById).output(v.file()),
  timesheet: route('GET', '/memberships/{membershipId}/timesheet-file', 'One member’s timesheet as a PDF to sign')
    .input(v.object({ ...OfMembership, from: LocalDate, to: LocalDate, language: LanguageTag }))
    .output(v.file()),
  settings: route('GET', '/companies/{companyId}/payroll-settings', 'The summary’s columns, and the payroll codes')
    .input(v.object(InCompany))
    .output(PayrollSettings),
  saveSettings: route('POST', '/companies/{companyId}/payroll-settings', 'Replace those columns and codes')
    .input(v.object({ ...InCompany, ...PayrollSettings.entries }))
    .output(Done),
};
