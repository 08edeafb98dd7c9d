import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

const [EMAIL, DATE] = ['olga@example.test', '2026-03-02'];
const EXPORTS = { csv: 'employee email', xlsx: 'PK', pdf: '%PDF', evidence: 'PK' };
const ATTEMPTS = 600;

/** @template T @param {string} what @param {() => Promise<T>} look @returns {Promise<T>} */
export async function waitFor(what, look) {
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const found = await look();
    if (found) return found;
    await sleep(100);
  }
  assert.fail(`Waited in vain for ${what}.`);
}

/** Every library that is loaded late lies in a chunk, or is imported by one. @param {string} folder */
export async function loadEveryChunk(folder) {
  const bundle = join(folder, 'node_modules/timekeeping/dist/server');
  const chunks = readdirSync(bundle).filter((name) => /-[A-Z0-9]{8}\.js$/.test(name));
  assert.ok(chunks.length > 0, 'The installed server has no chunks.');
  const imports = chunks.map((name) => `await import(${JSON.stringify(pathToFileURL(join(bundle, name)))});`);
  await promisify(execFile)(process.execPath, ['--input-type=module', '--eval', imports.join('')], { cwd: folder });
  return chunks.length;
}

/**
 * Uses what needs a file beside the bundle, a native library, the worker thread or the backup's process.
 * @param {string} origin @param {string} folder
 */
export async function useServer(origin, folder) {
  let token = '';
  /** @param {string} path @param {object} [body] */
  async function send(path, body) {
    const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };
    const request = body ? { method: 'POST', body: JSON.stringify(body) } : {};
    const response = await fetch(`${origin}/api/v1${path}`, { headers, ...request });
    if (!response.ok) assert.fail(`${path}: ${await response.text()}`);
    return response;
  }
  /** @param {string} path @param {object} [body] */
  const call = async (path, body) => JSON.parse(await (await send(path, body)).text());

  ({ token } = await call('/auth/sign-up', { email: EMAIL, password: 'correct horse', displayName: 'Olga Müller' }));
  const { id, branchId, membershipId } = await call('/companies', { name: 'Acme', timeZone: 'UTC' });
  const punches = Object.entries({ in: '09:00', out: '17:00' }).map(([type, time]) => {
    return { id: randomUUID(), membershipId, type, deviceTime: `${DATE}T${time}:00Z` };
  });
  await call('/punches', { punches });

  for (const [format, start] of Object.entries(EXPORTS)) {
    const job = await call(`/companies/${id}/exports`, { from: DATE, to: DATE, format, language: 'de' });
    await waitFor(`the ${format} export`, async () => (await call(`/exports/${job.id}`)).status !== 'queued');
    const bytes = Buffer.from(await (await send(`/exports/${job.id}/file`)).arrayBuffer());
    assert.ok(bytes.subarray(0, 32).includes(start), `The ${format} export does not start with ${start}.`);
    writeFileSync(join(folder, `export.${format}`), bytes);
  }
  assert.match(await (await send(`/companies/${id}/branches/${branchId}/holiday-calendar`)).text(), /Spain/);
  assert.match(await (await send('/openapi.json')).text(), /\/punches/);
  assert.match(await (await send('/docs/viewer.js')).text(), /rapi-doc/);
}

/** Runs the commands on what `useServer` has left in `folder`. @param {string} folder @param {NodeJS.ProcessEnv} env */
export async function useCommands(folder, env) {
  /** @param {string} line @param {RegExp} expected */
  async function expectOutput(line, expected) {
    const command = join(folder, 'node_modules/.bin/timekeeping');
    assert.match((await promisify(execFile)(command, line.split(' '), { cwd: folder, env })).stdout, expected);
  }
  await expectOutput('verify export.evidence', /^OK\./m);
  await expectOutput('import members export.xlsx --sheet Personen --preview --time-zone UTC', /Olga Müller/);
  await expectOutput('backup --to backup.tar.gz', /^Backed up/);
  await expectOutput('restore backup.tar.gz --data restored', /^Restored/);
  await expectOutput(`recover ${EMAIL} --data restored`, /^http/);
}
