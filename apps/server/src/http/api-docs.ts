import { createReadStream } from 'node:fs';
import { API_PREFIX } from '@timekeeping/contract';
import type { FastifyInstance } from 'fastify';
import { docsViewerUrl } from '../paths.ts';

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Timekeeping API</title>
<script type="module" src="${API_PREFIX}/docs/viewer.js"></script>
<body style="margin: 0">
<rapi-doc style="height: 100vh" spec-url="${API_PREFIX}/openapi.json" render-style="focused" schema-style="table"
  show-header="false" allow-server-selection="false" color-scheme="system" theme="#0A5A70"></rapi-doc>
</body>
</html>`;

/** The viewer lies with the server and not the web app, whose every file each device keeps for use offline. */
export function addApiDocs(app: FastifyInstance) {
  app.get('/openapi.json', async () => (await import('./openapi.ts')).openApiDocument);
  app.get('/docs', (_, reply) => reply.type('text/html; charset=utf-8').send(PAGE));
  app.get('/docs/viewer.js', (_, reply) =>
    reply
      .type('text/javascript; charset=utf-8')
      .header('cache-control', 'max-age=86400')
      .send(createReadStream(docsViewerUrl)),
  );
}
