import { beforeAll, describe, expect, it } from 'vitest';
import { digest } from '../src/evidence/digest.ts';
import { readReceipts } from '../src/evidence/verify/receipts.ts';
import { reportOf } from '../src/evidence/verify/report.ts';
import { timekeeping } from './support/backup.ts';
import { filesIn, saved, verdictOn, workedWeek, zipOf } from './support/evidence.ts';
import { useServer } from './support/index.ts';
import { iso, TUESDAY } from './support/records.ts';

const server = useServer();
let week: Awaited<ReturnType<typeof workedWeek>>;
let pack: Uint8Array;
let files: Record<string, string>;

beforeAll(async () => {
  week = await workedWeek(server);
  pack = await week.pack(week.ana);
  files = filesIn(pack);
});

const pathOf = (name: string) => Object.keys(files).findLast((path) => path.endsWith(name));
const edited = (name: string, from: string | RegExp, to) =>
  zipOf({ ...files, [pathOf(name)]: files[pathOf(name)].replace(from, to) });
const renamed = (rename: (path: string) => string) =>
  Object.fromEntries(Object.entries(files).map(([path, text]) => [rename(path), text]));

describe('timekeeping verify', () => {
  it('passes a whole pack, with receipts as Windows saves them and the published key', async () => {
    const receipts = saved(Buffer.from(`\uFEFF${week.receipts.join('\r\n')}\r\n\r\n`, 'utf16le'), 'receipts.txt');
    const { keys } = await server.anonymous.api.evidence.keys();
    const result = await timekeeping(['verify', saved(pack), `--key=${keys[0].kid}`, '--receipts', receipts]);
    expect(result).toMatchObject({
      failed: false,
      stderr: '',
      stdout: expect.stringMatching(/Held against 4 of 4 receipts\.\n\nOK\./),
    });
  });

  it('fails and names the record that was edited in the pack', async () => {
    const result = await timekeeping([
      'verify',
      saved(edited('records.jsonl', iso('08:00', TUESDAY), iso('09:00', TUESDAY))),
    ]);
    const named = expect.stringContaining(`Ana Ruiz: punch ${week.punches[2].id}`);
    expect(result).toEqual({ failed: true, stdout: named, stderr: named });
  });

  it('warns where no receipt bears the key that signed the pack', async () => {
    const receipts = readReceipts('receipts', week.receipts.join('\n'));
    const resigned = { ...(await verdictOn(pack, week.receipts)), kid: 'another' };
    expect(reportOf(resigned, receipts)).toContainEqual(expect.stringContaining('No receipt bears the key'));
  });

  it('fails for another key, and for receipts that have nothing to do with the pack', async () => {
    const receipts = saved((await workedWeek(server)).receipts.join('\n'), 'receipts.txt');
    const { failed, stdout } = await timekeeping(['verify', saved(pack), '--key', 'other', '--receipts', receipts]);
    expect([failed, stdout]).toEqual([
      true,
      expect.stringMatching(/not signed with the key.*\n.*None of the receipts/),
    ]);
  });
});

it('takes a pack that was unpacked and zipped again on a Mac', async () => {
  const again = {
    ...renamed((path) => `evidence/${path.normalize('NFD')}`),
    '__MACOSX/evidence/._manifest.json': '',
    'evidence/.DS_Store': '',
  };
  expect((await verdictOn(zipOf(again))).faults).toEqual([]);
});

it('takes a pack whose names another zip program has spelled its own way', async () => {
  const again = renamed((path) => path.replace('Ana Ruiz', 'An\u00a0 Ru¡z').replaceAll('/', '\\'));
  expect((await verdictOn(zipOf({ ...again, 'people\\': '' }))).faults).toEqual([]);
});

it.each([
  ['an edited timesheet', () => edited('timesheet.csv', '10:00', '9:00'), 'gives worked as "9:00"'],
  [
    'an edited name',
    () => edited('timesheet.csv', 'Ana', 'Eva'),
    'timesheet.csv was changed after the pack was signed',
  ],
  ['an edited manifest', () => edited('manifest.json', 'Acme', 'Other'), 'does not match the signature'],
  ['an edited signature', () => edited('manifest.jws', /.{9}$/, 'AAAAAAAAA'), 'does not match the signature'],
  [
    'a withheld entry',
    () => edited('chain.jsonl', /"body":(.*"shift\.added".*)}/, (_, body) => `"digest":"${digest(JSON.parse(body))}"}`),
    'entry 3 bears on these dates and is withheld',
  ],
  ['a damaged line', () => edited('chain.jsonl', '\n{', '\n'), 'line 2 of people/Ana Ruiz'],
  ['a missing file', () => zipOf(renamed((path) => path.replace('timesheet', 'sheet'))), 'timesheet.csv is missing'],
  ['an added file', () => zipOf({ ...files, 'agreed.txt': '' }), 'agreed.txt was added after the pack was signed'],
])('names %s', async (_, make, told) => {
  expect((await verdictOn(make())).faults[0]).toMatch(told);
});

it.each([
  ['an empty file', () => new Uint8Array(), 'not a zip file'],
  ['a pack that is cut off', () => pack.slice(0, -40), 'cut off'],
  ['another zip', () => zipOf({ 'a.txt': '' }), 'has no manifest.json'],
  ['a newer format', () => edited('manifest.json', '"formatVersion": 1', '"formatVersion": 2'), 'newer version'],
])('refuses %s', async (_, make, told) => {
  await expect(verdictOn(make())).rejects.toThrow(told);
});

it('refuses a receipt that has been edited, by its line', async () => {
  const [header, , signature] = week.receipts[0].split('.');
  const forged = [header, week.receipts[1].split('.')[1], signature].join('.');
  await expect(async () => verdictOn(pack, [week.receipts[0], forged])).rejects.toThrow(
    'Line 2 of receipts is not a receipt',
  );
});
