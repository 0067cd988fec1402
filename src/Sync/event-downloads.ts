import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';

import { type Event, listEvents, listRaffleDraws, listRegistrationChanges } from '../Api/generated';
import { getDownloadState } from '../Storage/downloads';
import { saveRecords } from '../Storage/save-records';
import { deleteUnlistedEvents } from '../Storage/unlisted-events';
import { storeRecords, type SyncContext, updateCache } from './cache-updates';
import { downloadChangeFeed } from './change-feed';

export async function downloadEvents(context: SyncContext): Promise<Event[]> {
  const { items: events } = (await listEvents({ client: context.client })).data;
  await updateCache(context, async transaction => {
    const changedTables = await saveRecords(transaction, { events });
    const hasDeletedEvents = await deleteUnlistedEvents(transaction, events);
    return hasDeletedEvents ? ['events', 'registrations', 'raffle_draws'] : changedTables;
  });
  return events;
}

export function downloadRegistrations(context: SyncContext, eventId: string): Promise<void> {
  return downloadChangeFeed(context, {
    name: `registrations/${eventId}`,
    table: 'registrations',
    fetchPage: query =>
      listRegistrationChanges({ client: context.client, path: { id: eventId }, query }),
  });
}

export async function downloadRaffleDraws(context: SyncContext, eventId: string): Promise<void> {
  const { data } = await listRaffleDraws({ client: context.client, path: { id: eventId } });
  await storeRecords(context, { raffle_draws: data.items });
}

/**
 * Downloads the event list, and what today's and tomorrow's events need to run offline. A later
 * event that was opened is included, because its counts come from its cached registrations.
 */
export async function downloadCurrentEvents(context: SyncContext): Promise<void> {
  for (const event of await downloadEvents(context)) {
    const { cursor } = await getDownloadState(context.database, `registrations/${event.id}`);
    if (isToday(event.startsAt) || isTomorrow(event.startsAt) || cursor !== null) {
      await downloadRegistrations(context, event.id);
      await downloadRaffleDraws(context, event.id);
    }
  }
}
