import { afterEach, describe, expect, test } from 'vitest';
import {
  confirmPayment,
  createAuthorizedPayment,
  getPayment,
  sumCapturedCents,
} from '../payments/payment-steps.js';
import { countRows } from '../support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import { startDatabaseProxy } from './database-proxy.js';
import { setUpServerProcesses } from './server-process.js';
import { startWriteLoad } from './write-load.js';

const server = await setUpTestServer();
const { startProcess, killProcesses } = await setUpServerProcesses(server);

afterEach(killProcesses);

/** Confirms a $40 payment through `instance`, and returns while Stripe holds its capture. */
async function holdCapture(instance, failureMode) {
  const staff = await signInToNewTenant(instance);
  const payment = await createAuthorizedPayment(server, staff);
  const { triggered, release } = server.stripeSimulator.injectFailure(
    'captureIntent',
    failureMode,
    1,
  );
  const confirmation = confirmPayment(staff, payment).catch(error => error);
  await triggered;
  return { staff, payment, confirmation, releaseCapture: release };
}

describe('SIGKILL', () => {
  test('under load, each acknowledged write is applied exactly once', async () => {
    let instance = await startProcess();
    const load = await startWriteLoad(server, () => instance);
    await load.waitForWrites(30);

    await instance.sendSignal('SIGKILL');
    instance = await startProcess();
    await load.waitForWrites(30);

    const { applied, acknowledged } = await load.finishLoad();
    expect(applied).toEqual(acknowledged);
  });

  test.each([
    ['before', 'hang_before'],
    ['after', 'hang_after'],
  ])(
    "%s Stripe applies a capture, the next process's job records it once",
    async (_timing, failureMode) => {
      const instance = await startProcess();
      const { staff } = await holdCapture(instance, failureMode);

      await instance.sendSignal('SIGKILL');
      await startProcess();

      await expect.poll(() => countRows(staff, 'transactions')).toBe(1);
      expect(sumCapturedCents(server, staff)).toBe(4000);
    },
  );
});

test('SIGTERM lets a capture in progress respond', async () => {
  const instance = await startProcess();
  const { confirmation, releaseCapture } = await holdCapture(instance, 'hang_after');

  const exitCode = instance.sendSignal('SIGTERM');
  await expect
    .poll(() => instance.api.get('/health').catch(error => error.message))
    .toMatch('ECONNREFUSED');
  releaseCapture();

  expect(await confirmation).toMatchObject({ status: 'succeeded' });
  expect(await exitCode).toBe(0);
});

describe('a database outage', () => {
  async function startProcessBehindProxy() {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    return { proxy, instance: await startProcess(proxy.databaseUrl) };
  }

  async function runLoadAcrossOutage() {
    const { proxy, instance } = await startProcessBehindProxy();
    const load = await startWriteLoad(server, () => instance);
    await load.waitForWrites(30);
    proxy.startOutage();
    await expect.poll(() => load.statuses).toContain(503);
    proxy.endOutage();
    await load.waitForWrites(30);
    return { statuses: load.statuses, ...(await load.finishLoad()) };
  }

  test('under load, each acknowledged write is applied exactly once', async () => {
    const { applied, acknowledged } = await runLoadAcrossOutage();

    expect(applied).toEqual(acknowledged);
  });

  test('under load, 503 is the only error status', async () => {
    const { statuses } = await runLoadAcrossOutage();

    expect(statuses).toEqual(new Set([200, 201, 503]));
  });

  test('GET /health returns 503 until it ends', async () => {
    const { proxy, instance } = await startProcessBehindProxy();

    proxy.startOutage();
    expect(await instance.api.get('/health')).toMatchObject({
      status: 503,
      body: { code: 'database_unavailable' },
    });

    proxy.endOutage();
    await expect.poll(() => instance.api.get('/health')).toMatchObject({ status: 200 });
  });

  test('a capture that it interrupts is recorded afterwards', async () => {
    const { proxy, instance } = await startProcessBehindProxy();
    const { staff, payment, confirmation, releaseCapture } = await holdCapture(
      instance,
      'hang_after',
    );

    proxy.startOutage();
    releaseCapture();
    await confirmation;
    proxy.endOutage();

    expect(await getPayment(staff, payment)).toMatchObject({
      status: 'succeeded',
      transaction: { amountCents: 4000 },
    });
  });
});
