import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR } from '@timekeeping/rules';
import Sqlite from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ALL_TIME } from '@/receipts/kept';
import { expectAnswers } from '../../../server/test/formats/answers.ts';
import { ADD_A_MIGRATION, FREEZE_IT, frozenFormats, unzipInto } from '../../../server/test/formats/folders.ts';
import { serverOn } from '../../../server/test/formats/open.ts';
import { scratchFolder } from '../../../server/test/support/backup.ts';
import { clientFor } from '../../../server/test/support/index.ts';
import { DEVICE_FILE, deviceServiceOn } from '../data/device-service';
import { NETWORKS } from '../sync/device';
import { launch } from './app';
import { DISKS } from './disks';

const formats = frozenFormats();
const latest = formats.at(-1);
const NEWER = { code: 'NEWER_DATA', status: 503 };

async function schemaOnceOpened(disk) {
  await Promise.all([disk.outbox.read(''), disk.receipts.count('')]);
  return disk.schema();
}

describe.each(DISKS)('the queue of a $platform', ({ platform, file, open }) => {
  it('has samples of its latest stores', async () => {
    const versions = (schema) => schema.map(({ version }) => version);
    const frozen = latest.json('devices.json')[platform].schema;
    expect(versions(frozen), FREEZE_IT).toEqual(versions(await schemaOnceOpened(await open())));
  });

  it('refuses the stores of a newer app, and leaves them as they are', async () => {
    const disk = await open(latest.path(file));
    await disk.makeNewer();
    const before = await disk.contents();
    await expect(disk.outbox.update('ana', () => [{ id: 'a', seq: 1 }])).rejects.toMatchObject(NEWER);
    await expect(disk.receipts.count('ana')).rejects.toMatchObject(NEWER);
    expect(await disk.contents()).toEqual(before);
  });

  describe.each(formats)('in format $name', (format) => {
    it('migrates to the stores of a new device', async () => {
      const migrated = await schemaOnceOpened(await open(format.path(file)));
      expect(migrated, ADD_A_MIGRATION).toEqual(await schemaOnceOpened(await open()));
    });

    it('opens whole and still signed in, and uploads what waited, once', async () => {
      const sample = format.json('devices.json')[platform];
      const [server, disk] = [await serverOn(format), await open(format.path(file))];
      const app = launch(server, disk, sample.memory);
      const [own, kiosk] = [app.ownOutbox(), app.kioskOutbox(sample.pairing)];
      expect(await own.stored()).toMatchObject(sample.items);
      expect(await kiosk.stored()).toMatchObject(sample.kioskItems);
      expect(await disk.receipts.read(own.owner, ALL_TIME)).toMatchObject(sample.receipts);

      for (const network of [NETWORKS.losesReplies, NETWORKS.up]) {
        app.network = (send, path) => (path.includes('/auth/') ? send() : network(send));
        await Promise.all([own.syncNow(), kiosk.syncNow()]);
      }
      const items = [...sample.items, ...sample.kioskItems];
      const states = [...(await own.stored()), ...(await kiosk.stored())].map(({ delivery }) => delivery.state);
      expect(states).toEqual(items.map(({ delivery }) => delivery.state.replace('pending', 'synced')));

      const { token } = await server.anonymous.api.accounts.signIn(format.json('server.json').owner);
      const dayOf = ({ membershipId }) =>
        clientFor(server.url, token).api.history.day({ membershipId, date: sample.date });
      const accepted = items.filter(({ type, delivery }) => type && delivery.state !== 'failed');
      for (const punches of Map.groupBy(accepted, ({ membershipId }) => membershipId).values()) {
        expect((await dayOf(punches[0])).punches).toMatchObject(
          punches.map(({ id, type, at, fix }) => ({
            id,
            type,
            deviceTime: new Date(at).toISOString(),
            lat: fix?.lat ?? null,
          })),
        );
      }
      const { note, correction, job } = Object.fromEntries(items.map((item) => [item.kind, item]));
      const day = await dayOf(note);
      expect(day.punches[0].note).toBe(note.note);
      expect(day.corrections).toMatchObject([{ id: correction.id, status: 'pending' }]);
      expect(JSON.stringify(day)).toContain(job.jobId);
    });
  });
});

describe('the database of the mode "on this device only"', () => {
  function databaseOf(format) {
    const folder = scratchFolder();
    unzipInto(folder, format.path('on-device.zip'));
    const db = new Sqlite(join(folder, DEVICE_FILE));
    onTestFinished(() => void db.close());
    return db;
  }

  it('is refused when a newer app has written it, and left as it is', async () => {
    const db = databaseOf(latest).exec(`insert into kysely_migration values ('9999-later', '2999-01-01')`);
    const before = readFileSync(db.name);
    await expect(deviceServiceOn(db, Date.now)).rejects.toMatchObject(NEWER);
    expect(readFileSync(db.name).equals(before)).toBe(true);
  });

  it.each(formats)('opens whole in format $name, and its running shift can be ended', async (format) => {
    let { now, membershipId, date, answers } = format.json('devices.json').onDevice;
    const api = await deviceServiceOn(databaseOf(format), () => now);
    await expectAnswers(api, answers);

    now += 4 * HOUR;
    const punch = { id: crypto.randomUUID(), membershipId, type: 'out', deviceTime: new Date(now).toISOString() };
    await api.punches.upload({ punches: [punch] });
    expect((await api.history.days({ membershipId, from: date, to: date })).days).toMatchObject([{ workedMin: 240 }]);
  });
});
