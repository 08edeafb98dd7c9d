import type { Migration } from 'kysely/migration';
import { createAccountTables } from './accounts.ts';
import { createAuditTables } from './audit.ts';
import { createAuditLogIndexes } from './audit-log.ts';
import { createAuditorTables } from './auditors.ts';
import { createBackupTables } from './backups.ts';
import { createCalendarTables } from './calendars.ts';
import { createCompanyTables } from './companies.ts';
import { createContractHoursTables } from './contract-hours.ts';
import { createDayTables } from './days.ts';
import { createErpTables } from './erp.ts';
import { createExportTables } from './exports.ts';
import { createFileTables } from './files.ts';
import { createImportTables } from './imports.ts';
import { createKioskTables } from './kiosks.ts';
import { createLeaveTables } from './leave.ts';
import { createMemberTables } from './members.ts';
import { createNotificationTables } from './notifications.ts';
import { createOutputTables } from './outputs.ts';
import { createPeriodTables } from './periods.ts';
import { createPrivacyTables } from './privacy.ts';
import { createRecordTables } from './records.ts';
import { createSecurityTables } from './security.ts';
import { createWorkJobTables } from './work-jobs.ts';

const STEPS = [
  createAccountTables,
  createCompanyTables,
  createMemberTables,
  createAuditorTables,
  createRecordTables,
  createAuditTables,
  createAuditLogIndexes,
  createDayTables,
  createOutputTables,
  createExportTables,
  createImportTables,
  createFileTables,
  createPeriodTables,
  createCalendarTables,
  createContractHoursTables,
  createLeaveTables,
  createWorkJobTables,
  createKioskTables,
  createBackupTables,
  createSecurityTables,
  createErpTables,
  createNotificationTables,
  createPrivacyTables,
];

export const initial: Migration = {
  async up({ schema }) {
    for (const step of STEPS) await step(schema);
  },
};
