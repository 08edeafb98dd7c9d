import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { verifyPack } from '../../src/evidence/verify/pack.ts';
import { readReceipts } from '../../src/evidence/verify/receipts.ts';
import { scratchFolder } from './backup.ts';
import { at, correct, crew, MONDAY, move, TUESDAY } from './records.ts';
import type { TestServer } from './server.ts';

export const WEEK = { from: MONDAY, to: '2026-03-08' };

export function saved(bytes: Uint8Array | string, name = 'pack.zip') {
  const file = join(scratchFolder(), name);
  writeFileSync(file, bytes);
  return file;
}

export const filesIn = (zip: Uint8Array): Record<string, string> =>
  Object.fromEntries(Object.entries(unzipSync(zip)).map(([path, bytes]) => [path, Buffer.from(bytes).toString()]));

export const zipOf = (files: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([path, text]) => [path, strToU8(text)])));

/** Asks for a pack as any client would, and waits for it. */
export async function packOf({ api }, request): Promise<Uint8Array> {
  let job = await api.exports.create({ format: 'evidence', ...request });
  while (job.status === 'queued') {
    await new Promise((resolve) => setTimeout(resolve, 15));
    job = await api.exports.get({ id: job.id });
  }
  return new Uint8Array(await (await api.exports.file({ id: job.id })).arrayBuffer());
}

export const verdictOn = (pack: Uint8Array, receipts: string[] = []) =>
  verifyPack(saved(pack), receipts.length > 0 ? readReceipts('receipts', receipts.join('\n')) : []);

/** Ana works a scheduled Monday, on which her lead moves her clock-out, and a Tuesday with overtime. */
export async function workedWeek(server: TestServer) {
  const team = await crew(server);
  const { company, companyId, ana, lead, owner } = team;
  const shiftId = await company.schedule(ana, MONDAY, '09:00', '17:00');
  const punches = [
    await ana.punch('in', at('09:00'), { note: 'Gate 4, señal rota 🚧' }),
    await ana.punch('out', at('17:00')),
    ...(await ana.work(at('08:00', TUESDAY), at('18:00', TUESDAY))),
  ];
  const correction = await correct(lead, ana, move(punches[1], 'out', '16:30'));
  const pack = (by = owner, more = {}) => packOf(by, { companyId, ...WEEK, ...more });
  return {
    ...team,
    shiftId,
    punches,
    correction,
    pack,
    personId: JSON.parse(Buffer.from(punches[0].receipt.split('.')[1], 'base64url').toString()).personId,
    receipts: punches.map(({ receipt }) => receipt),
    faults: async (receipts: string[] = []) => (await verdictOn(await pack(), receipts)).faults,
  };
}
