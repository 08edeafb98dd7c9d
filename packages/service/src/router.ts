import { implement } from '@orpc/server';
import { contract } from '@timekeeping/contract';
import { accounts } from './accounts/operations.ts';
import { security } from './accounts/security.ts';
import { alerts } from './alerts/operations.ts';
import { apiKeys } from './api-keys/operations.ts';
import { evidence } from './audit/operations.ts';
import { auditLog } from './audit-log/operations.ts';
import { auditors } from './auditors/operations.ts';
import { branches } from './companies/branches.ts';
import { departments } from './companies/departments.ts';
import { companies } from './companies/operations.ts';
import { sites } from './companies/sites.ts';
import { teams } from './companies/teams.ts';
import { contractHours } from './contract-hours/operations.ts';
import { corrections } from './corrections/operations.ts';
import { crew } from './crew/operations.ts';
import { erp } from './erp/operations.ts';
import { exportFiles } from './exports/operations.ts';
import { history } from './history/operations.ts';
import { holidays } from './holidays/operations.ts';
import { imports } from './imports/operations.ts';
import { kiosks } from './kiosks/operations.ts';
import { leave } from './leave/operations.ts';
import { invites } from './members/invites.ts';
import { members } from './members/operations.ts';
import { notifications } from './notifications/operations.ts';
import { operator } from './operator/operations.ts';
import { periods } from './periods/operations.ts';
import { policies } from './policies/operations.ts';
import type { RequestContext } from './ports.ts';
import { privacy } from './privacy/operations.ts';
import { punches } from './punches/operations.ts';
import { reports } from './reports/operations.ts';
import { review } from './review/operations.ts';
import { schedules } from './schedules/operations.ts';
import { shifts } from './shifts/operations.ts';
import { sso } from './sso/operations.ts';
import { status } from './status/operations.ts';
import { twoStep } from './two-step/operations.ts';
import { workJobs } from './work-jobs/operations.ts';

export const router = implement(contract).$context<RequestContext>().router({
  accounts,
  security,
  twoStep,
  sso,
  apiKeys,
  companies,
  branches,
  sites,
  departments,
  teams,
  policies,
  invites,
  members,
  auditors,
  punches,
  crew,
  kiosks,
  history,
  corrections,
  review,
  shifts,
  schedules,
  leave,
  holidays,
  workJobs,
  status,
  alerts,
  notifications,
  contractHours,
  periods,
  reports,
  audit: auditLog,
  exports: exportFiles,
  evidence,
  imports,
  erp,
  privacy,
  operator,
});
