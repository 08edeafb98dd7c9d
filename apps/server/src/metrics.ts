import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Service } from '@timekeeping/service';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { jobRuns, operationRuns, type Run } from './observed.ts';

const SECONDS = [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10, 60];

/** Prometheus metrics on a port of their own, so that a proxy in front of the app never makes them public. Returns the way to stop. */
export async function serveMetrics(service: Service, address: { host: string; port: number }) {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const stops = Object.entries({ operation: operationRuns, job: jobRuns }).map(([kind, runs]) => {
    const histogram = new Histogram({
      name: `timekeeping_${kind}_seconds`,
      help: `How long each ${kind} took`,
      labelNames: [kind, 'outcome'],
      buckets: SECONDS,
      registers,
    });
    const observe = (run: unknown) => {
      const { name, outcome, seconds } = run as Run;
      histogram.observe({ [kind]: name, outcome }, seconds);
    };
    runs.subscribe(observe);
    return () => runs.unsubscribe(observe);
  });

  new Gauge({
    name: 'timekeeping_overdue_day_checks',
    help: 'People whose absence or missing punch is due and not yet worked out',
    registers,
    async collect() {
      const due = service.store.db.selectFrom('day_checks').where('dueAt', '<=', service.now());
      const count = due.select((eb) => eb.fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
      // The other metrics matter most when the database is down.
      this.set(
        await count.then(
          (row) => row.count,
          () => Number.NaN,
        ),
      );
    },
  });

  const server = createServer(async (request, response) => {
    if (request.url !== '/metrics') return response.writeHead(404).end();
    const text = await register.metrics();
    return response.writeHead(200, { 'content-type': register.contentType }).end(text);
  });
  await once(server.listen(address), 'listening');
  return async () => {
    for (const stop of stops) stop();
    await server[Symbol.asyncDispose]();
  };
}
