import { getDeviceId, hasSystemFeature } from 'react-native-device-info';

import { mockPlatform } from '../../../tests/support/mock-platform';
import { readDeviceInfo } from './device-info';

jest.mock('react-native-device-info', () => ({
  getModel: () => 'Pixel 8',
  getVersion: () => '1.2.0',
  getBuildNumber: () => '34',
  getDeviceId: jest.fn(),
  hasSystemFeature: jest.fn(),
}));

test('reads the model name and the app version with its build number', () => {
  expect(readDeviceInfo()).toMatchObject({ modelName: 'Pixel 8', appVersion: '1.2.0 (34)' });
});

test.each([
  ['iPhone9,1', false],
  ['iPhone10,6', false],
  ['iPhone11,2', true],
  ['iPhone18,1', true],
  ['iPad14,1', false],
])('reports tap-to-pay support of %s as %s', async (deviceId, expected) => {
  mockPlatform('ios', '26.0');
  getDeviceId.mockReturnValue(deviceId);

  expect(await readDeviceInfo().checkTapToPaySupport()).toBe(expected);
});

test.each([
  [32, ['android.hardware.nfc'], false],
  [33, ['android.hardware.nfc'], true],
  [33, [], false],
])(
  'reports tap-to-pay support of API level %i with features %j as %s',
  async (apiLevel, features, expected) => {
    mockPlatform('android', apiLevel);
    hasSystemFeature.mockImplementation(async feature => features.includes(feature));

    expect(await readDeviceInfo().checkTapToPaySupport()).toBe(expected);
  },
);
