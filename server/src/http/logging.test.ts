import { beforeEach, expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../dev/membership-system.js';
import { insertContact } from '../../tests/support/factories.js';
import { insertStaffAccount, postLogin } from '../../tests/support/sign-in.js';
import { setUpTestServer, signInStaff } from '../../tests/support/test-server.js';

const server = await setUpTestServer();
const staff = await signInStaff(server, await insertStaffAccount(server));
const { logger } = server.dependencies;

beforeEach(() => {
  server.logLines.length = 0;
});

async function readLogLine() {
  await expect.poll(() => server.logLines).toHaveLength(1);
  return server.logLines[0];
}

test("logs a request's method, route pattern, status and duration, and nothing else of it", async () => {
  const contact = await insertContact(staff);

  await staff.api
    .patch(`/contacts/${contact.id}`)
    .send({ updatedAt: contact.updatedAt, email: 'ana@brightbakery.example' });

  expect(JSON.parse(await readLogLine())).toEqual({
    level: 30,
    time: expect.any(Number),
    pid: process.pid,
    hostname: expect.any(String),
    msg: 'request completed',
    req: { method: 'PATCH' },
    res: { route: '/contacts/:id', statusCode: 200 },
    responseTime: expect.any(Number),
  });
});

test.each(['/contacts?q=ruiz', '/unknown/ruiz'])('omits the name in the URL %s', async url => {
  await staff.api.get(url);

  expect(await readLogLine()).not.toContain('ruiz');
});

test('logs a 5xx at the error level with its cause', async () => {
  server.membershipSystem.injectFailure('invalid_client');

  await postLogin(server, staff);

  expect(JSON.parse(await readLogLine())).toMatchObject({
    level: 50,
    err: {
      code: 'membership_system_unavailable',
      cause: { stack: expect.stringContaining('invalid_client') },
    },
  });
});

test('omits the credentials of a failed sign-in', async () => {
  server.membershipSystem.injectFailure('server_error');

  await postLogin(server, staff);

  const logLine = await readLogLine();
  expect(logLine).not.toContain(staff.username);
  expect(logLine).not.toContain(DEV_PASSWORD);
});

test('omits the row values of a constraint violation', async () => {
  const error = await insertContact(staff, { lastName: 'Ruiz', balanceCents: -1 }).catch(
    rejection => rejection,
  );

  logger.error({ err: error }, 'Insert failed');

  expect(error.detail).toContain('Ruiz');
  expect(await readLogLine()).not.toContain('Ruiz');
});

test("masks an email address in an error's message", async () => {
  logger.error(
    { err: new Error("550 <ana.o'neil+x@brightbakery.example> rejected") },
    'Send failed',
  );

  expect(await readLogLine()).toContain('550 <[email]> rejected');
});
