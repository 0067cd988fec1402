import {
  formatPercentage,
  formatTransactionTotal,
  TAP_UNSUPPORTED_MESSAGE,
} from '../Formatting/payments';
import { joinDetails } from '../Formatting/text';
import { getMethodStatus } from '../Sync/payments/reader-state';
import { useAppSelector } from './hooks';
import { selectReader } from './payment-slice';
import { useDayTransactions } from './use-day-transactions';

const READER_STATUS_LABELS = {
  disconnected: 'Not connected',
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
  connected: 'Connected',
} as const;

/** Returns text such as `12 payments · $640.00`. */
export function useTodaysPaymentsSummary(today: string): string {
  const { transactions, status } = useDayTransactions(today);
  if (transactions.length > 0) {
    return formatTransactionTotal(transactions);
  }
  return status === 'ready' ? 'No payments yet' : 'Totals by method';
}

/** Returns text such as `Connected · 82% battery`. */
export function useReaderSummary(): string {
  const reader = useAppSelector(selectReader);
  if (reader.pairedReader === null) {
    return 'Not paired';
  }
  const status = getMethodStatus(reader, 'reader');
  const { batteryLevel } = reader.pairedReader;
  return joinDetails(
    READER_STATUS_LABELS[status],
    status === 'connected' && batteryLevel !== null && `${formatPercentage(batteryLevel)} battery`,
  );
}

export function useTapSupportSummary(): string {
  const { supportsTapToPay } = useAppSelector(selectReader);
  if (supportsTapToPay === null) {
    return 'Checking this phone…';
  }
  return supportsTapToPay ? 'This phone supports tap to pay' : TAP_UNSUPPORTED_MESSAGE;
}
