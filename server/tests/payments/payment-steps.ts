// `server` is the result of setUpTestServer, and `staff` that of a sign-in helper.
import { randomUUID } from 'node:crypto';
import Stripe from 'stripe';
import { SIMULATOR_WEBHOOK_SECRET } from '../../dev/stripe-simulator/stripe-simulator.js';

/** Without `fields`, this is a $40 ad hoc sale. */
export function postIntent(staff, fields = {}) {
  return staff.api
    .post('/payments/intents')
    .send({ id: randomUUID(), amountCents: 4000, ...fields });
}

/** Without `fields`, this is a $40 ad hoc sale in cash. */
export function postTransaction(staff, fields = {}) {
  return staff.api
    .post('/transactions')
    .send({ id: randomUUID(), amountCents: 4000, method: 'cash', ...fields });
}

export async function startPayment(staff, fields = {}) {
  return (await postIntent(staff, fields).expect(201)).body;
}

export async function confirmPayment(staff, { id }, method?) {
  return (await staff.api.post('/payments/confirm').send({ paymentId: id, method }).expect(200))
    .body;
}

export async function cancelPayment(staff, { id }) {
  return (await staff.api.post(`/payments/${id}/cancel`).expect(200)).body;
}

export async function getPayment(staff, { id }) {
  return (await staff.api.get(`/payments/${id}`).expect(200)).body;
}

export function authorizeCard(server, { clientSecret }) {
  server.stripeSimulator.presentCard({ clientSecret, outcome: 'success' });
}

export function declineCard(server, { clientSecret }, declineCode?) {
  server.stripeSimulator.presentCard({ clientSecret, outcome: 'decline', declineCode });
}

export async function createAuthorizedPayment(server, staff, fields = {}) {
  const payment = await startPayment(staff, fields);
  authorizeCard(server, payment);
  return payment;
}

/** Leaves the payment in status `capturing` and its intent uncaptured, as a crash would. */
export async function createCapturingPayment(server, staff, fields = {}) {
  const payment = await createAuthorizedPayment(server, staff, fields);
  server.stripeSimulator.injectFailure('captureIntent', 'error_before', 1);
  return { ...payment, ...(await confirmPayment(staff, payment)) };
}

/** Leaves the payment in status `canceling` and its card authorized, as a crash would. */
export async function createCancelingPayment(server, staff, fields = {}) {
  const payment = await createAuthorizedPayment(server, staff, fields);
  server.stripeSimulator.injectFailure('cancelIntent', 'error_before', 1);
  return { ...payment, ...(await cancelPayment(staff, payment)) };
}

export async function createSucceededPayment(server, staff, fields = {}) {
  const payment = await createAuthorizedPayment(server, staff, fields);
  return { ...payment, ...(await confirmPayment(staff, payment)) };
}

export function listIntents(server, staff) {
  return server.stripeSimulator.listIntents(staff.tenant.processorAccountId);
}

/** Returns the simulator's own object, so a test can change it as Stripe or its dashboard would. */
export function getIntent(server, staff, { clientSecret }) {
  return listIntents(server, staff).find(intent => intent.client_secret === clientSecret);
}

export function sumCapturedCents(server, staff) {
  return listIntents(server, staff).reduce((sum, intent) => sum + intent.amount_received, 0);
}

export async function getRow({ pool, tenantId }, table, { id }) {
  const { rows } = await pool.query(`SELECT * FROM ${table} WHERE tenant_id = $1 AND id = $2`, [
    tenantId,
    id,
  ]);
  return rows[0];
}

/** `assignments` is the SQL after SET. */
export function updateRow({ pool, tenantId }, table, { id }, assignments) {
  return pool.query(`UPDATE ${table} SET ${assignments} WHERE tenant_id = $1 AND id = $2`, [
    tenantId,
    id,
  ]);
}

/** Moves the latest activity of each of the tenant's payments `minutes` into the past. */
export function backdatePayments({ pool, tenantId }, minutes) {
  return pool.query(
    'UPDATE payments SET updated_at = updated_at - make_interval(mins => $2) WHERE tenant_id = $1',
    [tenantId, minutes],
  );
}

export function disablePayments({ pool, tenantId }) {
  return pool.query('UPDATE tenants SET payments_enabled = false WHERE id = $1', [tenantId]);
}

/** Refunds `amountCents` in the simulator, and returns the event that Stripe would send. */
export function refundPayment(server, staff, { clientSecret }, amountCents) {
  return {
    id: `evt_${randomUUID()}`,
    object: 'event',
    type: 'charge.refunded',
    account: staff.tenant.processorAccountId,
    livemode: false,
    data: { object: server.stripeSimulator.refundCharge(clientSecret, amountCents) },
  };
}

export function postEvent(server, event, signatureOptions = {}) {
  // The indentation makes the signature fail on a body that was parsed and serialized again.
  const payload = JSON.stringify(event, null, 2);
  const signature = Stripe.webhooks.generateTestHeaderString({
    payload,
    secret: SIMULATOR_WEBHOOK_SECRET,
    ...signatureOptions,
  });
  return server.api
    .post('/webhooks/stripe')
    .set('Stripe-Signature', signature)
    .type('json')
    .send(payload);
}
