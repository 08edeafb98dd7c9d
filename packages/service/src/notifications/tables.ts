import type { AlertKind, Channel, PushDevice } from '@timekeeping/contract';
import type { Instant } from '@timekeeping/rules';
import type { Bit } from '../db/columns.ts';

export interface NotificationTables {
  /** `channels` is a JSON list. A kind with no row has its default. */
  notification_choices: { userId: string; kind: AlertKind; channels: string };
  user_languages: { userId: string; language: string };
  push_devices: {
    id: string;
    sessionId: string;
    channel: PushDevice['channel'];
    addressDigest: string;
    sealed: string;
  };
  /** One alert on its way to one target. A target gets nothing while any of its rows is due later. */
  notifications: {
    companyId: string;
    alertId: string;
    channel: Channel;
    /** A push device's id, or for e-mail a user's. */
    targetId: string;
    /** A sent row stays for a while, to space out its target's messages. */
    sent: Bit;
    tries: number;
    dueAt: Instant;
  };
  /** Expo's tickets, whose receipts tell of phones that no longer have the app. */
  push_receipts: { id: string; deviceId: string; sentAt: Instant; dueAt: Instant };
  /** Invitations and reset links that wait to be mailed. */
  letters: { id: string; sealed: string; tries: number; dueAt: Instant; expiresAt: Instant };
}
