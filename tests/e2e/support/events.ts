import { addHours } from 'date-fns/addHours';

import type { Registration } from '../../../src/Api/generated';
import type { EventFields } from '../../support/record-factories';
import type { ServerTenant } from '../../support/server-tenant';

/** The event starts in an hour, so sync downloads its attendees at any time of day. */
export async function addUpcomingEvent(
  tenant: ServerTenant,
  registrations: Partial<Registration>[],
  fields: EventFields = {},
) {
  const event = await tenant.addEvent({
    startsAt: addHours(new Date(), 1).toISOString(),
    ...fields,
  });
  await tenant.addRegistrations(event.id, registrations);
  return event;
}
