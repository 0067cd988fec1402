import { checkMultiple, openSettings, requestMultiple } from 'react-native-permissions';

import { mockPlatform } from '../../../tests/support/mock-platform';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['camera', 'ios', '26.0', ['ios.permission.CAMERA']],
  ['bluetooth', 'ios', '26.0', ['ios.permission.BLUETOOTH']],
  ['location', 'ios', '26.0', ['ios.permission.LOCATION_WHEN_IN_USE']],
  ['camera', 'android', 30, ['android.permission.CAMERA']],
  ['bluetooth', 'android', 30, []],
  ['location', 'android', 30, ['android.permission.ACCESS_FINE_LOCATION']],
  ['camera', 'android', 31, ['android.permission.CAMERA']],
  [
    'bluetooth',
    'android',
    31,
    ['android.permission.BLUETOOTH_CONNECT', 'android.permission.BLUETOOTH_SCAN'],
  ],
  ['location', 'android', 31, ['android.permission.ACCESS_COARSE_LOCATION']],
])('grants %s on %s %s by requesting %j', async (name, os, version, expectedPermissions) => {
  mockPlatform(os, version);

  const isGranted = await permissions.requestPermission(name);

  expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  expect(isGranted).toBe(true);
});

test.each(['denied', 'blocked', 'unavailable'])(
  'reports the camera status %s as not granted',
  async status => {
    checkMultiple.mockResolvedValueOnce({ 'ios.permission.CAMERA': status });

    expect(await permissions.checkPermission('camera')).toBe(false);
  },
);

test('reports Bluetooth as not granted when one of its permissions is denied', async () => {
  requestMultiple.mockResolvedValueOnce({
    'android.permission.BLUETOOTH_CONNECT': 'granted',
    'android.permission.BLUETOOTH_SCAN': 'denied',
  });

  expect(await permissions.requestPermission('bluetooth')).toBe(false);
});

test('does not report a powered-off Bluetooth radio as a denial', async () => {
  requestMultiple.mockResolvedValueOnce({ 'ios.permission.BLUETOOTH': 'unavailable' });

  expect(await permissions.requestPermission('bluetooth')).toBe(true);
});

test('checks a permission without prompting', async () => {
  await permissions.checkPermission('camera');

  expect(requestMultiple).not.toHaveBeenCalled();
});

test("opens the app's page in Settings", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
