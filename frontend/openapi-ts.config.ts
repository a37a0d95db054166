import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../backend/openapi.json',
  output: 'src/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/sdk',
    { name: 'zod', requests: false, responses: false },
  ],
});
