import { STATEMENTS } from '@timekeeping/contract';
import {
  type ExportSource,
  isoTime,
  type Notary,
  peopleDueForPurge,
  readChain,
  readCompanyRecords,
  readPersonRecords,
} from '@timekeeping/service';
import { version } from '../../paths.ts';
import { sha256 } from '../digest.ts';
import { COMPANY_FOLDER, FILES, FORMAT, type Manifest, windowAround } from '../format.ts';
import { README } from './readme.ts';
import { timesheetOf } from './timesheet.ts';

export type PackFile = [path: string, text: string];

const jsonLines = (lines: object[]) => lines.map((line) => `${JSON.stringify(line)}\n`).join('');

/** A name is its owner's text, so only its letters and digits go into a path. */
const folderOf = (id: string, name: string) =>
  `people/${[...name.replace(/[^\p{L}\p{N}]+/gu, ' ').trim()].slice(0, 40).join('')} ${id}`;

/** The purge takes a person's chain too. Whoever asks for their own pack is not purged, whatever a row says. */
async function peopleIn({ db, request, members }: ExportSource): Promise<Manifest['people']> {
  const purged = request.personId ? new Set() : await peopleDueForPurge(db, request.companyId, request.createdAt);
  const names = new Map(members.map(({ personId, name }) => [personId, name]));
  return [...names].filter(([id]) => !purged.has(id)).map(([id, name]) => ({ id, name, folder: folderOf(id, name) }));
}

async function namesOf({ db, request, rules, branchName }: ExportSource, actorIds: Set<string | null>) {
  const people = await db
    .selectFrom('people')
    .select(['id', 'name'])
    .where('companyId', '=', request.companyId)
    .execute();
  return Object.fromEntries([
    ...[...rules.keys()].map((id) => [id, branchName(id)]),
    ...people.filter(({ id }) => actorIds.has(id)).map(({ id, name }) => [id, name]),
  ]);
}

/** One person at a time, so that memory does not grow with the company. The manifest comes last. */
export async function* packFiles(source: ExportSource, notary: Notary): AsyncGenerator<PackFile> {
  const { db, request } = source;
  const { companyId, from, to } = request;
  const window = windowAround(request);
  const digests: Manifest['files'] = {};
  const actorIds = new Set<string | null>();

  function file(path: string, text: string): PackFile {
    digests[path] = sha256(text);
    return [path, text];
  }
  async function chainFile(folder: string, chainId: string) {
    const chain = await readChain(db, notary, chainId, window);
    for (const { body } of chain) if (body) actorIds.add(body.actorId);
    return file(`${folder}/${FILES.chain}`, jsonLines(chain));
  }

  yield file('README.txt', README);
  yield await chainFile(COMPANY_FOLDER, companyId);
  yield file(`${COMPANY_FOLDER}/${FILES.records}`, jsonLines(await readCompanyRecords(db, companyId, window)));
  const people = await peopleIn(source);
  for (const [index, person] of people.entries()) {
    const records = await readPersonRecords(db, { companyId, personId: person.id }, window);
    if (!request.seesCoordinates) for (const { fields } of records) delete fields?.place;
    yield file(`${person.folder}/${FILES.timesheet}`, await timesheetOf(source, person));
    yield file(`${person.folder}/${FILES.records}`, jsonLines(records));
    yield await chainFile(person.folder, person.id);
    source.report?.(index / people.length);
  }

  const manifest: Manifest = {
    ...FORMAT,
    version,
    company: await db
      .selectFrom('companies')
      .select(['id', 'name'])
      .where('id', '=', companyId)
      .executeTakeFirstOrThrow(),
    from,
    to,
    madeAt: isoTime(request.createdAt),
    keys: await notary.publicKeys(db),
    people,
    names: await namesOf(source, actorIds),
    files: digests,
  };
  const text = JSON.stringify(manifest, null, 2);
  yield [FILES.manifest, text];
  yield [FILES.signature, notary.sign(STATEMENTS.manifest, { sha256: sha256(text) })];
}
