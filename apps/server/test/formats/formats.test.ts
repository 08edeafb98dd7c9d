import { readFileSync } from 'node:fs';
import { MIGRATIONS } from '@timekeeping/service';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { fileOrigin, restore } from '../../src/backup/restore.ts';
import { openStore } from '../../src/database/open.ts';
import { openInstallation } from '../../src/installation.ts';
import { readSettings } from '../../src/settings.ts';
import { tablesOf } from '../support/backup.ts';
import { PRIVATE_TARGETS, startErp } from '../support/erp.ts';
import { filesIn, packOf, verdictOn } from '../support/evidence.ts';
import { clientFor, freshData, refusal } from '../support/index.ts';
import { authenticatorApp } from '../support/two-step.ts';
import { expectAnswers } from './answers.ts';
import { ADD_A_MIGRATION, FREEZE_IT, frozenFormats, zipFolder } from './folders.ts';
import { serverOn, unpack } from './open.ts';
import { schemaOf } from './schema.ts';

const onPostgres = Boolean(process.env.TEST_POSTGRES_URL);
const formats = frozenFormats();

async function emptyLocation() {
  const { dataDir, DATABASE_URL, remove } = await freshData();
  onTestFinished(remove);
  return { dataDir, databaseUrl: DATABASE_URL };
}

async function migratedSchemaOf(location) {
  await (await openStore(location)).close();
  return schemaOf(location);
}

it('has samples of the latest migration', () => {
  expect(formats.at(-1).json('server.json').migrations, FREEZE_IT).toEqual(Object.keys(MIGRATIONS));
});

it('refuses to start on data from a newer version, and leaves it as it is', async () => {
  const location = await emptyLocation();
  await unpack(formats.at(-1), location);
  const store = await openStore(location);
  await store.transact((db) => sql`insert into kysely_migration values ('9999-later', '2999-01-01')`.execute(db));
  await store.close();
  const contents = () => (onPostgres ? tablesOf(location) : filesIn(zipFolder(location.dataDir)));
  const before = await contents();

  const settings = readSettings({ DATABASE_URL: location.databaseUrl });
  await expect(openInstallation({ ...location, settings })).rejects.toThrow('newer version of Timekeeping. Upgrade');
  expect(await contents()).toEqual(before);
});

describe.each(formats)('format $name', (format) => {
  const sample = format.json('server.json');
  const { companyId } = sample;
  const receipts = readFileSync(format.path('receipts.txt'), 'utf8').trim().split('\n');

  async function expectWhole(server) {
    const { accounts } = server.anonymous.api;
    const owner = clientFor(server.url, (await accounts.signIn(sample.owner)).token);
    await expectAnswers(owner.api, sample.answers);
    await expectAnswers(clientFor(server.url, sample.apiKey.key).api, sample.apiKey.answers);

    const { totpSecret, ...credentials } = sample.twoStep;
    expect(await refusal(accounts.signIn(credentials))).toBe('401 CODE_NEEDED');
    const { user } = await accounts.signIn({ ...credentials, code: authenticatorApp(server, totpSecret)() });
    expect(user.email).toBe(credentials.email);

    const verdict = await verdictOn(await packOf(owner, { companyId, ...sample.range }), receipts);
    expect(verdict).toMatchObject({ faults: [], kid: sample.pack.kid, counts: { receipts: receipts.length } });
    return owner;
  }

  it('migrates to the schema of a new installation', async () => {
    const old = await emptyLocation();
    await unpack(format, old);
    expect(await migratedSchemaOf(old), ADD_A_MIGRATION).toEqual(await migratedSchemaOf(await emptyLocation()));
  });

  it('opens whole, with its files and sealed secrets', async () => {
    const server = await serverOn(format, { env: PRIVATE_TARGETS });
    const erp = await startErp();
    onTestFinished(erp.close);
    const { api } = await expectWhole(server);
    await expectAnswers(api, sample.answersLostInRestore);

    await api.erp.connect({ companyId, kind: 'webhook', url: erp.url, keepSecret: true });
    await api.erp.test({ companyId });
    expect(erp.take(sample.erpSecret)).not.toEqual([]);
  });

  it.skipIf(onPostgres)('restores whole from its backup', async () => {
    const fill = ({ dataDir }) => restore(fileOrigin(format.path('backup.tar.gz')), dataDir, readSettings({}));
    await expectWhole(await serverOn(format, { fill }));
  });

  it.skipIf(onPostgres)('has an evidence pack that still verifies against its receipts', async () => {
    const verdict = await verdictOn(readFileSync(format.path('evidence.zip')), receipts);
    expect(verdict).toMatchObject({ faults: [], ...sample.pack });
  });
});
