import * as v from 'valibot';
import { leavePath } from './leave.ts';
import { route } from './route.ts';
import { Done, Id, InstantOut } from './values.ts';

export const ALERT_KINDS = [
  'late',
  'missing_punch',
  'no_show',
  'correction_requested',
  'correction_decided',
  'leave_requested',
  'leave_decided',
  'leave_cancelled',
  'timesheet_disputed',
  'password_reset',
  'deletion_requested',
  'deletion_refused',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

const Outcome = v.picklist(['approved', 'rejected']);
export type AlertOutcome = v.InferOutput<typeof Outcome>;

/** The page of the app that an alert leads to. */
export const alertPath = ({ kind, membershipId, date }: { kind: AlertKind; membershipId: string; date: string }) => {
  if (kind === 'password_reset' || kind === 'deletion_refused') return '/settings';
  if (kind === 'deletion_requested') return '/workspace/privacy';
  if (kind === 'leave_requested') return '/inbox?show=leave';
  if (kind.startsWith('leave_')) return leavePath({ membershipId, date });
  return kind === 'timesheet_disputed' ? `/timesheet/${membershipId}?from=${date}` : `/record/${membershipId}/${date}`;
};

export const ALERTS_PER_PAGE = 200;

const Alert = v.object({
  id: v.string(),
  kind: v.picklist(ALERT_KINDS),
  /** Which way a correction or leave was decided. */
  outcome: v.nullable(Outcome),
  companyId: v.string(),
  /** Whom it is about. */
  membershipId: v.string(),
  name: v.string(),
  branchName: v.string(),
  /** It is about the caller. */
  own: v.boolean(),
  date: v.string(),
  read: v.boolean(),
  createdAt: InstantOut,
});

export const alerts = {
  list: route('GET', '/alerts', 'The caller’s unresolved alerts, newest first; pass `next` as `before` for older ones')
    .input(v.optional(v.object({ before: v.optional(Id) }), {}))
    .output(v.object({ alerts: v.array(Alert), next: v.nullable(v.string()) })),

  unread: route('GET', '/alerts/unread', `How many of the newest ${ALERTS_PER_PAGE} alerts are unread`).output(
    v.object({ count: v.number() }),
  ),

  markRead: route('POST', '/alerts/{id}/read', 'Mark one alert as read')
    .input(v.object({ id: Id }))
    .output(Done),

  markAllRead: route('POST', '/alerts/read', 'Mark all alerts as read; with `upTo`, none that came after that one')
    .input(v.optional(v.object({ upTo: v.optional(Id) }), {}))
    .output(Done),
};
