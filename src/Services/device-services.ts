/** Holds one secret string in the platform keychain or keystore. */
export interface Keychain {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export type PermissionName = 'camera' | 'bluetooth' | 'location';

export interface Permissions {
  /** Resolves to whether the permission is granted, without prompting. */
  checkPermission(name: PermissionName): Promise<boolean>;
  /** Prompts if the platform still allows it, then resolves to whether the permission is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface DeviceInfo {
  modelName: string;
  appVersion: string;
  /** Judges by model, OS version and NFC. The initialized card terminal has the final answer. */
  checkTapToPaySupport(): Promise<boolean>;
}

export type HapticKind = 'success' | 'warning' | 'error';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

/** The scanner fills its parent view. */
export interface QrScannerProps {
  isActive: boolean;
  /** Called for every camera frame that contains a code. */
  onCodeScanned: (code: string) => void;
  /** Called when the device has no back camera or the camera fails. */
  onUnavailable: () => void;
}

/** The picker is shown while it is mounted. Dates are `YYYY-MM-DD` strings. */
export interface DatePickerProps {
  value: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}
