import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../backend/openapi.json',
  // A running Metro server loses track of files whose directory is deleted and recreated.
  output: { path: 'src/api/generated', clean: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/sdk',
    { name: 'zod', requests: false, responses: false },
  ],
});
