import { beforeEach, describe, expect, test } from 'vitest';
import { cancelIntent, captureIntent } from '../../dev/stripe-simulator/payment-intents.js';
import { countRows, insertContact } from '../support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import {
  authorizeCard,
  confirmPayment,
  createAuthorizedPayment,
  createCapturingPayment,
  createSucceededPayment,
  declineCard,
  getIntent,
  getPayment,
  getRow,
  startPayment,
  sumCapturedCents,
} from './payment-steps.js';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  server.stripeSimulator.releaseFailures();
  staff = await signInToNewTenant(server);
});

describe('POST /payments/confirm', () => {
  test('captures an authorized payment', async () => {
    const payment = await createAuthorizedPayment(server, staff);

    const result = await confirmPayment(staff, payment);

    expect(result.status).toBe('succeeded');
    expect(sumCapturedCents(server, staff)).toBe(4000);
  });

  test('records an unlinked sale with its card details and staff user', async () => {
    const payment = await createSucceededPayment(server, staff, { amountCents: 500 });

    expect(payment.transaction).toMatchObject({
      id: payment.id,
      contactId: null,
      amountCents: 500,
      description: 'Sale',
      method: 'tap',
      status: 'succeeded',
      processorPaymentId: getIntent(server, staff, payment).id,
      cardBrand: 'visa',
      last4: '4242',
      createdBy: staff.staffUserId,
    });
  });

  test('links a sale to contactId', async () => {
    const { id: contactId } = await insertContact(staff);

    const { transaction } = await createSucceededPayment(server, staff, { contactId });

    expect(transaction).toMatchObject({ contactId, contactName: 'Ana Ruiz' });
  });

  test('records a charge whose card details are null', async () => {
    const payment = await createAuthorizedPayment(server, staff);
    const details = getIntent(server, staff, payment).latest_charge.payment_method_details;
    details.card_present = { brand: null, last4: null, receipt: null };

    const { transaction } = await confirmPayment(staff, payment);

    expect(transaction).toMatchObject({ cardBrand: null, last4: null });
  });

  test('records the method of the latest attempt', async () => {
    const payment = await createAuthorizedPayment(server, staff, { method: 'tap' });

    const { transaction } = await confirmPayment(staff, payment, 'reader');

    expect(transaction.method).toBe('reader');
  });

  test('records nothing while no card is authorized', async () => {
    const result = await confirmPayment(staff, await startPayment(staff));

    expect(result).toMatchObject({ status: 'pending', pendingState: 'awaiting_card' });
    expect(await countRows(staff, 'transactions')).toBe(0);
  });

  test('reports the reason of each decline and stays pending', async () => {
    const payment = await startPayment(staff);

    for (const declineCode of ['insufficient_funds', 'expired_card']) {
      declineCard(server, payment, declineCode);
      const result = await confirmPayment(staff, payment);
      expect(result).toMatchObject({
        status: 'pending',
        failureCode: 'card_declined',
        declineCode,
      });
    }
  });

  test('charges once after two declines', async () => {
    const payment = await startPayment(staff);
    declineCard(server, payment);
    await confirmPayment(staff, payment);
    declineCard(server, payment);
    await confirmPayment(staff, payment);
    authorizeCard(server, payment);

    const result = await confirmPayment(staff, payment);

    expect(result).toMatchObject({ status: 'succeeded', failureCode: null });
    expect(sumCapturedCents(server, staff)).toBe(4000);
  });

  test('returns the same transaction when repeated', async () => {
    const payment = await createSucceededPayment(server, staff);

    const { transaction } = await confirmPayment(staff, payment);

    expect(transaction).toEqual(payment.transaction);
  });

  test('records one transaction for concurrent requests', async () => {
    const payment = await createAuthorizedPayment(server, staff);

    const results = await Promise.all([1, 2, 3].map(() => confirmPayment(staff, payment)));

    expect(results.map(result => result.status)).toEqual(['succeeded', 'succeeded', 'succeeded']);
    expect(await countRows(staff, 'transactions')).toBe(1);
  });

  test('commits capturing, and no transaction, before it sends the capture', async () => {
    const payment = await createAuthorizedPayment(server, staff);
    const capture = server.stripeSimulator.injectFailure('captureIntent', 'hang_before');

    const confirmation = confirmPayment(staff, payment);
    await capture.triggered;

    expect(await getRow(staff, 'payments', payment)).toMatchObject({ status: 'capturing' });
    expect(await countRows(staff, 'transactions')).toBe(0);
    capture.release();
    await confirmation;
  });

  test("captures on the payment's account after the tenant's account has changed", async () => {
    const payment = await createAuthorizedPayment(server, staff);
    await server.pool.query("UPDATE tenants SET processor_account_id = 'acct_new' WHERE id = $1", [
      staff.tenantId,
    ]);

    expect(await confirmPayment(staff, payment)).toMatchObject({ status: 'succeeded' });
  });
});

describe('POST /payments/confirm when Stripe fails', () => {
  test('reports an unknown state if the intent cannot be retrieved', async () => {
    const payment = await createAuthorizedPayment(server, staff);
    server.stripeSimulator.injectFailure('retrieveIntent', 'error_before');

    const result = await confirmPayment(staff, payment);

    expect(result).toMatchObject({ status: 'pending', pendingState: 'unknown' });
  });

  test('succeeds if the capture was applied before its 500 response', async () => {
    const payment = await createAuthorizedPayment(server, staff);
    server.stripeSimulator.injectFailure('captureIntent', 'error_after');

    expect(await confirmPayment(staff, payment)).toMatchObject({ status: 'succeeded' });
  });

  test('stays pending if the capture was not applied', async () => {
    const payment = await createCapturingPayment(server, staff);

    expect(payment).toMatchObject({
      status: 'pending',
      pendingState: 'capturing',
      transaction: null,
    });
  });

  test('finishes the capture when repeated', async () => {
    const payment = await createCapturingPayment(server, staff);

    expect(await confirmPayment(staff, payment)).toMatchObject({ status: 'succeeded' });
  });

  test('fails a capturing payment whose intent is canceled', async () => {
    const payment = await createCapturingPayment(server, staff);
    cancelIntent(getIntent(server, staff, payment));

    const result = await confirmPayment(staff, payment);

    expect(result).toMatchObject({ status: 'failed', failureCode: 'processor_canceled' });
  });

  test('cancels a capturing payment whose intent has lost its authorization', async () => {
    const payment = await createCapturingPayment(server, staff);
    const intent = getIntent(server, staff, payment);
    intent.status = 'requires_payment_method';

    const result = await confirmPayment(staff, payment);

    expect(result.status).toBe('failed');
    expect(intent.status).toBe('canceled');
  });
});

describe('GET /payments/:id', () => {
  test('reports an authorization without capturing it', async () => {
    const payment = await createAuthorizedPayment(server, staff);

    const result = await getPayment(staff, payment);

    expect(result).toMatchObject({
      status: 'pending',
      pendingState: 'authorized',
      isAuthorized: true,
    });
    expect(sumCapturedCents(server, staff)).toBe(0);
  });

  test('returns the transaction of a succeeded payment while Stripe is unavailable', async () => {
    const payment = await createSucceededPayment(server, staff);
    server.stripeSimulator.injectFailure('retrieveIntent', 'error_before');

    const result = await getPayment(staff, payment);

    expect(result).toMatchObject({ status: 'succeeded', transaction: payment.transaction });
  });

  test('finishes an interrupted capture', async () => {
    const payment = await createCapturingPayment(server, staff);

    expect(await getPayment(staff, payment)).toMatchObject({ status: 'succeeded' });
  });

  test("records the amount that was captured in Stripe's dashboard", async () => {
    const payment = await createAuthorizedPayment(server, staff, { amountCents: 4000 });
    captureIntent(getIntent(server, staff, payment), 2500);

    const { transaction } = await getPayment(staff, payment);

    expect(transaction.amountCents).toBe(2500);
  });
});
