import { useEffect, useState } from 'react';

import { showToast } from '../Components/toasts';
import { useAppDispatch } from '../State/hooks';
import { getReaderConnection } from '../State/payment-thunks';
import { getErrorProblem, type PaymentProblem } from '../Sync/payments/payment-outcome';

interface ReaderActions {
  scanStatus: 'idle' | 'scanning' | 'ended';
  /** Why the latest action failed. */
  problem: PaymentProblem | null;
  startScan: () => void;
  stopScan: () => void;
  pairReader: (serialNumber: string) => void;
  connectReader: () => void;
  installUpdate: () => void;
  forgetReader: () => void;
}

/** Runs the Card reader screen's actions, and stops the scan when the screen closes. */
export function useReaderActions(): ReaderActions {
  const dispatch = useAppDispatch();
  const [connection] = useState(() => dispatch(getReaderConnection()));
  const [scanStatus, setScanStatus] = useState<ReaderActions['scanStatus']>('idle');
  const [problem, setProblem] = useState<PaymentProblem | null>(null);
  useEffect(() => () => void connection.stopScan(), [connection]);

  function reportFailure(action: Promise<void>): void {
    setProblem(null);
    action.catch((error: unknown) => {
      const { code } = getErrorProblem(error);
      if (code !== 'canceled') {
        // The text of `timeout` is about reading a card.
        setProblem({ code: code === 'timeout' ? 'reader_not_found' : code });
      }
    });
  }

  return {
    scanStatus,
    problem,
    startScan() {
      setScanStatus('scanning');
      reportFailure(connection.scanForReaders().finally(() => setScanStatus('ended')));
    },
    stopScan: () => void connection.stopScan(),
    pairReader: serialNumber => reportFailure(connection.pairReader(serialNumber)),
    connectReader: () => reportFailure(connection.connectMethod('reader')),
    installUpdate: () =>
      reportFailure(connection.installUpdate().then(() => showToast('success', 'Reader updated'))),
    forgetReader() {
      setScanStatus('idle');
      reportFailure(connection.forgetReader());
    },
  };
}
