import { screen, userEvent } from '@testing-library/react-native';

import { createTestTenant, type TestTenant } from '../support/fake-tenant';
import { renderApp } from '../support/render-app';
import { fillField, openContact, openTab, pressButton } from '../support/screen-actions';
import { findHeading, openInvoicePayment, pressContinue } from './payment-actions';

const SMTP_FAULT = { status: 502, body: { code: 'receipt_not_sent', message: 'SMTP failed' } };

async function payInvoice() {
  const app = await openInvoicePayment();
  await fillField('Amount', '40');
  await pressContinue();
  await findHeading('Receipt');
  return app;
}

async function openTodaysPayments(tenant: TestTenant, condition: 'online' | 'offline' = 'online') {
  const app = await renderApp({
    tenant,
    configurePhone: phone => phone.network.setCondition(condition),
  });
  await openTab('More');
  await pressButton("Today's payments");
  return app;
}

describe('Receipt', () => {
  test('shows the amount, card, time and remaining balance', async () => {
    await payInvoice();

    for (const text of ['$40.00', 'Visa •••• 4242', 'Jan 8, 10:00 AM', '$60.00']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test("starts with the contact's email address", async () => {
    await payInvoice();

    expect(screen.getByLabelText('Email receipt to')).toHaveDisplayValue(
      'ana@brightbakery.example',
    );
  });

  test('refuses an invalid email address', async () => {
    await payInvoice();

    await fillField('Email receipt to', 'ana@');
    await pressButton('Send');

    expect(await screen.findByText('Enter a valid email address')).toBeVisible();
  });

  test('shows "Receipt not sent" when SMTP fails, and Retry sends it', async () => {
    const { phone, records } = await payInvoice();
    phone.network.injectFault('POST /receipts', SMTP_FAULT);

    await pressButton('Send');
    await screen.findByText('Receipt not sent');
    await pressButton('Retry');

    await screen.findByText('Receipt sent to ana@brightbakery.example');
    expect(records.sentReceipts).toHaveLength(1);
  });

  test('asks before Done discards a typed address', async () => {
    await payInvoice();

    await fillField('Email receipt to', 'books@brightbakery.example');
    await pressButton('Done');

    expect(await findHeading('Skip the receipt?')).toBeVisible();
  });

  test('relabels Send as "Send again" once the receipt has been sent', async () => {
    await payInvoice();

    await pressButton('Send');

    expect(await screen.findByText('Send again')).toBeVisible();
  });

  test('closes on Done once the typed address has been sent', async () => {
    await payInvoice();
    await fillField('Email receipt to', 'books@brightbakery.example');
    await pressButton('Send');
    await screen.findByText(/^Receipt sent/);

    await pressButton('Done');

    expect(await findHeading('Ana Ruiz')).toBeVisible();
  });

  test("is sent again from a contact's record, to its latest recipient", async () => {
    const tenant = createTestTenant();
    const email = 'books@brightbakery.example';
    const { id } = tenant.addTransaction({
      contactId: tenant.addContact().id,
      receiptEmail: email,
    });
    await renderApp({ tenant });
    await openContact('Ana Ruiz');

    await pressButton('$5.00');
    await pressButton('Send');

    await screen.findByText(/^Receipt sent/);
    expect(tenant.records.sentReceipts).toEqual([{ transactionId: id, email }]);
  });
});

describe("Today's payments", () => {
  test('totals each method', async () => {
    const tenant = createTestTenant();
    tenant.addTransaction({ method: 'cash', amountCents: 500 });
    tenant.addTransaction({ method: 'cash', amountCents: 2000 });
    tenant.addTransaction({ method: 'tap', amountCents: 4000 });

    await openTodaysPayments(tenant);

    expect(await screen.findByText('2 payments · $25.00')).toBeVisible();
    expect(screen.getByText('1 payment · $40.00')).toBeVisible();
    expect(screen.getByText('$65.00')).toBeVisible();
  });

  test('subtracts refunds from the total', async () => {
    const tenant = createTestTenant();
    tenant.addTransaction({ amountCents: 4000, refundedCents: 1500 });

    await openTodaysPayments(tenant);

    expect(await screen.findByText('$25.00')).toBeVisible();
    expect(screen.getByText('$15.00 refunded')).toBeVisible();
  });

  test('starts at local midnight', async () => {
    const tenant = createTestTenant();
    tenant.addTransaction({
      description: 'Before midnight',
      createdAt: new Date(2027, 0, 7, 23, 59).toISOString(),
    });
    tenant.addTransaction({
      description: 'At midnight',
      createdAt: new Date(2027, 0, 8).toISOString(),
    });

    await openTodaysPayments(tenant);

    expect(await screen.findByText('At midnight')).toBeVisible();
    expect(screen.queryByText('Before midnight')).toBeNull();
  });

  test("omits colleagues' payments under Mine", async () => {
    const tenant = createTestTenant();
    tenant.addTransaction({ description: 'Own sale' });
    tenant.addTransaction({ description: "Colleague's sale", createdBy: tenant.addStaffUser().id });
    await openTodaysPayments(tenant);
    await screen.findByText("Colleague's sale");

    await userEvent.press(screen.getByRole('radio', { name: 'Mine' }));

    expect(screen.getByText('Own sale')).toBeVisible();
    expect(screen.queryByText("Colleague's sale")).toBeNull();
  });

  test('opens the receipt of a row', async () => {
    const tenant = createTestTenant();
    tenant.addTransaction({ description: 'Raffle tickets' });
    await openTodaysPayments(tenant);

    await pressButton('Raffle tickets');

    expect(await findHeading('Receipt')).toBeVisible();
  });

  test('has an empty state', async () => {
    await openTodaysPayments(createTestTenant());

    expect(await findHeading('No payments today')).toBeVisible();
  });

  test('does not report an empty day when the download fails', async () => {
    await openTodaysPayments(createTestTenant(), 'offline');

    expect(await findHeading("Couldn't get today's payments")).toBeVisible();
  });

  test('marks cached totals as incomplete when the download fails', async () => {
    const { phone } = await payInvoice();
    await pressButton('Done');
    phone.network.injectFault('GET /transactions', 'drop-request', Infinity);

    await openTab('More');
    await pressButton("Today's payments");

    expect(await screen.findByText('Totals may be incomplete')).toBeVisible();
  });
});
