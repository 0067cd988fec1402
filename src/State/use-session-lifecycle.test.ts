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

/** Mounts the hook on a phone that has a stored session. */
async function renderLifecycle() {
  const { phone: previousRun, tenant } = await startPhoneOnFakeBackend();
  previousRun.killApp();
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
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  onAppStateChange('active');
  await flushPromises();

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
