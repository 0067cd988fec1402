import fc from 'fast-check';

import { buildTerms, startFlow } from '../../../tests/payments/simulated-flow';
import { startPhoneOnFakeBackend } from '../../../tests/sync/simulated-phone';
import { listUnfinishedPayments } from '../../Storage/unfinished-payments';

afterEach(() => jest.useRealTimers());

test('sends no request when the payment cannot be stored', async () => {
  const { phone } = await startPhoneOnFakeBackend();
  const { flow, getStep } = startFlow(phone);
  jest.spyOn(phone.session.database, 'runTransaction').mockRejectedValue(new Error('Disk full'));

  await flow.submitPayment(buildTerms());

  expect(getStep()).toMatchObject({ status: 'notCharged', problem: { code: 'storage_failed' } });
  expect(phone.network.getRequests(/payments/)).toEqual([]);
});

test('does not reopen a closed receipt whose stored payment cannot be deleted', async () => {
  const { phone } = await startPhoneOnFakeBackend();
  const { flow } = startFlow(phone);
  await flow.submitPayment(buildTerms());
  jest.spyOn(phone.session.database, 'execute').mockRejectedValueOnce(new Error('Disk full'));

  await flow.closeFlow();

  expect(phone.state.payments.unfinishedPayments).toEqual([]);
});

test('ignores another payment while the outcome is unknown', async () => {
  const { phone, tenant } = await startPhoneOnFakeBackend();
  const { flow } = startFlow(phone);
  phone.network.injectFault('POST /transactions', 'drop-request');
  await flow.submitPayment(buildTerms({ method: 'cash' }));

  await flow.submitPayment(buildTerms({ method: 'tap' }));

  expect(tenant.records.payments).toEqual([]);
});

test.each([429, 500, 503])('treats status %i for cash as an unknown outcome', async status => {
  const { phone } = await startPhoneOnFakeBackend();
  const { flow, getStep } = startFlow(phone);
  phone.network.injectFault('POST /transactions', { status });

  await flow.submitPayment(buildTerms({ method: 'cash' }));

  expect(getStep()).toMatchObject({ status: 'unknown' });
});

test('uploads a queued contact before the payment that links it', async () => {
  const { phone, tenant } = await startPhoneOnFakeBackend();
  phone.network.injectFault('POST /contacts', { status: 429 }, Infinity);
  const contactId = await phone.createContact({ firstName: 'Ana' });
  await phone.session.queue.replayActions();
  phone.network.clearFaults();

  await startFlow(phone).flow.submitPayment(buildTerms({ contactId }));

  expect(tenant.records.transactions).toMatchObject([{ contactId }]);
});

test('takes a new id after the payment has expired on the server', async () => {
  const { phone, tenant } = await startPhoneOnFakeBackend();
  const { flow, getStep } = startFlow(phone);
  phone.services.cardTerminal.nextOutcome = 'decline';
  await flow.submitPayment(buildTerms());
  tenant.records.payments[0].state = { status: 'failed', failureCode: 'expired' };
  await flow.submitPayment(buildTerms());
  expect(getStep()).toMatchObject({ problem: { code: 'expired' } });

  await flow.submitPayment(buildTerms());

  expect(getStep()).toMatchObject({ status: 'succeeded' });
});

test('takes a new id for the original amount after an unconfirmed cancellation', async () => {
  const { phone } = await startPhoneOnFakeBackend();
  const { flow, getStep } = startFlow(phone);
  phone.services.cardTerminal.nextOutcome = 'decline';
  await flow.submitPayment(buildTerms({ amountCents: 500 }));
  phone.network.injectFault(/cancel$/, 'lose-response');
  await flow.submitPayment(buildTerms({ amountCents: 700 }));

  await flow.submitPayment(buildTerms({ amountCents: 500 }));

  expect(getStep()).toMatchObject({ status: 'succeeded' });
});

test('under any faults, a flow records at most one transaction and never hides it', async () => {
  const attemptArbitrary = fc.record({
    method: fc.constantFrom('tap', 'tap', 'cash'),
    amountCents: fc.constantFrom(500, 700),
    cardOutcome: fc.constantFrom('success', 'decline', 'decline', 'timeout'),
    route: fc.constantFrom(/intents$/, /confirm$/, /cancel$/, /^POST \/transactions/, /^POST/),
    fault: fc.constantFrom('drop-request', 'lose-response', 'hang-response', { status: 500 }),
    faultCount: fc.constantFrom(0, 1, Infinity),
  });

  const property = fc.asyncProperty(
    fc.array(attemptArbitrary, { minLength: 1, maxLength: 5 }),
    async attempts => {
      const { phone, tenant } = await startPhoneOnFakeBackend();
      jest.useFakeTimers();
      const { flow, getStep } = startFlow(phone);
      for (const { method, amountCents, cardOutcome, route, fault, faultCount } of attempts) {
        phone.services.cardTerminal.nextOutcome = cardOutcome;
        phone.network.injectFault(route, fault, faultCount);
        // Each call is a no-op unless the current step offers it.
        void flow.submitPayment(buildTerms({ method, amountCents }));
        void flow.recheckPayment();
        await jest.advanceTimersByTimeAsync(90_000);
        phone.network.clearFaults();
      }
      await flow.closeFlow();

      const shownOutcomes = [
        getStep(),
        ...phone.state.payments.unfinishedPayments.map(({ outcome }) => outcome),
      ];
      const receiptCount = shownOutcomes.filter(({ status }) => status === 'succeeded').length;
      const storedPayments = await listUnfinishedPayments(phone.session.database);
      const openPayments = tenant.records.payments.filter(({ state }) => state.pendingState);
      phone.killApp();
      jest.useRealTimers();

      expect(receiptCount).toBeLessThanOrEqual(1);
      expect(tenant.records.transactions).toHaveLength(receiptCount);
      expect(storedPayments.map(({ id }) => id)).toEqual(
        expect.arrayContaining(openPayments.map(({ id }) => id)),
      );
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 150 });
});
