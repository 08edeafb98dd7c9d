import type { ImportChoices, ImportKind, ImportPreview, ImportStatus } from '@timekeeping/contract';
import type { Instant, LocalDate } from '@timekeeping/rules';
import type { Bit, Json } from '../db/columns.ts';
import type { MemberKeys } from '../members/tables.ts';

export interface ImportTables {
  imports: {
    id: string;
    companyId: string;
    requestedBy: string;
    kind: ImportKind;
    branchId: string;
    teamId: string | null;
    fileName: string;
    choices: Json<ImportChoices>;
    preview: Json<ImportPreview> | null;
    status: ImportStatus;
    percentDone: number;
    newCount: number;
    /** Goes up with each claim and each request, so that a run which has been overtaken can write nothing. */
    turn: number;
    tries: number;
    dueAt: Instant | null;
    createdAt: Instant;
    /** Its punches and shifts count while this is set, and only then. */
    publishedAt: Instant | null;
  };
  /** Whom an import concerns. */
  import_people: MemberKeys & {
    importId: string;
    count: number;
    /** The person's days, audit entry and invitation have followed the publishing, or the undoing. */
    settled: Bit;
    /** The earliest instant of their punches or shifts, and the dates on which those can count. */
    since: Instant | null;
    from: LocalDate | null;
    to: LocalDate | null;
    /** Their last punch, where it leaves a stint open. */
    openAt: Instant | null;
    /** A new member waits here to be published. */
    name: string | null;
    email: string | null;
    searchKey: string | null;
    employeeNumber: string | null;
  };
}

export type ImportRow = ImportTables['imports'];
export type ImportedPerson = ImportTables['import_people'];
