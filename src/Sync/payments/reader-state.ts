import type { CardMethod, PaymentMethod } from '../../Api/generated';
import type { CardReader, ReaderPrompt, TerminalEvent } from '../../Services/card-terminal';

export function isCardMethod(method: PaymentMethod): method is CardMethod {
  return method === 'tap' || method === 'reader';
}

export interface ReaderState {
  status: 'disconnected' | 'connecting' | 'connected' | 'reconnecting';
  /** What `status` describes. It is null while disconnected. */
  method: CardMethod | null;
  /** The remembered Bluetooth reader, whether or not it is connected. */
  pairedReader: CardReader | null;
  discoveredReaders: CardReader[];
  /** Null until the device has been checked. */
  supportsTapToPay: boolean | null;
  prompt: ReaderPrompt | null;
  /** The maximum duration of an optional firmware update, if one is available. */
  availableUpdateMinutes: number | null;
  /** From 0 to 1 while an update is being installed. */
  updateProgress: number | null;
}

export const DISCONNECTED_STATE = {
  status: 'disconnected',
  method: null,
  prompt: null,
  availableUpdateMinutes: null,
  updateProgress: null,
} as const;

export const INITIAL_READER_STATE: ReaderState = {
  ...DISCONNECTED_STATE,
  pairedReader: null,
  discoveredReaders: [],
  supportsTapToPay: null,
};

export function getMethodStatus(state: ReaderState, method: CardMethod): ReaderState['status'] {
  return state.method === method ? state.status : 'disconnected';
}

/** Returns the fields of `state` that `event` changes. */
export function getReaderChanges(state: ReaderState, event: TerminalEvent): Partial<ReaderState> {
  switch (event.type) {
    case 'readersDiscovered':
      return { discoveredReaders: event.readers };
    case 'promptChanged':
      return { prompt: event.prompt };
    case 'batteryChanged': {
      const { batteryLevel } = event;
      return { pairedReader: state.pairedReader && { ...state.pairedReader, batteryLevel } };
    }
    case 'reconnectStarted':
      return { status: 'reconnecting' };
    case 'reconnectSucceeded':
      return { status: 'connected' };
    case 'disconnected':
      // During a switch of readers, this event is about the previous one.
      return state.status === 'connecting' ? {} : DISCONNECTED_STATE;
    case 'updateAvailable':
      return { availableUpdateMinutes: event.maxMinutes };
    case 'updateProgressed':
      return { updateProgress: event.progress };
    case 'updateFinished':
      return {
        updateProgress: null,
        availableUpdateMinutes: event.isInstalled ? null : state.availableUpdateMinutes,
      };
  }
}
