import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestTenant } from '../../tests/support/fake-tenant';
import { renderApp } from '../../tests/support/render-app';
import {
  addNote,
  openContact,
  openTab,
  pressButton,
  submitCredentials,
} from '../../tests/support/screen-actions';

test('shows the staff user and the organization', async () => {
  await renderApp();

  await openTab('More');

  expect(await screen.findByText('Dana Whitfield')).toBeOnTheScreen();
  expect(screen.getByText('dana@riverside.example\nRiverside Chamber')).toBeOnTheScreen();
});

test('hides the payment links when payments are disabled', async () => {
  await renderApp({ tenant: createTestTenant({ paymentsEnabled: false }) });

  await openTab('More');

  await screen.findByText('Sync');
  expect(screen.queryByText(/payments|reader|devices/i)).not.toBeOnTheScreen();
});

test('stays signed out after a restart', async () => {
  const { restartApp } = await renderApp();
  await openTab('More');
  await pressButton('Sign out');
  await screen.findByLabelText('Username');

  await restartApp();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('warns before signing out offline', async () => {
  const { phone } = await renderApp();
  act(() => phone.network.setCondition('offline'));
  await openTab('More');

  await pressButton('Sign out');

  expect(await screen.findByText(/signing in needs internet/)).toBeOnTheScreen();
});

describe('signing out with a pending action', () => {
  async function requestSignOut() {
    const tenant = createTestTenant();
    tenant.addContact();
    const app = await renderApp({ tenant });
    app.phone.network.injectFault('POST /notes', 'drop-request', Infinity);
    await openContact('Ana Ruiz');
    await addNote('Wants a decal');
    await openTab('More');
    await pressButton('Sign out');
    return app;
  }

  test('warns with the count of pending actions', async () => {
    await requestSignOut();

    expect(await screen.findByText(/^1 change won't reach your team/)).toBeOnTheScreen();
  });

  test("uploads the action at that user's next sign-in", async () => {
    const { phone, tenant } = await requestSignOut();
    await pressButton('Sign out anyway');
    await screen.findByLabelText('Username');
    phone.network.clearFaults();

    await submitCredentials(tenant.credentials);

    await waitFor(() => expect(tenant.records.notes).toMatchObject([{ body: 'Wants a decal' }]));
  });
});
