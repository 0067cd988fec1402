import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../support/screen-actions';
import {
  declineCard,
  findHeading,
  openInvoicePayment,
  openQuickSale,
  pressContinue,
  recordCash,
  selectMethod,
} from './payment-actions';

const CANCEL_ROUTE = /^POST \/payments\/.+\/cancel$/;

test('cash is recorded after its confirmation', async () => {
  const { records } = await openQuickSale();

  await recordCash();

  await findHeading('Receipt');
  expect(records.transactions).toMatchObject([{ method: 'cash', amountCents: 500 }]);
});

test('cash is not recorded when the confirmation is canceled', async () => {
  const { phone } = await openQuickSale();
  await selectMethod('Cash');
  await pressContinue();

  await pressButton('Cancel');

  expect(phone.network.getRequests('POST /transactions')).toEqual([]);
});

test('a check is recorded with its number', async () => {
  const { records } = await openQuickSale();
  await selectMethod('Check');
  await pressContinue();

  await fillField('Check number', '1042');
  await pressButton('Record check');

  expect(await screen.findByText('Check #1042')).toBeVisible();
  expect(records.transactions).toMatchObject([{ method: 'check', checkNumber: '1042' }]);
});

test('a check requires its number', async () => {
  await openQuickSale();
  await selectMethod('Check');
  await pressContinue();

  await pressButton('Record check');

  expect(await screen.findByText('Enter the check number')).toBeVisible();
});

test('a missing check number does not block another method', async () => {
  await openQuickSale();
  await selectMethod('Check');
  await pressContinue();
  await pressButton('Record check');
  await pressButton('Cancel');

  await recordCash();

  expect(await findHeading('Receipt')).toBeVisible();
});

test('Retry after a lost response records one transaction', async () => {
  const { phone, records } = await openQuickSale();
  phone.network.injectFault('POST /transactions', 'lose-response');
  await recordCash();
  await findHeading('Not confirmed yet');

  await pressButton('Retry');

  await findHeading('Receipt');
  expect(records.transactions).toHaveLength(1);
});

test('cash for a voided invoice is refused with the reason', async () => {
  const { tenant, invoice } = await openInvoicePayment();
  tenant.updateInvoice(invoice.id, { status: 'void' });

  await recordCash();

  expect(await findHeading('Invoice voided')).toBeVisible();
  expect(screen.getByText('$100.00 was not recorded.')).toBeVisible();
});

describe('after a card fails', () => {
  async function changeMethodAfterDecline() {
    const app = await openQuickSale();
    await declineCard(app.phone);
    await pressButton('Change method');
    return app;
  }

  test('cash is recorded once the card payment is failed', async () => {
    const { records } = await changeMethodAfterDecline();

    await recordCash();

    await findHeading('Receipt');
    expect(records.payments).toMatchObject([{ state: { status: 'failed' } }]);
    expect(records.transactions).toMatchObject([{ method: 'cash' }]);
  });

  test.each([
    ['gets no response', 'drop-request' as const],
    [
      'is still pending',
      { status: 200, body: { status: 'pending', pendingState: 'canceling', transaction: null } },
    ],
  ])('cash is not recorded while the cancellation %s', async (_case, fault) => {
    const { phone, records } = await changeMethodAfterDecline();
    phone.network.injectFault(CANCEL_ROUTE, fault);

    await recordCash();

    await findHeading('Earlier attempt still open');
    expect(records.transactions).toEqual([]);
  });

  test('cash is not recorded if the card payment turns out to have succeeded', async () => {
    const { tenant, records } = await changeMethodAfterDecline();
    tenant.addTransaction({ id: records.payments[0].id, method: 'tap' });

    await recordCash();

    expect(await screen.findByText('The cash was not recorded, so hand it back.')).toBeVisible();
    expect(records.transactions).toMatchObject([{ method: 'tap' }]);
  });
});
