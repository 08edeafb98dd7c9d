import { readTrailTable } from './audit-log/files.ts';
import { readAuditReport } from './audit-log/report.ts';
import type { Db } from './db/database.ts';
import type { ServerWriters } from './exports/source.ts';
import { readTimesheetFile } from './exports/timesheet-file.ts';
import { writeExportFile } from './exports/write-file.ts';
import { planImport } from './imports/plan.ts';
import type { ImportReader } from './imports/reader.ts';
import { readTimesheets } from './periods/timesheets.ts';
import { previewPolicy } from './policies/preview.ts';
import type { Files } from './ports.ts';
import { findOldCoordinates } from './privacy/coordinates.ts';
import { readOwnData } from './privacy/download.ts';
import { readBatchKeys } from './privacy/rows.ts';
import { readOutlook } from './reports/outlook.ts';
import { readSummary } from './reports/summary.ts';

export interface TaskContext {
  /** Read-only, and one snapshot from start to end. */
  db: Db;
  files: Files;
  writers?: ServerWriters;
  readImportFile?: ImportReader;
  /** Says how far the task is, from 0 to 1. It may be called as often as is convenient. */
  report?: (share: number) => void;
}

/** Long reads. A server runs them off its main thread, so inputs and results are plain data. */
export const TASKS = {
  findOldCoordinates,
  planImport,
  readAuditReport,
  readBatchKeys,
  readOutlook,
  readOwnData,
  readSummary,
  previewPolicy,
  readTimesheetFile,
  readTimesheets,
  readTrailTable,
  writeExportFile,
};

export type TaskName = keyof typeof TASKS;
export type TaskRunner = <Name extends TaskName>(
  name: Name,
  input: Parameters<(typeof TASKS)[Name]>[1],
  onProgress?: (share: number) => void,
) => ReturnType<(typeof TASKS)[Name]>;
