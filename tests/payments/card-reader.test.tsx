import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestTenant } from '../support/fake-tenant';
import { advanceTime, renderApp } from '../support/render-app';
import { fillField, openTab, pressButton, submitCredentials } from '../support/screen-actions';
import {
  findHeading,
  openCardReader,
  pairReader,
  pressContinue,
  READER_SERIAL_NUMBER,
} from './payment-actions';

const OPTIONAL_UPDATE_SERIAL_NUMBER = 'STRM26138007741';
const REQUIRED_UPDATE_SERIAL_NUMBER = 'CHB204909005120';

async function openPairedReader() {
  const app = await openCardReader();
  await pairReader();
  await screen.findByText('Connected · 82% battery');
  return app;
}

describe('scanning', () => {
  test('lists the readers in range', async () => {
    await openCardReader();

    await pressButton('Scan for readers');

    expect(
      await screen.findAllByRole('button', { name: /Stripe Reader M2|BBPOS Chipper 2X/ }),
    ).toHaveLength(3);
  });

  test('ends with advice after 60 seconds', async () => {
    const { phone } = await openCardReader();
    phone.cardTerminal.readersInRange = [];

    await pressButton('Scan for readers');
    await advanceTime(60_000);

    expect(await screen.findByText(/^Didn't see your reader/)).toBeVisible();
  });

  test('stops when the screen closes', async () => {
    const { phone } = await openCardReader();
    await pressButton('Scan for readers');
    await screen.findByText(READER_SERIAL_NUMBER);

    await pressButton('Back');

    await waitFor(() => expect(phone.cardTerminal.isDiscovering).toBe(false));
  });

  test.each([
    ['bluetooth', 'Allow Bluetooth'],
    ['location', 'Allow location'],
  ] as const)(
    'explains a denied %s permission and links to Settings',
    async (name, expectedTitle) => {
      const { phone } = await openCardReader(({ permissions }) =>
        permissions.setGranted(name, false),
      );

      await pressButton('Scan for readers');
      await pressButton('Open Settings');

      expect(screen.getByText(expectedTitle)).toBeVisible();
      expect(phone.permissions.openSettingsCount).toBe(1);
    },
  );

  test('is disabled offline', async () => {
    await openCardReader(phone => phone.network.setCondition('offline'));

    expect(await screen.findByRole('button', { name: 'Scan for readers' })).toBeDisabled();
  });

  test('shows why a connection failed', async () => {
    const { phone } = await openCardReader();
    phone.cardTerminal.nextConnectError = 'reader_busy';

    await pairReader();

    expect(await screen.findByText('Reader is busy')).toBeVisible();
  });
});

describe('a paired reader', () => {
  test('is the default method of the next payment', async () => {
    const { tenant } = await openPairedReader();
    await pressButton('Done');
    await openTab('Home');

    await pressButton('Quick sale');
    await fillField('Amount', '5');
    await pressContinue();

    await findHeading('Receipt');
    expect(tenant.records.transactions).toMatchObject([{ method: 'reader' }]);
  });

  test('reconnects after a restart', async () => {
    const { restartApp } = await openPairedReader();

    await restartApp();
    await openTab('More');
    await pressButton('Card reader');

    expect(await screen.findByText('Connected · 82% battery')).toBeVisible();
  });

  test('is reported as not found when it is out of range', async () => {
    const { phone } = await openPairedReader();
    phone.cardTerminal.readersInRange = [];
    await act(() => phone.cardTerminal.disconnectReader());

    await pressButton('Connect');
    await advanceTime(15_000);

    expect(await screen.findByText('Reader not found')).toBeVisible();
  });

  test("shows the terminal's own reconnection", async () => {
    const { phone } = await openPairedReader();

    act(() => phone.cardTerminal.emitEvent({ type: 'reconnectStarted' }));

    expect(await screen.findByText('Reconnecting…')).toBeVisible();
  });

  test('warns of a low battery', async () => {
    const { phone } = await openPairedReader();

    act(() => phone.cardTerminal.emitEvent({ type: 'batteryChanged', batteryLevel: 0.1 }));

    expect(await screen.findByText('Battery is low')).toBeVisible();
  });

  test('is disconnected when it is forgotten', async () => {
    const { phone } = await openPairedReader();

    await pressButton('Forget this reader');

    await findHeading('No reader paired');
    expect(phone.cardTerminal.connection).toBeNull();
  });

  test('and its token do not carry over to the next organization', async () => {
    const { phone, backend } = await openPairedReader();
    const otherTenant = createTestTenant();
    backend.addTenant(otherTenant.records);
    await pressButton('Done');

    await pressButton('Sign out');
    await submitCredentials(otherTenant.credentials);
    await openTab('More');

    expect(await screen.findByText('Not paired')).toBeVisible();
    expect(phone.cardTerminal).toMatchObject({ connection: null, connectionToken: null });
  });
});

describe('a firmware update', () => {
  test('that is optional is installed on request', async () => {
    await openCardReader();
    await pairReader(OPTIONAL_UPDATE_SERIAL_NUMBER);

    await pressButton('Install update');

    expect(await screen.findByText('Reader updated')).toBeOnTheScreen();
    expect(screen.queryByText('Update available')).toBeNull();
  });

  test('shows its progress', async () => {
    const { phone } = await openPairedReader();

    act(() => phone.cardTerminal.emitEvent({ type: 'updateProgressed', progress: 0.4 }));

    expect(await screen.findByText('Updating the reader · 40%')).toBeVisible();
  });

  test("keeps the offer's time estimate while it installs", async () => {
    const { phone } = await openCardReader();
    await pairReader(OPTIONAL_UPDATE_SERIAL_NUMBER);
    await screen.findByText(/^It takes up to 2 minutes/);

    act(() => phone.cardTerminal.emitEvent({ type: 'updateProgressed', progress: 0.4 }));

    expect(await screen.findByText(/This can take up to 2 minutes/)).toBeVisible();
  });

  test('that is required asks for a charged battery', async () => {
    const { phone } = await openCardReader();
    phone.cardTerminal.readersInRange.forEach(reader => (reader.batteryLevel = 0.3));

    await pairReader(REQUIRED_UPDATE_SERIAL_NUMBER);

    expect(
      await screen.findByText('It needs at least 50% battery to install an update.'),
    ).toBeVisible();
  });
});

describe('Supported devices', () => {
  async function openSupportedDevices(isSupported: boolean) {
    await renderApp({ configurePhone: phone => phone.deviceInfo.setTapToPaySupport(isSupported) });
    await openTab('More');
    await pressButton('Supported devices');
    await findHeading('Supported devices');
  }

  test.each([
    [true, 'This phone supports tap to pay'],
    [false, "This phone doesn't support tap to pay; use a card reader"],
  ])('states the result when tap-to-pay support is %s', async (isSupported, expectedText) => {
    await openSupportedDevices(isSupported);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('says that the reader is bought separately', async () => {
    await openSupportedDevices(true);

    expect(screen.getByText(/bought separately/)).toBeVisible();
  });
});
