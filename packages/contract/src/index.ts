import type { ContractRouterClient, InferContractRouterInputs, InferContractRouterOutputs } from '@orpc/contract';
import { accounts } from './accounts.ts';
import { alerts } from './alerts.ts';
import { apiKeys } from './api-keys.ts';
import { audit } from './audit.ts';
import { auditors } from './auditors.ts';
import { branches, companies, departments, sites, teams } from './companies.ts';
import { contractHours } from './contract-hours.ts';
import { corrections } from './corrections.ts';
import { crew } from './crew.ts';
import { erp } from './erp.ts';
import { evidence } from './evidence.ts';
import { exportFiles } from './exports.ts';
import { history } from './history.ts';
import { holidays } from './holidays.ts';
import { imports } from './imports.ts';
import { kiosks } from './kiosks.ts';
import { leave } from './leave.ts';
import { invites, members } from './members.ts';
import { notifications } from './notifications.ts';
import { operator } from './operator.ts';
import { periods } from './periods.ts';
import { policies } from './policies.ts';
import { privacy } from './privacy.ts';
import { punches } from './punches.ts';
import { reports } from './reports.ts';
import { review } from './review.ts';
import { schedules } from './schedules.ts';
import { security, sso, twoStep } from './security.ts';
import { shifts } from './shifts.ts';
import { status } from './status.ts';
import { workJobs } from './work-jobs.ts';

export * from './accounts.ts';
export * from './alerts.ts';
export * from './api-keys.ts';
export * from './audit.ts';
export * from './audit-actions.ts';
export * from './auditors.ts';
export * from './calculate.ts';
export * from './companies.ts';
export * from './contract-hours.ts';
export * from './corrections.ts';
export * from './days.ts';
export * from './erp.ts';
export * from './evidence.ts';
export * from './exports.ts';
export * from './history.ts';
export * from './holidays.ts';
export * from './imports.ts';
export * from './kiosks.ts';
export * from './languages.ts';
export * from './leave.ts';
export * from './members.ts';
export * from './notifications.ts';
export * from './operator.ts';
export * from './own-punches.ts';
export * from './periods.ts';
export * from './policies.ts';
export * from './privacy.ts';
export * from './problem.ts';
export * from './punches.ts';
export * from './reports.ts';
export * from './review.ts';
export * from './route.ts';
export * from './schedules.ts';
export * from './search.ts';
export * from './security.ts';
export * from './sentences/translator.ts';
export * from './shifts.ts';
export * from './status.ts';
export * from './values.ts';
export * from './work-jobs.ts';

export const contract = {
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
  audit,
  exports: exportFiles,
  evidence,
  imports,
  erp,
  privacy,
  operator,
};

export type Api = ContractRouterClient<typeof contract>;
/** Such as `members.list`. */
export type Operation = { [Group in keyof Api]: `${Group}.${keyof Api[Group] & string}` }[keyof Api];
export type Inputs = InferContractRouterInputs<typeof contract>;
export type Outputs = InferContractRouterOutputs<typeof contract>;
