import type { PayrollSettings } from '@timekeeping/contract';
import type { Instant, Period } from '@timekeeping/rules';
import { partsOfCompany } from '../companies/parts.ts';
import { type CompanyRules, companyRules } from '../companies/rules.ts';
import type { Db } from '../db/database.ts';
import type { Whose } from '../periods/adjustments.ts';
import type { TaskContext } from '../tasks.ts';
import type { Payee } from './coverage.ts';
import { Notices } from './notices.ts';
import { readSheets, type Sheet } from './sheets.ts';
import { type FileSight, withoutPayrollDetails, withUnnamedLeave } from './sight.ts';

export interface FileRequest extends Whose, Period, FileSight {
  language: string;
  settings: PayrollSettings;
  createdAt: Instant;
}

export type PayeeSheet = Sheet<Payee>;

/** All that a format is written from. */
export interface ExportSource {
  db: Db;
  writers: ServerWriters | undefined;
  report: TaskContext['report'];
  request: FileRequest;
  rules: CompanyRules;
  branchName(branchId: string): string;
  members: Payee[];
  /** Can be read once. */
  sheets: AsyncIterable<PayeeSheet>;
  notices: Notices;
}

export type Writer = (source: ExportSource) => AsyncIterable<string | Uint8Array>;

/** The formats whose libraries need Node. */
export interface ServerWriters {
  xlsx: Writer;
  evidence: Writer;
  pdf: (source: ExportSource) => AsyncIterable<Uint8Array>;
}

export async function openSource(
  { db, writers, report }: TaskContext,
  request: FileRequest,
  payees: Payee[],
): Promise<ExportSource> {
  const members = request.seesPayrollDetails ? payees : payees.map(withoutPayrollDetails);
  const sheets = readSheets(db, request, members, request);
  const branches = await partsOfCompany(db, 'branches', request.companyId);
  const names = new Map(branches.map(({ id, name }) => [id, name]));
  return {
    db,
    writers,
    report,
    request,
    members,
    rules: await companyRules(db, request.companyId),
    branchName: (branchId) => names.get(branchId) ?? '',
    sheets: request.seesPayrollDetails ? sheets : withUnnamedLeave(sheets),
    notices: new Notices(),
  };
}
