import { beforeEach, expect, test } from 'vitest';
import { insertRegistration } from '../support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import {
  confirmPayment,
  createAuthorizedPayment,
  createCapturingPayment,
  createSucceededPayment,
  getIntent,
  getRow,
  postTransaction,
  updateRow,
} from './payment-steps.js';

const server = await setUpTestServer();
let staff;
let registration;
let ticketFields;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
  registration = await insertRegistration(staff, {
    status: 'pending_payment',
    walkUp: true,
    priceCents: 2500,
  });
  ticketFields = { registrationId: registration.id, amountCents: 2500 };
});

function getRegistration() {
  return getRow(staff, 'registrations', registration);
}

function cancelRegistration() {
  return updateRow(staff, 'registrations', registration, "status = 'cancelled'");
}

function raiseTicketPrice() {
  return updateRow(staff, 'ticket_types', { id: registration.ticketTypeId }, 'price_cents = 3000');
}

test('a card payment checks the attendee in', async () => {
  await createSucceededPayment(server, staff, ticketFields);

  expect(await getRegistration()).toMatchObject({
    status: 'checked_in',
    checked_in_by: staff.staffUserId,
  });
});

test('a cash payment checks the attendee in', async () => {
  await postTransaction(staff, ticketFields);

  expect(await getRegistration()).toMatchObject({ status: 'checked_in' });
});

test('the transaction is linked to the registration', async () => {
  const { transaction } = await createSucceededPayment(server, staff, ticketFields);

  expect(transaction).toMatchObject({
    registrationId: registration.id,
    description: 'January Luncheon: Member',
    contactName: 'Marcus Lee',
  });
});

test('the attendee is not checked in before the capture', async () => {
  await createCapturingPayment(server, staff, ticketFields);

  expect(await getRegistration()).toMatchObject({ status: 'pending_payment' });
});

test('undoing the check-in does not make the ticket payable again', async () => {
  await createSucceededPayment(server, staff, ticketFields);
  await staff.api.delete(`/registrations/${registration.id}/check-in`).expect(200);

  const response = await postTransaction(staff, ticketFields);

  expect(response.body).toMatchObject({ code: 'not_payable', reason: 'registration_paid' });
});

test.each([
  ['registration_cancelled', cancelRegistration],
  ['registration_paid', () => postTransaction(staff, ticketFields)],
  ['payment_in_progress', () => createCapturingPayment(server, staff, ticketFields)],
  ['ticket_price_mismatch', raiseTicketPrice],
])(
  'a change during collection releases the authorization with %s',
  async (failureCode, applyChange) => {
    const payment = await createAuthorizedPayment(server, staff, ticketFields);
    await applyChange();

    const result = await confirmPayment(staff, payment);

    expect(result).toMatchObject({ status: 'failed', failureCode });
    expect(getIntent(server, staff, payment).status).toBe('canceled');
  },
);

test('a capture for a registration that was cancelled meanwhile is recorded as unapplied', async () => {
  const payment = await createCapturingPayment(server, staff, ticketFields);
  await cancelRegistration();

  await confirmPayment(staff, payment);

  expect(await getRow(staff, 'transactions', payment)).toMatchObject({ unapplied_cents: 2500 });
  expect(await getRegistration()).toMatchObject({ status: 'cancelled' });
});
