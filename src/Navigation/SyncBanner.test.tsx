import { act, screen, waitFor } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../tests/support/render-app';
import { submitCredentials } from '../../tests/support/screen-actions';

test.each(['offline', 'captive-portal'] as const)(
  'shows "Offline" when the network is %s',
  async condition => {
    await renderApp({ configurePhone: phone => phone.network.setCondition(condition) });

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  },
);

test('is removed on reconnect', async () => {
  const { phone } = await renderApp();
  act(() => phone.network.setCondition('offline'));
  await screen.findByText('Offline');

  act(() => phone.network.setCondition('online'));

  await waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen());
});

test('shows the contact count between the pages of the first download', async () => {
  const { phone, tenant } = await renderApp({ isSignedIn: false });
  for (let index = 0; index < 501; index++) {
    tenant.addContact();
  }
  const releaseFirstPage = phone.network.holdNextResponse('GET /contacts/changes');
  await submitCredentials(tenant.credentials);
  await advanceTime(0);
  phone.network.holdNextResponse('GET /contacts/changes');

  releaseFirstPage();

  expect(await screen.findByText('Downloading contacts · 500 so far')).toBeOnTheScreen();
});
