import { setTimeout } from 'node:timers/promises';
import type { Service } from '@timekeeping/service';
import type { FastifyInstance } from 'fastify';
import { version } from '../paths.ts';
import type { Pressure } from './pressure.ts';

/** A database that has frozen gives no error either. */
const PATIENCE_MS = 10_000;

/**
 * `/health` says that the process answers, and `/ready` that it reaches its database too. Neither is ever shed, and a
 * full disk is told but stays ready: a balancer that dropped the server would only take the reads away too.
 */
export function addProbes(app: FastifyInstance, service: Service, pressure: Pressure) {
  app.get('/health', async () => ({ status: 'ok', version }));
  app.get('/ready', async (request, reply) => {
    try {
      await Promise.race([
        service.store.db.selectFrom('server_state').select('name').execute(),
        setTimeout(PATIENCE_MS, null, { ref: false }).then(() => Promise.reject(new Error('No answer in time'))),
      ]);
      return { status: pressure.wasJustFull() ? 'storage_full' : 'ok' };
    } catch (err) {
      request.log.warn({ err }, 'The database does not answer');
      return reply.status(503).send({ code: 'NOT_READY', message: 'The database does not answer.' });
    }
  });
}
