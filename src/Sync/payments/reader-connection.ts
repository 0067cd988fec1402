import { type CardMethod, createConnectionToken, type Tenant } from '../../Api/generated';
import type { AppServices } from '../../Services/app-services';
import { type CardTerminal, TerminalError } from '../../Services/card-terminal';
import { rejectOnAbort, rejectOnTimeout } from '../../Services/terminal-timeout';
import {
  deleteRememberedReader,
  getRememberedReader,
  saveRememberedReader,
} from '../../Storage/remembered-reader';
import type { SyncContext } from '../cache-updates';
import { discoverReader } from './reader-discovery';
import { checkReaderPermissions, requestReaderPermissions } from './reader-permissions';
import {
  DISCONNECTED_STATE,
  getReaderChanges,
  INITIAL_READER_STATE,
  type ReaderState,
} from './reader-state';
import { createSerialExecutor } from './serial-executor';

const CANCEL_TIMEOUT_MS = 5_000;
const INITIALIZE_TIMEOUT_MS = 30_000;
const CONNECT_TIMEOUT_MS = 120_000;
const SCAN_TIMEOUT_MS = 60_000;
const COLLECT_TIMEOUT_MS = 120_000;
const AUTHORIZE_TIMEOUT_MS = 60_000;

interface ReaderConnectionOptions extends SyncContext {
  services: Pick<AppServices, 'cardTerminal' | 'deviceInfo' | 'permissions'>;
  getTenant: () => Tenant | null;
  onChange: (state: ReaderState) => void;
}

/** Owns the terminal's one connection for a session, and runs its operations one at a time. */
export class ReaderConnection {
  private readonly terminal: CardTerminal;
  private readonly runSerially = createSerialExecutor();
  private state = INITIAL_READER_STATE;
  /** Aborts the search for the remembered reader, so that a reader left behind delays nothing. */
  private readerSearch = new AbortController();

  constructor(private readonly options: ReaderConnectionOptions) {
    this.terminal = options.services.cardTerminal;
    const unsubscribe = this.terminal.subscribe(event =>
      this.updateState(getReaderChanges(this.state, event)),
    );
    options.signal.addEventListener('abort', unsubscribe);
  }

  /** Reads the remembered reader and the device's tap-to-pay support. Never rejects. */
  async loadState(): Promise<void> {
    const [supportsTapToPay, pairedReader] = await Promise.all([
      this.options.services.deviceInfo.checkTapToPaySupport().catch(() => false),
      getRememberedReader(this.options.database).catch(() => null),
    ]);
    this.updateState({ supportsTapToPay, pairedReader });
  }

  /** Connects ahead of a payment if that needs no prompt. The payment reports any failure. */
  async preconnectMethod(method: CardMethod): Promise<void> {
    if (await checkReaderPermissions(this.options.services.permissions, method)) {
      await Promise.allSettled([this.connectMethod(method)]);
    }
  }

  /** Connects the phone's NFC reader or the remembered Bluetooth reader, unless it is connected. */
  connectMethod(method: CardMethod): Promise<void> {
    if (method === 'tap') {
      this.readerSearch.abort();
    }
    return this.runSerially(async () => {
      if (this.state.method !== method || this.state.status !== 'connected') {
        await (method === 'tap' ? this.connectTapToPay() : this.connectPairedReader());
      }
    });
  }

  /** Lists the readers in range in `discoveredReaders`, and resolves when the scan ends. */
  async scanForReaders(): Promise<void> {
    this.readerSearch.abort();
    // The promise is wrapped so that pairReader and stopScan can run during the scan.
    const { scan } = await this.runSerially(async () => {
      await requestReaderPermissions(this.options.services.permissions, 'reader');
      await this.prepareTerminal();
      this.updateState(DISCONNECTED_STATE);
      return { scan: this.terminal.discoverReaders() };
    });
    const timer = setTimeout(() => void this.stopScan(), SCAN_TIMEOUT_MS);
    try {
      await scan;
    } finally {
      clearTimeout(timer);
      this.updateState({ discoveredReaders: [] });
    }
  }

  stopScan(): Promise<void> {
    return this.runSerially(() => this.waitOrReset(this.terminal.cancelDiscovery()));
  }

  /** Connects and remembers a reader that the scan found. */
  pairReader(serialNumber: string): Promise<void> {
    return this.runSerially(() =>
      this.openConnection('reader', () => this.connectDiscoveredReader(serialNumber)),
    );
  }

  forgetReader(): Promise<void> {
    this.readerSearch.abort();
    return this.runSerially(async () => {
      if (this.state.method === 'reader') {
        await this.waitOrReset(this.terminal.disconnectReader());
        this.updateState(DISCONNECTED_STATE);
      }
      await deleteRememberedReader(this.options.database);
      this.updateState({ pairedReader: null });
    });
  }

  installUpdate(): Promise<void> {
    return this.runSerially(async () => {
      this.updateState({ updateProgress: 0 });
      try {
        await this.waitWhileProgressing(this.terminal.installUpdate());
      } finally {
        this.updateState({ updateProgress: null });
      }
    });
  }

  /** Waits for a card on the connected reader, until `signal` aborts. */
  collectCard(clientSecret: string, signal: AbortSignal): Promise<void> {
    this.updateState({ prompt: null });
    return this.waitOrCancel(
      rejectOnAbort(this.terminal.collectCard(clientSecret), signal),
      COLLECT_TIMEOUT_MS,
    );
  }

  authorizeCard(): Promise<void> {
    return this.waitOrCancel(this.terminal.authorizeCard(), AUTHORIZE_TIMEOUT_MS);
  }

  private async connectTapToPay(): Promise<void> {
    await requestReaderPermissions(this.options.services.permissions, 'tap');
    await this.openConnection('tap', async () => {
      await this.prepareTerminal();
      const supportsTapToPay = await this.terminal.checkTapToPaySupport();
      this.updateState({ supportsTapToPay });
      if (!supportsTapToPay) {
        throw new TerminalError('tap_unsupported', 'The terminal reports no tap-to-pay support');
      }
      const { locationId, merchantName } = this.getMerchant();
      await this.terminal.connectTapToPay(locationId, merchantName);
    });
  }

  private async connectPairedReader(): Promise<void> {
    const { pairedReader } = this.state;
    if (pairedReader === null) {
      throw new TerminalError('reader_not_paired', 'pairedReader is null');
    }
    this.readerSearch = new AbortController();
    await requestReaderPermissions(this.options.services.permissions, 'reader');
    await this.openConnection('reader', async () => {
      await this.prepareTerminal();
      await rejectOnAbort(
        discoverReader(this.terminal, pairedReader.serialNumber),
        this.readerSearch.signal,
      );
      await this.connectDiscoveredReader(pairedReader.serialNumber);
    });
  }

  private async connectDiscoveredReader(serialNumber: string): Promise<void> {
    const { locationId } = this.getMerchant();
    const pairedReader = await this.terminal.connectReader(serialNumber, locationId);
    await saveRememberedReader(this.options.database, pairedReader);
    this.updateState({ pairedReader, discoveredReaders: [] });
  }

  private async openConnection(method: CardMethod, connect: () => Promise<void>): Promise<void> {
    this.updateState({ ...DISCONNECTED_STATE, status: 'connecting', method });
    try {
      await this.waitWhileProgressing(connect());
      this.updateState({ status: 'connected', updateProgress: null });
    } catch (error) {
      await this.resetTerminal();
      throw error;
    }
  }

  /** Leaves the terminal initialized, not scanning and disconnected. */
  private async prepareTerminal(): Promise<void> {
    if (this.options.signal.aborted) {
      throw new TerminalError('canceled', 'The session has ended');
    }
    const initialization = this.terminal.initialize(async () => {
      const response = await createConnectionToken({ client: this.options.client });
      return response.data.connectionToken;
    });
    await rejectOnTimeout(initialization, INITIALIZE_TIMEOUT_MS);
    await rejectOnTimeout(this.terminal.cancelDiscovery(), CANCEL_TIMEOUT_MS);
    await rejectOnTimeout(this.terminal.disconnectReader(), CANCEL_TIMEOUT_MS);
  }

  private getMerchant(): { locationId: string; merchantName: string } {
    const tenant = this.options.getTenant();
    if (!tenant?.terminalLocationId) {
      throw new TerminalError('processor_not_configured', 'The tenant has no terminalLocationId');
    }
    return { locationId: tenant.terminalLocationId, merchantName: tenant.name };
  }

  /** A firmware update can take 15 minutes, so the timeout restarts while its progress advances. */
  private async waitWhileProgressing(operation: Promise<void>): Promise<void> {
    const initialProgress = this.state.updateProgress;
    try {
      await rejectOnTimeout(operation, CONNECT_TIMEOUT_MS);
    } catch (error) {
      if (this.state.updateProgress === initialProgress) {
        throw error;
      }
      await this.waitWhileProgressing(operation);
    }
  }

  /** A failed `operation` may still be running, so it is canceled ahead of the next operation. */
  private async waitOrCancel(operation: Promise<void>, timeoutMs: number): Promise<void> {
    try {
      await rejectOnTimeout(operation, timeoutMs);
    } catch (error) {
      void this.runSerially(() => this.waitOrReset(this.terminal.cancelCollection()));
      throw error;
    }
  }

  /** A terminal that fails `cancellation` is in an unknown state, so it starts over. */
  private async waitOrReset(cancellation: Promise<void>): Promise<void> {
    try {
      await rejectOnTimeout(cancellation, CANCEL_TIMEOUT_MS);
    } catch {
      await this.resetTerminal();
    }
  }

  private async resetTerminal(): Promise<void> {
    // An ended session's terminal may already serve the next session.
    if (!this.options.signal.aborted) {
      await this.terminal.reset();
      this.updateState(DISCONNECTED_STATE);
    }
  }

  private updateState(changes: Partial<ReaderState>): void {
    if (!this.options.signal.aborted) {
      this.state = { ...this.state, ...changes };
      this.options.onChange(this.state);
    }
  }
}
