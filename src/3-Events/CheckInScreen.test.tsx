import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { getResultCard, OFFLINE, openCheckIn } from '../../tests/support/event-actions';
import { createTestTenant } from '../../tests/support/fake-tenant';
import { advanceTime } from '../../tests/support/render-app';
import { openTab, pressButton } from '../../tests/support/screen-actions';
import * as pendingActions from '../Storage/pending-actions';
import { palette } from '../theme';

const MARCUS = { name: 'Marcus Lee', company: 'Acme Tool', qrCode: 'A' };
const CAMERA_DENIED = { configurePhone: phone => phone.permissions.setGranted('camera', false) };

beforeEach(() => jest.clearAllMocks());

async function changeAppState(appState) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(appState)));
  await advanceTime(0);
}

describe.each([
  {
    status: 'registered',
    color: palette.success,
    haptic: 'success',
    announcement: 'Marcus Lee checked\u00A0in. Acme Tool · Member ticket',
  },
  {
    status: 'checked_in',
    color: palette.warning,
    haptic: 'warning',
    announcement: 'Marcus Lee. Already checked in at 10:00 AM by Dana Whitfield',
  },
  {
    status: 'cancelled',
    color: palette.error,
    haptic: 'error',
    announcement: 'Marcus Lee. Registration cancelled',
  },
])('the result for status $status', ({ status, color, haptic, announcement }) => {
  test('has its own color, haptic and announcement', async () => {
    const { phone, scanCode } = await openCheckIn([{ ...MARCUS, status }]);

    await scanCode('A');

    expect(screen.getByTestId('check-in-result')).toHaveStyle({ backgroundColor: color });
    expect(phone.haptics.playedHaptics).toEqual([haptic]);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(announcement);
  });
});

describe('the result', () => {
  test('stays until the next one', async () => {
    const { scanCode } = await openCheckIn([]);
    await scanCode('UNKNOWN');

    await advanceTime(120_000);

    expect(getResultCard().getByText('Code not found for this event')).toBeVisible();
  });

  test('is produced once for a code that stays in view', async () => {
    const { phone, scanCode } = await openCheckIn([MARCUS]);

    for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
      await scanCode('A');
      await advanceTime(100);
    }

    expect(phone.haptics.playedHaptics).toEqual(['success']);
  });

  test('is produced again once the code has been out of view for 2 seconds', async () => {
    const { scanCode } = await openCheckIn([MARCUS]);
    await scanCode('A');

    await advanceTime(2000);
    await scanCode('A');

    expect(getResultCard().getByText(/^Already checked in/)).toBeVisible();
  });

  test('of a failed SQLite write replaces the previous success', async () => {
    const { scanCode } = await openCheckIn([MARCUS, { qrCode: 'B' }]);
    await scanCode('A');
    jest.spyOn(pendingActions, 'insertPendingAction').mockRejectedValueOnce(new Error('disk full'));

    await scanCode('B');

    expect(getResultCard().getByText('Not saved')).toBeVisible();
  });

  test('opens the record of a lapsed member in one press', async () => {
    const tenant = createTestTenant();
    const contact = tenant.addContact({ membershipStatus: 'lapsed' });
    const { scanCode } = await openCheckIn([{ ...MARCUS, contactId: contact.id }], { tenant });
    await scanCode('A');
    expect(getResultCard().getByText('Lapsed')).toBeVisible();

    await pressButton('Open record');

    expect(await screen.findByRole('heading', { name: 'Ana Ruiz' })).toBeVisible();
  });
});

describe('a valid code scanned while an unknown code is being looked up', () => {
  async function scanBothCodes() {
    const { phone, scanCode } = await openCheckIn([MARCUS]);
    phone.network.injectFault(/^GET .*registrations$/, 'hang-request');
    await scanCode('UNKNOWN');
    await scanCode('A');
  }

  test('is admitted at once', async () => {
    await scanBothCodes();

    expect(getResultCard().getByText('Marcus Lee checked in')).toBeVisible();
  });

  test('keeps the card, and the late refusal becomes a toast', async () => {
    await scanBothCodes();

    await advanceTime(1000);

    expect(getResultCard().getByText('Marcus Lee checked in')).toBeVisible();
    expect(screen.getByText(/^Code not found for this event/)).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  test('works from the result while offline', async () => {
    const { scanCode } = await openCheckIn([MARCUS], OFFLINE);
    await scanCode('A');

    await pressButton('Undo');

    expect(await screen.findByText('Check-in undone')).toBeVisible();
    expect(screen.getByText('0 of 1 checked in')).toBeVisible();
  });

  test("works from a checked-in attendee's row", async () => {
    const { backend } = await openCheckIn([{ ...MARCUS, status: 'checked_in' }]);

    await pressButton('Marcus Lee');
    await pressButton('Undo');

    await screen.findByText('Check-in undone');
    expect(backend.records.registrations[0].status).toBe('registered');
  });

  test('is not offered for a duplicate scan', async () => {
    const { scanCode } = await openCheckIn([{ ...MARCUS, status: 'checked_in' }]);

    await scanCode('A');

    expect(getResultCard().queryByRole('button')).toBeNull();
  });
});

describe('the scanner', () => {
  test('is active only while the screen is focused', async () => {
    const { phone } = await openCheckIn([]);
    expect(phone.scanner.isScanning()).toBe(true);

    await openTab('Tasks');

    expect(phone.scanner.isScanning()).toBe(false);
  });

  test('is active only in the foreground', async () => {
    const { phone } = await openCheckIn([]);

    await changeAppState('background');
    expect(phone.scanner.isScanning()).toBe(false);

    await changeAppState('active');
    expect(phone.scanner.isScanning()).toBe(true);
  });

  test('is replaced by a message on a phone without a camera', async () => {
    await openCheckIn([], { configurePhone: phone => phone.scanner.removeCamera() });

    expect(screen.getByText(/^The camera isn't available/)).toBeVisible();
  });
});

describe('denied camera permission', () => {
  test('leaves check-in from the list', async () => {
    await openCheckIn([MARCUS], CAMERA_DENIED);

    await pressButton('Marcus Lee');

    expect(await screen.findByText('Marcus Lee checked in')).toBeVisible();
  });

  test('links to Settings', async () => {
    const { phone } = await openCheckIn([], CAMERA_DENIED);

    await pressButton('Open Settings');

    expect(phone.permissions.openSettingsCount).toBe(1);
  });

  test('is checked again on the return from Settings', async () => {
    const { phone } = await openCheckIn([], CAMERA_DENIED);

    phone.permissions.setGranted('camera', true);
    await changeAppState('active');

    expect(phone.scanner.isScanning()).toBe(true);
  });
});

test('keeps the display on until the screen closes', async () => {
  const { phone } = await openCheckIn([]);
  expect(phone.keepAwake.isActive).toBe(true);

  await pressButton('Back');

  expect(phone.keepAwake.isActive).toBe(false);
});

describe('an offline check-in that the server refuses', () => {
  async function uploadRefusedCheckIn() {
    const { phone, tenant, registrations, scanCode } = await openCheckIn([MARCUS], OFFLINE);
    await scanCode('A');
    tenant.updateRegistration(registrations[0].id, { status: 'cancelled' });
    act(() => phone.network.setCondition('online'));
    await advanceTime(0);
  }

  test('shows a notice', async () => {
    await uploadRefusedCheckIn();

    expect(await screen.findByText('1 check-in refused after syncing')).toBeVisible();
  });

  test('replaces its result with the refusal', async () => {
    await uploadRefusedCheckIn();

    expect(await getResultCard().findByText('Registration cancelled')).toBeVisible();
  });
});

test('warns that an event starts on a later day', async () => {
  await openCheckIn([], { eventFields: { startsAt: new Date(2027, 0, 14, 12).toISOString() } });

  expect(screen.getByText("This event isn't until Jan 14.")).toBeVisible();
});

test('does not warn about an event that starts later today', async () => {
  await openCheckIn([], { eventFields: { startsAt: new Date(2027, 0, 8, 23).toISOString() } });

  expect(screen.queryByText(/^This event isn't until/)).toBeNull();
});
