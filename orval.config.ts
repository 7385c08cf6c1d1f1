import { defineConfig } from 'orval';

const input = 'server/openapi.json';

export default defineConfig({
  client: {
    input,
    output: {
      target: 'src/api/generated/index.ts',
      client: 'axios-functions',
      override: { mutator: { path: 'src/api/client.ts', name: 'sendRequest' } },
    },
  },
  requestSchemas: {
    input,
    output: {
      target: 'src/api/generated/requestSchemas.ts',
      client: 'zod',
      override: {
        zod: {
          generate: { body: true, param: false, query: false, header: false, response: false },
        },
      },
    },
  },
});
