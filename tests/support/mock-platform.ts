import { Platform } from 'react-native';

/** Sets `Platform.OS` and `Platform.Version`, which is the API level on Android. */
export function mockPlatform(os: 'ios' | 'android', version: string | number) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}
