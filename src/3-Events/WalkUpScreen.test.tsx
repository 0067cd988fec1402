import { screen } from '@testing-library/react-native';

import { OFFLINE, openCheckIn } from '../../tests/support/event-actions';
import { createTestTenant } from '../../tests/support/fake-tenant';
import { advanceTime } from '../../tests/support/render-app';
import { fillField, pressButton } from '../../tests/support/screen-actions';

const FREE_TICKET = { name: 'Member', priceCents: 0 };
const PRICED_TICKET = { name: 'Guest', priceCents: 2500 };

async function openWalkUp(ticketTypes, { registrations = [], ...options } = {}) {
  const app = await openCheckIn(registrations, { eventFields: { ticketTypes }, ...options });
  await pressButton('Walk-up');
  await screen.findByRole('heading', { name: 'Walk-up' });
  return app;
}

async function pickContact(name) {
  await pressButton(/Existing contact/);
  await pressButton(name);
}

test('checks in a free walk-up while offline', async () => {
  await openWalkUp([FREE_TICKET], OFFLINE);

  await fillField('Name', 'Nora Bailey');
  await pressButton('Register and check in');

  expect(await screen.findByText('Nora Bailey checked in')).toBeVisible();
});

test('fills the form from a picked contact and links it', async () => {
  const tenant = createTestTenant();
  const fields = { company: 'Bright Bakery', email: 'ana@bright.example' };
  const contact = tenant.addContact(fields);
  const { backend } = await openWalkUp([FREE_TICKET], { tenant });

  await pickContact('Ana Ruiz');
  await pressButton('Register and check in');

  await screen.findByText('Ana Ruiz checked in');
  expect(backend.records.registrations).toMatchObject([{ ...fields, contactId: contact.id }]);
});

test('warns when the picked contact is already registered', async () => {
  const tenant = createTestTenant();
  const registrations = [{ name: 'Ana Ruiz', contactId: tenant.addContact().id }];
  await openWalkUp([FREE_TICKET], { tenant, registrations });

  await pickContact('Ana Ruiz');

  expect(await screen.findByText(/^Ana Ruiz is already on/)).toBeVisible();
});

test('asks before discarding typed text', async () => {
  await openWalkUp([FREE_TICKET]);
  await fillField('Name', 'Nora');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeVisible();
});

describe('validation', () => {
  test('requires a name', async () => {
    await openWalkUp([FREE_TICKET]);

    await pressButton('Register and check in');

    expect(await screen.findByText("Enter the attendee's name")).toBeVisible();
  });

  test('rejects a malformed email', async () => {
    await openWalkUp([FREE_TICKET]);

    await fillField('Email', 'nora@');
    await pressButton('Register and check in');

    expect(await screen.findByText('Enter a valid email address')).toBeVisible();
  });

  test('requires a choice between several ticket types', async () => {
    await openWalkUp([FREE_TICKET, PRICED_TICKET]);

    await fillField('Name', 'Nora Bailey');
    await pressButton('Register and check in');

    expect(await screen.findByText('Choose a ticket type')).toBeVisible();
  });
});

describe('ticket types', () => {
  test('exclude one whose price is unknown', async () => {
    await openWalkUp([{ priceCents: null }]);

    expect(screen.getByText('No walk-up tickets')).toBeVisible();
  });

  test('are only the free ones, with the reason, when payments are disabled', async () => {
    const tenant = createTestTenant({ paymentsEnabled: false });

    await openWalkUp([FREE_TICKET, PRICED_TICKET], { tenant });

    expect(screen.getByRole('radio')).toHaveTextContent(/Member/);
    expect(screen.getByText(/payments aren't enabled/)).toBeVisible();
  });
});

describe('a priced walk-up', () => {
  test('is blocked offline', async () => {
    await openWalkUp([PRICED_TICKET], OFFLINE);

    expect(screen.getByText('Payments need a connection')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Continue to payment' })).toBeDisabled();
  });

  test('keeps its text when the server fails', async () => {
    const { phone } = await openWalkUp([PRICED_TICKET]);
    phone.network.injectFault(/walk-ups$/, { status: 500 });

    await fillField('Name', 'Nora Bailey');
    await pressButton('Continue to payment');

    expect(await screen.findByText(/couldn't register this walk-up/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nora Bailey');
  });

  test('is registered once when submitted again after a lost response', async () => {
    const { phone, backend } = await openWalkUp([PRICED_TICKET]);
    phone.network.injectFault(/walk-ups$/, 'lose-response');
    await fillField('Name', 'Nora Bailey');
    await pressButton('Continue to payment');
    await advanceTime(5000);

    await pressButton('Continue to payment');

    await screen.findByRole('heading', { name: 'Walk-up payment' });
    expect(backend.records.registrations).toHaveLength(1);
  });
});

describe('a priced walk-up that is abandoned unpaid', () => {
  async function abandonPayment() {
    await openWalkUp([PRICED_TICKET]);
    await fillField('Name', 'Nora Bailey');
    await pressButton('Continue to payment');
    await screen.findByRole('heading', { name: 'Walk-up payment' });
    await pressButton(/^(Back|Close)$/);
    await screen.findByText('Ticket not paid yet');
  }

  test('is not counted', async () => {
    await abandonPayment();

    expect(screen.getByText('0 of 0 checked in')).toBeVisible();
  });

  test.each([
    ['its row', 'Unpaid'],
    ['its result', 'Pay'],
  ])('resumes payment from %s', async (_source, buttonName) => {
    await abandonPayment();

    await pressButton(buttonName);
    await pressButton(/^Continue/);
    await pressButton('Done');

    expect(await screen.findByText('Nora Bailey checked in')).toBeVisible();
  });
});
