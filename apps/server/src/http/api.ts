import cookie from '@fastify/cookie';
import { OpenAPIHandler } from '@orpc/openapi/fastify';
import { ORPCError, onError } from '@orpc/server';
import { API_KEY_PREFIX, API_PREFIX, COOKIE_SESSION_HEADER, problem } from '@timekeeping/contract';
import { outageOf, type RequestContext, router, SESSION_IDLE_LIFETIME } from '@timekeeping/service';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { uploadRoute } from '../imports/upload-route.ts';
import type { Installation } from '../installation.ts';
import { observed, operationRuns } from '../observed.ts';
import { addSsoCallback } from '../sso/callback.ts';
import { addApiDocs } from './api-docs.ts';
import { deviceNameOf } from './device-name.ts';
import { type Problem, retryAfterOf, SERVER_FAULT, sendProblem } from './errors.ts';
import { tendEventStreams } from './event-streams.ts';
import { asMeant } from './input.ts';
import { isForPunches, type Pressure } from './pressure.ts';
import { addProbes } from './probes.ts';

type HttpContext = RequestContext & { urlPath: string };

const COOKIE = 'timekeeping_session';

/** No other site can make a browser send the header, so it also keeps them from using the cookie. */
function sessionCookie(request: FastifyRequest, reply: FastifyReply, publicUrl: string): RequestContext['cookie'] {
  if (!(COOKIE_SESSION_HEADER in request.headers)) return undefined;
  const secure = publicUrl.startsWith('https:') || request.protocol === 'https';
  const options = { path: `${API_PREFIX}/auth`, httpOnly: true, sameSite: 'strict', secure } as const;
  return {
    read: () => request.server.parseCookie(request.headers.cookie ?? '')[COOKIE],
    write(token) {
      const maxAge = token ? SESSION_IDLE_LIFETIME / 1000 : 0;
      reply.header('set-cookie', request.server.serializeCookie(COOKIE, token ?? '', { ...options, maxAge }));
    },
  };
}

export async function apiRoutes(
  app: FastifyInstance,
  { service, pressure }: { service: Installation; pressure: Pressure },
) {
  await app.register(cookie, { hook: false });
  tendEventStreams(app);
  const forPunches: Installation = Object.create(service, { store: { value: service.storeForPunches } });

  const handler = new OpenAPIHandler<HttpContext>(router, {
    customErrorResponseBodyEncoder: ({ status, code, message, data }) =>
      status === 500 ? { ...SERVER_FAULT, status, defined: false } : { code, message, data, status, defined: false },
    clientInterceptors: [
      ({ next, path, context }) => {
        const operation = path.join('.');
        if (isForPunches(operation)) context.service = forPunches;
        return observed(operationRuns, operation, () => pressure.admit(operation, next));
      },
      ({ next, ...call }) => next({ ...call, input: asMeant(call.procedure, call.context.urlPath, call.input) }),
      onError((err, { path }) => {
        if ((err instanceof ORPCError && err.status < 500) || outageOf(err)) return;
        app.log.error({ err, operation: path.join('.') }, 'An operation failed');
      }),
    ],
    rootInterceptors: [
      async ({ next }) => {
        const result = await next();
        const { response } = result;
        const wait = response && response.status >= 429 && retryAfterOf(response.body as Problem);
        if (wait) response.headers['retry-after'] = wait;
        return result;
      },
    ],
  });

  addProbes(app, service, pressure);
  if (service.sso) addSsoCallback(app, service);
  addApiDocs(app);

  function contextOf(request: FastifyRequest, reply: FastifyReply): HttpContext {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const apiKey = token?.startsWith(API_KEY_PREFIX) ? token : undefined;
    return {
      service,
      urlPath: (request.params as { '*'?: string })['*'] ?? '',
      apiKey,
      deviceName: () => deviceNameOf(request.headers['user-agent']),
      sessionId: token && !apiKey ? service.credentials.sessionIdOf(token) : null,
      address: request.ip,
      cookie: sessionCookie(request, reply, service.settings.publicUrl),
    };
  }

  async function answer(request: FastifyRequest, reply: FastifyReply) {
    const context = contextOf(request, reply);
    reply.header('cache-control', 'no-store');
    const { matched } = await handler.handle(request, reply, { prefix: API_PREFIX, context });
    return matched ? reply : sendProblem(reply, problem('NOT_FOUND', { message: 'There is no such route.' }));
  }

  await app.register(uploadRoute, { contextOf, answer });
  app.all('/*', answer);
}
