import type { Channel } from '@timekeeping/contract';
import { chunksOf } from '../db/chunks.ts';
import type { Db } from '../db/database.ts';
import type { Service } from '../ports.ts';
import { type Tx, write } from '../write.ts';
import { choicesOf } from './choices.ts';
import { alertsThatMatter } from './relevance.ts';

/** Few enough that punches get their turn in between. */
const AT_ONCE = 200;

const unannounced = (db: Db) => db.selectFrom('alerts').select('id').where('announcedAt', 'is', null);

async function announceSome({ db, now }: Tx, isOn: (channel: Channel) => boolean) {
  const claimed = await db
    .updateTable('alerts')
    .set({ announcedAt: now })
    .where('id', 'in', unannounced(db).orderBy('createdAt', 'desc').limit(AT_ONCE))
    .where('announcedAt', 'is', null)
    .returning('id')
    .execute();
  const alerts = await alertsThatMatter(
    db,
    claimed.map(({ id }) => id),
    now,
  );
  if (alerts.length === 0) return;

  const userIds = alerts.map(({ readerId }) => readerId);
  const channelsFor = await choicesOf(db, userIds);
  const devices = await db
    .selectFrom('push_devices')
    .innerJoin('sessions', 'sessions.id', 'push_devices.sessionId')
    .select(['push_devices.id as targetId', 'push_devices.channel', 'sessions.userId'])
    .where('sessions.userId', 'in', userIds)
    .execute();
  const rows = alerts.flatMap(({ id: alertId, companyId, readerId, kind }) =>
    [{ channel: 'email' as const, targetId: readerId }, ...devices.filter(({ userId }) => userId === readerId)]
      .filter(({ channel }) => isOn(channel) && channelsFor(readerId, kind).includes(channel))
      .map(({ channel, targetId }) => ({
        companyId,
        alertId,
        channel,
        targetId,
        sent: 0 as const,
        tries: 0,
        dueAt: now,
      })),
  );
  for (const chunk of chunksOf(rows, 1000)) await db.insertInto('notifications').values(chunk).execute();
}

/** Turns new alerts into a row for each target. Done here, it is no part of the punch that raised them. */
export async function announceAlerts(service: Service): Promise<void> {
  if (!(await unannounced(service.store.db).limit(1).executeTakeFirst())) return;
  await write(service, async (tx) => {
    await announceSome(tx, (channel) => Boolean(service.couriers?.[channel]));
    tx.emit({ type: 'work', job: 'announceAlerts' });
  });
}
