import { notificationJobs } from '@timekeeping/service';
import { expect } from 'vitest';
import type { TestServer } from './server.ts';

const LEASE = 150_000;

/** Runs the jobs beside the server's own loops, as a second server would, until nothing is due or on its way. */
export async function deliverAll({ service }: TestServer) {
  const { announceAlerts, ...others } = notificationJobs(service.couriers);
  const { db } = service.store;
  const busy = async () => {
    await announceAlerts.run(service);
    await Promise.allSettled(Object.values(others).map(({ run }) => run(service)));
    const now = service.now();
    // The clock stands still, so a claimed row is due exactly one lease from now.
    const alerts = await db.selectFrom('alerts').select('id').where('announcedAt', 'is', null).execute();
    const letters = await db.selectFrom('letters').selectAll().where('expiresAt', '>', now).execute();
    const rows = await db.selectFrom('notifications').selectAll().execute();
    const held = new Set(rows.filter(({ dueAt }) => dueAt > now).map(({ targetId }) => targetId));
    const waiting = [...letters, ...rows.filter(({ sent }) => !sent)];
    return (
      alerts.length > 0 ||
      waiting.some(({ dueAt, targetId }) => dueAt === now + LEASE || (dueAt <= now && !held.has(targetId)))
    );
  };
  await expect.poll(busy, { interval: 10, timeout: 15_000 }).toBe(false);
}
