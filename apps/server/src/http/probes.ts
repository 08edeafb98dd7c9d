import type { Service } from '@timekeeping/service';
import type { FastifyInstance } from 'fastify';
import { version } from '../paths.ts';

/** `/health` says that the process answers, and `/ready` that it reaches its database too. */
export function addProbes(app: FastifyInstance, service: Service) {
  app.get('/health', async () => ({ status: 'ok', version }));
  app.get('/ready', (request, reply) =>
    service.store.db
      .selectFrom('server_state')
      .select('name')
      .execute()
      .then(
        () => ({ status: 'ok' }),
        (err) => {
          request.log.warn({ err }, 'The database does not answer');
          return reply.status(503).send({ code: 'NOT_READY', message: 'The database does not answer.' });
        },
      ),
  );
}
