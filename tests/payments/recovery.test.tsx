import { act, screen, waitFor } from '@testing-library/react-native';

import type { NetworkFault } from '../../dev/services/fake-network';
import { advanceTime } from '../support/render-app';
import { openTab, pressButton, submitCredentials } from '../support/screen-actions';
import {
  declineCard,
  findHeading,
  openQuickSale,
  pressContinue,
  pressHardwareBack,
  reachUnknownOutcome,
  recordCash,
} from './payment-actions';

const STATUS_ROUTE = /^GET \/payments\//;

/** Kills and launches the app while the confirm request of a $5.00 sale is held by `fault`. */
async function restartDuringConfirm(fault: NetworkFault) {
  const app = await openQuickSale();
  app.phone.network.injectFault('POST /payments/confirm', fault);
  await pressContinue();
  await findHeading('Processing');
  await advanceTime(1000);
  await app.restartApp();
  return app;
}

/** Leaves an authorized $5.00 sale whose outcome the server cannot report. */
async function leaveUnknownOutcome() {
  const app = await openQuickSale();
  await reachUnknownOutcome(app.phone, 'drop-request');
  app.phone.network.injectFault(STATUS_ROUTE, { status: 500 }, Infinity);
  await pressButton('Close');
  return app;
}

describe('the launch after a kill that followed authorization', () => {
  test('asks before it captures', async () => {
    const { records } = await restartDuringConfirm('hang-request');

    await findHeading('Finish this payment?');

    expect(records.transactions).toEqual([]);
  });

  test('captures on Complete', async () => {
    const { records } = await restartDuringConfirm('hang-request');

    await pressButton('Complete');

    await findHeading('Receipt');
    expect(records.transactions).toMatchObject([{ amountCents: 500 }]);
  });

  test('releases the authorization on Cancel payment', async () => {
    const { records } = await restartDuringConfirm('hang-request');

    await pressButton('Cancel payment');

    expect(await screen.findByText('$5.00 was not charged.')).toBeVisible();
    expect(records.payments).toMatchObject([{ state: { status: 'failed' } }]);
  });

  test('repeats a failed cancellation on Retry, instead of capturing', async () => {
    const { phone, records } = await restartDuringConfirm('hang-request');
    phone.network.injectFault(/cancel$/, 'drop-request');
    await pressButton('Cancel payment');

    await pressButton('Retry');

    await findHeading('Payment not completed');
    expect(records.transactions).toEqual([]);
  });

  test('ignores Back until staff decide', async () => {
    await restartDuringConfirm('hang-request');
    await findHeading('Finish this payment?');

    await pressHardwareBack();

    expect(await screen.findByText('Complete or cancel this payment first')).toBeOnTheScreen();
  });
});

describe('the next launch', () => {
  test('shows Receipt after a kill that followed capture', async () => {
    await restartDuringConfirm('hang-response');

    expect(await findHeading('Receipt')).toBeVisible();
  });

  test('reports no charge after a kill during Collect', async () => {
    const { phone, restartApp } = await openQuickSale();
    phone.cardTerminal.nextOutcome = 'wait';
    await pressContinue();
    await findHeading('Present card');

    await restartApp();

    expect(await screen.findByText('$5.00 was not charged.')).toBeVisible();
  });

  test('offers to record cash whose request never arrived', async () => {
    const { phone, records, restartApp } = await openQuickSale();
    phone.network.injectFault('POST /transactions', 'drop-request');
    await recordCash();
    await findHeading('Not confirmed yet');

    await restartApp();
    await pressButton('Complete');

    await findHeading('Receipt');
    expect(records.transactions).toMatchObject([{ method: 'cash', amountCents: 500 }]);
  });

  test('does not check a payment whose Receipt was closed', async () => {
    const { phone, restartApp } = await openQuickSale();
    await pressContinue();
    await pressButton('Done');
    await advanceTime(0);

    await restartApp();
    await advanceTime(1000);

    expect(phone.network.getRequests(STATUS_ROUTE)).toEqual([]);
  });
});

describe('on reconnect', () => {
  test('a captured payment that staff left unconfirmed shows Receipt', async () => {
    const { phone } = await openQuickSale();
    await reachUnknownOutcome(phone, 'lose-response');
    act(() => phone.network.setCondition('offline'));
    await pressButton('Close');
    await screen.findByText('No events today');

    act(() => phone.network.setCondition('online'));

    expect(await findHeading('Receipt')).toBeVisible();
  });

  test('a declined payment that staff left offline is canceled without a prompt', async () => {
    const { phone, records } = await openQuickSale();
    await declineCard(phone);
    act(() => phone.network.setCondition('offline'));
    await pressButton('Close');
    await advanceTime(0);

    act(() => phone.network.setCondition('online'));

    await waitFor(() => expect(records.payments).toMatchObject([{ state: { status: 'failed' } }]));
    expect(screen.getByText('No events today')).toBeVisible();
  });
});

describe('while an outcome stays unknown', () => {
  test('the amount form warns against taking the payment again', async () => {
    await leaveUnknownOutcome();

    await pressButton('Quick sale');

    expect(
      await screen.findByText("$5.00 may have gone through. Don't take it again."),
    ).toBeVisible();
  });

  test('the payment is checked again without a reconnect', async () => {
    const { phone } = await leaveUnknownOutcome();
    await advanceTime(0);

    phone.network.clearFaults();

    expect(await findHeading('Finish this payment?')).toBeVisible();
  });

  test("sign-out keeps the payment for the same user's next sign-in", async () => {
    const { phone, tenant } = await leaveUnknownOutcome();
    await openTab('More');
    await pressButton('Sign out');
    await pressButton('Sign out anyway');
    phone.network.clearFaults();

    await submitCredentials(tenant.credentials);

    expect(await findHeading('Finish this payment?')).toBeVisible();
  });
});
