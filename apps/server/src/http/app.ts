import { API_PREFIX } from '@timekeeping/contract';
import { TILE_ORIGINS } from '@timekeeping/service';
import Fastify, { type FastifyBaseLogger, type FastifyError } from 'fastify';
import helmet from 'helmet';
import type { Installation } from '../installation.ts';
import type { Settings } from '../settings.ts';
import { apiRoutes } from './api.ts';
import { sendError } from './errors.ts';
import { limitInput, SERVER_LIMITS } from './limits.ts';
import { createPressure } from './pressure.ts';
import { webApp } from './web.ts';

export async function createHttpApp(service: Installation, settings: Settings, log: FastifyBaseLogger) {
  const app = Fastify({
    // Quiet below warnings: a line for each request would cost more than the request.
    loggerInstance: log.child({}, { level: settings.logLevel === 'info' ? 'warn' : settings.logLevel }),
    ...SERVER_LIMITS,
    trustProxy: settings.trustedProxies,
    frameworkErrors: sendError,
  });
  const pressure = createPressure(settings.maxBacklog, app.log);
  app.setErrorHandler<FastifyError>((error, request, reply) =>
    sendError(pressure.refusalFor(error) ?? error, request, reply),
  );

  // Fastify's plugin for Helmet would work the headers out again for each request.
  const secure = helmet({
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...Object.values(TILE_ORIGINS)],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: null,
      },
    },
    // OpenStreetMap serves tiles only to pages that name their origin.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: settings.publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
  });
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));
  limitInput(app);
  await app.register(apiRoutes, { prefix: API_PREFIX, service, pressure });
  await app.register(webApp);
  return app;
}
