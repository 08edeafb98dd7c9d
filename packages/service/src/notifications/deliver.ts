import type { Channel } from '@timekeeping/contract';
import { type Instant, MINUTE } from '@timekeeping/rules';
import { chunksOf } from '../db/chunks.ts';
import type { Db } from '../db/database.ts';
import { groupBy } from '../db/group.ts';
import { needed, type Service } from '../ports.ts';
import { type Tx, write } from '../write.ts';
import { choicesOf } from './choices.ts';
import { isWorthRetrying, LEASE, type Message, type Outcome, reportFailures, retryDelay } from './couriers.ts';
import { alertMail, alertPush } from './messages.ts';
import { awaitReceipt } from './receipts.ts';
import { alertsThatMatter, type LiveAlert } from './relevance.ts';
import { unsealValue } from './sealed.ts';
import type { NotificationTables } from './tables.ts';

type Row = NotificationTables['notifications'];

/** What arrives sooner than this after a message waits, and goes out as one. */
const GAP: Record<Channel, number> = { phone: MINUTE, browser: MINUTE, email: 10 * MINUTE };
const IDS_AT_ONCE = 1000;

const dueTargets = (db: Db, channel: Channel, now: Instant, limit: number) =>
  db
    .selectFrom('notifications')
    .select('targetId')
    .where('channel', '=', channel)
    .groupBy('targetId')
    .having(({ eb, fn }) => eb(fn.max('dueAt'), '<=', now).and(fn.min('sent'), '=', 0))
    .orderBy(({ fn }) => fn.max('dueAt'))
    .limit(limit);

const claim = ({ db, now }: Tx, channel: Channel, limit: number) =>
  db
    .updateTable('notifications')
    .set((eb) => ({ dueAt: now + LEASE, tries: eb('tries', '+', 1) }))
    .where((eb) => eb.and({ channel, sent: 0 }))
    .where('targetId', 'in', dueTargets(db, channel, now, limit))
    .where('dueAt', '<=', now)
    .returningAll()
    .execute();

/** All that still matters of one target's rows, as one message. */
async function messageOf(service: Service, channel: Channel, targetId: string, rows: Row[]): Promise<Message | null> {
  const { db } = service.store;
  const live: LiveAlert[] = [];
  for (const chunk of chunksOf(rows, IDS_AT_ONCE)) {
    const ids = chunk.map(({ alertId }) => alertId);
    live.push(...(await alertsThatMatter(db, ids, service.now())));
  }
  const [reader] = live;
  if (!reader) return null;
  const channelsFor = await choicesOf(db, [reader.readerId]);
  const [newest, ...older] = live
    .filter(({ readerId, kind }) => channelsFor(readerId, kind).includes(channel))
    .sort((a, b) => (a.id < b.id ? 1 : -1));
  if (!newest) return null;
  if (channel === 'email') return { to: { address: reader.readerEmail }, ...alertMail(service, [newest, ...older]) };

  const device = await db.selectFrom('push_devices').selectAll().where('id', '=', targetId).executeTakeFirst();
  const to = device && unsealValue<Message['to']>(service, device.sealed, device.addressDigest);
  return to ? { to, ...alertPush([newest, ...older]) } : null;
}

async function settle(tx: Tx, channel: Channel, targetId: string, rows: Row[], outcome?: Outcome) {
  const { db, now } = tx;
  const tries = rows.reduce((most, row) => Math.max(most, row.tries), 1);
  // Rows that were added since the claim have not been tried.
  const claimed = db
    .updateTable('notifications')
    .where((eb) => eb.and({ channel, targetId, sent: 0 }))
    .where('tries', '>', 0);
  if (isWorthRetrying(outcome)) await claimed.set({ dueAt: now + retryDelay(tries) }).execute();
  else await claimed.set({ sent: 1, dueAt: outcome ? now + GAP[channel] : now }).execute();
  if (outcome?.status === 'gone') await db.deleteFrom('push_devices').where('id', '=', targetId).execute();
  if (outcome?.status === 'sent' && outcome.receiptId) await awaitReceipt(tx, outcome.receiptId, targetId);
}

/** Sends one batch of a channel. No transaction is open while its service is spoken to. */
export async function deliverAlerts(service: Service, channel: Channel): Promise<void> {
  const courier = needed(service.couriers?.[channel]);
  if (!(await dueTargets(service.store.db, channel, service.now(), 1).executeTakeFirst())) return;
  const claimed = await write(service, (tx) => claim(tx, channel, courier.batch));
  const byTarget = groupBy(claimed, ({ targetId }) => targetId);

  const messages = new Map<string, Message>();
  for (const [targetId, rows] of byTarget) {
    const message = await messageOf(service, channel, targetId, rows);
    if (message) messages.set(targetId, message);
  }
  const outcomes = messages.size > 0 ? await courier.send([...messages.values()]) : [];
  const outcomeOf = new Map([...messages.keys()].map((targetId, at) => [targetId, outcomes[at]]));

  await write(service, async (tx) => {
    for (const [targetId, rows] of byTarget) await settle(tx, channel, targetId, rows, outcomeOf.get(targetId));
  });
  reportFailures(outcomes);
}
