import { getContact, getPayment } from '../../src/Api/generated';
import { listUnfinishedPayments } from '../../src/Storage/unfinished-payments';
import { buildTerms, startFlow } from '../payments/simulated-flow';
import { createServerTenant } from '../support/server-tenant';
import { createServerPhone } from '../support/test-phones';
import { startPhone } from './simulated-phone';

/** Starts a phone and a flow on the real server. `terms` pay a $100.00 invoice in full by tap. */
async function startInvoiceFlow() {
  const tenant = await createServerTenant();
  const contact = await tenant.addContact();
  const invoice = await tenant.addInvoice({ contactId: contact.id, totalCents: 10_000 });
  const phone = await startPhone(createServerPhone(), tenant.credentials);
  const terms = buildTerms({ amountCents: 10_000, contactId: contact.id, invoiceId: invoice.id });
  return { tenant, phone, terms, ...startFlow(phone) };
}

test('a decline and its retry use one payment and pay the invoice', async () => {
  const { tenant, phone, flow, terms } = await startInvoiceFlow();
  phone.services.cardTerminal.nextOutcome = 'decline';
  await flow.submitPayment(terms);

  await flow.submitPayment(terms);

  const { data: contact } = await getContact({
    client: tenant.client,
    path: { id: terms.contactId },
  });
  expect(contact.balanceCents).toBe(0);
  expect(await tenant.countRows('payments')).toBe(1);
});

test('cash after a decline leaves the card payment failed', async () => {
  const { tenant, phone, flow, getStep, terms } = await startInvoiceFlow();
  phone.services.cardTerminal.nextOutcome = 'decline';
  await flow.submitPayment(terms);
  const [{ id }] = await listUnfinishedPayments(phone.session.database);

  await flow.submitPayment({ ...terms, method: 'cash' });

  const { data: cardPayment } = await getPayment({ client: tenant.client, path: { id } });
  expect(cardPayment.status).toBe('failed');
  expect(getStep()).toMatchObject({ transaction: { method: 'cash' } });
});

test("of two phones that collect one invoice's full balance, one succeeds", async () => {
  const { tenant, flow, getStep, terms } = await startInvoiceFlow();
  const { credentials } = await tenant.signInColleague();
  const colleague = startFlow(await startPhone(createServerPhone(), credentials));

  await Promise.all([flow.submitPayment(terms), colleague.flow.submitPayment(terms)]);

  expect([getStep().status, colleague.getStep().status].sort()).toEqual([
    'notCharged',
    'succeeded',
  ]);
  expect(await tenant.countRows('transactions')).toBe(1);
});

test('cash whose response was lost is recovered as succeeded after a restart', async () => {
  const { phone, flow, terms } = await startInvoiceFlow();
  phone.network.injectFault('POST /transactions', 'lose-response');
  await flow.submitPayment({ ...terms, method: 'cash' });

  await phone.restartApp();
  await phone.session.paymentReconciler.reconcilePayments();

  expect(phone.state.payments.unfinishedPayments).toMatchObject([
    { outcome: { status: 'succeeded' } },
  ]);
});
