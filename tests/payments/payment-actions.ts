import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import type { FakePhone } from '../../dev/services/fake-phone';
import { createTestTenant } from '../support/fake-tenant';
import { advanceTime, renderApp } from '../support/render-app';
import { fillField, openContact, openTab, pressButton } from '../support/screen-actions';

type ConfigurePhone = (phone: FakePhone) => void;

export const READER_SERIAL_NUMBER = 'STRM26138003393';

const backListeners = new Set<() => boolean | null | undefined>();

beforeEach(() => {
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener: () => boolean) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
});

/** Presses Android's back button. */
export async function pressHardwareBack() {
  await act(async () => [...backListeners].reverse().some(listener => listener()));
}

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

export function pressContinue() {
  return pressButton(/^Continue/);
}

export async function selectMethod(name: 'Tap on phone' | 'Card reader' | 'Cash' | 'Check') {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function recordCash() {
  await selectMethod('Cash');
  await pressContinue();
  await pressButton('Record cash');
}

/** Opens the amount form for invoice 2027-014 of Ana Ruiz, which has a balance of $100.00. */
export async function openInvoicePayment(configurePhone?: ConfigurePhone) {
  const tenant = createTestTenant();
  const contact = tenant.addContact({ email: 'ana@brightbakery.example' });
  const invoice = tenant.addInvoice({
    contactId: contact.id,
    number: '2027-014',
    totalCents: 10_000,
  });
  const app = await renderApp({ tenant, configurePhone });
  await openContact('Ana Ruiz');
  await pressButton('Pay invoice 2027-014');
  await screen.findByLabelText('Amount');
  return { ...app, records: tenant.records, contact, invoice };
}

/** Opens Quick sale and enters $5.00. */
export async function openQuickSale(configurePhone?: ConfigurePhone) {
  const app = await renderApp({ configurePhone });
  await pressButton('Quick sale');
  await fillField('Amount', '5');
  return { ...app, records: app.tenant.records };
}

export async function openCardReader(configurePhone?: ConfigurePhone) {
  const app = await renderApp({ configurePhone });
  await openTab('More');
  await pressButton('Card reader');
  return app;
}

/** Pairs a reader from the Card reader screen. */
export async function pairReader(serialNumber = READER_SERIAL_NUMBER) {
  await pressButton('Scan for readers');
  await pressButton(serialNumber);
}

/** Submits the amount form with a card that is declined. */
export async function declineCard(phone: FakePhone) {
  phone.cardTerminal.nextOutcome = 'decline';
  await pressContinue();
  await findHeading('Card declined');
}

/** Submits the amount form, and fails every confirm request with `fault` until the polling ends. */
export async function reachUnknownOutcome(
  phone: FakePhone,
  fault: 'drop-request' | 'lose-response',
) {
  phone.network.injectFault('POST /payments/confirm', fault, Infinity);
  await pressContinue();
  await findHeading('Checking payment');
  await advanceTime(20_000);
  await findHeading('Not confirmed yet');
  phone.network.clearFaults();
}
