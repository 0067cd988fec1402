import { act, renderHook } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { SimulatedPhone, startPhoneOnFakeBackend } from '../../tests/sync/simulated-phone';
import { useSessionLifecycle } from './use-session-lifecycle';

jest.useFakeTimers();

function flushPromises() {
  return act(() => jest.advanceTimersByTimeAsync(0));
}

function returnToForeground() {
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  onAppStateChange('active');
  return flushPromises();
}

/** Mounts the hook on a phone that has a stored session. */
async function renderLifecycle(configureServices) {
  const { phone: previousRun, tenant } = await startPhoneOnFakeBackend();
  previousRun.killApp();
  configureServices?.(previousRun.services);
  const phone = new SimulatedPhone(previousRun.services);
  const { unmount } = renderHook(useSessionLifecycle, {
    wrapper: ({ children }) => createElement(Provider, { store: phone.store }, children),
  });
  return { phone, tenant, unmount };
}

test('syncs when the app returns to the foreground', async () => {
  const { phone, tenant } = await renderLifecycle();
  await flushPromises();
  const contact = tenant.addContact();

  await returnToForeground();

  expect(await phone.searchContacts('')).toEqual([contact]);
});

test('keeps the tokens when Android unmounts the app', async () => {
  const { phone, unmount } = await renderLifecycle();
  await flushPromises();

  unmount();
  await flushPromises();

  expect(await phone.services.keychain.readSecret()).not.toBeNull();
});

test('leaves no session running when it is unmounted during the restore', async () => {
  const { phone, unmount } = await renderLifecycle();

  unmount();
  await flushPromises();

  expect(phone.state.session.status).toBe('signedOut');
});

describe('after a keychain read fails at launch', () => {
  async function renderAfterFailure() {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const setup = await renderLifecycle(({ keychain }) => {
      jest.spyOn(keychain, 'readSecret').mockRejectedValueOnce(new Error('Locked'));
    });
    await flushPromises();
    return setup;
  }

  test('a return to the foreground restores the session', async () => {
    const { phone } = await renderAfterFailure();

    await returnToForeground();

    expect(phone.state.session.status).toBe('signedIn');
  });

  test('a return to the foreground keeps the session of a new sign-in', async () => {
    const { phone, tenant } = await renderAfterFailure();
    await phone.signIn(tenant.credentials);
    const { session } = phone;

    await returnToForeground();

    expect(phone.session).toBe(session);
  });

  test('a sign-in stops the session that was restored during its request', async () => {
    const { phone, tenant } = await renderAfterFailure();
    const releaseResponse = phone.network.holdNextResponse('POST /auth/login');
    const signIn = phone.signIn(tenant.getCredentials(tenant.addStaffUser()));
    await returnToForeground();
    const restoredSession = phone.session;

    releaseResponse();
    await signIn;

    expect(restoredSession.signal.aborted).toBe(true);
  });
});
