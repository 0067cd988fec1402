import type {
  DeviceInfo,
  HapticKind,
  Haptics,
  KeepAwake,
  Keychain,
  PermissionName,
  Permissions,
} from '../../src/Services/device-services';

export function createFakeKeychain(): Keychain {
  let storedSecret: string | null = null;
  return {
    readSecret: () => Promise.resolve(storedSecret),
    writeSecret(secret) {
      storedSecret = secret;
      return Promise.resolve();
    },
    deleteSecret() {
      storedSecret = null;
      return Promise.resolve();
    },
  };
}

export interface FakePermissions extends Permissions {
  /** Sets the user's answer. A permission without one is granted when it is first requested. */
  setGranted(name: PermissionName, isGranted: boolean): void;
  openSettingsCount: number;
}

export function createFakePermissions(): FakePermissions {
  const answers: Partial<Record<PermissionName, boolean>> = {};
  const permissions: FakePermissions = {
    openSettingsCount: 0,
    checkPermission: name => Promise.resolve(answers[name] ?? false),
    requestPermission(name) {
      answers[name] ??= true;
      return Promise.resolve(answers[name]);
    },
    openSettings() {
      permissions.openSettingsCount += 1;
      return Promise.resolve();
    },
    setGranted(name, isGranted) {
      answers[name] = isGranted;
    },
  };
  return permissions;
}

export interface FakeDeviceInfo extends DeviceInfo {
  setTapToPaySupport(isSupported: boolean): void;
}

export function createFakeDeviceInfo(): FakeDeviceInfo {
  let isTapToPaySupported = true;
  return {
    modelName: 'Simulated phone',
    appVersion: '1.0.0',
    checkTapToPaySupport: () => Promise.resolve(isTapToPaySupported),
    setTapToPaySupport(isSupported) {
      isTapToPaySupported = isSupported;
    },
  };
}

export interface FakeHaptics extends Haptics {
  playedHaptics: HapticKind[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedHaptics: HapticKind[] = [];
  return {
    playedHaptics,
    playHaptic(kind) {
      playedHaptics.push(kind);
    },
  };
}

export interface FakeKeepAwake extends KeepAwake {
  isActive: boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    isActive: false,
    activate() {
      keepAwake.isActive = true;
    },
    deactivate() {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
}
