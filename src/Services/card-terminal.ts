/** A Bluetooth card reader. */
export interface CardReader {
  serialNumber: string;
  modelName: string;
  /** From 0 to 1, or null until the reader reports it. */
  batteryLevel: number | null;
}

/** What the reader asks of the cardholder. */
export type ReaderPrompt =
  | 'present_card'
  | 'tap_card'
  | 'insert_card'
  | 'swipe_card'
  | 'insert_or_swipe_card'
  | 'remove_card'
  | 'retry_card'
  | 'card_removed_early'
  | 'multiple_cards'
  | 'try_another_card'
  | 'try_another_method'
  | 'check_mobile_device';

export type TerminalEvent =
  | { type: 'readersDiscovered'; readers: CardReader[] }
  | { type: 'promptChanged'; prompt: ReaderPrompt }
  | { type: 'batteryChanged'; batteryLevel: number }
  | { type: 'reconnectStarted' }
  | { type: 'reconnectSucceeded' }
  | { type: 'disconnected' }
  | { type: 'updateAvailable'; maxMinutes: number }
  /** `progress` is from 0 to 1. A required update reports it during a connect call. */
  | { type: 'updateProgressed'; progress: number }
  | { type: 'updateFinished'; isInstalled: boolean };

export type TerminalErrorCode =
  | 'canceled'
  | 'timeout'
  | 'declined'
  | 'card_not_read'
  | 'card_not_supported'
  | 'card_left_in_reader'
  | 'network'
  | 'processor_not_configured'
  | 'bluetooth_denied'
  | 'bluetooth_unavailable'
  | 'location_denied'
  | 'location_unavailable'
  | 'nfc_disabled'
  | 'reader_not_paired'
  | 'reader_not_found'
  | 'reader_disconnected'
  | 'reader_busy'
  | 'reader_battery_low'
  | 'update_battery_low'
  | 'update_failed'
  | 'tap_unsupported'
  | 'tap_insecure_device'
  | 'tap_passcode_required'
  | 'tap_call_in_progress'
  | 'tap_icloud_required'
  | 'tap_terms_not_accepted'
  | 'unknown';

export class TerminalError extends Error {
  readonly code: TerminalErrorCode;
  /** The issuer's reason, such as `insufficient_funds`, when `code` is `declined`. */
  readonly declineCode: string | null;

  constructor(code: TerminalErrorCode, message: string, declineCode: string | null = null) {
    super(message);
    this.name = 'TerminalError';
    this.code = code;
    this.declineCode = declineCode;
  }
}

/**
 * The card processor's SDK. It holds one connection, to the phone's own NFC reader or to a
 * Bluetooth reader, and runs one operation at a time. Methods reject with `TerminalError`.
 */
export interface CardTerminal {
  /** Returns the unsubscribe function. */
  subscribe(listener: (event: TerminalEvent) => void): () => void;
  /**
   * Must resolve before any method below except `reset`, and may be called again. Tokens are
   * single-use, so the terminal calls `fetchConnectionToken` each time it needs one.
   */
  initialize(fetchConnectionToken: () => Promise<string>): Promise<void>;
  checkTapToPaySupport(): Promise<boolean>;
  connectTapToPay(locationId: string, merchantName: string): Promise<void>;
  /** Emits `readersDiscovered`. Resolves when the scan is canceled or ends in a connection. */
  discoverReaders(): Promise<void>;
  cancelDiscovery(): Promise<void>;
  /** `serialNumber` names a reader from the latest `readersDiscovered` event. */
  connectReader(serialNumber: string, locationId: string): Promise<CardReader>;
  disconnectReader(): Promise<void>;
  /** Installs the update that `updateAvailable` announced, and resolves once it is installed. */
  installUpdate(): Promise<void>;
  /** Waits for a card and reads it. Nothing is authorized yet. */
  collectCard(clientSecret: string): Promise<void>;
  /** Authorizes the card that `collectCard` read. After a rejection it may still be authorized. */
  authorizeCard(): Promise<void>;
  /** Asks a running `collectCard` or `authorizeCard` to stop. Never rejects. */
  cancelCollection(): Promise<void>;
  /** Stops any operation, disconnects, and discards the credentials and `fetchConnectionToken`. */
  reset(): Promise<void>;
}
