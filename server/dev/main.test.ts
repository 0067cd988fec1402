import { afterAll, expect, test } from 'vitest';
import { getClosedAddress } from '../tests/support/closed-port.js';
import { startEntryPoint } from '../tests/support/entry-point.js';
import { dropDatabase, generateDatabaseUrl } from './databases.js';
import { DEV_PASSWORD } from './membership-system.js';

const databaseUrl = generateDatabaseUrl('lapel_test');
afterAll(() => dropDatabase(databaseUrl));

async function startDevProcess() {
  const server = startEntryPoint('dev/main.ts', {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    STRIPE_SIMULATOR_PORT: '0',
  });
  await server.waitForOutput('Ticket codes');
  return server;
}

test('prints one sentence when PostgreSQL is unreachable', async () => {
  const server = startEntryPoint('dev/main.ts', {
    DATABASE_URL: `postgres://lapel@${await getClosedAddress()}/lapel`,
  });

  expect(await server.exitCode).toBe(1);
  expect(server.output.stderr).toMatch(
    /^Cannot connect to PostgreSQL at .* set DATABASE_URL .*\.\n$/,
  );
});

test('exits with 0 on Ctrl-C', async () => {
  const server = await startDevProcess();

  server.child.kill('SIGINT');

  expect(await server.exitCode).toBe(0);
});

test('accepts every login that it prints', async () => {
  const { stdout } = (await startDevProcess()).output;
  const [apiUrl] = stdout.match(/http:\S+/);

  const responses = await Promise.all(
    stdout.match(/\S+@\S+/g).map(username =>
      fetch(`${apiUrl}/auth/login`, {
        method: 'POST',
        body: JSON.stringify({ username, password: DEV_PASSWORD }),
      }),
    ),
  );

  expect(responses.map(response => response.status)).toEqual([200, 200, 200, 200]);
});
