import { expect, test } from 'vitest';
import { insertInvoice } from '../../tests/support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../../tests/support/test-server.js';

const server = await setUpTestServer();
const staff = await signInToNewTenant(server);

test("lists only the contact's invoices", async () => {
  const { id, contactId } = await insertInvoice(staff, {
    number: '1042',
    importedPaidCents: 4000,
    dueDate: '2027-01-08',
  });
  await insertInvoice(staff);

  const response = await staff.api.get(`/contacts/${contactId}/invoices`);

  expect(response.body.items).toEqual([
    {
      id,
      contactId,
      number: '1042',
      totalCents: 10_000,
      paidCents: 4000,
      status: 'open',
      dueDate: '2027-01-08',
      updatedAt: expect.any(String),
    },
  ]);
});

test('orders invoices by ascending dueDate', async () => {
  const { contactId } = await insertInvoice(staff, { dueDate: '2027-03-01' });
  await insertInvoice(staff, { contactId, dueDate: '2027-01-01' });

  const response = await staff.api.get(`/contacts/${contactId}/invoices`);

  expect(response.body.items.map(invoice => invoice.dueDate)).toEqual(['2027-01-01', '2027-03-01']);
});
