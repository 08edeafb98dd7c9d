import { OpenAPIGenerator } from '@orpc/openapi';
import { experimental_ValibotToJsonSchemaConverter as ValibotConverter } from '@orpc/valibot';
import { API_PREFIX, contract, PunchBatch, PunchUpload } from '@timekeeping/contract';
import { scopesOpening } from '@timekeeping/service';
import { version } from '../paths.ts';

const converter: ValibotConverter = new ValibotConverter({
  errorMode: 'ignore',
  // A batch takes anything, in order to answer each entry alone. The document shows what an entry should be.
  overrideSchema: ({ valibotSchema, jsonSchema }) =>
    valibotSchema === PunchBatch.pipe[0]
      ? { ...jsonSchema, items: converter.convert(PunchUpload, { strategy: 'input' })[1] as typeof jsonSchema }
      : undefined,
});
const generator = new OpenAPIGenerator({ schemaConverters: [converter] });

export const openApiDocument = await generator.generate(contract, {
  info: {
    title: 'Timekeeping',
    version,
    description:
      'Instants are ISO 8601, dates are YYYY-MM-DD, and ranges include both ends. An error is {code, message}. Send an access token or an API key as the bearer token.',
  },
  servers: [{ url: API_PREFIX }],
  security: [{ accessToken: [] }],
  components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
});

const operations = Object.values(openApiDocument.paths ?? {}).flatMap((item) => Object.values(item ?? {}));
for (const operation of operations as { operationId: string; tags: string[]; description?: string }[]) {
  const scopes = scopesOpening(operation.operationId);
  operation.tags = operation.operationId.split('.', 1);
  if (scopes.length > 0) operation.description = `Open to API keys with the scope ${scopes.join(' or ')}.`;
}
