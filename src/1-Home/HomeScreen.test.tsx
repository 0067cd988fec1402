import { screen } from '@testing-library/react-native';

import { createTestTenant } from '../../tests/support/fake-tenant';
import { advanceTime, renderApp } from '../../tests/support/render-app';
import {
  openContact,
  openTab,
  pressButton,
  submitCredentials,
} from '../../tests/support/screen-actions';
import * as eventQueries from '../Storage/events';

afterEach(() => jest.restoreAllMocks());

function createTenantWithEvent(localStartTime: string) {
  const tenant = createTestTenant();
  tenant.addEvent({ name: 'Winter Mixer', startsAt: new Date(localStartTime).toISOString() });
  return tenant;
}

test('lists an event that starts this evening', async () => {
  await renderApp({ tenant: createTenantWithEvent('2027-01-08T19:00') });

  expect(await screen.findByText('Winter Mixer')).toBeOnTheScreen();
});

test("omits tomorrow's event", async () => {
  await renderApp({ tenant: createTenantWithEvent('2027-01-09T00:30') });

  expect(await screen.findByText('No events today')).toBeOnTheScreen();
});

test("lists tomorrow's event once midnight has passed", async () => {
  await renderApp({ tenant: createTenantWithEvent('2027-01-09T08:00') });

  jest.setSystemTime(new Date('2027-01-09T00:00'));
  await advanceTime(60_000);

  expect(await screen.findByText('Winter Mixer')).toBeOnTheScreen();
});

test('opens with cached data when launched offline', async () => {
  await renderApp({
    tenant: createTenantWithEvent('2027-01-08T19:00'),
    configurePhone: phone => phone.network.setCondition('offline'),
  });

  expect(await screen.findByText('Winter Mixer')).toBeOnTheScreen();
});

test('does not claim an empty day when the events failed to download', async () => {
  const { phone, tenant } = await renderApp({ isSignedIn: false });
  phone.network.injectFault(/^GET /, 'drop-request', Infinity);

  await submitCredentials(tenant.credentials);

  expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
});

test('reports unreadable events above the tasks that it could read', async () => {
  const tenant = createTestTenant();
  tenant.addTask();

  await renderApp({
    tenant,
    configurePhone: () =>
      jest.spyOn(eventQueries, 'listLocalEvents').mockRejectedValue(new Error('disk I/O error')),
  });

  expect(await screen.findByText("Lapel couldn't load part of this page.")).toBeOnTheScreen();
});

test('lists open tasks and omits done tasks', async () => {
  const tenant = createTestTenant();
  tenant.addTask({ title: 'Drop off the decal' });
  tenant.addTask({ title: 'Order ribbon', done: true });

  await renderApp({ tenant });

  expect(await screen.findByText('Drop off the decal')).toBeOnTheScreen();
  expect(screen.queryByText('Order ribbon')).not.toBeOnTheScreen();
});

test('lists only the three tasks that are due first', async () => {
  const tenant = createTestTenant();
  for (const day of [14, 11, 13, 12]) {
    tenant.addTask({ dueDate: `2027-01-${day}` });
  }

  await renderApp({ tenant });

  const dueTexts = (await screen.findAllByText(/^Due /)).map(text => text.props.children);
  expect(dueTexts).toEqual(['Due Jan 11', 'Due Jan 12', 'Due Jan 13']);
});

test('opens the task list from "See all"', async () => {
  const tenant = createTestTenant();
  tenant.addTask();
  await renderApp({ tenant });

  await pressButton('See all');

  expect(await screen.findByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
});

test('lists only the contacts that were viewed', async () => {
  const tenant = createTestTenant();
  tenant.addContact({ firstName: 'Tom', lastName: 'Becker' });
  tenant.addContact({ firstName: 'Ana', lastName: 'Ruiz' });
  await renderApp({ tenant });
  await openContact('Ana Ruiz');

  await openTab('Home');

  expect(await screen.findByText(/Ruiz|Becker/)).toHaveTextContent('Ana Ruiz');
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with paymentsEnabled %s, shows %i "Quick sale" button',
  async (paymentsEnabled, buttonCount) => {
    await renderApp({ tenant: createTestTenant({ paymentsEnabled }) });

    await screen.findByText('No events today');
    expect(screen.queryAllByRole('button', { name: 'Quick sale' })).toHaveLength(buttonCount);
  },
);
