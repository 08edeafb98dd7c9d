import { receiveSsoAnswer, type Service, SSO_CALLBACK_PATH } from '@timekeeping/service';
import type { FastifyInstance } from 'fastify';

/** Where the provider sends the browser. It answers with a redirect, so it is no operation of the contract. */
export function addSsoCallback(app: FastifyInstance, service: Service) {
  app.get(SSO_CALLBACK_PATH, async (request, reply) => {
    const { to, error } = await receiveSsoAnswer(
      service,
      new URL(request.url, service.settings.publicUrl).searchParams,
    );
    if (error) request.log.warn({ reason: error.message }, 'Single sign-on failed');
    return reply.header('cache-control', 'no-store').redirect(to);
  });
}
