import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

import type { PermissionName, Permissions } from '../device-services';

const ANDROID_12_API_LEVEL = 31;

export const permissions: Permissions = {
  async checkPermission(name) {
    return areAllGranted(name, await checkMultiple(getPlatformPermissions()[name]));
  },
  async requestPermission(name) {
    return areAllGranted(name, await requestMultiple(getPlatformPermissions()[name]));
  },
  openSettings() {
    return openSettings('application');
  },
};

/** The Bluetooth and location entries are those that Stripe Terminal requires. */
function getPlatformPermissions(): Record<PermissionName, Permission[]> {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return {
      camera: [IOS.CAMERA],
      bluetooth: [IOS.BLUETOOTH],
      location: [IOS.LOCATION_WHEN_IN_USE],
    };
  }
  if (Platform.Version < ANDROID_12_API_LEVEL) {
    // Bluetooth is granted at install time, and a scan requires fine location.
    return { camera: [ANDROID.CAMERA], bluetooth: [], location: [ANDROID.ACCESS_FINE_LOCATION] };
  }
  return {
    camera: [ANDROID.CAMERA],
    bluetooth: [ANDROID.BLUETOOTH_CONNECT, ANDROID.BLUETOOTH_SCAN],
    location: [ANDROID.ACCESS_COARSE_LOCATION],
  };
}

/**
 * iOS reports Bluetooth as `unavailable` while the radio is off. That is not a denial, and the
 * app's Settings page cannot fix it, so it is left for the card terminal to report.
 */
function areAllGranted(name: PermissionName, statuses: Record<string, PermissionStatus>): boolean {
  return Object.values(statuses).every(
    status =>
      status === RESULTS.GRANTED || (name === 'bluetooth' && status === RESULTS.UNAVAILABLE),
  );
}
