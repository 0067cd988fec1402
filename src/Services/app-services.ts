import type { AxiosAdapter } from 'axios';
import { type ComponentType, createContext, useContext } from 'react';

import type { CardTerminal } from './card-terminal';
import type {
  Connectivity,
  DatePickerProps,
  DeviceInfo,
  Haptics,
  KeepAwake,
  Keychain,
  Permissions,
  QrScannerProps,
} from './device-services';
import type { Sqlite } from './sqlite';

/** Everything that the app needs from outside JavaScript. An entry point builds it. */
export interface AppServices {
  apiUrl: string;
  /** The HTTP transport. axios uses the platform's XMLHttpRequest when this is undefined. */
  httpAdapter?: AxiosAdapter;
  sqlite: Sqlite;
  keychain: Keychain;
  connectivity: Connectivity;
  permissions: Permissions;
  deviceInfo: DeviceInfo;
  haptics: Haptics;
  keepAwake: KeepAwake;
  cardTerminal: CardTerminal;
  QrScanner: ComponentType<QrScannerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
