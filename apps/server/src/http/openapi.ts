import { OpenAPIGenerator } from '@orpc/openapi';
import { experimental_ValibotToJsonSchemaConverter as ValibotConverter } from '@orpc/valibot';
import { API_PREFIX, contract, PunchBatch, PunchUpload } from '@timekeeping/contract';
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
      'Instants are ISO 8601, dates are YYYY-MM-DD, and ranges include both ends. An error is {code, message}.',
  },
  servers: [{ url: API_PREFIX }],
  security: [{ accessToken: [] }],
  components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
});
