import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestTenant } from '../../tests/support/fake-tenant';
import { advanceTime, renderApp } from '../../tests/support/render-app';
import {
  fillField,
  openTab,
  pressButton,
  submitCredentials,
} from '../../tests/support/screen-actions';

async function renderSearch(tenant = createTestTenant()) {
  tenant.addContact({ company: 'Bright Bakery', membershipStatus: 'lapsed' });
  const app = await renderApp({ tenant });
  await openTab('Contacts');
  await screen.findByText('Ana Ruiz');
  return app;
}

test('lists a contact with its company and status for an empty query', async () => {
  await renderSearch();

  expect(screen.getByRole('button', { name: 'Ana Ruiz' })).toHaveTextContent(
    /Bright Bakery.*Lapsed/,
  );
});

test('shows an empty state without contacts', async () => {
  await renderApp();

  await openTab('Contacts');

  expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
});

test('does not claim an empty list when the contacts failed to download', async () => {
  const { phone, tenant } = await renderApp({ isSignedIn: false });
  phone.network.injectFault('GET /contacts/changes', 'drop-request', Infinity);
  await submitCredentials(tenant.credentials);

  await openTab('Contacts');

  expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
});

test('queries the server only after 300 ms without a keystroke', async () => {
  const { phone } = await renderSearch();

  for (const query of ['b', 'br', 'bri']) {
    fireEvent.changeText(screen.getByLabelText('Search contacts'), query);
    await advanceTime(299);
  }
  await advanceTime(1);

  expect(phone.network.getRequests('GET /contacts')).toMatchObject([{ query: { q: 'bri' } }]);
});

test("merges the server's matches into the cached ones", async () => {
  const { tenant } = await renderSearch();
  tenant.addContact({ firstName: 'Luis', lastName: 'Ortega', company: 'Bright Bakery' });

  await fillField('Search contacts', 'bright');

  expect(await screen.findByText('Luis Ortega')).toBeOnTheScreen();
  expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
});

test('shows the cached result without waiting for a hanging request', async () => {
  const { phone } = await renderSearch();
  act(() => phone.network.setCondition('hanging'));

  await fillField('Search contacts', 'zzz');
  await advanceTime(300);

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('offers close matches below "No matches" for a misspelled query', async () => {
  await renderSearch();

  await fillField('Search contacts', 'brigth');

  expect(await screen.findByText('Close matches')).toBeOnTheScreen();
  const texts = screen.getAllByText(/matches$|Ana Ruiz/).map(text => text.props.children);
  expect(texts).toEqual(['No matches', 'Close matches', 'Ana Ruiz']);
});

test('carries the query into the form from "Create contact"', async () => {
  await renderSearch();
  await fillField('Search contacts', 'omar bashir');

  await pressButton('Create contact');

  expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Omar');
  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Bashir');
});

test('loads one more page at the end of the list', async () => {
  const tenant = createTestTenant();
  for (let index = 0; index < 150; index++) {
    tenant.addContact({ lastName: `Smith ${index}` });
  }
  await renderSearch(tenant);
  const list = screen.UNSAFE_getByType(FlashList);
  expect(list.props.data).toHaveLength(50);

  fireEvent(list, 'endReached');
  await advanceTime(0);

  expect(list.props.data).toHaveLength(100);
});
