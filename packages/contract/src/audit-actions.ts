const each = <const Subject extends string, const Verb extends string>(subject: Subject, ...verbs: Verb[]) =>
  verbs.map((verb) => `${subject}.${verb}` as const);

/** Every action that the trail records, by kind. One that is added here does not compile until the app has its words. */
export const AUDIT_ACTIONS = {
  corrections: each('correction', 'requested', 'approved', 'rejected', 'withdrawn'),
  reviews: each('finding', 'accepted'),
  schedule: [
    ...each('shift', 'added', 'removed'),
    ...each('holiday', 'saved', 'removed'),
    ...each('holiday_calendar', 'changed', 'extended'),
  ],
  leave: [
    ...each('leave', 'requested', 'approved', 'rejected', 'withdrawn', 'cancelled', 'moved'),
    ...each('leave_allowance', 'changed'),
    ...each('leave_type', 'saved'),
    ...each('leave_settings', 'changed'),
  ],
  payroll: [
    ...each('timesheet', 'confirmed', 'disputed', 'approved'),
    ...each('period', 'locked', 'reopened'),
    ...each('adjustment', 'paid', 'reopened'),
    ...each('pay_schedule', 'changed'),
    ...each('payroll_settings', 'changed'),
    ...each('export', 'requested'),
  ],
  rules: [...each('policy', 'changed'), ...each('contract_hours', 'set', 'removed')],
  people: [...each('member', 'invited', 'placed', 'removed'), ...each('person', 'renamed', 'numbered')],
  access: [
    ...each('password', 'reset_issued'),
    ...each('two_step', 'turned_on', 'turned_off', 'rule_changed'),
    ...each('sso', 'linked', 'unlinked'),
    ...each('pin', 'set'),
    ...each('badge', 'issued'),
    ...each('kiosk_keys', 'cleared'),
    ...each('kiosk', 'created', 'paired', 'revoked'),
    ...each('api_key', 'created', 'revoked'),
    ...each('auditor', 'invited', 'accepted', 'changed', 'ended'),
    ...each('calendar_link', 'made', 'revoked'),
  ],
  imports: each('import', 'published', 'undone', 'added', 'withdrawn'),
  setup: [
    ...each('company', 'created', 'changed'),
    ...each('branch', 'created', 'changed', 'zone_set', 'deleted'),
    ...each('site', 'created', 'changed', 'deleted'),
    ...each('department', 'created', 'changed', 'deleted'),
    ...each('team', 'created', 'changed', 'deleted'),
    ...each('job', 'created', 'changed', 'deleted'),
    ...each('server', 'restored'),
    ...each('erp', 'connected', 'disconnected', 'replayed', 'resent'),
  ],
  privacy: [
    ...each('retention', 'changed'),
    ...each('deletion', 'requested', 'withdrawn', 'refused', 'done', 'purged'),
  ],
  /** Listed only for one person at a time, and only when asked for. */
  punches: [
    ...each('punch', 'recorded', 'voided', 'note_edited'),
    ...each('job', 'switched'),
    ...each('import', 'staged', 'cleared'),
  ],
};

export type AuditKind = keyof typeof AUDIT_ACTIONS;
export type AuditAction = (typeof AUDIT_ACTIONS)[AuditKind][number];
export const AUDIT_KINDS = Object.keys(AUDIT_ACTIONS) as AuditKind[];
