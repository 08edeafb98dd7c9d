import { type AlertKind, CHANNELS, type Channel } from '@timekeeping/contract';
import type { Db } from '../db/database.ts';

/** Lateness is frequent and needs nothing done, so it fills no mailbox unasked. */
const defaultFor = (kind: AlertKind): Channel[] => (kind === 'late' ? ['phone', 'browser'] : [...CHANNELS]);

export async function choicesOf(db: Db, userIds: string[]) {
  const rows = await db.selectFrom('notification_choices').selectAll().where('userId', 'in', userIds).execute();
  const chosen = new Map<string, Channel[]>(rows.map((row) => [`${row.userId} ${row.kind}`, JSON.parse(row.channels)]));
  return (userId: string, kind: AlertKind) => chosen.get(`${userId} ${kind}`) ?? defaultFor(kind);
}
