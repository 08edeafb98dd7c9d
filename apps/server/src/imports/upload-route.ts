import { ORPCError } from '@orpc/server';
import { MAX_IMPORT_BYTES } from '@timekeeping/contract';
import { type RequestContext, refuseIfNoImporter } from '@timekeeping/service';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { sendProblem } from '../http/errors.ts';

const BYTES = 'application/octet-stream';

interface Api {
  contextOf(request: FastifyRequest, reply: FastifyReply): RequestContext;
  answer(request: FastifyRequest, reply: FastifyReply): Promise<unknown>;
}

/** The one route that takes a large body, and only from someone who may import. */
export async function uploadRoute(app: FastifyInstance, { contextOf, answer }: Api) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer<ArrayBuffer>>(BYTES, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, new Blob([body])),
  );

  app.route<{ Params: { companyId: string }; Querystring: { kind?: unknown } }>({
    method: 'POST',
    url: '/companies/:companyId/imports',
    bodyLimit: MAX_IMPORT_BYTES,
    async onRequest(request, reply) {
      // The reader tells a file's kind from its bytes, and a browser gives a clock's log no type at all.
      request.raw.headers['content-type'] = BYTES;
      await refuseIfNoImporter(contextOf(request, reply), request.params.companyId, request.query.kind).catch(
        (error) => (error instanceof ORPCError ? sendProblem(reply, error) : Promise.reject(error)),
      );
    },
    handler: answer,
  });
}
