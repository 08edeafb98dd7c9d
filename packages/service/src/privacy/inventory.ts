import { MINUTE_FIELDS } from '@timekeeping/rules';
import type { Handling, Inventory } from './handling.ts';

export const ERASED = '[erased]';

// The audit trail keeps a salted digest of each of these. Without the salt, nobody can test a guess against it.
export const NO_PLACE = { lat: null, lng: null, accuracyM: null, placeSalt: null };
const NO_REASON = { reason: ERASED, reasonSalt: null };
const NO_COMMENT = { comment: null, commentSalt: null };

const NOBODYS: [] = [];
/** Goes at once. */
const DROPPED = { erase: 'delete', purge: 'delete', download: [] } satisfies Partial<Handling<unknown>>;
/** Stays under the pseudonym for the retention period. */
const RETAINED = { erase: 'keep', purge: 'delete', download: [] } satisfies Partial<Handling<unknown>>;
/** Stays for good, since other people's records refer to it. */
const STAYS = { erase: 'keep', purge: 'keep', download: [] } satisfies Partial<Handling<unknown>>;

/**
 * What erasure, the purge and "Download my data" do with each table. They go from top to bottom, so a table stands
 * above those that it refers to.
 */
export const INVENTORY: Inventory = {
  server_state: NOBODYS,
  signing_keys: NOBODYS,
  backup_targets: NOBODYS,
  companies: NOBODYS,
  branches: NOBODYS,
  sites: NOBODYS,
  kiosks: NOBODYS,
  departments: NOBODYS,
  teams: NOBODYS,
  policy_changes: NOBODYS,
  pay_schedules: NOBODYS,
  privacy_settings: NOBODYS,
  holiday_calendars: NOBODYS,
  holidays: NOBODYS,
  leave_settings: NOBODYS,
  leave_types: NOBODYS,
  work_jobs: NOBODYS,
  payroll_settings: NOBODYS,
  erp_connections: NOBODYS,
  // These are the files of `exports`, and go with them.
  file_pieces: NOBODYS,
  two_step_rules: NOBODYS,
  // Only ids. Notifications go with their alerts.
  notifications: NOBODYS,
  push_receipts: NOBODYS,
  // Not tied to an account, and short-lived: a letter is encrypted and waits only to be mailed.
  letters: NOBODYS,
  sso_handoffs: NOBODYS,

  push_devices: [{ ...DROPPED, whose: ['session', 'sessionId'], download: ['channel'] }],
  notification_choices: [
    { ...DROPPED, whose: ['account', 'userId'], download: ['kind', 'channels'], json: ['channels'] },
  ],
  user_languages: [{ ...DROPPED, whose: ['account', 'userId'], download: ['language'] }],
  authenticators: [{ ...DROPPED, whose: ['account', 'userId'], download: ['confirmedAt'] }],
  sso_identities: [{ ...DROPPED, whose: ['account', 'userId'], download: ['issuer', 'subject', 'email'] }],
  sessions: [{ ...DROPPED, whose: ['account', 'userId'], download: ['createdAt', 'refreshedAt', 'deviceName'] }],
  account_links: [{ ...DROPPED, whose: ['account', 'userId'] }],
  failed_attempts: [{ ...DROPPED, whose: ['account', 'key'], erase: 'apart' }],
  users: [{ ...STAYS, whose: ['account', 'id'], erase: 'apart', download: ['email', 'displayName', 'createdAt'] }],

  api_keys: [
    { ...DROPPED, whose: ['person', 'createdBy'], download: ['createdAt', 'name', 'lastUsedAt', 'revokedAt'] },
  ],
  auditors: [
    {
      ...DROPPED,
      whose: ['person', 'personId'],
      download: ['acceptedAt', 'endsAt', 'seesCoordinates', 'seesPayrollDetails'],
    },
  ],
  invites: [{ ...DROPPED, whose: ['membership', 'membershipId'], download: ['membershipId', 'expiresAt'] }],
  kiosk_keys: [{ ...DROPPED, whose: ['person', 'personId'] }],
  calendar_links: [{ ...DROPPED, whose: ['person', 'personId'], download: ['createdAt'] }],
  exports: [
    { ...DROPPED, whose: ['person', 'requestedBy'], erase: 'apart', download: ['format', 'from', 'to', 'createdAt'] },
  ],
  import_people: [{ ...RETAINED, whose: ['person', 'personId'] }],
  imports: [
    {
      ...STAYS,
      whose: ['person', 'requestedBy'],
      erase: { fileName: ERASED },
      download: ['createdAt', 'kind', 'fileName'],
    },
  ],
  // The queue holds no name or place: they are joined in when a record is sent.
  erp_records: [{ ...RETAINED, whose: ['person', 'personId'], batchBy: 'id' }],
  erp_lines: [{ ...RETAINED, whose: ['person', 'personId'] }],
  alerts: [
    { ...DROPPED, whose: ['person', 'recipientId'], batchBy: 'id' },
    { ...RETAINED, whose: ['membership', 'membershipId'], download: ['date', 'kind', 'createdAt'] },
  ],

  deletion_requests: [
    {
      ...STAYS,
      whose: ['person', 'personId'],
      erase: 'apart',
      download: ['createdAt', 'status', 'decidedAt', 'reason'],
    },
    { ...STAYS, whose: ['account', 'userId'], erase: { userId: null } },
  ],
  period_locks: [{ ...STAYS, whose: ['person', 'reopenedBy'], erase: { reason: ERASED } }],
  paid_adjustments: [
    { ...RETAINED, whose: ['person', 'personId'], download: ['date', 'postedOn', 'minutes'], json: ['minutes'] },
  ],
  timesheet_signatures: [
    {
      ...RETAINED,
      whose: ['person', 'personId'],
      erase: NO_COMMENT,
      download: ['from', 'to', 'side', 'status', 'comment', 'totals', 'signedAt'],
      json: ['totals'],
    },
    { ...STAYS, whose: ['person', 'signedBy'], erase: NO_COMMENT },
  ],

  leave_allowances: [{ ...RETAINED, whose: ['person', 'personId'], download: ['allowanceHalves'] }],
  leave_days: [{ ...RETAINED, whose: ['person', 'personId'], download: ['date', 'part', 'typeId', 'minutes'] }],
  leave_requests: [
    {
      ...RETAINED,
      whose: ['person', 'personId'],
      erase: { note: null, comment: null },
      download: ['requestedAt', 'typeId', 'from', 'to', 'part', 'note', 'status', 'decidedAt', 'comment'],
    },
    { ...STAYS, whose: ['person', 'requestedBy'], erase: { note: null } },
    { ...STAYS, whose: ['person', 'decidedBy'], erase: { comment: null } },
  ],

  contract_hours: [
    {
      ...RETAINED,
      whose: ['person', 'personId'],
      download: ['effectiveFrom', 'weeklyMin', 'weekdays', 'openingMin'],
      json: ['weekdays'],
    },
  ],
  job_switches: [{ ...RETAINED, whose: ['person', 'personId'], download: ['at', 'jobId', 'chosenAt'], batchBy: 'id' }],
  day_checks: [{ ...RETAINED, whose: ['person', 'personId'] }],
  statuses: [{ ...RETAINED, whose: ['membership', 'membershipId'] }],
  open_findings: [{ ...RETAINED, whose: ['membership', 'membershipId'] }],
  shifts: [
    {
      ...RETAINED,
      whose: ['person', 'personId'],
      download: ['date', 'membershipId', 'startLocal', 'endLocal', 'breakMin'],
      batchBy: 'date',
    },
  ],
  days: [
    {
      ...RETAINED,
      whose: ['person', 'personId'],
      download: ['date', 'membershipId', 'firstIn', 'lastOut', ...MINUTE_FIELDS, 'flags'],
      batchBy: 'date',
    },
  ],
  acceptances: [{ ...RETAINED, whose: ['punch', 'punchId'], download: ['acceptedAt', 'punchId', 'kind'] }],
  punch_voids: [{ ...RETAINED, whose: ['punch', 'punchId'], download: ['punchId', 'correctionId'] }],
  punch_details: [
    {
      ...RETAINED,
      whose: ['punch', 'punchId'],
      // Emptied rows stay where they are. Deleting them would make SQLite move their neighbours, which leaves copies.
      erase: { ...NO_PLACE, note: null, noteSalt: null },
      download: ['punchId', 'lat', 'lng', 'accuracyM', 'note'],
      batchBy: 'punchId',
    },
  ],
  punches: [
    {
      ...RETAINED,
      whose: ['person', 'personId'],
      download: ['deviceTime', 'id', 'membershipId', 'type', 'serverTime', 'source', 'geofenceResult', 'mocked'],
      batchBy: 'id',
    },
  ],
  corrections: [
    {
      ...RETAINED,
      whose: ['person', 'personId'],
      erase: { ...NO_REASON, ...NO_COMMENT },
      download: ['requestedAt', 'id', 'date', 'change', 'reason', 'status', 'decidedAt', 'comment'],
      json: ['change'],
    },
    { ...STAYS, whose: ['person', 'requestedBy'], erase: NO_REASON },
    { ...STAYS, whose: ['person', 'decidedBy'], erase: NO_COMMENT },
  ],
  audit_entries: [
    { ...RETAINED, whose: ['person', 'chainId'], download: ['at', 'action', 'data'], json: ['data'], batchBy: 'seq' },
  ],

  memberships: [
    { ...STAYS, whose: ['person', 'personId'], erase: 'apart', download: ['id', 'role', 'status', 'removedAt'] },
  ],
  // `erase.ts` puts the pseudonym in place of the name and the address.
  people: [
    {
      ...STAYS,
      whose: ['person', 'id'],
      erase: { employeeNumber: null, payrollId: null },
      download: ['name', 'email', 'employeeNumber', 'payrollId'],
    },
  ],
};
