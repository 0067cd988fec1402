import { act, render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createFakeBackend } from '../../dev/fake-backend/fake-backend';
import type { FakePhone } from '../../dev/services/fake-phone';
import type { Credentials } from '../../src/Api/generated';
import { App } from '../../src/App';
import { downloadApi } from '../../src/State/download-endpoints';
import { closeSession, signIn } from '../../src/State/session-thunks';
import { createStore } from '../../src/State/store';
import { createTestTenant, type TestTenant } from './fake-tenant';
import { createFakeBackendPhone } from './test-phones';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// Every test that imports this file runs on fake timers, from 10:00 local time on Friday,
// 2027-01-08. `findBy` queries and `waitFor` advance them.
beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2027, 0, 8, 10, 0),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
});

interface RenderAppOptions {
  tenant?: TestTenant;
  /** True by default: the phone has signed in and synced before this launch. */
  isSignedIn?: boolean;
  /** Runs after that sign-in, just before the launch. */
  configurePhone?: (phone: FakePhone) => void;
}

async function storeSession(phone: FakePhone, credentials: Credentials) {
  const store = createStore(phone);
  expect(await store.dispatch(signIn(credentials))).toBeNull();
  await store.dispatch(downloadApi.endpoints.syncNow.initiate());
  await store.dispatch(closeSession());
}

/** Advances the fake timers, running the promises and renders that they start. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(phone: FakePhone) {
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={phone} />
    </SafeAreaProvider>,
  );
  await screen.findAllByRole('heading');
  await advanceTime(0);
}

/** Launches the whole app on a fake phone, against the fake backend. */
export async function renderApp({
  tenant = createTestTenant(),
  isSignedIn = true,
  configurePhone,
}: RenderAppOptions = {}) {
  const backend = createFakeBackend(tenant.records);
  const phone = createFakeBackendPhone(backend);
  // Loading sql.js takes real time, for which a query on fake timers would not wait.
  await (await phone.sqlite.openDatabase('preload.sqlite')).close();
  if (isSignedIn) {
    await storeSession(phone, tenant.credentials);
  }
  configurePhone?.(phone);
  await launchApp(phone);

  /** Simulates the process being killed, then launches the app on the same phone. */
  async function restartApp() {
    phone.sqlite.killConnections();
    screen.unmount();
    await launchApp(phone);
  }

  return { phone, tenant, backend, user: userEvent.setup(), restartApp };
}
