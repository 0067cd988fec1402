import { expect, test } from 'vitest';
import { getClosedAddress } from '../tests/support/closed-port.js';
import { startEntryPoint } from '../tests/support/entry-point.js';
import { setUpTestDatabase } from '../tests/support/test-database.js';

const { databaseUrl } = await setUpTestDatabase();

const environment = {
  DATABASE_URL: databaseUrl,
  HOST: '127.0.0.1',
  PORT: '0',
  ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
  SMTP_URL: `smtp://${await getClosedAddress()}`,
  MAIL_FROM: 'mail@lapel.example',
};

test('exits with 1 and no stack trace for an invalid configuration', async () => {
  const server = startEntryPoint('src/main.ts', { ...environment, ENCRYPTION_KEY: '' });

  expect(await server.exitCode).toBe(1);
  expect(server.output.stderr).toBe('ENCRYPTION_KEY: Not set\n');
});

test('exits with 0 on SIGTERM', async () => {
  const server = startEntryPoint('src/main.ts', environment);
  await server.waitForOutput('Listening');

  server.child.kill('SIGTERM');

  expect(await server.exitCode).toBe(0);
});
