import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { createTestTenant } from '../support/fake-tenant';
import { advanceTime, renderApp } from '../support/render-app';
import { fillField, openContact, openTab, pressButton } from '../support/screen-actions';
import {
  declineCard,
  findHeading,
  openInvoicePayment,
  openQuickSale,
  pressContinue,
  pressHardwareBack,
} from './payment-actions';

describe('the amount', () => {
  test("starts at the invoice's balance", async () => {
    await openInvoicePayment();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('$100.00');
  });

  test('shows the balance that will remain', async () => {
    await openInvoicePayment();

    await fillField('Amount', '40');

    expect(screen.getByText('Invoice 2027-014 · $60.00 will remain')).toBeVisible();
  });

  test('of 49 cents is refused for a card without a request', async () => {
    const { records } = await openInvoicePayment();

    await fillField('Amount', '0.49');
    await pressContinue();

    expect(await screen.findByText(/A card payment must be at least \$0\.50/)).toBeVisible();
    expect(records.payments).toEqual([]);
  });

  test('is kept after Change method', async () => {
    const { phone } = await openQuickSale();
    await declineCard(phone);

    await pressButton('Change method');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('$5.00');
  });
});

describe('a sale', () => {
  test('stores its description', async () => {
    const { records } = await openQuickSale();

    await fillField('Description', ' Raffle tickets ');
    await pressContinue();

    await findHeading('Receipt');
    expect(records.transactions).toMatchObject([{ description: 'Raffle tickets' }]);
  });

  test('is linked to the chosen contact', async () => {
    const tenant = createTestTenant();
    const contact = tenant.addContact();
    await renderApp({ tenant });
    await pressButton('Quick sale');
    await fillField('Amount', '5');

    await pressButton(/Choose a contact/);
    await pressButton('Ana Ruiz');
    await pressContinue();

    await findHeading('Receipt');
    expect(tenant.records.transactions).toMatchObject([{ contactId: contact.id }]);
  });

  test('is linked to the contact whose record started it', async () => {
    const tenant = createTestTenant();
    const contact = tenant.addContact();
    await renderApp({ tenant });
    await openContact('Ana Ruiz');

    await pressButton('Take payment');
    await fillField('Amount', '5');
    await pressContinue();

    await findHeading('Receipt');
    expect(tenant.records.transactions).toMatchObject([{ contactId: contact.id, invoiceId: null }]);
  });
});

describe('Back', () => {
  test('asks before discarding a typed amount', async () => {
    await openQuickSale();

    await pressHardwareBack();

    expect(await findHeading('Discard changes?')).toBeVisible();
  });

  test('closes an unchanged form', async () => {
    await openInvoicePayment();

    await pressHardwareBack();

    expect(await findHeading('Ana Ruiz')).toBeVisible();
  });
});

describe('tap to pay', () => {
  test('is replaced by a message on an unsupported phone', async () => {
    await openQuickSale(phone => phone.deviceInfo.setTapToPaySupport(false));

    expect(
      screen.getByText("This phone doesn't support tap to pay; use a card reader"),
    ).toBeVisible();
    expect(screen.queryByRole('radio', { name: 'Tap on phone' })).toBeNull();
  });

  test('is withdrawn once the terminal reports no support', async () => {
    const { phone } = await openQuickSale();
    phone.cardTerminal.supportsTapToPay = false;

    await pressContinue();
    await pressButton('Change method');

    expect(await screen.findByRole('radio', { name: 'Card reader' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Tap on phone' })).toBeNull();
  });

  test("carries Apple's label on its option and on Continue, only on iOS", async () => {
    await openQuickSale();

    expect(screen.queryAllByText('Tap to Pay on iPhone')).toHaveLength(
      Platform.OS === 'ios' ? 2 : 0,
    );
  });

  test('links to Settings when the location permission is denied', async () => {
    const { phone } = await openQuickSale();
    phone.permissions.setGranted('location', false);

    await pressContinue();
    await findHeading('Allow location');
    await pressButton('Open Settings');

    expect(phone.permissions.openSettingsCount).toBe(1);
  });

  test('does not initialize the terminal before the location permission is granted', async () => {
    const { phone } = await openQuickSale();

    await advanceTime(1000);

    expect(phone.cardTerminal.connectionToken).toBeNull();
  });

  test('connects while the form is open once the location permission is granted', async () => {
    const { phone } = await openQuickSale(({ permissions }) =>
      permissions.setGranted('location', true),
    );

    await advanceTime(0);

    expect(phone.cardTerminal.connection).toBe('tap');
  });
});

describe('gating', () => {
  test('Continue is disabled offline, with the reason', async () => {
    await openQuickSale(phone => phone.network.setCondition('offline'));

    expect(screen.getByText('Payments need a connection')).toBeVisible();
    expect(screen.getByRole('button', { name: /^Continue/ })).toBeDisabled();
  });

  test('Home has no Quick sale without paymentsEnabled', async () => {
    await renderApp({ tenant: createTestTenant({ paymentsEnabled: false }) });

    await screen.findByText('No events today');

    expect(screen.queryByRole('button', { name: 'Quick sale' })).toBeNull();
  });

  test('More has no payment links without paymentsEnabled', async () => {
    await renderApp({ tenant: createTestTenant({ paymentsEnabled: false }) });

    await openTab('More');

    await findHeading('More');
    expect(screen.queryByText(/Today's payments|Card reader|Supported devices/)).toBeNull();
  });

  test('payments_disabled from the server is shown as a Failure', async () => {
    const { records } = await openQuickSale();
    records.tenant = { ...records.tenant, paymentsEnabled: false };

    await pressContinue();

    expect(await findHeading('Payments are turned off')).toBeVisible();
  });
});

test("keeps the amount input's frame constant, since Android reselects its text on layout", async () => {
  await openInvoicePayment();
  const { width, height } = StyleSheet.flatten(screen.getByLabelText('Amount').props.style);

  await fillField('Amount', '1');

  expect(screen.getByLabelText('Amount')).toHaveStyle({ width, height });
});
