import * as v from 'valibot';
import { sha256 } from '../digest.ts';
import { COMPANY_FOLDER, EntryLine, FILES, type Manifest, RecordLine, windowAround } from '../format.ts';
import { type Archive, openArchive } from './archive.ts';
import { firstChainFault } from './chain.ts';
import { type Company, companyFrom, lockSignatureFaults } from './company.ts';
import { compareHours, lockHeadFaults } from './hours.ts';
import { ledgerOf } from './ledger.ts';
import { jsonAs, readManifest, textOf } from './manifest.ts';
import { compareReceipts, type SavedReceipt } from './receipts.ts';
import { compareRecords } from './records.ts';

/** Reads each file once, and notes those that are not the ones that were signed. */
function signedFiles(archive: Archive, manifest: Manifest) {
  const unread = new Set(Object.keys(manifest.files));
  const faults: string[] = [];

  async function read(path: string) {
    unread.delete(path);
    const bytes = await archive.read(path);
    if (sha256(bytes) !== manifest.files[path]) faults.push(`${path} was changed after the pack was signed.`);
    return bytes;
  }
  async function lines<Line extends v.GenericSchema>(path: string, line: Line) {
    const schema = jsonAs(line);
    return textOf(await read(path))
      .split('\n')
      .flatMap((text, index) => {
        if (!text.trim()) return [];
        const parsed = v.safeParse(schema, text);
        if (!parsed.success) throw new Error(`line ${index + 1} of ${path} is damaged.`);
        return [parsed.output as v.InferOutput<Line>];
      });
  }
  return { read, lines, unread, faults };
}

export interface Verdict {
  manifest: Manifest;
  /** The key that signed the pack. */
  kid: string | undefined;
  /** In the order of their worth to the reader: a record that is wrong says more than a file that differs. */
  faults: string[];
  restores: Company['restores'];
  counts: { entries: number; records: number; days: number; erased: number; receipts: number };
}

/** Checks a pack with nothing but the pack, one person at a time. It throws where the file is no pack at all. */
export async function verifyPack(file: string, receipts: SavedReceipt[] = []): Promise<Verdict> {
  const archive = await openArchive(file);
  const { manifest, kid, faults: ofManifest } = await readManifest(archive);
  const files = signedFiles(archive, manifest);
  const window = windowAround(manifest);
  const counts = { entries: 0, records: 0, days: 0, erased: 0, receipts: 0 };
  const faults: string[] = [];
  const faultsOf = (who: string) => (found: string[]) => {
    for (const fault of found) faults.push(`${who}: ${fault}`);
  };

  async function checkFolder(folder: string, chainId: string, note: (found: string[]) => void) {
    const chain = await files.lines(`${folder}/${FILES.chain}`, EntryLine);
    const rows = await files.lines(`${folder}/${FILES.records}`, RecordLine);
    const recordsAt = ledgerOf(chain);
    const records = recordsAt(window);
    const compared = compareRecords(rows, records);
    note([firstChainFault(chain, chainId, window) ?? [], compared.faults].flat());
    counts.entries += chain.length;
    counts.records += rows.length;
    counts.erased += compared.erased;
    return { chain, rows, records, recordsAt };
  }

  async function checkCompany(note: (found: string[]) => void) {
    const { chain, rows, recordsAt } = await checkFolder(COMPANY_FOLDER, manifest.company.id, note);
    note(lockSignatureFaults(rows, chain, manifest));
    return companyFrom(recordsAt, manifest);
  }

  const receiptsOf = Map.groupBy(receipts, ({ personId }) => personId);
  async function checkPerson(
    { id, folder }: Manifest['people'][number],
    company: Company,
    note: (found: string[]) => void,
  ) {
    const own = await checkFolder(folder, id, note);
    const signed = compareReceipts(receiptsOf.get(id) ?? [], own, company, manifest);
    note([...signed.faults, ...lockHeadFaults(company, id, own.chain)]);
    counts.receipts += signed.checked;
    const hours = compareHours(await files.read(`${folder}/${FILES.timesheet}`), own.recordsAt, company, id, manifest);
    note(hours.faults);
    counts.days += hours.days;
  }

  /** What cannot be read is one more fault, and the other people are still checked. */
  const attempt = <Result>(who: string, check: (note: (found: string[]) => void) => Promise<Result>) =>
    check(faultsOf(who)).catch((error: Error) => void faultsOf(who)([error.message]));

  const company = await attempt(manifest.company.name, checkCompany);
  if (company)
    for (const person of manifest.people) await attempt(person.name, (note) => checkPerson(person, company, note));
  for (const path of files.unread) await attempt('The pack', () => files.read(path));
  return {
    manifest,
    kid,
    counts,
    restores: company?.restores ?? [],
    faults: [...faults, ...files.faults, ...ofManifest],
  };
}
