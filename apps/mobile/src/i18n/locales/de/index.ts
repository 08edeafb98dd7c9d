import alerts from './alerts.json';
import audit from './audit.json';
import auditor from './auditor.json';
import auth from './auth.json';
import common from './common.json';
import corrections from './corrections.json';
import crew from './crew.json';
import erp from './erp.json';
import errors from './errors.json';
import explain from './explain.json';
import payrollExport from './export.json';
import history from './history.json';
import imports from './imports.json';
import inbox from './inbox.json';
import jobs from './jobs.json';
import kiosk from './kiosk.json';
import leave from './leave.json';
import local from './local.json';
import nav from './nav.json';
import notifications from './notifications.json';
import privacy from './privacy.json';
import punch from './punch.json';
import receipts from './receipts.json';
import record from './record.json';
import reports from './reports.json';
import schedule from './schedule.json';
import security from './security.json';
import server from './server.json';
import settings from './settings.json';
import setup from './setup.json';
import sync from './sync.json';
import team from './team.json';
import timesheets from './timesheets.json';
import warnings from './warnings.json';
import workspaces from './workspaces.json';

export const words = {
  common,
  errors,
  auth,
  workspaces,
  nav,
  punch,
  history,
  record,
  explain,
  timesheets,
  reports,
  audit,
  settings,
  export: payrollExport,
  imports,
  team,
  crew,
  alerts,
  notifications,
  schedule,
  leave,
  jobs,
  warnings,
  corrections,
  inbox,
  setup,
  kiosk,
  erp,
  local,
  sync,
  server,
  security,
  privacy,
  receipts,
  auditor,
};
