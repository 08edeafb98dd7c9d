import * as v from 'valibot';
import { route } from './route.ts';
import { InstantOut } from './values.ts';

export const ALERT_KINDS = [
  'late',
  'missing_punch',
  'no_show',
  'correction_requested',
  'correction_decided',
  'password_reset',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

const Alert = v.object({
  id: v.string(),
  kind: v.picklist(ALERT_KINDS),
  /** Whom it is about. */
  membershipId: v.string(),
  name: v.string(),
  date: v.string(),
  read: v.boolean(),
  createdAt: InstantOut,
});

export const alerts = {
  list: route('GET', '/alerts', 'The caller’s unresolved alerts, newest first').output(
    v.object({ alerts: v.array(Alert) }),
  ),
};
