import type {
  PaymentIntent,
  Reader,
  useStripeTerminal,
  UserCallbacks,
} from '@stripe/stripe-terminal-react-native';

import {
  type CardReader,
  type CardTerminal,
  TerminalError,
  type TerminalEvent,
} from '../../card-terminal';
import { rejectOnTimeout } from '../../terminal-timeout';
import { assertSuccess, toTerminalError } from './stripe-errors';
import {
  MAX_MINUTES_BY_ESTIMATE,
  PROMPTS_BY_DISPLAY_MESSAGE,
  toCardReader,
  toInputPrompt,
} from './stripe-mappers';

type StripeSdk = ReturnType<typeof useStripeTerminal>;

const RESET_TIMEOUT_MS = 5_000;

/** The SDK offers its calls only through a hook, which `StripeTerminalBridge` attaches. */
export class StripeCardTerminal implements CardTerminal {
  readonly sdkCallbacks: UserCallbacks = {
    onUpdateDiscoveredReaders: readers => {
      this.discoveredReaders = readers;
      this.emitEvent({ type: 'readersDiscovered', readers: readers.map(toCardReader) });
    },
    onDidRequestReaderInput: options =>
      this.emitEvent({ type: 'promptChanged', prompt: toInputPrompt(options) }),
    onDidRequestReaderDisplayMessage: message => {
      const prompt = PROMPTS_BY_DISPLAY_MESSAGE[message] ?? 'present_card';
      this.emitEvent({ type: 'promptChanged', prompt });
    },
    onDidUpdateBatteryLevel: ({ batteryLevel }) =>
      this.emitEvent({ type: 'batteryChanged', batteryLevel }),
    onDidStartReaderReconnect: () => this.emitEvent({ type: 'reconnectStarted' }),
    onDidSucceedReaderReconnect: () => this.emitEvent({ type: 'reconnectSucceeded' }),
    onDidFailReaderReconnect: () => this.handleDisconnect(),
    onDidDisconnect: () => this.handleDisconnect(),
    onDidReportAvailableUpdate: update => {
      const maxMinutes = MAX_MINUTES_BY_ESTIMATE[update.estimatedUpdateTime];
      this.emitEvent({ type: 'updateAvailable', maxMinutes });
    },
    onDidStartInstallingUpdate: () => this.emitEvent({ type: 'updateProgressed', progress: 0 }),
    onDidReportReaderSoftwareUpdateProgress: progress =>
      this.emitEvent({ type: 'updateProgressed', progress }),
    onDidFinishInstallingUpdate: (_update, error) => {
      this.emitEvent({ type: 'updateFinished', isInstalled: !error });
      this.finishUpdate?.(error ? toTerminalError(error) : null);
    },
  };

  private readonly listeners = new Set<(event: TerminalEvent) => void>();
  private attachedSdk: StripeSdk | null = null;
  private isSdkInitialized = false;
  /** False while the SDK may hold the connection or credentials of an earlier account. */
  private isReady = false;
  private fetchConnectionToken: (() => Promise<string>) | null = null;
  private discovery: Promise<unknown> | null = null;
  private discoveredReaders: Reader.Type[] = [];
  private collectedIntent: PaymentIntent.Type | null = null;
  private cancelCount = 0;
  private finishUpdate: ((error: TerminalError | null) => void) | null = null;

  /** The provider's `tokenProvider`. It is a property so that its identity is stable. */
  readonly provideToken = async (): Promise<string> => {
    if (this.fetchConnectionToken === null) {
      throw new Error('A connection token was requested while signed out');
    }
    return this.fetchConnectionToken();
  };

  attachSdk(sdk: StripeSdk): void {
    this.attachedSdk = sdk;
  }

  subscribe(listener: (event: TerminalEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async initialize(fetchConnectionToken: () => Promise<string>): Promise<void> {
    this.fetchConnectionToken = fetchConnectionToken;
    if (!this.isSdkInitialized) {
      assertSuccess(await this.sdk.initialize());
      this.isSdkInitialized = true;
    }
    if (!this.isReady) {
      await this.clearSdkState();
      this.isReady = true;
    }
  }

  async checkTapToPaySupport(): Promise<boolean> {
    const result = await this.sdk.supportsReadersOfType({
      deviceType: 'tapToPay',
      discoveryMethod: 'tapToPay',
    });
    return result.readerSupportResult === true;
  }

  async connectTapToPay(locationId: string, merchantName: string): Promise<void> {
    const result = await this.sdk.easyConnect({
      discoveryMethod: 'tapToPay',
      locationId,
      merchantDisplayName: merchantName,
      autoReconnectOnUnexpectedDisconnect: true,
      // Apple's terms bind the organization, so its administrator accepts them, not a staff member.
      tosAcceptancePermitted: false,
    });
    assertSuccess(result);
  }

  async discoverReaders(): Promise<void> {
    // The caller ends the scan, because the SDK's timeout could elapse during connectReader.
    const discovery = this.sdk.discoverReaders({ discoveryMethod: 'bluetoothScan' });
    this.discovery = discovery;
    const { error } = await discovery;
    if (this.discovery === discovery) {
      this.discovery = null;
    }
    if (error && error.code !== 'CANCELED' && error.code !== 'BLUETOOTH_SCAN_TIMED_OUT') {
      throw toTerminalError(error);
    }
  }

  async cancelDiscovery(): Promise<void> {
    const { discovery } = this;
    // A scan that never completes must not block every later cancellation.
    this.discovery = null;
    if (discovery !== null) {
      await this.sdk.cancelDiscovering();
      // iOS refuses another scan until the canceled one has completed.
      await discovery;
    }
  }

  async connectReader(serialNumber: string, locationId: string): Promise<CardReader> {
    const reader = this.discoveredReaders.find(found => found.serialNumber === serialNumber);
    if (reader === undefined) {
      throw new TerminalError('reader_not_found', `Reader ${serialNumber} was not discovered`);
    }
    const result = await this.sdk.connectReader({
      discoveryMethod: 'bluetoothScan',
      reader,
      locationId,
      autoReconnectOnUnexpectedDisconnect: true,
    });
    assertSuccess(result);
    return toCardReader(result.reader);
  }

  async disconnectReader(): Promise<void> {
    const status = await this.sdk.getConnectionStatus();
    if (status === 'reconnecting') {
      assertSuccess(await this.sdk.cancelReaderReconnection());
    } else if (status === 'connected') {
      assertSuccess((await this.sdk.disconnectReader()) ?? {});
    }
  }

  async installUpdate(): Promise<void> {
    // installAvailableUpdate resolves at once; the finish callback carries the result.
    const updateResult = new Promise<TerminalError | null>(resolve => {
      this.finishUpdate = resolve;
    });
    assertSuccess(await this.sdk.installAvailableUpdate());
    const error = await updateResult;
    if (error !== null) {
      throw error;
    }
  }

  async collectCard(clientSecret: string): Promise<void> {
    const initialCancelCount = this.cancelCount;
    this.collectedIntent = null;
    // The SDK forgets its intents on disconnect, so each collection retrieves again.
    const retrieved = await this.sdk.retrievePaymentIntent(clientSecret);
    assertSuccess(retrieved);
    if (this.cancelCount !== initialCancelCount) {
      throw new TerminalError('canceled', 'collectCard was canceled during retrievePaymentIntent');
    }
    const collected = await this.sdk.collectPaymentMethod({
      paymentIntent: retrieved.paymentIntent,
    });
    assertSuccess(collected);
    this.collectedIntent = collected.paymentIntent;
  }

  async authorizeCard(): Promise<void> {
    const paymentIntent = this.collectedIntent;
    if (paymentIntent === null) {
      throw new TerminalError('unknown', 'authorizeCard was called before collectCard');
    }
    this.collectedIntent = null;
    assertSuccess(await this.sdk.confirmPaymentIntent({ paymentIntent }));
  }

  async cancelCollection(): Promise<void> {
    this.cancelCount += 1;
    if (this.isSdkInitialized) {
      // Each returns CANCEL_FAILED when its operation is not running.
      await this.sdk.cancelCollectPaymentMethod();
      await this.sdk.cancelConfirmPaymentIntent();
    }
  }

  async reset(): Promise<void> {
    this.fetchConnectionToken = null;
    this.isReady = false;
    if (this.isSdkInitialized) {
      // A failure must not block sign-out. The next initialize clears again, or rejects.
      await Promise.allSettled([rejectOnTimeout(this.clearSdkState(), RESET_TIMEOUT_MS)]);
    }
  }

  private get sdk(): StripeSdk {
    if (this.attachedSdk === null) {
      throw new TerminalError('unknown', 'StripeTerminalBridge is not mounted');
    }
    return this.attachedSdk;
  }

  private async clearSdkState(): Promise<void> {
    await this.cancelCollection();
    await this.sdk.cancelInstallingUpdate();
    await this.sdk.cancelEasyConnect();
    await this.cancelDiscovery();
    await this.disconnectReader();
    // clearCachedCredentials fails while a reader is connected, yet reports success.
    const status = await this.sdk.getConnectionStatus();
    if (status !== 'notConnected') {
      throw new TerminalError('reader_busy', `Cannot clear credentials in status ${status}`);
    }
    assertSuccess(await this.sdk.clearCachedCredentials());
    this.discoveredReaders = [];
    this.collectedIntent = null;
  }

  private handleDisconnect(): void {
    this.emitEvent({ type: 'disconnected' });
    this.finishUpdate?.(new TerminalError('update_failed', 'The reader disconnected'));
  }

  private emitEvent(event: TerminalEvent): void {
    this.listeners.forEach(listener => listener(event));
  }
}
