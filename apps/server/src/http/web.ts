import fastifyStatic from '@fastify/static';
import { problem } from '@timekeeping/contract';
import type { FastifyInstance } from 'fastify';
import { webRoot } from '../paths.ts';
import { sendProblem } from './errors.ts';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

/** The app's web build. Its routes are its own business, so every page address gets the one page. */
export async function webApp(app: FastifyInstance) {
  await app.register(fastifyStatic, {
    root: webRoot,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header('cache-control', NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !/^\/api\/|^[^?]*\.\w+(\?|$)/.test(request.url);
    return isPage ? reply.sendFile('index.html') : sendProblem(reply, problem('NOT_FOUND'));
  });
}
