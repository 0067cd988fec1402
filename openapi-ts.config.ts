import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/Api/generated',
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true },
    // Without a default client, every call must name the session that it belongs to.
    { name: '@hey-api/sdk', client: false },
    { name: 'zod', responses: false, dates: { offset: true } },
  ],
});
