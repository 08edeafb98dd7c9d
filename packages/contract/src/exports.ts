import * as v from 'valibot';
import { problems } from './problem.ts';
import { route } from './route.ts';
import { Id, InCompany, InstantOut, LocalDate } from './values.ts';

export const exportProblem = problems({
  EXPORT_NOT_READY: [409, 'This export has no file. Wait until it is ready, or generate it again.'],
});

export const MAX_EXPORT_DAYS = 93;
export const EXPORT_FORMATS = ['csv'] as const;
export const EXPORT_STATUSES = ['queued', 'ready', 'failed'] as const;

export const NewExport = v.object({
  from: LocalDate,
  to: LocalDate,
  branchId: v.nullish(Id),
  teamId: v.nullish(Id),
  format: v.optional(v.picklist(EXPORT_FORMATS, `Use one of ${EXPORT_FORMATS.join(', ')}`), 'csv'),
});

const Export = v.object({
  id: v.string(),
  status: v.picklist(EXPORT_STATUSES),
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
};
