import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables.ts';
import type { AlertTables } from '../alerts/tables.ts';
import type { ApiKeyTables } from '../api-keys/tables.ts';
import type { AuditTables } from '../audit/tables.ts';
import type { AuditorTables } from '../auditors/tables.ts';
import type { CompanyTables } from '../companies/tables.ts';
import type { ContractHoursTables } from '../contract-hours/tables.ts';
import type { CorrectionTables } from '../corrections/tables.ts';
import type { DayTables } from '../days/tables.ts';
import type { ErpTables } from '../erp/tables.ts';
import type { ExportTables } from '../exports/tables.ts';
import type { HolidayTables } from '../holidays/tables.ts';
import type { ImportTables } from '../imports/tables.ts';
import type { KioskTables } from '../kiosks/tables.ts';
import type { LeaveTables } from '../leave/tables.ts';
import type { MemberTables } from '../members/tables.ts';
import type { NotificationTables } from '../notifications/tables.ts';
import type { OperatorTables } from '../operator/tables.ts';
import type { PeriodTables } from '../periods/tables.ts';
import type { PrivacyTables } from '../privacy/tables.ts';
import type { PunchTables } from '../punches/tables.ts';
import type { ScheduleTables } from '../schedules/tables.ts';
import type { ShiftTables } from '../shifts/tables.ts';
import type { SsoTables } from '../sso/tables.ts';
import type { TwoStepTables } from '../two-step/tables.ts';
import type { WorkJobTables } from '../work-jobs/tables.ts';

export interface Database
  extends AccountTables,
    AlertTables,
    ApiKeyTables,
    AuditorTables,
    AuditTables,
    CompanyTables,
    ContractHoursTables,
    CorrectionTables,
    DayTables,
    ErpTables,
    ExportTables,
    HolidayTables,
    ImportTables,
    KioskTables,
    LeaveTables,
    MemberTables,
    NotificationTables,
    OperatorTables,
    PeriodTables,
    PrivacyTables,
    PunchTables,
    ScheduleTables,
    ShiftTables,
    SsoTables,
    TwoStepTables,
    WorkJobTables {}

export type Db = Kysely<Database>;
