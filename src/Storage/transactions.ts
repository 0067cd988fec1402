import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import type { Transaction } from '../Api/generated';
import type { SqlExecutor } from '../Services/sqlite';
import { selectRecords } from './cached-records';

/** Returns the bounds of the `YYYY-MM-DD` `date` in the phone's time zone. `endTime` is exclusive. */
export function getDayRange(date: string): { startTime: string; endTime: string } {
  const midnight = parseISO(date);
  return { startTime: midnight.toISOString(), endTime: addDays(midnight, 1).toISOString() };
}

/** Returns the cached transactions of `date`, newest first. */
export function listDayTransactions(executor: SqlExecutor, date: string): Promise<Transaction[]> {
  const { startTime, endTime } = getDayRange(date);
  return selectRecords(
    executor,
    'transactions',
    'WHERE created_at >= ? AND created_at < ? ORDER BY created_at DESC',
    [startTime, endTime],
  );
}

export async function hasRegistrationTransaction(
  executor: SqlExecutor,
  registrationId: string,
): Promise<boolean> {
  const rows = await executor.execute<{ id: string }>(
    "SELECT id FROM transactions WHERE record ->> 'registrationId' = ? LIMIT 1",
    [registrationId],
  );
  return rows.length > 0;
}
