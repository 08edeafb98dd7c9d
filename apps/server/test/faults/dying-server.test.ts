import { addDays, HOUR, MINUTE } from '@timekeeping/rules';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { readSnapshot } from '../../src/database/open.ts';
import { startMailServer } from '../support/channels.ts';
import { PRIVATE_TARGETS, startErp } from '../support/erp.ts';
import { importer } from '../support/imports.ts';
import { clientFor, foundCompany } from '../support/index.ts';
import { csvOf } from '../support/payroll.ts';
import { IS_LONG, PATIENCE, report, sized, TIME_LIMIT } from './support/form.ts';
import { holdLock } from './support/locks.ts';
import { expectNothingLost } from './support/nothing-lost.ts';
import { hireMany } from './support/phones.ts';
import { freshLocation, serve } from './support/processes.ts';

/** In the long form, an import of these dates for two people has stored some of its rows when it is held up. */
const DATES = Array.from({ length: sized(5, 100) }, (_, index) => addDays('2025-01-01', index));
const ALERT = /^(?!Join)/;

/** Ana comes half an hour late, now. */
async function arriveLate(company, ana) {
  const [start, end] = [-30 * MINUTE, 4 * HOUR].map((ms) => new Date(Date.now() + ms).toISOString());
  const { id } = await ana.upload('in', Date.now());
  await company.schedule(ana, start.slice(0, 10), start.slice(11, 16), end.slice(11, 16));
  return id;
}

/** One server, held in the middle of an export, an import, a delivery to the ERP and an alert's mail. */
async function midJob() {
  const [location, mail, erp] = await Promise.all([freshLocation(), startMailServer(), startErp(() => undefined)]);
  onTestFinished(() => void [mail.close(), erp.close()]);
  const env = { ...mail.env, ...PRIVATE_TARGETS };
  const doomed = await serve(location, { env });
  const company = await foundCompany(doomed, { timeZone: 'UTC' });
  const { owner, companyId } = company;
  const [ana, ...imported] = await hireMany(company, 3);
  const rows = imported.flatMap(({ email }) => DATES.map((date) => `${email},${date},09:00,17:00`));
  const draft = await importer(company, owner).preview('punches', ['email,date,start,end', ...rows]);
  const { secret } = await owner.api.erp.connect({ companyId, kind: 'webhook', url: erp.url });

  const { personId } = (await imported[1].day(DATES[0])).member;
  const lock = await holdLock(
    location.databaseUrl,
    `lock table file_pieces in share mode; select from people where id = '${personId}' for update`,
  );
  await owner.api.notifications.choose({ kind: 'late', channels: ['email'] });
  mail.refusals.set(owner.email, 'silence');
  const today = new Date().toISOString().slice(0, 10);
  const punchId = await arriveLate(company, ana);
  const file = await owner.api.exports.create({ companyId, from: addDays(today, -1), to: addDays(today, 1) });
  await owner.api.imports.start({ id: draft.id });
  await lock.blocks('file_pieces');
  await lock.blocks('from "people"');
  await vi.waitUntil(() => erp.requests.length > 0 && mail.triesOf(owner.email) > 0, PATIENCE);
  return { location, env, doomed, owner, companyId, imported, mail, erp, secret, lock, punchId, file, draft };
}

// The kernel closes a killed server's connections. Those of one that has frozen, or lost its machine, stay open.
const DEATHS = IS_LONG ? ['SIGKILL', 'SIGSTOP'] : ['SIGKILL'];

describe.runIf(process.env.TEST_POSTGRES_URL)('when one of two servers dies in mid-job', () => {
  it.each(DEATHS)('the other finishes each job once (%s)', TIME_LIMIT, async (signal) => {
    const { location, env, doomed, owner, companyId, mail, erp, ...jobs } = await midJob();
    const survivor = await serve(location, { env });
    const { api } = clientFor(survivor.url, owner.token);
    doomed.child.kill(signal);
    const diedAt = Date.now();
    await jobs.lock.release();
    const [cutOff] = erp.requests.splice(0);
    erp.answer = () => 204;
    mail.refusals.clear();
    if (!IS_LONG) survivor.child.kill('SIGUSR2');

    const statuses = async () => ({
      export: (await api.exports.get({ id: jobs.file.id })).status,
      import: (await api.imports.get({ id: jobs.draft.id })).status,
      erp: (await api.erp.get({ companyId })).connection.counts,
      mails: mail.to(owner.email, ALERT).length,
    });
    const finished = { export: 'ready', import: 'done', erp: { pending: 0, retrying: 0, error: 0 }, mails: 1 };
    await expect.poll(statuses, { ...PATIENCE, interval: 200 }).toEqual(finished);
    report(`${signal}: every job was finished ${Math.round((Date.now() - diedAt) / 1000)} s later`);

    const deliveries = erp.requests.map(({ headers }) => headers['webhook-id']);
    expect(deliveries).toEqual([...new Set(deliveries)]);
    expect(deliveries).toContain(cutOff.headers['webhook-id']);
    expect(csvOf({ text: await (await api.exports.file({ id: jobs.file.id })).text() })).toHaveLength(2);
    const stored = (db) => db.selectFrom('punches').select('id').where('source', '=', 'import').execute();
    expect(await readSnapshot(location, stored)).toHaveLength(4 * DATES.length);
    expect((await api.alerts.list()).alerts).toMatchObject([{ kind: 'late' }]);
    await expectNothingLost(location, { owner: { api }, companyId }, [jobs.punchId]);
  });
});
