import { beforeEach, expect, test } from 'vitest';
import { insertStaffUser } from '../../tests/support/factories.js';
import { insertStaffAccount, postLogin } from '../../tests/support/sign-in.js';
import { setUpTestServer } from '../../tests/support/test-server.js';
import { MAX_FAILURES_PER_ACCOUNT, MAX_FAILURES_PER_ADDRESS } from './sign-in-limits.js';

const OFFICE_ADDRESS = '192.0.2.100';
const HOME_ADDRESS = '192.0.2.200';

const directServer = await setUpTestServer();
const server = await directServer.startInstance({ trustProxy: 1 });
let staff;

beforeEach(async () => {
  staff = await insertStaffAccount(server);
});

function signInFrom(address, account = staff, fields = {}) {
  return postLogin(server, account, fields).set('X-Forwarded-For', address);
}

function failSignIns(count, address = OFFICE_ADDRESS, account = staff) {
  return Promise.all(
    Array.from({ length: count }, () => signInFrom(address, account, { password: 'wrong' })),
  );
}

async function exhaustAccountLimit() {
  for (let index = 0; index < MAX_FAILURES_PER_ACCOUNT / MAX_FAILURES_PER_ADDRESS; index++) {
    await failSignIns(MAX_FAILURES_PER_ADDRESS, `192.0.2.${index}`);
  }
}

function backdateCounters(minutes) {
  return server.pool.query('UPDATE rate_limits SET expire = expire - $1', [minutes * 60_000]);
}

test('returns 429 with Retry-After once an address has 10 failures for an account', async () => {
  await failSignIns(MAX_FAILURES_PER_ADDRESS);

  const response = await signInFrom(OFFICE_ADDRESS);

  expect(response.status).toBe(429);
  expect(response.body.code).toBe('rate_limited');
  expect(response.body.retryAfterSeconds).toBe(Number(response.get('Retry-After')));
});

test('admits a colleague from the blocked address', async () => {
  const colleague = await insertStaffUser(staff);
  await failSignIns(MAX_FAILURES_PER_ADDRESS + 1);

  const response = await signInFrom(OFFICE_ADDRESS, colleague);

  expect(response.status).toBe(200);
});

test('admits the account from another address, however often the blocked one retries', async () => {
  await failSignIns(MAX_FAILURES_PER_ACCOUNT + 1);

  const response = await signInFrom(HOME_ADDRESS);

  expect(response.status).toBe(200);
});

test('returns 429 at any address once an account has 50 failures', async () => {
  await exhaustAccountLimit();

  const response = await signInFrom(HOME_ADDRESS);

  expect(response.status).toBe(429);
});

test("does not count the account limit's refusals against an address", async () => {
  await exhaustAccountLimit();
  await backdateCounters(10);
  await failSignIns(MAX_FAILURES_PER_ADDRESS, HOME_ADDRESS);
  await backdateCounters(5);

  const response = await signInFrom(HOME_ADDRESS);

  expect(response.status).toBe(200);
});

test('verifies only 10 of 30 concurrent guesses', async () => {
  const responses = await failSignIns(30);

  expect(responses.filter(response => response.status === 401)).toHaveLength(10);
});

test("resets an address's count after a successful sign-in", async () => {
  await failSignIns(MAX_FAILURES_PER_ADDRESS - 1);
  await signInFrom(OFFICE_ADDRESS).expect(200);
  await failSignIns(MAX_FAILURES_PER_ADDRESS - 1);

  const response = await signInFrom(OFFICE_ADDRESS);

  expect(response.status).toBe(200);
});

test("does not count the membership system's failures", async () => {
  for (let count = 0; count < MAX_FAILURES_PER_ADDRESS; count++) {
    server.membershipSystem.injectFailure('server_error');
    await signInFrom(OFFICE_ADDRESS).expect(503);
  }

  const response = await signInFrom(OFFICE_ADDRESS);

  expect(response.status).toBe(200);
});

test('admits the account again once the window has expired', async () => {
  await failSignIns(MAX_FAILURES_PER_ADDRESS);
  await backdateCounters(15);

  const response = await signInFrom(OFFICE_ADDRESS);

  expect(response.status).toBe(200);
});

test('limits an unknown username like a known one', async () => {
  const unknownAccount = { username: 'unknown@riverbend.example' };
  await failSignIns(MAX_FAILURES_PER_ADDRESS, OFFICE_ADDRESS, unknownAccount);

  const response = await signInFrom(OFFICE_ADDRESS, unknownAccount);

  expect(response.status).toBe(429);
});

test('ignores X-Forwarded-For unless the proxy is trusted', async () => {
  await failSignIns(MAX_FAILURES_PER_ADDRESS, '127.0.0.1');

  const response = await postLogin(directServer, staff).set('X-Forwarded-For', HOME_ADDRESS);

  expect(response.status).toBe(429);
});
