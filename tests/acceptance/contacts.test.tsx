import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestTenant } from '../support/fake-tenant';
import { renderApp } from '../support/render-app';
import {
  addNote,
  fillField,
  openContact,
  openTab,
  pressButton,
  submitCredentials,
} from '../support/screen-actions';

test('check 1: signing in to an empty tenant shows the empty Home screen', async () => {
  const { tenant } = await renderApp({ isSignedIn: false });

  await submitCredentials(tenant.credentials);

  expect(await screen.findByText('No events today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New contact' })).toBeOnTheScreen();
});

test('check 2: a created contact is found by company, with no status or balance', async () => {
  const tenant = createTestTenant();
  tenant.addContact({ firstName: 'Dwight', lastName: 'Wright' });
  await renderApp({ tenant });
  await pressButton('New contact');
  await fillField('First name', 'Ana');
  await fillField('Last name', 'Ruiz');
  await fillField('Company', 'Bright Bakery');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Ana Ruiz' });

  await openTab('Contacts');
  await screen.findByText('Dwight Wright');
  await fillField('Search contacts', 'bright');
  await waitFor(() => expect(screen.queryByText('Dwight Wright')).not.toBeOnTheScreen());
  await pressButton('Ana Ruiz');

  expect(await screen.findByText('$0.00')).toBeOnTheScreen();
  expect(screen.getByText('None')).toBeOnTheScreen();
});

test('check 3: an inline phone edit shows when the record is reopened', async () => {
  const tenant = createTestTenant();
  tenant.addContact({ phone: '(555) 010-0188' });
  await renderApp({ tenant });
  await openContact('Ana Ruiz');

  await pressButton('Edit phone');
  await fillField('Phone', '555 0100 22');
  await pressButton('Save');
  await screen.findByText('Contact saved');
  await pressButton('Back');
  await pressButton('Ana Ruiz');

  expect(await screen.findByText('555 0100 22')).toBeOnTheScreen();
  expect(tenant.records.contacts).toMatchObject([{ phone: '555 0100 22' }]);
});

test("check 4: a note shows to a second staff user with its author's name", async () => {
  const tenant = createTestTenant();
  tenant.addContact();
  const colleague = tenant.addStaffUser({ displayName: 'Chris Wu' });
  await renderApp({ tenant });
  await openContact('Ana Ruiz');
  await addNote('Opening a second shop');
  await waitFor(() => expect(tenant.records.notes).toHaveLength(1));
  await openTab('More');
  await pressButton('Sign out');

  await submitCredentials(tenant.getCredentials(colleague));
  await openContact('Ana Ruiz');

  expect(await screen.findByText('Opening a second shop')).toBeOnTheScreen();
  expect(screen.getByText('Dana Whitfield · Today, 10:00 AM')).toBeOnTheScreen();
});

test('check 12: a note added offline syncs on reconnect and leaves the queue', async () => {
  const tenant = createTestTenant();
  tenant.addContact();
  const { phone } = await renderApp({ tenant });
  act(() => phone.network.setCondition('offline'));
  await openContact('Ana Ruiz');
  await addNote('Opening a second shop');
  await screen.findByText('Offline · 1 change waiting to sync');

  act(() => phone.network.setCondition('online'));
  await openTab('More');
  await pressButton('Sync');

  expect(await screen.findByText('No changes waiting')).toBeOnTheScreen();
  expect(tenant.records.notes).toMatchObject([{ body: 'Opening a second shop' }]);
});
