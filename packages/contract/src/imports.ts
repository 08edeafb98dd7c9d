import * as v from 'valibot';
import { problems } from './problem.ts';
import { route } from './route.ts';
import { Done, Id, InCompany, InstantOut, text, wholeNumber } from './values.ts';

export const importProblem = problems({
  IMPORT_NOT_READY: [409, 'This import needs a preview with new rows and no problems.'],
  IMPORT_STARTED: [409, 'This import has started, and can no longer be changed.'],
  IMPORT_RUNNING: [409, 'Another import of this company is running. Try again when it has finished.'],
  IMPORT_NOT_DONE: [409, 'Only a finished import can be undone.'],
  UNDO_LOCKED: [409, 'Some of its days are in a locked period. Reopen that period first.'],
  UNDO_CORRECTED: [409, 'Some of its days have been corrected since, and undoing would break those corrections.'],
  UNDO_CONTINUED: [409, 'A later punch continues a stint that this import began. Correct the days one by one.'],
  UNDO_IN_USE: [409, 'Some of its members have an account, records or another place now. Remove them one by one.'],
});

export const MAX_IMPORT_BYTES = 50 * 2 ** 20;
export const IMPORT_KINDS = ['members', 'shifts', 'punches'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];
export const DATE_ORDERS = ['dmy', 'mdy'] as const;

/** Code pages that Excel saves in, and that a person can choose where names come out wrong. */
export const ENCODINGS = [
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1257',
  'macintosh',
  'shift_jis',
  'gb18030',
  'euc-kr',
] as const;

const WHO = ['email', 'employeeNumber', 'member'] as const;
const SPAN = ['date', 'start', 'endDate', 'end', 'break', 'duration', 'breakStart', 'breakEnd'] as const;

/** What a column can hold, in each kind of file. */
export const IMPORT_FIELDS = {
  members: ['email', 'employeeNumber', 'name', 'firstName', 'lastName', 'status'],
  shifts: [...WHO, ...SPAN],
  punches: [...WHO, ...SPAN, 'time', 'type'],
} as const;
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

/** Which column, counting from 0, holds each field. */
const Columns = v.record(v.picklist([...new Set(Object.values(IMPORT_FIELDS).flat())]), wholeNumber(0, 16_383));

const Choices = v.partial(
  v.object({
    dateOrder: v.picklist(DATE_ORDERS),
    sheet: v.pipe(v.string(), v.maxLength(200)),
    encoding: v.picklist(ENCODINGS),
    /** In place of the recognised ones. */
    columns: Columns,
  }),
);
export type ImportChoices = v.InferOutput<typeof Choices>;

const Preview = v.object({
  /** The first of them. `asks` names the choice that would settle one. */
  problems: v.array(
    v.object({
      line: v.number(),
      message: v.string(),
      asks: v.optional(v.picklist(['dateOrder', 'sheet', 'columns'])),
    }),
  ),
  problemCount: v.number(),
  /** Rows that are stored already, or that the file repeats. */
  knownCount: v.number(),
  /** The first new rows as they were read, with dates and times local to the branch. */
  sample: v.array(v.object({ line: v.number(), name: v.string(), values: v.record(v.string(), v.string()) })),
  layout: v.object({ sheets: v.array(v.string()), headings: v.array(v.string()), columns: Columns }),
});
export type ImportPreview = v.InferOutput<typeof Preview>;

const STATUSES = ['reading', 'previewed', 'importing', 'done', 'failed', 'undoing', 'undone'] as const;
export type ImportStatus = (typeof STATUSES)[number];

const Import = v.object({
  id: v.string(),
  kind: v.picklist(IMPORT_KINDS),
  branchId: v.string(),
  fileName: v.string(),
  status: v.picklist(STATUSES),
  percentDone: v.number(),
  /** The members, shifts or punches that it adds. */
  newCount: v.number(),
  choices: Choices,
  /** Until the import starts. */
  preview: v.nullable(Preview),
  createdAt: InstantOut,
});

const One = v.object({ id: Id });

export const imports = {
  upload: route('POST', '/companies/{companyId}/imports', 'Send a file of up to 50 MB as the body, to be previewed')
    .route({ inputStructure: 'detailed' })
    .input(
      v.object({
        params: v.object(InCompany),
        /** The team is for new members. */
        query: v.object({
          kind: v.picklist(IMPORT_KINDS),
          branchId: Id,
          teamId: v.optional(Id),
          fileName: v.optional(text(255), ''),
        }),
        body: v.blob('Send the file as the body'),
      }),
    )
    .output(Import),
  list: route('GET', '/companies/{companyId}/imports', 'The latest imports: one’s own, or everyone’s for an admin')
    .input(v.object(InCompany))
    .output(v.object({ imports: v.array(Import) })),
  get: route('GET', '/imports/{id}', 'An import’s status and preview').input(One).output(Import),
  choose: route('PUT', '/imports/{id}/choices', 'Read the file again with these columns, date order, sheet or encoding')
    .input(v.object({ id: Id, ...Choices.entries }))
    .output(Import),
  discard: route('DELETE', '/imports/{id}', 'Delete a file that has not been imported').input(One).output(Done),
  start: route('POST', '/imports/{id}/start', 'Import all of a previewed file').input(One).output(Import),
  undo: route('POST', '/imports/{id}/undo', 'Take back all that an import added').input(One).output(Import),
  invitations: route('GET', '/imports/{id}/invitations', 'The open invitations of an import of members, 500 at a time')
    .input(v.object({ id: Id, after: v.optional(Id) }))
    .output(
      v.object({
        invitations: v.array(v.object({ name: v.string(), email: v.string(), url: v.string(), expiresAt: InstantOut })),
        /** The `after` of the next 500. */
        next: v.nullable(v.string()),
      }),
    ),
  template: route('GET', '/import-templates/{kind}', 'A CSV file to fill in')
    .input(v.object({ kind: v.picklist(IMPORT_KINDS) }))
    .output(v.file()),
};
