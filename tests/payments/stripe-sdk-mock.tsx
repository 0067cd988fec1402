import { StripeTerminalProvider, useStripeTerminal } from '@stripe/stripe-terminal-react-native';
import { render } from '@testing-library/react-native';

import type { TerminalEvent } from '../../src/Services/card-terminal';
import { StripeCardTerminal } from '../../src/Services/native/stripe-terminal/stripe-card-terminal';
import { StripeTerminalBridge } from '../../src/Services/native/stripe-terminal/StripeTerminalBridge';

// The real module needs its native half and posts telemetry.
jest.mock('@stripe/stripe-terminal-react-native', () => ({
  StripeTerminalProvider: jest.fn(),
  useStripeTerminal: jest.fn(),
}));

export const M2_READER = {
  serialNumber: 'STRM26138003393',
  deviceType: 'stripeM2',
  batteryLevel: 0.82,
};

export function buildSdkError(code: string, fields = {}) {
  return { name: 'StripeError', code, message: 'SDK message', nativeErrorCode: code, ...fields };
}

function createSdkMock() {
  const mockCall = (result: unknown = {}) => jest.fn().mockResolvedValue(result);
  return {
    initialize: mockCall(),
    supportsReadersOfType: mockCall({ readerSupportResult: true }),
    easyConnect: mockCall({ reader: { deviceType: 'tapToPay' } }),
    cancelEasyConnect: mockCall(),
    discoverReaders: mockCall(),
    cancelDiscovering: mockCall(),
    connectReader: mockCall({ reader: M2_READER }),
    getConnectionStatus: mockCall('notConnected'),
    disconnectReader: mockCall(),
    cancelReaderReconnection: mockCall(),
    installAvailableUpdate: mockCall(),
    cancelInstallingUpdate: mockCall(),
    retrievePaymentIntent: mockCall({ paymentIntent: { sdkUuid: 'retrieved' } }),
    collectPaymentMethod: mockCall({ paymentIntent: { sdkUuid: 'collected' } }),
    confirmPaymentIntent: mockCall({ paymentIntent: { sdkUuid: 'confirmed' } }),
    cancelCollectPaymentMethod: mockCall(),
    cancelConfirmPaymentIntent: mockCall(),
    clearCachedCredentials: mockCall(),
  };
}

/** Mounts the bridge over a mock of the SDK's provider and hook. */
export function mountStripeTerminal() {
  const sdk = createSdkMock();
  const hookMock = (useStripeTerminal as jest.Mock).mockReturnValue(sdk);
  const providerMock = (StripeTerminalProvider as jest.Mock).mockImplementation(
    ({ children }) => children,
  );
  const terminal = new StripeCardTerminal();
  const events: TerminalEvent[] = [];
  terminal.subscribe(event => events.push(event));
  render(<StripeTerminalBridge terminal={terminal} />);
  const [callbacks] = hookMock.mock.lastCall;
  const [{ tokenProvider }] = providerMock.mock.lastCall;
  return { terminal, sdk, events, callbacks, tokenProvider };
}

/** The calls that initialization made are cleared from `sdk`. */
export async function mountInitializedStripeTerminal() {
  const mounted = mountStripeTerminal();
  await mounted.terminal.initialize(async () => 'pst_test_1');
  Object.values(mounted.sdk).forEach(call => call.mockClear());
  return mounted;
}
