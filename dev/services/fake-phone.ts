import type { AxiosAdapter } from 'axios';

import type { AppServices } from '../../src/Services/app-services';
import type { Keychain } from '../../src/Services/device-services';
import type { FakeCardTerminal } from './fake-card-terminal';
import { createFakeDatePicker, type FakeDatePicker } from './fake-date-picker';
import {
  createFakeDeviceInfo,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeKeychain,
  createFakePermissions,
  type FakeDeviceInfo,
  type FakeHaptics,
  type FakeKeepAwake,
  type FakePermissions,
} from './fake-device-services';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakeScanner, type FakeScanner } from './fake-scanner';
import { createFakeSqlite, type FakeSqlite } from './fake-sqlite';

/** A complete `AppServices` value made of stand-ins, with their controls. */
export interface FakePhone extends AppServices {
  httpAdapter: AxiosAdapter;
  sqlite: FakeSqlite;
  permissions: FakePermissions;
  deviceInfo: FakeDeviceInfo;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  cardTerminal: FakeCardTerminal;
  network: FakeNetwork;
  scanner: FakeScanner;
  datePicker: FakeDatePicker;
}

interface FakePhoneOptions {
  apiUrl: string;
  /** Carries the requests that `network` lets through. */
  serverAdapter: AxiosAdapter;
  cardTerminal: FakeCardTerminal;
  sqlite?: FakeSqlite;
  keychain?: Keychain;
}

export function createFakePhone({
  apiUrl,
  serverAdapter,
  cardTerminal,
  sqlite = createFakeSqlite(),
  keychain = createFakeKeychain(),
}: FakePhoneOptions): FakePhone {
  const network = createFakeNetwork(serverAdapter);
  const scanner = createFakeScanner();
  const datePicker = createFakeDatePicker();
  return {
    apiUrl,
    sqlite,
    keychain,
    cardTerminal,
    permissions: createFakePermissions(),
    deviceInfo: createFakeDeviceInfo(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    network,
    httpAdapter: network.httpAdapter,
    connectivity: network.connectivity,
    scanner,
    QrScanner: scanner.QrScanner,
    datePicker,
    DatePicker: datePicker.DatePicker,
  };
}
