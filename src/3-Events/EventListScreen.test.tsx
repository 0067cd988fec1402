import { screen } from '@testing-library/react-native';

import { openCheckIn } from '../../tests/support/event-actions';
import { createTestTenant } from '../../tests/support/fake-tenant';
import { renderApp } from '../../tests/support/render-app';
import { openTab, pressButton, submitCredentials } from '../../tests/support/screen-actions';

test('groups events by their local start date', async () => {
  const tenant = createTestTenant();
  tenant.addEvent({ name: 'Gala', startsAt: new Date(2027, 0, 7, 23, 0).toISOString() });
  tenant.addEvent({ name: 'Mixer', startsAt: new Date(2027, 0, 8, 19, 0).toISOString() });
  tenant.addEvent({ name: 'Breakfast', startsAt: new Date(2027, 0, 9, 0, 30).toISOString() });
  await renderApp({ tenant });

  await openTab('Events');

  const texts = await screen.findAllByText(/^(Today|Upcoming|Yesterday|Gala|Mixer|Breakfast)$/);
  expect(texts.map(text => text.props.children)).toEqual([
    'Today',
    'Mixer',
    'Upcoming',
    'Breakfast',
    'Yesterday',
    'Gala',
  ]);
});

test('counts a check-in that is still queued', async () => {
  const { scanCode } = await openCheckIn([{ qrCode: 'A' }, {}], {
    configurePhone: phone => phone.network.setCondition('offline'),
  });
  await scanCode('A');

  await pressButton('Back');

  expect(await screen.findByText('1 checked in · 2 registered')).toBeVisible();
});

test('shows the empty state for a tenant without events', async () => {
  await renderApp();

  await openTab('Events');

  expect(await screen.findByText('No upcoming events')).toBeVisible();
});

test('asks for a connection when the events have never been downloaded', async () => {
  const { tenant } = await renderApp({
    isSignedIn: false,
    configurePhone: phone => phone.network.injectFault('GET /events', 'drop-request', Infinity),
  });
  await submitCredentials(tenant.credentials);

  await openTab('Events');

  expect(await screen.findByText('Not on this phone yet')).toBeVisible();
});
