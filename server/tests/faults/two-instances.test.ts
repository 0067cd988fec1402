import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { MAX_FAILURES_PER_ADDRESS } from '../../src/auth/sign-in-limits.js';
import { retryRequest } from '../payments/payment-flows.js';
import { createCapturingPayment, getRow } from '../payments/payment-steps.js';
import { countRows, insertContact, insertInvoice } from '../support/factories.js';
import { postLogin } from '../support/sign-in.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import { connectStaff, setUpServerProcesses } from './server-process.js';
import { startWriteLoad } from './write-load.js';

const server = await setUpTestServer();
const { startProcess, killProcesses } = await setUpServerProcesses(server);

function startTwoProcesses() {
  return Promise.all([startProcess(), startProcess()]);
}

describe('requests', () => {
  let instances;

  beforeAll(async () => {
    instances = await startTwoProcesses();
  });

  afterAll(killProcesses);

  function createStaff() {
    return signInToNewTenant(server, { tokenUrl: server.membershipSystem.tokenUrl });
  }

  test('a token from one instance is accepted by the other', async () => {
    const { body: session } = await postLogin(instances[0], await createStaff());

    const response = await connectStaff(session, instances[1]).api.get('/me');

    expect(response.status).toBe(200);
  });

  test('a sign-out on one instance revokes the token on the other', async () => {
    const staff = connectStaff(await createStaff(), instances[1]);
    await staff.api.get('/me').expect(200);

    await instances[0].api.post('/auth/logout').send({ refreshToken: staff.refreshToken });

    expect((await staff.api.get('/me')).status).toBe(401);
  });

  test('failed sign-ins on both instances count toward one limit', async () => {
    const staff = await createStaff();
    for (let index = 0; index < MAX_FAILURES_PER_ADDRESS; index += 1) {
      await postLogin(instances[index % 2], staff, { password: 'incorrect' }).expect(401);
    }

    const response = await postLogin(instances[0], staff);

    expect(response.status).toBe(429);
  });

  test('an Idempotency-Key that reaches both instances at once writes one row', async () => {
    const staff = await createStaff();
    const note = { contactId: (await insertContact(staff)).id, body: 'Visited' };
    const key = randomUUID();

    const [first, second] = await Promise.all(
      instances.map(instance =>
        retryRequest(() =>
          connectStaff(staff, instance).api.post('/notes').set('Idempotency-Key', key).send(note),
        ),
      ),
    );

    expect(second.body).toEqual(first.body);
    expect(await countRows(staff, 'notes')).toBe(1);
  });

  test('under round-robin load, each acknowledged write is applied exactly once', async () => {
    let requestCount = 0;
    const load = await startWriteLoad(server, () => instances[requestCount++ % 2]);

    await load.waitForWrites(60);

    const { applied, acknowledged } = await load.finishLoad();
    expect(applied).toEqual(acknowledged);
  });
});

test('payment jobs that send the same capture record it once', async () => {
  const staff = await signInToNewTenant(server);
  const invoice = await insertInvoice(staff);
  await createCapturingPayment(server, staff, { invoiceId: invoice.id });
  const captures = [1, 2].map(() =>
    server.stripeSimulator.injectFailure('captureIntent', 'hang_before', 1),
  );

  const instances = await startTwoProcesses();
  await Promise.all(captures.map(capture => capture.triggered));
  server.stripeSimulator.releaseFailures();
  // A process finishes its job's current payment before it exits.
  await Promise.all(instances.map(instance => instance.sendSignal('SIGTERM')));

  expect(await countRows(staff, 'transactions')).toBe(1);
  expect(await getRow(staff, 'invoices', invoice)).toMatchObject({ paid_cents: 4000 });
});
