import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { onTestFinished, test } from 'vitest';
import { recordAnswers } from '../../../server/test/formats/answers.ts';
import { FORMATS_FOLDER, frozenFormats, zipFolder } from '../../../server/test/formats/folders.ts';
import { freezeServer } from '../../../server/test/formats/freeze-server.ts';
import { NO_BACKUPS } from '../../../server/test/formats/open.ts';
import { sampleCompany } from '../../../server/test/formats/sample-company.ts';
import { scratchFolder } from '../../../server/test/support/backup.ts';
import { PRIVATE_TARGETS } from '../../../server/test/support/erp.ts';
import { startTestServer } from '../../../server/test/support/index.ts';
import { at, MONDAY, TUESDAY } from '../../../server/test/support/records.ts';
import { DEVICE_FILE, deviceServiceOn } from '../data/device-service';
import { DISKS } from './disks';
import { sampleDevice } from './sample-device';

// Not a test. It runs under Vitest for the stand-ins of a phone's SQLite and a browser's IndexedDB.

const name = process.env.FORMAT || String(Number(frozenFormats().at(-1)?.name ?? 0) + 1);

/** The mode "on this device only": a corrected Monday, and a Tuesday that is still being worked. */
async function sampleOnDevice(folder: string) {
  const db = new Sqlite(join(folder, DEVICE_FILE));
  let now = Date.parse(at('08:00'));
  const api = await deviceServiceOn(db, () => now);
  const { id: companyId, membershipId } = await api.companies.create({ name: 'Myself', timeZone: 'Europe/Madrid' });
  await api.shifts.create({ membershipId, date: MONDAY, startLocal: '08:30', endLocal: '17:00' });
  for (const deviceTime of [at('09:00'), at('09:00', TUESDAY)]) {
    now = Date.parse(deviceTime);
    const fix = { lat: 40.41, lng: -3.7, accuracyM: 9 };
    const punch = { id: crypto.randomUUID(), membershipId, type: 'in', restart: true, note: 'Café', deviceTime };
    await api.punches.upload({ punches: [{ ...punch, ...fix }] });
  }
  await api.corrections.create({ membershipId, proposedType: 'out', proposedTime: at('18:30'), reason: 'Forgot it' });
  const answers = await recordAnswers(api, [
    ['companies.get', { companyId }],
    ['history.days', { membershipId, from: MONDAY, to: TUESDAY }],
    ['history.day', { membershipId, date: MONDAY }],
  ]);
  db.close();
  return { now, membershipId, date: TUESDAY, answers };
}

test(`freeze the stored formats as formats/${name}`, async () => {
  const draft = scratchFolder();
  const write = (file: string, content) => writeFileSync(join(draft, file), content);
  const server = await startTestServer({ now: at('06:00'), env: { ...NO_BACKUPS, ...PRIVATE_TARGETS } });
  onTestFinished(() => server.close());
  const team = await sampleCompany(server);
  await server.travelTo(at('08:00', '2026-03-10'));

  const devices = {};
  const receipts = [...team.receipts];
  for (const { platform, file, open } of DISKS) {
    const disk = await open();
    devices[platform] = { ...(await sampleDevice(server, team, platform, disk)), schema: await disk.schema() };
    receipts.push(...devices[platform].receipts.map(({ jws }) => jws));
    write(file, await disk.freeze());
  }
  await freezeServer(server, team, receipts, draft);

  const folder = scratchFolder();
  devices.onDevice = await sampleOnDevice(folder);
  write('on-device.zip', zipFolder(folder));
  write('devices.json', `${JSON.stringify(devices, null, 1)}\n`);

  rmSync(join(FORMATS_FOLDER, name), { recursive: true, force: true });
  cpSync(draft, join(FORMATS_FOLDER, name), { recursive: true });
});
