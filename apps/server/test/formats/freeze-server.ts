import { execFileSync } from 'node:child_process';
import { cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { MIGRATIONS } from '@timekeeping/service';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { startPostgres } from '../../../../scripts/testing/postgres.js';
import { backUpToFile } from '../../src/backup/create.ts';
import { moveToPostgres } from '../../src/database/move-to-postgres.ts';
import { readSnapshot } from '../../src/database/open.ts';
import { scratchFolder } from '../support/backup.ts';
import { sendDue, startErp } from '../support/erp.ts';
import { verdictOn } from '../support/evidence.ts';
import { clientFor, PASSWORD, type TestServer } from '../support/index.ts';
import { enrol } from '../support/two-step.ts';
import { recordAnswers } from './answers.ts';
import { zipFolder } from './folders.ts';
import { BOTH_WEEKS, questionsOn } from './sample-company.ts';

/** Plain statements with no settings or psql commands, so that a PostgreSQL of another version loads them too. */
async function dumpAsPostgres(dataDir: string) {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const location = { dataDir: scratchFolder(), databaseUrl: postgres.url };
  cpSync(dataDir, location.dataDir, { recursive: true });
  await moveToPostgres({ ...location, givenKey: undefined }, () => {});
  const { rows } = await readSnapshot(location, (db) =>
    sql`select setting from pg_config where name = 'BINDIR'`.execute(db),
  );
  const options = ['--rows-per-insert=100', '--no-owner', '--no-privileges', postgres.url];
  const dump = execFileSync(join(rows[0].setting, 'pg_dump'), options, { encoding: 'utf8', maxBuffer: 2 ** 26 });
  return gzipSync(dump.replace(/^(SET \w+ = .*;|\\(un)?restrict .*)$/gm, ''), { level: 9 });
}

/** Leaves records that wait for their next try, an hour away, so that a server which opens the sample sends none. */
async function connectErp(server: TestServer, { companyId, owner }) {
  const erp = await startErp((_, response) => void response.writeHead(503).end());
  onTestFinished(erp.close);
  const { secret } = await owner.api.erp.connect({ companyId, kind: 'webhook', url: erp.url });
  await owner.upload('in', server.now());
  for (const minutes of [1, 5, 30, 0]) {
    await sendDue(server, companyId);
    await server.travelTo(server.now() + minutes * 60_000);
  }
  return secret;
}

/** Writes the server's part of a format into `folder`. */
export async function freezeServer(server: TestServer, team, receipts: string[], folder: string) {
  const { company, companyId, owner, ana } = team;
  const write = (name: string, content) => writeFileSync(join(folder, name), content);
  const { secret: totpSecret } = await enrol(server, ana);
  const { key } = await owner.api.apiKeys.create({ companyId, name: 'Payroll', scopes: ['timesheets'] });
  const erpSecret = await connectErp(server, team);
  const csv = await company.exportFile(BOTH_WEEKS);
  const pack = await team.pack(owner, BOTH_WEEKS);
  const { faults, kid, counts } = await verdictOn(pack, receipts);
  expect(faults).toEqual([]);

  const sample = {
    now: new Date(server.now()).toISOString(),
    migrations: Object.keys(MIGRATIONS),
    companyId,
    range: BOTH_WEEKS,
    owner: { email: owner.email, password: PASSWORD },
    twoStep: { email: ana.email, password: PASSWORD, totpSecret },
    erpSecret,
    pack: { kid, counts },
    apiKey: { key, answers: await recordAnswers(clientFor(server.url, key).api, [['periods.list', { companyId }]]) },
    answers: await recordAnswers(owner.api, questionsOn(team)),
    answersLostInRestore: await recordAnswers(owner.api, [
      ['exports.file', { id: csv.id }],
      ['erp.log', { companyId }],
    ]),
  };
  write('server.json', `${JSON.stringify(sample, null, 1)}\n`);
  write('evidence.zip', pack);
  write('receipts.txt', `${receipts.join('\n')}\n`);

  const { dataDir } = server;
  await server.restart(async () => {
    write('server.zip', zipFolder(dataDir));
    write('postgres.sql.gz', await dumpAsPostgres(dataDir));
    await backUpToFile({ dataDir, databaseUrl: undefined, givenKey: undefined }, join(folder, 'backup.tar.gz'));
  });
}
