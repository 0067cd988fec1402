import type { Transaction } from '../Api/generated';
import { useDownloadDayTransactionsQuery, useGetDayTransactionsQuery } from './payment-endpoints';

const NO_TRANSACTIONS: Transaction[] = [];

interface DayTransactions {
  /** The cached transactions, which may be incomplete unless `status` is `ready`. */
  transactions: Transaction[];
  status: 'loading' | 'ready' | 'readFailed' | 'downloadFailed';
  refreshTransactions: () => Promise<unknown>;
}

/** Downloads every staff user's transactions of `date`, and reads them from the cache. */
export function useDayTransactions(date: string): DayTransactions {
  const download = useDownloadDayTransactionsQuery(date);
  const cached = useGetDayTransactionsQuery(date);

  function getStatus(): DayTransactions['status'] {
    if (cached.isError) {
      return 'readFailed';
    }
    if (download.isFetching || cached.isFetching) {
      return 'loading';
    }
    return download.isError ? 'downloadFailed' : 'ready';
  }

  return {
    transactions: cached.currentData ?? NO_TRANSACTIONS,
    status: getStatus(),
    refreshTransactions: () => Promise.all([download.refetch(), cached.refetch()]),
  };
}
