import { randomUUID } from 'node:crypto';
import { derive, PUNCH_TYPES } from '@timekeeping/rules';
import { expect, it, onTestFinished, vi } from 'vitest';
import { loadTimesheet } from '../../../packages/service/src/days/timesheet.ts';
import { freePort } from '../../../scripts/testing/postgres.js';
import { readSnapshot } from '../src/database/open.ts';
import { start } from './support/backup.ts';
import { clientFor, foundCompany, freshData } from './support/index.ts';

const KILLS = Number(process.env.KILLS ?? 3);
const PHONES = 8;

it(
  'keeps every answered punch exactly once, and its days right, through kill -9 under load',
  async () => {
    const { dataDir, DATABASE_URL, remove } = await freshData();
    onTestFinished(remove);
    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const anonymous = clientFor(url);
    async function serve() {
      const env = { DATABASE_URL, TIMEKEEPING_SIGN_UP: 'open', TIMEKEEPING_BACKUP_FOLDER_DAYS: '0' };
      const server = start(['serve', '--port', `${port}`, '--data', dataDir], env);
      await vi.waitFor(() => anonymous.http('GET', '/ready'), { timeout: 60_000, interval: 100 });
      return server;
    }

    let server = await serve();
    const company = await foundCompany({ url, anonymous });
    const members = await Promise.all(Array.from({ length: PHONES }, () => company.hire()));
    const phones = members.map((member) => ({ member, answered: [], unanswered: null }));
    const firstPunchAt = Date.now() - 3000 * 86_400_000;

    /** Punches until the server goes. Like a phone, it then starts with the punch that got no answer. */
    async function keepPunching(phone) {
      for (let sent = 0; sent < 1000; sent++) {
        const made = phone.answered.length;
        phone.unanswered ??= randomUUID();
        const upload = phone.member.upload(PUNCH_TYPES[made % 4], firstPunchAt + made * 3_600_000, {
          id: phone.unanswered,
        });
        const result = await upload.catch((error) => (error.status ? Promise.reject(error) : null));
        if (!result) return;
        expect(result.state).toBe('counted');
        phone.answered.push(result.id);
        phone.unanswered = null;
      }
    }

    for (let kill = 1; kill <= KILLS; kill++) {
      const load = Promise.all(phones.map(keepPunching));
      await vi.waitUntil(() => phones.every(({ answered }) => answered.length >= kill * 9), {
        timeout: 60_000,
        interval: 1,
      });
      server.child.kill('SIGKILL');
      await Promise.all([load, server.ended]);
      server = await serve();
    }

    await readSnapshot({ dataDir, databaseUrl: DATABASE_URL }, async (db) => {
      for (const { member, answered, unanswered } of phones) {
        const { personId } = (await member.day('2020-01-01')).member;
        const timesheet = await loadTimesheet(db, { companyId: company.companyId, personId }, 0, Date.now());
        expect(
          timesheet.punches
            .map(({ id }) => id)
            .filter((id) => id !== unanswered)
            .sort(),
        ).toEqual(answered.toSorted());
        const cached = await db
          .selectFrom('days')
          .select('record')
          .where('personId', '=', personId)
          .orderBy('date')
          .execute();
        expect(cached.map(({ record }) => JSON.parse(record))).toEqual(derive(timesheet).days);
      }
    });
    server.child.kill('SIGKILL');
    await server.ended;
  },
  60_000 * KILLS,
);
