import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakePhone } from '../../dev/services/fake-phone';
import { advanceTime } from '../support/render-app';
import { fillField, pressButton } from '../support/screen-actions';
import {
  declineCard,
  findHeading,
  openInvoicePayment,
  openQuickSale,
  pairReader,
  pressContinue,
  pressHardwareBack,
  reachUnknownOutcome,
  selectMethod,
} from './payment-actions';

async function startCollection(phone: FakePhone, behavior: 'wait' | 'hang') {
  phone.cardTerminal.nextOutcome = behavior;
  await pressContinue();
  await findHeading('Present card');
}

describe('the intent', () => {
  test('is created once when Continue is pressed twice', async () => {
    const { records } = await openQuickSale();
    const continueButton = screen.getByRole('button', { name: /^Continue/ });

    fireEvent.press(continueButton);
    fireEvent.press(continueButton);

    await findHeading('Receipt');
    expect(records.payments).toHaveLength(1);
  });

  test('is created once when the create response is lost', async () => {
    const { phone, records } = await openQuickSale();
    phone.network.injectFault('POST /payments/intents', 'lose-response');

    await pressContinue();
    await findHeading('Payments need a connection');
    await pressButton('Retry');

    await findHeading('Receipt');
    expect(records.payments).toHaveLength(1);
  });

  test('is reused after a change from tap to reader', async () => {
    const { phone, records } = await openQuickSale();
    await declineCard(phone);
    await pressButton('Change method');

    await selectMethod('Card reader');
    await pressContinue();
    await pairReader();
    await pressButton('Done');
    await pressContinue();

    await findHeading('Receipt');
    expect(records.payments).toMatchObject([{ method: 'reader', state: { status: 'succeeded' } }]);
  });

  test('is canceled and replaced after a change of amount', async () => {
    const { phone, records } = await openQuickSale();
    await declineCard(phone);
    await pressButton('Change method');

    await fillField('Amount', '4');
    await pressContinue();

    await findHeading('Receipt');
    expect(records.payments).toMatchObject([
      { amountCents: 500, state: { status: 'failed' } },
      { amountCents: 400, state: { status: 'succeeded' } },
    ]);
  });

  test('is canceled when staff leave the flow', async () => {
    const { phone, records } = await openQuickSale();
    await declineCard(phone);

    await pressButton('Close');

    await waitFor(() => expect(records.payments).toMatchObject([{ state: { status: 'failed' } }]));
  });
});

describe('the outcome', () => {
  test('two declines show their own reasons, and the success charges once', async () => {
    const { phone, records } = await openQuickSale();
    await declineCard(phone);
    expect(screen.getByText('The card has insufficient funds.')).toBeVisible();

    phone.cardTerminal.nextOutcome = 'decline';
    phone.cardTerminal.declineCode = 'expired_card';
    await pressButton('Retry');
    expect(await screen.findByText('The card has expired.')).toBeVisible();
    await pressButton('Retry');

    await findHeading('Receipt');
    expect(records.transactions).toHaveLength(1);
  });

  test('is Receipt when the terminal fails after the card was authorized', async () => {
    const { phone } = await openQuickSale();
    phone.cardTerminal.nextOutcome = 'timeout';

    await pressContinue();

    expect(await findHeading('Receipt')).toBeVisible();
  });

  test('Retry captures a late authorization without reading the card again', async () => {
    const { phone, backend, records } = await openQuickSale();
    await declineCard(phone);
    backend.presentCard(records.payments[0].clientSecret, 'success');
    const collectCard = jest.spyOn(phone.cardTerminal, 'collectCard');

    await pressButton('Retry');

    await findHeading('Receipt');
    expect(collectCard).not.toHaveBeenCalled();
  });

  test('is polled under "Checking payment" when the confirm response is lost', async () => {
    const { phone } = await openQuickSale();
    phone.network.injectFault('POST /payments/confirm', 'lose-response');

    await pressContinue();

    expect(await findHeading('Checking payment')).toBeVisible();
    expect(await findHeading('Receipt')).toBeVisible();
  });

  test.each([
    ['void', 'Invoice voided'],
    ['paid', 'Invoice already paid'],
  ] as const)(
    'is a Failure when the invoice becomes %s during collection',
    async (status, expectedTitle) => {
      const { phone, tenant, invoice } = await openInvoicePayment();
      await startCollection(phone, 'wait');

      tenant.updateInvoice(invoice.id, { status });
      phone.cardTerminal.presentWaitingCard('success');

      expect(await findHeading(expectedTitle)).toBeVisible();
      expect(screen.getByText('$100.00 was not charged.')).toBeVisible();
    },
  );

  test('Change amount offers the new balance after a colleague paid part of the invoice', async () => {
    const { tenant, invoice } = await openInvoicePayment();
    tenant.updateInvoice(invoice.id, { paidCents: 3000 });

    await pressContinue();
    await pressButton('Change amount');

    expect(await screen.findByDisplayValue('$70.00')).toBeVisible();
  });
});

describe('an unknown outcome', () => {
  test('says not to charge again and offers no other method', async () => {
    const { phone } = await openQuickSale();

    await reachUnknownOutcome(phone, 'lose-response');

    expect(screen.getByText("$5.00 may have been charged. Don't charge again.")).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Change method' })).toBeNull();
  });

  test.each(['lose-response', 'drop-request'] as const)(
    'Retry checks the same payment after %s',
    async fault => {
      const { phone, records } = await openQuickSale();
      await reachUnknownOutcome(phone, fault);

      await pressButton('Retry');

      await findHeading('Receipt');
      expect(records.payments).toMatchObject([{ state: { status: 'succeeded' } }]);
    },
  );

  test('Back is ignored while the payment is being checked', async () => {
    const { phone } = await openQuickSale();
    phone.network.injectFault('POST /payments/confirm', 'drop-request', Infinity);
    await pressContinue();
    await findHeading('Checking payment');

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: 'Checking payment' })).toBeVisible();
  });
});

describe('Collect', () => {
  test("shows the reader's prompt", async () => {
    const { phone } = await openQuickSale();
    await startCollection(phone, 'wait');

    act(() => phone.cardTerminal.emitEvent({ type: 'promptChanged', prompt: 'multiple_cards' }));

    expect(await screen.findByText('Hold only one card at a time')).toBeVisible();
  });

  test('Back cancels the collection, and the next attempt works', async () => {
    const { phone } = await openQuickSale();
    await startCollection(phone, 'wait');

    await pressHardwareBack();
    await pressContinue();

    expect(await findHeading('Receipt')).toBeVisible();
  });

  test('Cancel abandons a terminal call that never returns, and the next attempt works', async () => {
    const { phone } = await openQuickSale();
    await startCollection(phone, 'hang');

    await pressButton('Cancel');
    await pressContinue();

    expect(await findHeading('Receipt')).toBeVisible();
  });

  test('a collection that never returns times out, and Retry works', async () => {
    const { phone } = await openQuickSale();
    await startCollection(phone, 'hang');

    await advanceTime(120_000);
    await findHeading('Timed out');
    await pressButton('Retry');

    expect(await findHeading('Receipt')).toBeVisible();
  });

  test('an authorization that never returns is decided by the server', async () => {
    const { phone, backend, records } = await openQuickSale();
    jest.spyOn(phone.cardTerminal, 'authorizeCard').mockReturnValue(new Promise(() => {}));
    await pressContinue();
    await findHeading('Processing');
    backend.presentCard(records.payments[0].clientSecret, 'success');

    await advanceTime(60_000);

    expect(await findHeading('Receipt')).toBeVisible();
  });
});
