import type { AppServices } from '../app-services';
import type { CardTerminal } from '../card-terminal';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { readDeviceInfo } from './device-info';
import { haptics } from './haptics';
import { keepAwake } from './keep-awake';
import { keychain } from './keychain';
import { permissions } from './permissions';
import { QrScanner } from './qr-scanner/QrScanner';
import { createSqlite } from './sqlite';

export function createNativeServices(apiUrl: string, cardTerminal: CardTerminal): AppServices {
  return {
    apiUrl,
    cardTerminal,
    sqlite: createSqlite(),
    keychain,
    connectivity: createConnectivity(),
    permissions,
    deviceInfo: readDeviceInfo(),
    haptics,
    keepAwake,
    QrScanner,
    DatePicker,
  };
}
