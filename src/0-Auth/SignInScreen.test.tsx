import { screen } from '@testing-library/react-native';

import { createTestTenant } from '../../tests/support/fake-tenant';
import { renderApp } from '../../tests/support/render-app';
import { fillField, pressButton, submitCredentials } from '../../tests/support/screen-actions';

function renderSignIn() {
  return renderApp({ isSignedIn: false });
}

test('reports a wrong password', async () => {
  const { tenant } = await renderSignIn();

  await submitCredentials({ ...tenant.credentials, password: 'wrong' });

  expect(await screen.findByRole('alert')).toHaveTextContent('Incorrect credentials');
});

test.each(['offline', 'captive-portal'] as const)(
  'reports a missing connection when the network is %s',
  async condition => {
    const { phone, tenant } = await renderSignIn();
    phone.network.setCondition(condition);

    await submitCredentials(tenant.credentials);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'No connection; sign-in needs internet',
    );
  },
);

test.each([
  [503, 'membership_system_unavailable', /membership system isn't responding/],
  [429, 'rate_limited', /Too many attempts/],
])('explains status %i with code %s', async (status, code, expectedMessage) => {
  const { phone, tenant } = await renderSignIn();
  phone.network.injectFault('POST /auth/login', { status, body: { code, message: code } });

  await submitCredentials(tenant.credentials);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('sends no request while a field is empty', async () => {
  const { phone } = await renderSignIn();

  await submitCredentials({ username: 'dana', password: '' });

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your password');
  expect(phone.network.getRequests('POST /auth/login')).toEqual([]);
});

test('trims the username and sends the password verbatim', async () => {
  const { phone } = await renderSignIn();

  await submitCredentials({ username: ' dana ', password: ' secret ' });

  await screen.findByRole('alert');
  expect(phone.network.getRequests('POST /auth/login')).toMatchObject([
    { body: { username: 'dana', password: ' secret ' } },
  ]);
});

test('asks for the organization when two tenants have the username', async () => {
  const { backend, tenant } = await renderSignIn();
  const otherTenant = createTestTenant({ slug: 'hillcrest', name: 'Hillcrest Association' });
  otherTenant.addStaffUser({ authSubject: tenant.credentials.username });
  backend.addTenant(otherTenant.records);
  await submitCredentials(tenant.credentials);

  await fillField('Organization code', 'hillcrest');
  await pressButton('Sign in');

  expect(await screen.findByText(/Hillcrest Association/)).toBeOnTheScreen();
});

test('reveals the password on request', async () => {
  await renderSignIn();

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('explains the sign-out after a refused refresh', async () => {
  const { backend, restartApp } = await renderApp();
  backend.auth.revokeSessions();

  await restartApp();

  expect(await screen.findByRole('alert')).toHaveTextContent(/You were signed out/);
});
