import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { createErpSender } from '@timekeeping/service';
import { Webhook } from 'standardwebhooks';

export const PRIVATE_TARGETS = { TIMEKEEPING_ALLOW_PRIVATE_TARGETS: 'true' };

/** An ERP on loopback. `answer` gives a status, or answers through the response itself, or not at all. */
export async function startErp(answer = (_record, _response): unknown => 204) {
  const server = createServer(async (request, response) => {
    const body = await text(request);
    const record = JSON.parse(body);
    erp.requests.push({ record, body, headers: request.headers });
    const status = await erp.answer(record, response);
    if (typeof status === 'number') response.writeHead(status).end();
  }).on('connection', () => erp.connections++);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const erp = {
    url: `http://127.0.0.1:${server.address().port}/hours`,
    answer,
    requests: [],
    connections: 0,
    /** Takes the records that have arrived, checking each one's signature. */
    take: (secret: string) =>
      erp.requests.splice(0).map(({ body, headers }) => new Webhook(secret).verify(body, headers)),
    close: () => void server.close().closeAllConnections(),
  };
  return erp;
}

/** Waits until no record of the company is due or under way. A second sender competes, as another server's would. */
export async function sendDue({ service }, companyId: string) {
  const faults = [];
  const sender = createErpSender(service, (fault) => faults.push(fault));
  const busy = service.store.db
    .selectFrom('erp_lines')
    .select('personId')
    .where('companyId', '=', companyId)
    .where((eb) => eb.or([eb('dueAt', '<=', service.now()), eb('claimId', 'is not', null)]));
  while (faults.length === 0 && (await busy.executeTakeFirst())) {
    await sender.jobs.erp.run(service);
    await setTimeout(10);
  }
  await sender.stop();
  if (faults.length > 0) throw faults[0];
}
