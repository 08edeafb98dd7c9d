import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { DAY, HOUR } from '@timekeeping/rules';
import { pack } from 'tar-stream';
import { describe, expect, it } from 'vitest';
import { backUpToFile } from '../src/backup/create.ts';
import { nameFor, surplus } from '../src/backup/names.ts';
import { fileOrigin, restore } from '../src/backup/restore.ts';
import { readSettings } from '../src/settings.ts';
import { bucketSettings, operatedServer, scratchFolder, tablesOf, timekeeping } from './support/backup.ts';

async function aBackup() {
  const { location } = await operatedServer({ TIMEKEEPING_BACKUP_FOLDER_DAYS: '0' });
  const folder = scratchFolder();
  const file = join(folder, 'backup.tar.gz');
  await backUpToFile(location, file);
  // With the system's own tar, as someone without this program would.
  const part = (name: string) => execFileSync('tar', ['-xzOf', file, name], { maxBuffer: Infinity });
  const parts = Object.fromEntries(['manifest.json', 'secret.key', 'timekeeping.db'].map((name) => [name, part(name)]));
  return { location, file, bytes: readFileSync(file), parts };
}

async function archiveOf(parts, headers = {}) {
  const tar = pack();
  for (const [name, content] of Object.entries(parts)) tar.entry({ name, ...headers[name] }, content);
  tar.finalize();
  return gzipSync(await buffer(tar));
}

/** The message of a refusal, which must have left nothing behind, or else the restored tables. */
async function tryRestoring(bytes: Uint8Array, env = {}) {
  const folder = scratchFolder();
  const [file, dataDir] = [join(folder, 'file'), join(folder, 'new', 'data')];
  writeFileSync(file, bytes);
  try {
    await restore(fileOrigin(file), dataDir, readSettings(env));
    return await tablesOf({ dataDir });
  } catch (error) {
    expect(readdirSync(folder)).toEqual(['file']);
    return error.message;
  }
}

describe('restore', () => {
  it('refuses a file that is cut off or has a flipped bit, unless the data is whole', async () => {
    const { bytes, location } = await aBackup();
    const tables = await tablesOf(location);
    const places = Array.from({ length: 40 }, (_, step) => Math.floor((bytes.length * step) / 40));
    for (const at of [...places, 2, 3, 4, bytes.length - 8, bytes.length - 1]) {
      expect(await tryRestoring(bytes.subarray(0, at))).toMatch(/damaged or incomplete/);
      const outcome = await tryRestoring(Uint8Array.from(bytes).with(at, bytes[at] ^ (1 << (at % 8))));
      // Some of gzip's bits, such as those of its time stamp, say nothing about the content.
      if (typeof outcome === 'string') expect(outcome).toMatch(/damaged or incomplete|not a Timekeeping backup/);
      else expect(outcome).toEqual(tables);
    }
  });

  it('refuses other files, and backups that it cannot use', async () => {
    const { bytes, parts } = await aBackup();
    const manifest = JSON.parse(parts['manifest.json']);
    const saying = (fields) => archiveOf({ ...parts, 'manifest.json': JSON.stringify({ ...manifest, ...fields }) });
    const refusals = [
      [parts['timekeeping.db'], 'is not a Timekeeping backup'],
      [gzipSync('name,hours\n'.repeat(100)), 'is not a Timekeeping backup'],
      [await archiveOf({ 'photo.jpg': 'x' }), 'is not a Timekeeping backup'],
      [await archiveOf({ 'manifest.json': '{"name": "a web app"}' }), 'is not a Timekeeping backup'],
      [await saying({ formatVersion: 2, version: '9.0.0', database: 7 }), 'newer version of Timekeeping (9.0.0)'],
      [await saying({ migration: '9999-later', version: '9.0.0' }), 'newer version of Timekeeping (9.0.0)'],
      [await archiveOf({ ...parts, 'timekeeping.db': parts['timekeeping.db'].subarray(0, 8192) }), 'is damaged'],
      [await archiveOf({ ...parts, 'secret.key': 'another' }), 'is damaged'],
      [Buffer.from('age-encryption.org/v1\n'), 'Put its passphrase in TIMEKEEPING_BACKUP_PASSPHRASE'],
    ];
    for (const [file, message] of refusals) expect(await tryRestoring(file)).toContain(message);
    expect(await tryRestoring(bytes, { TIMEKEEPING_SECRET_KEY: 'k'.repeat(32) })).toMatch('has another key');
  });

  it('follows no path and no link in an archive', async () => {
    const { parts } = await aBackup();
    const outside = join(scratchFolder(), 'outside');
    const link = { 'timekeeping.db': { type: 'symlink', linkname: outside } };
    expect(await tryRestoring(await archiveOf({ ...parts, '../../escaped': 'x', [outside]: 'x' }))).toMatch('damaged');
    expect(await tryRestoring(await archiveOf({ ...parts, 'timekeeping.db': '' }, link))).toMatch('damaged');
    expect(existsSync(outside)).toBe(false);
  });

  it('keeps another key and a stray log, but works beside the folder’s own backups', async () => {
    const { file, parts } = await aBackup();
    const restoreBeside = (name: string, content) => {
      const dataDir = scratchFolder();
      mkdirSync(join(dataDir, 'backups'));
      writeFileSync(join(dataDir, name), content);
      return restore(fileOrigin(file), dataDir, readSettings({})).then(() => readdirSync(dataDir));
    };
    await expect(restoreBeside('secret.key', 'k'.repeat(32))).rejects.toThrow('overwrites nothing');
    await expect(restoreBeside('timekeeping.db-wal', 'log')).rejects.toThrow('overwrites nothing');
    expect(await restoreBeside('secret.key', parts['secret.key'])).toEqual(['backups', 'secret.key', 'timekeeping.db']);
  });
});

it('a backup replaces an earlier one, but no other file', async () => {
  const { location, file } = await aBackup();
  const backUpTo = (to: string) => timekeeping(['backup', '--data', location.dataDir, '--to', to]);
  expect(await backUpTo(file)).toMatchObject({ failed: false, stdout: expect.stringContaining(file) });
  expect((await backUpTo(join(location.dataDir, 'timekeeping.db'))).stderr).toMatch('exists and is not a backup');
  expect((await backUpTo(location.dataDir)).stderr).toMatch('is not a file');
});

it('a bucket with a setting missing or wrong stops the start', () => {
  const reading = (change) => () => readSettings({ ...bucketSettings('http://127.0.0.1:1/acme'), ...change });
  for (const name of Object.keys(bucketSettings(''))) expect(reading({ [name]: '' })).toThrow(name);
  expect(reading({ TIMEKEEPING_BACKUP_PASSPHRASE: 'short' })).toThrow('at least 16 characters');
  expect(reading({ TIMEKEEPING_BACKUP_BUCKET_URL: 's3://acme' })).toThrow('Use an address like');
});

it('retention keeps the newest and each day’s first, and touches nothing else', () => {
  const at = (hours: number, key = 'ours') => nameFor('timekeeping', key, 100 * DAY + hours * HOUR);
  const others = ['notes.txt', at(-999, 'theirs'), nameFor('before-upgrade', 'ours', 0)];
  const ours = [0, 1, 24, 25, 2400, 2401, 2402, 2403].map((hours) => at(hours));
  const retention = { latest: 2, days: 2 };
  expect(surplus([...ours, ...others], at(2403), retention)).toEqual([at(0), at(1), at(25), at(2401)]);
  // The clock has gone back.
  expect(surplus(ours, at(0), retention)).not.toContain(at(0));
});
