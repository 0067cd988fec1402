import {
  type CardReader,
  type CardTerminal,
  TerminalError,
  type TerminalErrorCode,
  type TerminalEvent,
} from '../../src/Services/card-terminal';
import type { CardOutcome, PresentCard } from './present-card';

/**
 * `wait` holds the collection until `presentWaitingCard` or a cancel. With `hang`, neither the
 * collection nor its cancellation returns.
 */
export type CollectionBehavior = CardOutcome | 'wait' | 'hang';

interface FakeReader extends CardReader {
  update: 'none' | 'optional' | 'required';
}

interface FakeCardTerminalOptions {
  presentCard: PresentCard;
  /** How long each simulated step takes. With the default of 0, no timer is used. */
  stepDelayMs?: number;
}

const UPDATE_STEP_COUNT = 5;
const MIN_UPDATE_BATTERY_LEVEL = 0.5;

/** Enforces the SDK's call order, so that the app cannot pass here with calls that it would refuse. */
export class FakeCardTerminal implements CardTerminal {
  /** Applies to the next collection, and then returns to `success`. */
  nextOutcome: CollectionBehavior = 'success';
  declineCode = 'insufficient_funds';
  /** Fails the next connect call, and then returns to null. */
  nextConnectError: TerminalErrorCode | null = null;
  supportsTapToPay = true;
  readersInRange: FakeReader[] = [
    {
      serialNumber: 'STRM26138003393',
      modelName: 'Stripe Reader M2',
      batteryLevel: 0.82,
      update: 'none',
    },
    {
      serialNumber: 'STRM26138007741',
      modelName: 'Stripe Reader M2',
      batteryLevel: 0.64,
      update: 'optional',
    },
    {
      serialNumber: 'CHB204909005120',
      modelName: 'BBPOS Chipper 2X',
      batteryLevel: 0.91,
      update: 'required',
    },
  ];
  connection: FakeReader | 'tap' | null = null;
  connectionToken: string | null = null;

  private readonly options: FakeCardTerminalOptions;
  private readonly listeners = new Set<(event: TerminalEvent) => void>();
  private finishDiscovery: (() => void) | null = null;
  private finishWaiting: ((outcome: CardOutcome | 'canceled') => void) | null = null;
  private isHanging = false;
  private collectedCard: { clientSecret: string; outcome: CardOutcome } | null = null;

  constructor(options: FakeCardTerminalOptions) {
    this.options = options;
  }

  get isWaitingForCard(): boolean {
    return this.finishWaiting !== null;
  }

  get isDiscovering(): boolean {
    return this.finishDiscovery !== null;
  }

  presentWaitingCard(outcome: CardOutcome): void {
    this.finishWaiting?.(outcome);
  }

  emitEvent(event: TerminalEvent): void {
    this.listeners.forEach(listener => listener(event));
  }

  subscribe(listener: (event: TerminalEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async initialize(fetchConnectionToken: () => Promise<string>): Promise<void> {
    try {
      this.connectionToken ??= await fetchConnectionToken();
    } catch (error) {
      throw new TerminalError('network', `fetchConnectionToken failed: ${String(error)}`);
    }
  }

  async checkTapToPaySupport(): Promise<boolean> {
    this.assertInitialized();
    return this.supportsTapToPay;
  }

  async connectTapToPay(): Promise<void> {
    await this.beginConnection();
    this.connection = 'tap';
  }

  async discoverReaders(): Promise<void> {
    this.assertDisconnected();
    const discoveryEnd = new Promise<void>(resolve => {
      this.finishDiscovery = () => {
        this.finishDiscovery = null;
        resolve();
      };
    });
    await Promise.race([this.waitOneStep(), discoveryEnd]);
    if (this.isDiscovering) {
      this.emitEvent({ type: 'readersDiscovered', readers: this.readersInRange.map(toCardReader) });
    }
    await discoveryEnd;
  }

  async cancelDiscovery(): Promise<void> {
    this.finishDiscovery?.();
  }

  async connectReader(serialNumber: string): Promise<CardReader> {
    await this.beginConnection();
    const reader = this.readersInRange.find(candidate => candidate.serialNumber === serialNumber);
    if (reader === undefined) {
      throw new TerminalError('reader_not_found', `No reader has serialNumber ${serialNumber}`);
    }
    if (reader.update === 'required') {
      await this.runUpdate(reader);
    }
    this.connection = reader;
    this.finishDiscovery?.();
    if (reader.update === 'optional') {
      this.emitEvent({ type: 'updateAvailable', maxMinutes: 2 });
    }
    return toCardReader(reader);
  }

  async disconnectReader(): Promise<void> {
    if (this.connection !== null) {
      this.connection = null;
      this.emitEvent({ type: 'disconnected' });
    }
  }

  async installUpdate(): Promise<void> {
    if (this.connection === null || this.connection === 'tap') {
      throw new TerminalError('reader_disconnected', 'installUpdate needs a Bluetooth reader');
    }
    await this.runUpdate(this.connection);
  }

  async collectCard(clientSecret: string): Promise<void> {
    if (this.connection === null) {
      throw new TerminalError('reader_disconnected', 'collectCard needs a connection');
    }
    if (this.isWaitingForCard) {
      throw new TerminalError('reader_busy', 'collectCard is already running');
    }
    const behavior = this.nextOutcome;
    this.nextOutcome = 'success';
    this.isHanging = behavior === 'hang';
    this.emitEvent({
      type: 'promptChanged',
      prompt: this.connection === 'tap' ? 'tap_card' : 'present_card',
    });
    if (behavior === 'hang') {
      return waitForever();
    }
    const outcome = await new Promise<CardOutcome | 'canceled'>(resolve => {
      this.finishWaiting = resolve;
      if (behavior !== 'wait') {
        void this.waitOneStep().then(() => resolve(behavior));
      }
    });
    this.finishWaiting = null;
    if (outcome === 'canceled') {
      throw new TerminalError('canceled', 'collectCard was canceled');
    }
    this.collectedCard = { clientSecret, outcome };
  }

  async authorizeCard(): Promise<void> {
    if (this.collectedCard === null) {
      throw new TerminalError('unknown', 'authorizeCard was called before collectCard');
    }
    const { clientSecret, outcome } = this.collectedCard;
    this.collectedCard = null;
    try {
      await this.options.presentCard(clientSecret, outcome);
    } catch (error) {
      throw new TerminalError('network', `presentCard failed: ${String(error)}`);
    }
    await this.waitOneStep();
    if (outcome === 'decline') {
      throw new TerminalError('declined', 'The card was declined', this.declineCode);
    }
    if (outcome === 'timeout') {
      throw new TerminalError('timeout', 'authorizeCard timed out');
    }
  }

  async cancelCollection(): Promise<void> {
    if (this.isHanging) {
      return waitForever();
    }
    this.finishWaiting?.('canceled');
  }

  async reset(): Promise<void> {
    this.finishWaiting?.('canceled');
    this.finishDiscovery?.();
    await this.disconnectReader();
    this.collectedCard = null;
    this.connectionToken = null;
  }

  private async beginConnection(): Promise<void> {
    this.assertDisconnected();
    await this.waitOneStep();
    const code = this.nextConnectError;
    this.nextConnectError = null;
    if (code !== null) {
      throw new TerminalError(code, `nextConnectError was ${code}`);
    }
  }

  private async runUpdate(reader: FakeReader): Promise<void> {
    if (reader.batteryLevel !== null && reader.batteryLevel < MIN_UPDATE_BATTERY_LEVEL) {
      throw new TerminalError('update_battery_low', `batteryLevel is ${reader.batteryLevel}`);
    }
    for (let step = 0; step < UPDATE_STEP_COUNT; step++) {
      this.emitEvent({ type: 'updateProgressed', progress: step / UPDATE_STEP_COUNT });
      await this.waitOneStep();
    }
    reader.update = 'none';
    this.emitEvent({ type: 'updateFinished', isInstalled: true });
  }

  private assertInitialized(): void {
    if (this.connectionToken === null) {
      throw new TerminalError('unknown', 'The terminal is not initialized');
    }
  }

  private assertDisconnected(): void {
    this.assertInitialized();
    if (this.connection !== null) {
      throw new TerminalError('reader_busy', 'The terminal already has a connection');
    }
  }

  private async waitOneStep(): Promise<void> {
    const { stepDelayMs = 0 } = this.options;
    if (stepDelayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, stepDelayMs));
    }
  }
}

function toCardReader({ serialNumber, modelName, batteryLevel }: FakeReader): CardReader {
  return { serialNumber, modelName, batteryLevel };
}

function waitForever(): Promise<never> {
  return new Promise(() => {});
}
