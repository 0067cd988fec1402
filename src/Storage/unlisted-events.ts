import type { Event } from '../Api/generated';
import type { SqlExecutor } from '../Services/sqlite';
import { deleteUnlistedRecords } from './cached-records';

/**
 * Deletes the events that are absent from `events`, with their registrations, draws and cursors.
 * Returns whether any event was deleted.
 */
export async function deleteUnlistedEvents(
  transaction: SqlExecutor,
  events: Event[],
): Promise<boolean> {
  if (!(await deleteUnlistedRecords(transaction, 'events', events))) {
    return false;
  }
  for (const table of ['registrations', 'raffle_draws']) {
    await transaction.execute(`DELETE FROM ${table} WHERE event_id NOT IN (SELECT id FROM events)`);
  }
  await transaction.execute(
    `DELETE FROM downloads
     WHERE name LIKE 'registrations/%' AND name NOT IN (SELECT 'registrations/' || id FROM events)`,
  );
  return true;
}
