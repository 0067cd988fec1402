import { screen } from '@testing-library/react-native';

import { openInvoicePayment, openQuickSale, pressContinue } from '../payments/payment-actions';
import { createTestTenant } from '../support/fake-tenant';
import { renderApp } from '../support/render-app';
import { fillField, openContact, pressButton } from '../support/screen-actions';

test('check 5: a $40 payment on a $100 invoice leaves it open with $60 and a linked transaction', async () => {
  const { records, invoice } = await openInvoicePayment();

  await fillField('Amount', '40');
  await pressContinue();
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Pay invoice 2027-014' })).toBeVisible();
  expect(screen.getByText('$60.00')).toBeVisible();
  expect(screen.getByRole('button', { name: '$40.00' })).toHaveTextContent(/Invoice 2027-014/);
  expect(records.invoices).toMatchObject([{ status: 'open', paidCents: 4000 }]);
  expect(records.transactions).toMatchObject([
    { status: 'succeeded', amountCents: 4000, invoiceId: invoice.id },
  ]);
});

test('check 6: a contact has no payment actions when payments are disabled', async () => {
  const tenant = createTestTenant({ paymentsEnabled: false });
  tenant.addInvoice({ contactId: tenant.addContact().id, number: '2027-014' });
  await renderApp({ tenant });

  await openContact('Ana Ruiz');

  expect(await screen.findByText('Invoice 2027-014')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Pay invoice|Take payment/ })).toBeNull();
});

test('check 7: a $5 sale is stored without a contact and its receipt is sent', async () => {
  const { records } = await openQuickSale();

  await pressContinue();
  await fillField('Email receipt to', 'guest@example.com');
  await pressButton('Send');

  expect(await screen.findByText('Receipt sent to guest@example.com')).toBeVisible();
  expect(records.transactions).toMatchObject([{ amountCents: 500, contactId: null }]);
  expect(records.sentReceipts).toEqual([
    { transactionId: records.transactions[0].id, email: 'guest@example.com' },
  ]);
});
