import { Platform } from 'react-native';
import {
  getBuildNumber,
  getDeviceId,
  getModel,
  getVersion,
  hasSystemFeature,
} from 'react-native-device-info';

import type { DeviceInfo } from '../device-services';

const ANDROID_13_API_LEVEL = 33;

/** The iPhone XS has the hardware identifier `iPhone11,2`. */
const IPHONE_XS_GENERATION = 11;

export function readDeviceInfo(): DeviceInfo {
  return {
    modelName: getModel(),
    appVersion: `${getVersion()} (${getBuildNumber()})`,
    checkTapToPaySupport,
  };
}

async function checkTapToPaySupport(): Promise<boolean> {
  if (Platform.OS === 'android') {
    return Platform.Version >= ANDROID_13_API_LEVEL && hasSystemFeature('android.hardware.nfc');
  }
  const generation = /^iPhone(\d+),/.exec(getDeviceId())?.[1];
  return generation !== undefined && Number(generation) >= IPHONE_XS_GENERATION;
}
