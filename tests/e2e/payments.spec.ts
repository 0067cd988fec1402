import { expect } from '@playwright/test';

import { createServerTenant } from '../support/server-tenant';
import { test } from './support/fixtures';
import { fetchMailTexts, fetchTransactions } from './support/server-queries';

test('check 5: paying $40 of a $100 invoice leaves it open with $60', async ({ app }) => {
  const tenant = await createServerTenant();
  const invoice = await tenant.addInvoice({ number: 'INV-1042', totalCents: 10_000 });
  await app.signIn(tenant.credentials);
  await app.openContact('Ana Ruiz');

  await app.pressButton('Pay invoice INV-1042');
  await app.payAmount('40');
  await app.pressButton('Done');

  await expect(app.getText('$60.00')).toBeVisible();
  await expect(app.getButton('Pay invoice INV-1042')).toBeVisible();
  expect(await fetchTransactions(tenant)).toMatchObject([
    { status: 'succeeded', amountCents: 4000, invoiceId: invoice.id, contactId: invoice.contactId },
  ]);
});

test('check 6: a tenant without payments shows no payment actions', async ({ app }) => {
  const tenant = await createServerTenant({ paymentsEnabled: false });
  await tenant.addInvoice({ number: 'INV-1042' });
  await app.signIn(tenant.credentials);

  await app.openContact('Ana Ruiz');

  await expect(app.getText('Invoice INV-1042')).toBeVisible();
  await expect(app.getButton(/Pay invoice|Take payment/)).toHaveCount(0);
});

test('check 7: an unlinked $5 sale is stored without a contact and its receipt is sent', async ({
  app,
}) => {
  const tenant = await createServerTenant();
  // Every test shares one SMTP sink.
  const receiptEmail = `buyer@${tenant.tenant.slug}.example`;
  await app.signIn(tenant.credentials);

  await app.pressButton('Quick sale');
  await app.payAmount('5');
  await app.fillField('Email receipt to', receiptEmail);
  await app.pressButton('Send');

  await expect(app.getText(`Receipt sent to ${receiptEmail}`)).toBeVisible();
  expect(await fetchTransactions(tenant)).toMatchObject([{ amountCents: 500, contactId: null }]);
  expect(await fetchMailTexts(receiptEmail)).toEqual([expect.stringContaining('$5.00')]);
});
