import type { EXPORT_STATUSES, ExportFormat, ExportNotice, PayrollSettings } from '@timekeeping/contract';
import type { Instant, LocalDate } from '@timekeeping/rules';
import type { Json } from '../db/columns.ts';
import type { FileSight } from './sight.ts';

export interface ExportRow extends FileSight {
  id: string;
  companyId: string;
  requestedBy: string;
  format: ExportFormat;
  from: LocalDate;
  to: LocalDate;
  branchId: string | null;
  teamId: string | null;
  /** Set for someone's own evidence pack. */
  personId: string | null;
  language: string;
  /** As they were when the file was asked for. */
  settings: Json<PayrollSettings>;
  /** Whom the file covers, and so whom a reader must still reach. Null for an admin's, which only admins read. */
  membershipIds: Json<string[]> | null;
  status: (typeof EXPORT_STATUSES)[number];
  percentDone: number;
  tries: number;
  /** While queued: when a server may next take it up. */
  dueAt: Instant | null;
  dayCount: number | null;
  unresolvedDayCount: number | null;
  notices: Json<ExportNotice[]>;
  createdAt: Instant;
}

export interface ExportTables {
  exports: ExportRow;
  payroll_settings: { companyId: string; settings: Json<PayrollSettings> };
  /** Where servers that share a database keep their files. */
  file_pieces: { fileId: string; position: number; bytes: Uint8Array<ArrayBuffer> };
}
