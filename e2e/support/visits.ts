import { readdirSync } from 'node:fs';
import { AUDITOR, EMPLOYEE, LEAD, OWNER } from '../../apps/server/src/demo/cast.ts';

/** Every route of the app, such as `/team/[membershipId]`. */
export const ROUTES = readdirSync(new URL('../../apps/mobile/src/app', import.meta.url), { recursive: true })
  .map((file) => `/${file}`.replaceAll('\\', '/'))
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => file.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

const SETUP = `api-keys auditors branches branches/[id] company erp holidays jobs kiosks leave maps members
  payroll-files periods policy privacy security teams`;

export const LEAVER = 'Caleb Ashgrove';
export const STRANGER = 'nobody';

/** Who opens what. A name in brackets is filled in with a real value. */
export const VISITS: Record<string, string[]> = {
  [OWNER]: ['/workspace', ...SETUP.split(/\s+/).map((section) => `/workspace/${section}`), '/export', '/server'],
  [LEAD]: [
    ...['/team', '/team/[membershipId]', '/crew', '/schedule', '/inbox', '/timesheets', '/audit', '/import'],
    ...['/reports', '/reports?view=overtime', '/reports?view=schedule', '/reports?view=punctuality'],
  ],
  [EMPLOYEE]: [
    ...['/', '/history', '/record/[membershipId]/[date]', '/timesheet/[membershipId]', '/changes', '/receipts'],
    ...['/shifts', '/leave', '/alerts', '/settings', '/security', '/workspaces'],
  ],
  [LEAVER]: ['/former/[membershipId]'],
  [AUDITOR]: ['/', '/rules'],
  [STRANGER]: [
    '/sign-in',
    '/setup',
    '/invite?token=[token]',
    '/reset?token=[token]',
    '/sso',
    '/deletion',
    '/kiosk',
    '/+not-found',
  ],
};
