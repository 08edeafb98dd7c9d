import { OpenAPIGenerator } from '@orpc/openapi';
import { experimental_ValibotToJsonSchemaConverter as ValibotConverter } from '@orpc/valibot';
import { API_PREFIX, contract } from '@timekeeping/contract';
import { version } from '../paths.ts';

const generator = new OpenAPIGenerator({ schemaConverters: [new ValibotConverter({ errorMode: 'ignore' })] });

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
